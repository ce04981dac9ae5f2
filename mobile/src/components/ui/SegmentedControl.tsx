import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, useHasLargeText } from '../../theme';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  className?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  // Four options wrap with large text, and two rows of two look better than three and one.
  const hasTwoColumns = useHasLargeText() && options.length === 4;

  return (
    <View role="radiogroup" aria-label={label} className={cn('flex-row flex-wrap rounded-tile bg-input', className)}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={cn('min-h-11 max-w-full grow p-[3px]', hasTwoColumns ? 'min-w-[50%]' : 'min-w-11')}
          >
            <View
              className={cn(
                'grow items-center justify-center rounded-[13px] border px-2 py-1',
                isSelected ? 'border-border bg-raised' : 'border-transparent',
              )}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
                className={cn('text-center text-[14px] leading-[20px]', !isSelected && 'text-muted')}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
