import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildren } from '../../../hooks/useMe';
import { formatRelativeDate, joinSentences } from '../../../utils/format';
import { findNextDate, type TaskSchedule } from '../../../utils/recurrence';
import { Text } from '../../ui';
import { getAssignmentMode, hasWeekInterval, type TaskValues } from './taskForm';
import { describeSchedule } from './taskText';

interface ScheduleSummaryProps {
  values: TaskValues;
  schedule: TaskSchedule;
  /** The family's current date. */
  today: string;
  isNewTask: boolean;
}

/** Says when the task will be due and how it is shared. Renders nothing until a weekly task has a day. */
export function ScheduleSummary({ values, schedule, today, isNewTask }: ScheduleSummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const firstAssignee = useChildren().find(({ id }) => id === values.assigneeIds[0]);
  if (values.repeat === 'weekly' && values.repeatDays.length === 0) return null;

  const mode = getAssignmentMode(values);
  const nextDate = (values.repeat === 'monthly' || hasWeekInterval(values)) && findNextDate(schedule, today);
  const sentences = [
    t(values.repeat === 'none' ? 'tasks.summary.once' : 'tasks.summary.schedule', {
      schedule: describeSchedule(schedule, today),
    }),
    nextDate && t('tasks.summary.next', { date: formatRelativeDate(nextDate, today) }),
    mode !== 'everyone' && t(`tasks.summary.${mode}`),
    mode === 'take_turns' &&
      isNewTask &&
      firstAssignee &&
      t('tasks.summary.firstTurn', { name: firstAssignee.displayName }),
  ];

  return (
    <Text variant="caption" aria-live="polite" className="px-1">
      {joinSentences(sentences)}
    </Text>
  );
}
