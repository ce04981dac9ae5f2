import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getArt, resolveArtKey, useThemeColors } from '../../../theme';

/** Fades the tint of the task's picture into the screen's background. */
export function TaskBackground({ icon }: { icon: string }): ReactElement {
  // A tint is "#RRGGBBAA". Fading to the same RGB avoids the grey band of a fade to transparent black.
  const rgb = useThemeColors()[getArt(resolveArtKey(icon, 'task')).tint].slice(0, 7);

  return (
    <View aria-hidden className="pointer-events-none absolute inset-x-0 top-0 h-2/5">
      <LinearGradient colors={[`${rgb}55`, `${rgb}00`]} style={StyleSheet.absoluteFill} />
    </View>
  );
}
