import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DailyStats, Stats } from '../../../types';
import { formatDate, formatNumber } from '../../../utils/format';
import { Card, Text } from '../../ui';
import type { BarSeries } from './Bars';
import { DailyBarChart } from './DailyBarChart';
import { SelectedDayButton } from './SelectedDayButton';

const AXIS_STEP = 10;

const SERIES: BarSeries[] = [
  { key: 'starsEarned', color: 'progress-end', getValue: (day) => day.starsEarned },
  // A refund can make a day's net spending negative. The selected day's total shows the exact value.
  { key: 'starsSpent', color: 'pending-bright', getValue: (day) => Math.max(day.starsSpent, 0) },
];

function getAxisMaximum(daily: DailyStats[]): number {
  const largestValue = Math.max(1, ...daily.flatMap((day) => [day.starsEarned, day.starsSpent]));
  return Math.ceil(largestValue / AXIS_STEP) * AXIS_STEP;
}

function Total({ label, value, dotClassName }: { label: string; value: number; dotClassName?: string }): ReactElement {
  return (
    <View accessible>
      <View className="flex-row items-center gap-1.5">
        {dotClassName && <View className={cn('h-2 w-2 rounded-full', dotClassName)} />}
        <Text variant="captionStrong">{label}</Text>
      </View>
      <Text variant="heading">{formatNumber(value)}</Text>
    </View>
  );
}

export function StarsCard({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = stats.daily.find(({ date }) => date === selectedDate);
  const { starsEarned, starsSpent } = selectedDay ?? stats;

  function describeStars(totals: Stats | DailyStats): string {
    return t('stats.earnedAndSpent', { earned: totals.starsEarned, spent: totals.starsSpent });
  }

  return (
    <Card className="gap-1 px-3.5 pb-2">
      <View aria-live="polite" className="flex-row flex-wrap gap-x-5">
        <Total label={t('stats.earned')} value={starsEarned} dotClassName="bg-progress-end" />
        <Total label={t('stats.spent')} value={starsSpent} dotClassName="bg-pending-bright" />
        <View className="grow flex-row justify-end">
          {selectedDay && <SelectedDayButton date={selectedDay.date} onPress={() => setSelectedDate(undefined)} />}
          {!selectedDay && stats.starsPenalized > 0 && (
            <Total label={t('stats.penalties')} value={stats.starsPenalized} />
          )}
        </View>
      </View>
      <DailyBarChart
        daily={stats.daily}
        series={SERIES}
        maxValue={getAxisMaximum(stats.daily)}
        height={80}
        formatTick={formatNumber}
        summary={t('stats.starsSummary', { dayCount: stats.daily.length, value: describeStars(stats) })}
        describeDay={(day) => t('stats.dayValue', { date: formatDate(day.date, 'long'), value: describeStars(day) })}
        selectedDate={selectedDay?.date}
        onSelectDate={setSelectedDate}
      />
    </Card>
  );
}
