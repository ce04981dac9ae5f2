import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { Card } from './Card';

/** One grey block, sized by `className`. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={cn('rounded-2xl bg-border', className)} />;
}

/** Pulses the Skeleton blocks inside it and presents them to screen readers as one "Loading" element. */
export function SkeletonGroup({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className={cn('gap-3', className)}>
        {children}
      </View>
    </Animated.View>
  );
}

interface SkeletonListProps {
  rowCount?: number;
  hasHero?: boolean;
}

/** The first-load state of a screen that lists cards. */
export function SkeletonList({ rowCount = 4, hasHero = false }: SkeletonListProps): ReactElement {
  return (
    <SkeletonGroup>
      {hasHero && <Skeleton className="h-40 rounded-3xl" />}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-[52px] w-[52px]" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
