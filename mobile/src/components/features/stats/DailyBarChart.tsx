import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarGroup, CartesianChart } from 'victory-native';

import { useThemeColors, type ColorToken } from '../../../theme';
import type { DailyStats } from '../../../types';
import { formatDate, formatWeekday } from '../../../utils/format';
import { Pressable, Text } from '../../ui';

const ROUNDED_CORNERS = { topLeft: 7, topRight: 7 };
const NO_AXIS = { lineWidth: 0, labelOffset: 0 };

type Metric = 'completionRate' | 'starsEarned' | 'starsSpent';
type ChartDatum = { index: number } & Partial<Record<Metric, number | null>>;

export interface BarSeries {
  key: Metric;
  color: ColorToken;
  /** Null leaves a gap. */
  getValue: (day: DailyStats) => number | null;
}

interface DailyBarChartProps {
  daily: DailyStats[];
  series: BarSeries[];
  maxValue: number;
  height: number;
  formatTick: (value: number) => string;
  /** The text alternative of the whole chart. */
  summary: string;
  /** The text alternative of one day's bars. */
  describeDay: (day: DailyStats) => string;
  selectedDate: string | undefined;
  onSelectDate: (date: string | undefined) => void;
}

function AxisLabel({ text, className }: { text: string; className?: string }): ReactElement {
  return (
    <Text variant="caption" maxFontSizeMultiplier={1.2} className={cn('text-[11px] leading-[16px]', className)}>
      {text}
    </Text>
  );
}

/** Names every weekday of one week, or every seventh date of a longer window, counting back from today. */
function DateAxis({ daily }: { daily: DailyStats[] }): ReactElement {
  const isOneWeek = daily.length <= daysInWeek;

  return (
    <View aria-hidden className="ml-9 mt-1 h-5 flex-row">
      {daily.map(({ date }, index) => {
        const daysBeforeToday = daily.length - 1 - index;
        return (
          <View key={date} className="flex-1 items-center">
            {(isOneWeek || daysBeforeToday % daysInWeek === 0) && (
              <AxisLabel
                text={isOneWeek ? formatWeekday(date, 'short') : formatDate(date, 'short')}
                className={cn('absolute w-12 text-center', !isOneWeek && daysBeforeToday === 0 && 'right-0 text-right')}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

function Bars({ daily, series, maxValue }: Pick<DailyBarChartProps, 'daily' | 'series' | 'maxValue'>): ReactElement {
  const colors = useThemeColors();

  // victory-native rounds the y domain, which would move the bars off the labeled lines; [0, 1] is already round.
  function normalizeValue(value: number | null): number | null {
    return value === null ? null : value / maxValue;
  }

  const data: ChartDatum[] = daily.map((day, index) => ({
    index,
    ...Object.fromEntries(series.map(({ key, getValue }) => [key, normalizeValue(getValue(day))])),
  }));

  return (
    <CartesianChart
      data={data}
      xKey="index"
      yKeys={series.map(({ key }) => key)}
      // The half steps center each day's bars in its column.
      domain={{ x: [-0.5, daily.length - 0.5], y: [0, 1] }}
      xAxis={NO_AXIS}
      yAxis={[NO_AXIS]}
    >
      {({ points, chartBounds }) => (
        <BarGroup
          chartBounds={chartBounds}
          betweenGroupPadding={0.3}
          withinGroupPadding={0.1}
          roundedCorners={ROUNDED_CORNERS}
        >
          {series.map(({ key, color }) => (
            <BarGroup.Bar key={key} points={points[key]} color={colors[color]} />
          ))}
        </BarGroup>
      )}
    </CartesianChart>
  );
}

/** Labels and touch targets are views around the canvas, so that they scale with the font and reach screen readers. */
export function DailyBarChart(props: DailyBarChartProps): ReactElement {
  const { daily, series, maxValue, height, formatTick, summary, describeDay, selectedDate, onSelectDate } = props;
  const ticks = [maxValue, maxValue / 2, 0];

  return (
    <View className="mt-2">
      <View style={{ height }}>
        <View accessible role="img" aria-label={summary} className="absolute inset-0 justify-between">
          {ticks.map((tick) => (
            <View key={tick} className="ml-9 h-px bg-border">
              <AxisLabel text={formatTick(tick)} className="absolute -left-9 -top-2 w-10" />
            </View>
          ))}
        </View>
        <View aria-hidden className="pointer-events-none ml-9 flex-1">
          <Bars daily={daily} series={series} maxValue={maxValue} />
        </View>
        <View className="absolute inset-y-0 left-9 right-0 flex-row">
          {daily.map((day) => (
            <Pressable
              key={day.date}
              aria-label={describeDay(day)}
              onPress={() => onSelectDate(day.date === selectedDate ? undefined : day.date)}
              className={cn('flex-1', selectedDate !== undefined && day.date !== selectedDate && 'bg-card opacity-60')}
            />
          ))}
        </View>
      </View>
      <DateAxis daily={daily} />
    </View>
  );
}
