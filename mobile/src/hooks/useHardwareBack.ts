import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces the default action of Android's back button while `isEnabled`. */
export function useHardwareBack(onBack: () => void, isEnabled = true): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
