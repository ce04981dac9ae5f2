import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useApiMutation } from '../../../hooks/useApiMutation';
import { useChildren } from '../../../hooks/useMe';
import { deleteDayOff } from '../../../services/daysOff';
import { useHasLargeText } from '../../../theme';
import type { DayOff } from '../../../types';
import { getErrorMessage } from '../../../utils/errors';
import { ArtTile, Badge, Card, FittedText, IconButton, OptionSheet, Text, useConfirm, useToast } from '../../ui';
import { describeInterval, describeRange, getCurrentRange, reasonArt } from './dayOff';

/** `today` is the family's current date. */
export function DayOffRow({ dayOff, today }: { dayOff: DayOff; today: string }): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const hasLargeText = useHasLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = useChildren().find(({ id }) => id === dayOff.childId)?.displayName ?? t('daysOff.everyone');
  const title = t('daysOff.rowTitle', { name, reason: t(`daysOff.reasons.${dayOff.reason}`) });
  const [startDate, endDate] = getCurrentRange(dayOff, today);
  const dates = describeRange(startDate, endDate);
  const isEnded = endDate < today;
  const isCurrent = startDate <= today && !isEnded;

  const deletion = useApiMutation({
    mutationFn: deleteDayOff,
    topics: ['tasks', 'instances', 'stars'],
    onSuccess: () => showToast(t('daysOff.removed')),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  async function handleRemove(): Promise<void> {
    const hasPastAndFuture = dayOff.startDate < today && !isEnded;
    if (hasPastAndFuture) return setIsSheetOpen(true);
    const isConfirmed = await confirm({
      art: reasonArt[dayOff.reason],
      title: t('daysOff.removeTitle'),
      message: t('daysOff.removeMessage'),
      confirmLabel: t('daysOff.remove'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate({ dayOffId: dayOff.id, includePast: true });
  }

  const details = (
    <View>
      <Text variant="caption">{dates}</Text>
      <View className="flex-row flex-wrap gap-x-1">
        {isCurrent && <Badge tone="success" icon="umbrella-outline" label={t('daysOff.now')} className="mt-1" />}
        {isEnded && <Badge icon="flag-outline" label={t('daysOff.ended')} className="mt-1" />}
        {dayOff.intervalWeeks && (
          <Badge icon="repeat" label={describeInterval(dayOff.intervalWeeks)} className="mt-1" />
        )}
      </View>
    </View>
  );

  return (
    <Card className="gap-2">
      <View className="-mr-2 flex-row items-center gap-3">
        <ArtTile name={reasonArt[dayOff.reason]} muted={isEnded} />
        <View className="-mr-2 flex-1">
          <FittedText variant="rowTitle">{title}</FittedText>
          {!hasLargeText && details}
        </View>
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="muted"
          label={t('daysOff.removeLabel', { title, dates })}
          disabled={deletion.isPending}
          onPress={handleRemove}
        />
      </View>
      {hasLargeText && details}
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('daysOff.removeTitle')}
        options={[
          {
            value: 'fromToday',
            icon: 'flag-outline',
            label: t('daysOff.endToday'),
            description: t('daysOff.endTodayDescription'),
          },
          {
            value: 'all',
            icon: 'trash-outline',
            label: t('daysOff.removeAll'),
            description: t('daysOff.removeAllDescription'),
            destructive: true,
          },
        ]}
        onSelect={(extent) => deletion.mutate({ dayOffId: dayOff.id, includePast: extent === 'all' })}
      />
    </Card>
  );
}
