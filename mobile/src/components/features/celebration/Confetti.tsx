import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useThemeColors, type ColorToken } from '../../../theme';

const PIECE_COUNT = 36;
// The fan opens upward and leaves a gap below, where the text is.
const FAN_ANGLE = 1.6 * Math.PI;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
const colorTokens: ColorToken[] = ['progress-start', 'confetti-pink', 'success-bright', 'confetti-blue'];

interface ConfettiProps {
  /** 0 while the pieces are at the center, 1 when they have settled. */
  progress: SharedValue<number>;
  /** The pieces settle between 1.15 and 2.55 times this distance from the center. */
  radius: number;
}

function ConfettiPiece({ index, progress, radius }: ConfettiProps & { index: number }): ReactElement {
  const color = useThemeColors()[colorTokens[index % colorTokens.length] ?? 'gold'];
  // Multiples of the golden ratio scatter the distances like random numbers, but equally on every render.
  const scatter = (index * index * GOLDEN_RATIO) % 1;
  const angle = (index / (PIECE_COUNT - 1) - 0.5) * FAN_ANGLE;
  const reach = 0.75 + 0.65 * Math.cos(angle);
  const distance = radius * (1.15 + scatter * reach);
  const x = Math.sin(angle) * distance;
  const y = -Math.cos(angle) * distance;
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
