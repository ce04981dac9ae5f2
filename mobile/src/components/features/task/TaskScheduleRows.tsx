import { getDate } from 'date-fns/getDate';
import { getISODay } from 'date-fns/getISODay';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePicker } from '../../../hooks/usePicker';
import type { AssignmentMode } from '../../../types';
import { LIMITS } from '../../../utils/limits';
import { parseLocalDate } from '../../../utils/localDate';
import { ListRow, OptionSheet } from '../../ui';
import { StepperRow } from '../form';
import { assignmentIcons } from '../instance/AssignmentBadge';
import { getAssignmentMode, listAssignmentModes, hasWeekInterval, type TaskForm, type TaskValues } from './taskForm';

/** A number of weeks, of which 1 means that the Repeat field alone decides. */
type Interval = number | 'monthly';

const INTERVALS: Interval[] = [1, 2, 3, 4, 'monthly'];
const SHORTEST_MONTH_DAY_COUNT = 28;
const USER_INPUT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface RowProps {
  form: TaskForm;
  values: TaskValues;
}

export function AssignmentModeRow({ form, values }: RowProps): ReactElement {
  const { t } = useTranslation();
  const picker = usePicker((mode: AssignmentMode) => form.setValue('assignmentMode', mode, USER_INPUT_OPTIONS));
  const selectedMode = getAssignmentMode(values);
  const options = listAssignmentModes(values).map((mode) => ({
    value: mode,
    icon: assignmentIcons[mode],
    label: t(`tasks.assignment.${mode}.label`),
    description: t(`tasks.assignment.${mode}.description`),
  }));
  const hasChoice = options.length > 1;

  return (
    <>
      <ListRow
        icon="people-outline"
        label={t('tasks.assignment.label')}
        description={hasChoice ? undefined : t('tasks.assignment.needsChildren')}
        value={hasChoice ? t(`tasks.assignment.${selectedMode}.label`) : undefined}
        onPress={hasChoice ? picker.open : undefined}
      />
      <OptionSheet
        isOpen={picker.isOpen}
        onClose={picker.handlers.onCancel}
        title={t('tasks.assignment.label')}
        options={options}
        value={selectedMode}
        onSelect={picker.handlers.onSelect}
      />
    </>
  );
}

function getInterval(values: TaskValues): Interval {
  if (values.repeat === 'monthly') return 'monthly';
  return hasWeekInterval(values) ? values.intervalWeeks : 1;
}

/** `today` is the family's current date, whose weekday or day of the month a new interval starts with. */
export function IntervalRow({ form, values, today }: RowProps & { today: string }): ReactElement {
  const { t } = useTranslation();
  const picker = usePicker(selectInterval);
  const selectedInterval = getInterval(values);

  function selectInterval(interval: Interval): void {
    if (interval === selectedInterval) return;
    const day = parseLocalDate(today);
    if (interval === 'monthly') {
      form.setValue('monthDay', getDate(day), USER_INPUT_OPTIONS);
      form.setValue('repeat', 'monthly', USER_INPUT_OPTIONS);
      return;
    }
    if (values.repeatDays.length === 0) form.setValue('repeatDays', [getISODay(day)], USER_INPUT_OPTIONS);
    form.setValue('intervalWeeks', interval, USER_INPUT_OPTIONS);
    form.setValue('repeat', 'weekly', USER_INPUT_OPTIONS);
  }

  function describeInterval(interval: Interval): string {
    if (interval === 'monthly') return t('tasks.repeats.monthly');
    return interval === 1 ? t('tasks.interval.off') : t('tasks.interval.weeks', { weekCount: interval });
  }

  return (
    <>
      <ListRow
        icon="repeat"
        label={t('tasks.interval.label')}
        value={describeInterval(selectedInterval)}
        onPress={picker.open}
      />
      <OptionSheet
        isOpen={picker.isOpen}
        onClose={picker.handlers.onCancel}
        title={t('tasks.interval.label')}
        options={INTERVALS.map((value) => ({ value, label: describeInterval(value) }))}
        value={selectedInterval}
        onSelect={picker.handlers.onSelect}
      />
    </>
  );
}

export function MonthDayRow({ form: { control } }: { form: TaskForm }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'monthDay' });

  return (
    <StepperRow
      icon="today-outline"
      label={t('tasks.interval.monthDay')}
      description={field.value > SHORTEST_MONTH_DAY_COUNT ? t('tasks.interval.shortMonth') : undefined}
      {...LIMITS.monthDay}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
