import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findNextDate, type TaskSchedule } from '../../../utils/recurrence';
import { Icon, ListGroup, Pressable, Text } from '../../ui';
import { DateRow } from '../form';
import { AutoApproveRow } from './AutoApproveRow';
import { StepsField } from './StepsField';
import { skipsWeeks, usesMoreOptions, type TaskForm, type TaskValues } from './taskForm';
import { AssignmentModeRow, IntervalRow, MonthDayRow } from './TaskScheduleRows';

interface MoreOptionsProps {
  form: TaskForm;
  schedule: TaskSchedule;
  /** The family's current date. */
  today: string;
}

/** The fields that most tasks do not need. Starts collapsed, unless the task uses one of them. */
export function MoreOptions({ form, schedule, today }: MoreOptionsProps): ReactElement {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control, compute: (current: TaskValues) => current });
  const [isExpanded, setIsExpanded] = useState(usesMoreOptions(values));

  return (
    <>
      <Pressable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-11 flex-row items-center justify-center gap-1"
      >
        <Text variant="label" className="shrink text-accent">
          {t('tasks.editor.moreOptions')}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
      </Pressable>
      {isExpanded && (
        <>
          <ListGroup>
            <AssignmentModeRow form={form} values={values} />
            <IntervalRow form={form} values={values} today={today} />
            {values.repeat === 'monthly' && <MonthDayRow form={form} />}
            {skipsWeeks(values) && (
              <DateRow
                icon="play-outline"
                label={t('tasks.interval.startDate')}
                value={findNextDate(schedule, today) ?? today}
                minimumDate={today}
                today={today}
                onChange={(date) => form.setValue('startDate', date, { shouldDirty: true })}
              />
            )}
            <AutoApproveRow form={form} />
          </ListGroup>
          <StepsField form={form} />
        </>
      )}
    </>
  );
}
