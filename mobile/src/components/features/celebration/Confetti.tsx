import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useThemeColors, type ColorToken } from '../../../theme';

const PIECE_COUNT = 44;
// Steps of the golden angle spread the pieces evenly without a visible pattern.
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const colorTokens: ColorToken[] = ['progress-start', 'confetti-pink', 'success-bright', 'confetti-blue'];

interface ConfettiProps {
  /** 0 while the pieces are at the center, 1 when they have settled. */
  progress: SharedValue<number>;
  /** The pieces settle between one and about two times this distance from the center. */
  radius: number;
}

function ConfettiPiece({ index, progress, radius }: ConfettiProps & { index: number }): ReactElement {
  const color = useThemeColors()[colorTokens[index % colorTokens.length] ?? 'gold'];
  const distance = radius * (1.15 + (1.1 * index) / PIECE_COUNT);
  const x = Math.cos(index * GOLDEN_ANGLE) * distance;
  const sine = Math.sin(index * GOLDEN_ANGLE);
  // The lower half stays near the center, clear of the text below.
  const y = sine * (sine > 0 ? Math.min(distance, radius * 1.2) : distance);
  const degrees = 540 + index * 47;

  const flightStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * progress.get() },
      { translateY: y * progress.get() },
      { rotate: `${degrees * progress.get()}deg` },
    ],
  }));

  return <Animated.View style={[styles.piece, { backgroundColor: color }, flightStyle]} />;
}

/** Bursts from the center of its parent. */
export function Confetti(props: ConfettiProps): ReactElement {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-center">
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ piece: { position: 'absolute', width: 8, height: 13, borderRadius: 3 } });
