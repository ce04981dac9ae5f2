import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a stack's `screenOptions`. Every screen draws its own header, and Reduce Motion replaces `animation`. */
export function useStackScreenOptions(
  animation: NativeStackNavigationOptions['animation'] = 'default',
): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : animation };
}
