import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsNarrowWindow } from '../../../theme';
import { formatWeekdayIndex } from '../../../utils/format';
import { toggleItem } from '../../../utils/lists';
import { Pressable, Text } from '../../ui';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayCheckboxesProps {
  /** ISO weekdays. */
  value: number[];
  onChange: (weekdays: number[]) => void;
}

/** The row extends into the screen margin, so that seven 44-point targets fit at 320 points. */
export function WeekdayCheckboxes({ value, onChange }: WeekdayCheckboxesProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();

  return (
    <View role="group" aria-label={t('tasks.editor.days')} className={cn('flex-row', isNarrow ? '-mx-2.5' : '-mx-1')}>
      {ISO_WEEKDAYS.map((weekday) => (
        <Pressable
          key={weekday}
          role="checkbox"
          aria-label={formatWeekdayIndex(weekday)}
          aria-checked={value.includes(weekday)}
          onPress={() => onChange(toggleItem(value, weekday))}
          className="min-h-11 flex-1 items-center justify-center"
        >
          <View
            className={cn(
              'aspect-square max-h-[48px] w-5/6 max-w-[48px] items-center justify-center rounded-full',
              value.includes(weekday) ? 'border-2 border-selection bg-primary-soft' : 'border border-border bg-card',
            )}
          >
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {formatWeekdayIndex(weekday, 'narrow')}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
