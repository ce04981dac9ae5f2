import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useThemeColors } from '../../theme';
import type { CardProps } from './Card';
import { Pressable } from './Pressable';

// x and y are percentages. The specks avoid the left third and the center, where one would read as punctuation.
const specks = [
  { x: 40, y: 3, radius: 1, opacity: 0.6 },
  { x: 41, y: 11, radius: 1.6, opacity: 0.4 },
  { x: 44, y: 7, radius: 1.4, opacity: 0.35 },
  { x: 50, y: 22, radius: 1, opacity: 0.6 },
  { x: 54, y: 29, radius: 1.5, opacity: 0.65 },
  { x: 69, y: 20, radius: 1.6, opacity: 0.3 },
  { x: 58, y: 15, radius: 1, opacity: 0.4 },
  { x: 64, y: 31, radius: 1.6, opacity: 0.6 },
  { x: 76, y: 9, radius: 1.2, opacity: 0.45 },
  { x: 88, y: 20, radius: 1.4, opacity: 0.35 },
  { x: 96, y: 42, radius: 1, opacity: 0.5 },
];

/** Fills its parent with the hero gradient. Render it as the first child. */
export function HeroBackground({ hasSpecks = true }: { hasSpecks?: boolean }): ReactElement {
  const colors = useThemeColors();

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <LinearGradient
        colors={[colors['hero-start'], colors['hero-middle'], colors['hero-end']]}
        locations={[0, 0.6, 1]}
        start={{ x: 0.25, y: 0 }}
        end={{ x: 0.75, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {hasSpecks && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {specks.map(({ x, y, radius, opacity }) => (
            <Circle key={x} cx={`${x}%`} cy={`${y}%`} r={radius} fill={colors['on-hero']} opacity={opacity} />
          ))}
        </Svg>
      )}
    </View>
  );
}

interface HeroCardProps extends CardProps {
  hasSpecks?: boolean;
}

/** Text on it uses text-on-hero or text-on-hero-muted. */
export function HeroCard({ hasSpecks, onPress, className, children, ...props }: HeroCardProps): ReactElement {
  const Container = onPress ? Pressable : View;

  return (
    <Container
      onPress={onPress && (() => onPress())}
      className={cn('overflow-hidden rounded-hero p-[18px]', className)}
      {...props}
    >
      <HeroBackground hasSpecks={hasSpecks} />
      {children}
    </Container>
  );
}
