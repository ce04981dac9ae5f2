import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../ui';
import { Bars, type BarsProps } from './Bars';
import { DateAxis, ValueAxis } from './ChartAxes';
import { DaySlider, type DaySliderProps } from './DaySlider';

interface DailyBarChartProps extends BarsProps, DaySliderProps {
  height: number;
  formatTick: (value: number) => string;
}

/** The axes and the slider are views around the canvas, so that they scale with the font and reach screen readers. */
export function DailyBarChart({
  series,
  maxValue,
  height,
  formatTick,
  ...sliderProps
}: DailyBarChartProps): ReactElement {
  const { t } = useTranslation();
  const { daily } = sliderProps;
  const hasBars = daily.some((day) => series.some(({ getValue }) => getValue(day)));

  return (
    <View className="mt-2">
      <View style={{ height }}>
        <ValueAxis maxValue={maxValue} formatTick={formatTick} />
        <View aria-hidden className="pointer-events-none ml-10 flex-1">
          <Bars daily={daily} series={series} maxValue={maxValue} />
        </View>
        {!hasBars && (
          <View className="absolute inset-y-0 left-10 right-0 items-center justify-center">
            <Text variant="caption" className="bg-card px-2 text-center">
              {t('stats.noData')}
            </Text>
          </View>
        )}
        <View className="absolute inset-y-0 left-10 right-0">
          <DaySlider {...sliderProps} />
        </View>
      </View>
      <DateAxis daily={daily} />
    </View>
  );
}
