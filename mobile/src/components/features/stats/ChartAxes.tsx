import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DailyStats } from '../../../types';
import { formatDate, formatWeekday } from '../../../utils/format';
import { Text } from '../../ui';

// Labels that are any closer overlap at 320 points.
const LABEL_INTERVAL_DAYS = 9;

function AxisLabel({ text, className }: { text: string; className?: string }): ReactElement {
  return (
    <Text variant="caption" maxFontSizeMultiplier={1.2} className={cn('text-[11px] leading-[16px]', className)}>
      {text}
    </Text>
  );
}

/** Names every weekday of one week, or a few dates of a longer window, counting back from today. */
export function DateAxis({ daily }: { daily: DailyStats[] }): ReactElement {
  const isOneWeek = daily.length <= daysInWeek;

  return (
    <View aria-hidden className="ml-10 mt-1 h-5 flex-row">
      {daily.map(({ date }, index) => {
        const daysBeforeToday = daily.length - 1 - index;
        return (
          <View key={date} className="flex-1 items-center">
            {(isOneWeek || daysBeforeToday % LABEL_INTERVAL_DAYS === 0) && (
              <AxisLabel
                text={isOneWeek ? formatWeekday(date, 'short') : formatDate(date, 'short')}
                className={cn('absolute w-16 text-center', !isOneWeek && daysBeforeToday === 0 && 'right-0 text-right')}
              />
            )}
          </View>
        );
      })}
    </View>
  );
}

interface ValueAxisProps {
  maxValue: number;
  formatTick: (value: number) => string;
}

/** Three labeled grid lines that fill the parent. */
export function ValueAxis({ maxValue, formatTick }: ValueAxisProps): ReactElement {
  return (
    <View aria-hidden className="absolute inset-0 justify-between">
      {[maxValue, maxValue / 2, 0].map((tick) => (
        <View key={tick} className="ml-10 h-px bg-border">
          <AxisLabel text={formatTick(tick)} className="absolute -left-10 -top-2 w-12" />
        </View>
      ))}
    </View>
  );
}
