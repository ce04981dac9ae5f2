import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** "small" is the grey label above a group of fields or rows. */
  size?: 'regular' | 'small';
  /** Text at the right, such as "1 of 5 done". */
  detail?: string;
  /** A TextButton at the right. */
  action?: ReactNode;
  className?: string;
}

export function SectionHeader({
  title,
  size = 'regular',
  detail,
  action,
  className,
}: SectionHeaderProps): ReactElement {
  return (
    <View className={cn('-mb-1 flex-row flex-wrap items-center justify-between gap-x-3 px-1 pt-0.5', className)}>
      <Text role="heading" variant={size === 'small' ? 'captionStrong' : 'rowTitle'} className="shrink">
        {title}
      </Text>
      {detail ? <Text variant="captionStrong">{detail}</Text> : null}
      {/* The negative margin keeps the 44-point target from making the header taller. */}
      {action && <View className="-my-2.5">{action}</View>}
    </View>
  );
}
