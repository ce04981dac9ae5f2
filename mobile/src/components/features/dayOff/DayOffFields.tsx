import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChildren } from '../../../hooks/useMe';
import { MAX_CONTROL_FONT_SCALE } from '../../../theme';
import { getEarliestDate } from '../../../utils/recentDates';
import { Art, Chip, FieldError, ListGroup, Pressable, SectionHeader, SegmentedControl, Text } from '../../ui';
import { DateRow } from '../form';
import { describeInterval, reasonArt, REASONS } from './dayOff';
import type { DayOffValues } from './dayOffForm';

const INTERVALS = [0, 1, 2];
// A range that is too long for its interval is an error of the interval, which a new date must clear.
const RANGE_RULES = { deps: 'intervalWeeks' } as const;

interface FieldProps {
  control: Control<DayOffValues>;
}

export function ChildField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'childId' });

  return (
    <>
      <SectionHeader size="small" title={t('tasks.editor.who')} />
      <View role="radiogroup" aria-label={t('tasks.editor.who')} className="flex-row flex-wrap gap-2">
        <Chip label={t('daysOff.everyone')} selected={field.value === null} onPress={() => field.onChange(null)} />
        {useChildren().map(({ id, displayName, avatar }) => (
          <Chip
            key={id}
            label={displayName}
            avatar={avatar}
            selected={field.value === id}
            onPress={() => field.onChange(id)}
          />
        ))}
      </View>
    </>
  );
}

export function ReasonField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'reason' });

  return (
    <>
      <SectionHeader size="small" title={t('daysOff.editor.reason')} />
      <View role="radiogroup" aria-label={t('daysOff.editor.reason')} className="flex-row flex-wrap gap-2">
        {REASONS.map((reason) => (
          <Pressable
            key={reason}
            role="radio"
            aria-checked={field.value === reason}
            onPress={() => field.onChange(reason)}
            className={cn(
              'grow items-center gap-1 rounded-card border-2 px-1 py-3',
              field.value === reason ? 'border-selection bg-primary-soft' : 'border-border bg-card',
            )}
          >
            <Art name={reasonArt[reason]} size={44} />
            <Text
              variant="label"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              className="min-w-[76px] text-center text-[13px]"
            >
              {t(`daysOff.reasons.${reason}`)}
            </Text>
          </Pressable>
        ))}
      </View>
    </>
  );
}

/** `today` is the family's current date. */
export function RangeFields({ control, today }: FieldProps & { today: string }): ReactElement {
  const { t } = useTranslation();
  const { field: start, fieldState: startState } = useController({ control, name: 'startDate', rules: RANGE_RULES });
  const { field: end, fieldState: endState } = useController({ control, name: 'endDate', rules: RANGE_RULES });

  function changeStart(date: string): void {
    // A single day moves as a whole, so that "sick yesterday" takes one pick.
    if (date > end.value || start.value === end.value) end.onChange(date);
    start.onChange(date);
  }

  return (
    <>
      <SectionHeader size="small" title={t('daysOff.editor.when')} />
      <ListGroup>
        <DateRow
          icon="calendar-outline"
          label={t('daysOff.editor.startDate')}
          value={start.value}
          minimumDate={getEarliestDate(today)}
          today={today}
          onChange={changeStart}
        />
        <DateRow
          icon="flag-outline"
          label={t('daysOff.editor.endDate')}
          value={end.value}
          minimumDate={start.value}
          today={today}
          onChange={end.onChange}
        />
      </ListGroup>
      <FieldError message={startState.error && t('daysOff.editor.tooEarly')} />
      <FieldError message={endState.error && t('tasks.errors.deadlineDate')} />
      <Text variant="caption" className="px-1">
        {t('daysOff.editor.hint')}
      </Text>
    </>
  );
}

export function IntervalField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'intervalWeeks' });

  return (
    <>
      <SectionHeader size="small" title={t('tasks.editor.repeat')} />
      <SegmentedControl
        label={t('tasks.editor.repeat')}
        options={INTERVALS.map((value) => ({ value, label: describeInterval(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
