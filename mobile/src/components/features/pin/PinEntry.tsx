import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useDevice } from '../../../device/DeviceContext';
import { useThemeColors } from '../../../theme';
import { FieldError, FittedText, PIN_LENGTH, PinDots, PinKeypad, Text } from '../../ui';

export interface PinEntryProps {
  title: string;
  /** Shown below the dots while there is no error. */
  message?: string;
  /** Shown until the next digit is entered. */
  error?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  onComplete: (pin: string) => void;
}

/** A heading, the dots and the keypad. It empties itself after the last digit. */
export function PinEntry({
  title,
  message,
  error,
  isBusy = false,
  isDisabled = false,
  onComplete,
}: PinEntryProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const colors = useThemeColors();
  const [digits, setDigits] = useState('');
  const visibleError = digits === '' && !isBusy ? error : undefined;

  function handleChange(nextDigits: string): void {
    haptics.playTap();
    setDigits(nextDigits.length === PIN_LENGTH ? '' : nextDigits);
  }

  function renderStatus(): ReactElement {
    if (isBusy) return <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />;
    if (visibleError) return <FieldError message={visibleError} />;
    return <Text className="text-center font-bold text-muted">{message}</Text>;
  }

  return (
    <View>
      <View className="mb-3 px-6">
        <FittedText role="heading" variant="heading" numberOfLines={2} className="text-center">
          {title}
        </FittedText>
      </View>
      <PinDots enteredCount={isBusy ? PIN_LENGTH : digits.length} hasError={visibleError !== undefined} />
      <View className="min-h-10 items-center justify-center pb-2">{renderStatus()}</View>
      <PinKeypad value={digits} onChange={handleChange} onComplete={onComplete} disabled={isBusy || isDisabled} />
    </View>
  );
}
