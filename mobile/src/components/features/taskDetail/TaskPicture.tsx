import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { resolveArtKey } from '../../../theme';
import { Art } from '../../ui';

const BURST_DURATION_MS = 650;

// Resting positions and sizes, as fractions of the picture's size.
const stars = [
  { x: -0.72, y: -0.3, scale: 0.2 },
  { x: -0.62, y: 0.3, scale: 0.13 },
  { x: -0.3, y: -0.5, scale: 0.1 },
  { x: 0.46, y: -0.46, scale: 0.15 },
  { x: 0.76, y: -0.08, scale: 0.22 },
  { x: 0.6, y: 0.38, scale: 0.11 },
];

interface BurstStarProps {
  star: (typeof stars)[number];
  pictureSize: number;
  progress: SharedValue<number>;
}

function BurstStar({ star, pictureSize, progress }: BurstStarProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    position: 'absolute',
    opacity: progress.get(),
    transform: [
      { translateX: progress.get() * star.x * pictureSize },
      { translateY: progress.get() * star.y * pictureSize },
      { scale: interpolate(progress.get(), [0, 0.7, 1], [0, 1.5, 1]) },
      { rotate: `${progress.get() * star.x * 30}deg` },
    ],
  }));

  return (
    <Animated.View style={style}>
      <Art name="star" size={star.scale * pictureSize} />
    </Animated.View>
  );
}

/** The task's picture, from which stars burst when `isDone` becomes true. Reanimated honors Reduce Motion. */
export function TaskPicture({ icon, size, isDone }: { icon: string; size: number; isDone: boolean }): ReactElement {
  const progress = useSharedValue(isDone ? 1 : 0);
  const popStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.2, 0.6, 1], [1, 0.85, 1.15, 1]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(isDone ? 1 : 0, { duration: BURST_DURATION_MS }));
  }, [isDone, progress]);

  return (
    <View className="max-h-96 grow items-center justify-center py-2">
      {stars.map((star) => (
        <BurstStar key={star.x} star={star} pictureSize={size} progress={progress} />
      ))}
      <Animated.View style={popStyle}>
        <Art name={resolveArtKey(icon, 'task')} size={size} />
      </Animated.View>
    </View>
  );
}
