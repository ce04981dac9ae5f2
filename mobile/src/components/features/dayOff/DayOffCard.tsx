import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayEntry } from '../../../utils/childDay';
import { Art, Card, Text } from '../../ui';
import { reasonArt, REASONS } from './dayOff';

/** Greets a child whose `entries` of today fall on a day off, and otherwise renders nothing. */
export function DayOffCard({ entries }: { entries: DayEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const reason = REASONS.find((candidate) => entries.some(({ instance }) => instance.excuse === candidate));
  if (!reason) return null;

  return (
    <Card className="flex-row items-center gap-3 bg-tint-blue">
      <Art name={reasonArt[reason]} size={52} />
      <View className="flex-1">
        <Text variant="rowTitle">{t(`daysOff.child.${reason}`)}</Text>
        <Text variant="caption" className="text-foreground">
          {t('daysOff.child.message')}
        </Text>
      </View>
    </Card>
  );
}
