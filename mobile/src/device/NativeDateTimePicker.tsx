import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { BottomSheet, Button } from '../components/ui';
import { useThemeColors, useThemeScheme } from '../theme';
import type { DateTimePickerProps } from './types';

/** iOS has only an inline picker, which reports every movement, so a sheet holds it and confirms the value. */
export function IosPickerSheet({
  mode,
  title,
  value,
  minimumDate,
  onSelect,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const themeScheme = useThemeScheme();
  const colors = useThemeColors();
  const [draftValue, setDraftValue] = useState(value);

  return (
    <BottomSheet
      isOpen
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onSelect(draftValue)} />}
    >
      <View className="items-center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={draftValue}
          minimumDate={minimumDate}
          themeVariant={themeScheme}
          accentColor={colors.accent}
          onValueChange={(_event, nextValue) => setDraftValue(nextValue)}
        />
      </View>
    </BottomSheet>
  );
}

/** Uses the imperative API, because the library's component reopens the dialog whenever a callback changes. */
export function AndroidPickerDialog({ mode, value, minimumDate, onSelect, onCancel }: DateTimePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: (_event, nextValue) => onSelect(nextValue),
      onDismiss: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosPickerSheet;
