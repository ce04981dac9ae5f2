import type { ReactElement } from 'react';
import { BarGroup, CartesianChart } from 'victory-native';

import { useThemeColors, type ColorToken } from '../../../theme';
import type { DailyStats } from '../../../types';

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

export interface BarsProps {
  daily: DailyStats[];
  series: BarSeries[];
  maxValue: number;
}

export function Bars({ daily, series, maxValue }: BarsProps): ReactElement {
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
