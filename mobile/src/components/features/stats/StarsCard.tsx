import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../../theme';
import type { DailyStats, Stats } from '../../../types';
import { formatDate, formatNumber } from '../../../utils/format';
import { Card, Text } from '../../ui';
import { getAxisMaximum } from './axis';
import type { BarSeries } from './Bars';
import { DailyBarChart } from './DailyBarChart';
import { SelectedDayButton } from './SelectedDayButton';

const SERIES: BarSeries[] = [
  { key: 'starsEarned', color: 'progress-end', getValue: (day) => day.starsEarned },
  // A refund can make a day's net spending negative. The selected day's total shows the exact value.
  { key: 'starsSpent', color: 'pending-bright', getValue: (day) => Math.max(day.starsSpent, 0) },
];

function Total({ label, value, dotClassName }: { label: string; value: number; dotClassName?: string }): ReactElement {
  return (
    <View accessible>
      <View className="flex-row items-center gap-1.5">
        {dotClassName && <View className={cn('h-2 w-2 rounded-full', dotClassName)} />}
        <Text variant="captionStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {label}
        </Text>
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
      <View aria-live="polite" className="flex-row flex-wrap gap-x-4">
        <Total label={t('stats.earned')} value={starsEarned} dotClassName="bg-progress-end" />
        <Total label={t('stats.spent')} value={starsSpent} dotClassName="bg-pending-bright" />
        {!selectedDay && stats.starsPenalized > 0 && (
          <Total label={t('stats.penalties')} value={stats.starsPenalized} />
        )}
        {selectedDay && (
          <View className="ml-auto">
            <SelectedDayButton date={selectedDay.date} onPress={() => setSelectedDate(undefined)} />
          </View>
        )}
      </View>
      <DailyBarChart
        daily={stats.daily}
        series={SERIES}
        maxValue={getAxisMaximum(stats.daily.flatMap((day) => [day.starsEarned, day.starsSpent]))}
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
