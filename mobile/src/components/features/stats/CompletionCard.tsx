import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE } from '../../../theme';
import type { DailyStats, Stats } from '../../../types';
import { formatDate } from '../../../utils/format';
import { Badge, Card, Text } from '../../ui';
import type { BarSeries } from './Bars';
import { DailyBarChart } from './DailyBarChart';
import { SelectedDayButton } from './SelectedDayButton';

// A rate of 0% is drawn this high, which tells it apart from the gap of an undecided day.
const MIN_BAR_PERCENT = 3;

const SERIES: BarSeries[] = [
  {
    key: 'completionRate',
    color: 'success-bright',
    getValue: ({ completionRate }) => (completionRate === null ? null : Math.max(completionRate, MIN_BAR_PERCENT)),
  },
];

function ChangeBadge({ stats }: { stats: Stats }): ReactElement | null {
  const { t } = useTranslation();
  const { completionRate, previousCompletionRate: percent } = stats;
  if (completionRate === null || percent === null) return null;

  if (completionRate > percent)
    return <Badge tone="success" icon="trending-up" label={t('stats.upFrom', { percent })} />;
  if (completionRate < percent)
    return <Badge tone="error" icon="trending-down" label={t('stats.downFrom', { percent })} />;
  return <Badge label={t('stats.unchanged')} />;
}

export function CompletionCard({ stats }: { stats: Stats }): ReactElement {
  const { t } = useTranslation();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedDay = stats.daily.find(({ date }) => date === selectedDate);
  const { completionRate } = selectedDay ?? stats;
  const dayCount = stats.daily.length;

  function describeCount({ approvedCount, totalCount }: DailyStats): string {
    return t('stats.approvedOf', { approvedCount, count: totalCount });
  }

  return (
    <Card className="gap-1 px-3.5 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View accessible aria-live="polite">
          <Text variant="captionStrong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {selectedDay ? describeCount(selectedDay) : t('stats.completed')}
          </Text>
          <Text variant="title">
            {completionRate === null ? t('stats.noRate') : t('stats.percent', { percent: completionRate })}
          </Text>
        </View>
        <View>
          {selectedDay ? (
            <SelectedDayButton date={selectedDay.date} onPress={() => setSelectedDate(undefined)} />
          ) : (
            <ChangeBadge stats={stats} />
          )}
        </View>
      </View>
      <DailyBarChart
        daily={stats.daily}
        series={SERIES}
        maxValue={100}
        height={100}
        formatTick={(percent) => (percent === 0 ? '0' : t('stats.percent', { percent }))}
        summary={
          stats.completionRate === null
            ? t('stats.completionSummaryEmpty', { dayCount })
            : t('stats.completionSummary', { dayCount, percent: stats.completionRate })
        }
        describeDay={(day) => t('stats.dayValue', { date: formatDate(day.date, 'long'), value: describeCount(day) })}
        selectedDate={selectedDay?.date}
        onSelectDate={setSelectedDate}
      />
    </Card>
  );
}
