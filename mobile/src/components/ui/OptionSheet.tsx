import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  destructive?: boolean;
}

interface OptionSheetProps<Value> extends Pick<BottomSheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: readonly SheetOption<Value>[];
  /** The selected option. Omit it for a menu of actions. */
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const isMenu = value === undefined;

  return (
    <BottomSheet {...sheetProps}>
      <View className="gap-1.5">
        {options.map((option) => (
          <Pressable
            key={String(option.value)}
            role={isMenu ? 'button' : 'radio'}
            aria-checked={isMenu ? undefined : option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
            className={cn(
              'min-h-[52px] flex-row items-center gap-3 rounded-field border-2 px-3 py-2',
              option.value === value ? 'border-selection bg-primary-soft' : 'border-transparent bg-input',
            )}
          >
            {option.icon && <Icon name={option.icon} color={option.destructive ? 'error' : 'muted'} />}
            <View className="flex-1">
              <Text variant="label" className={cn(option.destructive && 'text-error')}>
                {option.label}
              </Text>
              {option.description ? <Text variant="caption">{option.description}</Text> : null}
            </View>
            {option.value === value && <Icon name="checkmark-circle" color="accent" />}
          </Pressable>
        ))}
      </View>
    </BottomSheet>
  );
}
