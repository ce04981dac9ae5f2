import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from './Pressable';

export interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button. */
  onPress?: () => void;
  'aria-label'?: string;
  className?: string;
  testID?: string;
}

export function Card({ onPress, className, ...props }: CardProps): ReactElement {
  const classes = cn('rounded-card border border-border bg-card p-3', className);
  if (onPress) return <Pressable onPress={() => onPress()} className={classes} {...props} />;
  return <View className={classes} {...props} />;
}
