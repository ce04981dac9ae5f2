import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useThemeColors } from '../../theme';

interface ProgressProps {
  /** Names the value for screen readers. */
  label: string;
  value: number;
  max: number;
}

function calculatePercent(value: number, max: number): number {
  if (max <= 0) return 0;
  return Math.floor((Math.min(Math.max(value, 0), max) * 100) / max);
}

function getAccessibilityProps(label: string, percent: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}

interface ProgressBarProps extends ProgressProps {
  /** The background that the bar is drawn on. */
  surface?: 'card' | 'hero';
  className?: string;
}

export function ProgressBar({ label, value, max, surface = 'card', className }: ProgressBarProps): ReactElement {
  const colors = useThemeColors();
  const percent = calculatePercent(value, max);
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const, { duration: 700 }) }));

  return (
    <View
      {...getAccessibilityProps(label, percent)}
      className={cn(
        'h-2.5 overflow-hidden rounded-full',
        surface === 'hero' ? 'bg-hero-track' : 'bg-border',
        className,
      )}
    >
      <Animated.View style={[styles.fill, fillStyle]}>
        <LinearGradient
          colors={[colors['progress-start'], colors['progress-end']]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const RING_WIDTH = 4;

interface ProgressRingProps extends ProgressProps {
  size?: number;
  /** Centered in the ring, such as an Avatar. */
  children?: ReactNode;
}

export function ProgressRing({ label, value, max, size = 56, children }: ProgressRingProps): ReactElement {
  const colors = useThemeColors();
  const percent = calculatePercent(value, max);
  const radius = (size - RING_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: RING_WIDTH };

  return (
    <View
      {...getAccessibilityProps(label, percent)}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.input} />
          {percent > 0 && (
            <Circle
              {...circle}
              stroke={colors['success-bright']}
              strokeLinecap="round"
              strokeDasharray={[(circumference * percent) / 100, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { height: '100%', borderRadius: 999, overflow: 'hidden' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
