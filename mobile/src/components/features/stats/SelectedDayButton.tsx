import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../../theme';
import { formatDate } from '../../../utils/format';
import { Icon, Pressable, Text } from '../../ui';

/** Names the day that is selected in a chart, and clears the selection when pressed. */
export function SelectedDayButton({ date, onPress }: { date: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Pressable
      aria-label={formatDate(date)}
      accessibilityHint={t('stats.showAllDays')}
      onPress={() => onPress()}
      className="min-h-11 justify-center"
    >
      <View className="flex-row items-center gap-1 rounded-full bg-primary-soft py-1 pl-2.5 pr-1.5">
        <Text variant="small" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} className="text-accent">
          {formatDate(date)}
        </Text>
        <Icon name="close-circle" size={16} color="accent" />
      </View>
    </Pressable>
  );
}
