import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsCompactWindow } from '../../theme';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

export const PIN_LENGTH = 4;

const digitRows = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinDotsProps {
  enteredCount: number;
  hasError?: boolean;
}

export function PinDots({ enteredCount, hasError = false }: PinDotsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-live="polite"
      aria-label={t('ui.pinProgress', { entered: enteredCount, total: PIN_LENGTH })}
      className="flex-row justify-center gap-4 pb-2"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          className={cn(
            'h-4 w-4 rounded-full border-2',
            index < enteredCount ? 'border-selection bg-selection' : 'border-locked',
            hasError && 'border-error',
          )}
        />
      ))}
    </View>
  );
}

interface PinKeypadProps {
  value: string;
  onChange: (value: string) => void;
  /** Called after `onChange` when the last digit is entered. */
  onComplete?: (pin: string) => void;
  disabled?: boolean;
}

export function PinKeypad({ value, onChange, onComplete, disabled = false }: PinKeypadProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const keyClasses = cn(
    'items-center justify-center rounded-full',
    isCompact ? 'h-[60px] w-[60px]' : 'h-[76px] w-[76px]',
  );

  function appendDigit(digit: string): void {
    if (value.length >= PIN_LENGTH) return;
    const nextValue = value + digit;
    onChange(nextValue);
    if (nextValue.length === PIN_LENGTH) onComplete?.(nextValue);
  }

  function renderDigitKey(digit: string): ReactElement {
    return (
      <Pressable
        key={digit}
        aria-label={digit}
        disabled={disabled}
        onPress={() => appendDigit(digit)}
        className={cn(keyClasses, 'bg-input active:bg-primary-soft')}
      >
        <Text variant="title" maxFontSizeMultiplier={1.2} className="font-extrabold">
          {digit}
        </Text>
      </Pressable>
    );
  }

  return (
    <View className={cn('items-center', isCompact ? 'gap-2' : 'gap-3', disabled && 'opacity-40')}>
      {digitRows.map((digits) => (
        <View key={digits[0]} className="flex-row gap-6">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row gap-6">
        <View className={keyClasses} />
        {renderDigitKey('0')}
        <Pressable
          aria-label={t('ui.deleteDigit')}
          disabled={disabled}
          onPress={() => onChange(value.slice(0, -1))}
          className={keyClasses}
        >
          <Icon name="backspace-outline" size={26} />
        </Pressable>
      </View>
    </View>
  );
}
