import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ComponentProps, ReactElement } from 'react';
import { Pressable as NativePressable } from 'react-native';

const BasePressable = createPressable({ Root: NativePressable });

type PressableProps = ComponentProps<typeof BasePressable> & { className?: string };

/** The base of every control: it has the button role and dims while pressed. */
export function Pressable({ className, ...props }: PressableProps): ReactElement {
  return <BasePressable role="button" className={cn('active:opacity-70', className)} {...props} />;
}
