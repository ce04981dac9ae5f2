import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

/** Puts two buttons side by side, or one below the other when their labels do not fit. */
export function ButtonRow({ children, className }: { children: ReactNode; className?: string }): ReactElement {
  return (
    <View className={cn('flex-row flex-wrap gap-2', className)}>
      {Children.toArray(children).map((child) => (
        <View key={(child as ReactElement).key} className="min-w-[40%] max-w-full grow">
          {child}
        </View>
      ))}
    </View>
  );
}
