import { addDays, getISODay } from 'date-fns';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../../../i18n';
import { defaultArtKeys } from '../../../theme';
import type { Member, Task, TaskInput } from '../../../types';
import { parseLocalDate, serializeLocalDate } from '../../../utils/format';
import { LIMITS } from '../../../utils/limits';
import { createTextRule, nameRule } from '../../../utils/validation';

export const REPEATS = ['none', 'daily', 'weekdays', 'weekly'] as const;
const ISO_FRIDAY = 5;

export const taskSchema = z
  .object({
    icon: z.string(),
    title: nameRule,
    description: createTextRule(LIMITS.taskDescription),
    assigneeIds: z.array(z.string()).min(1, { error: () => i18n.t('tasks.errors.assigneeIds') }),
    repeat: z.enum(REPEATS),
    repeatDays: z.array(z.number()),
    stars: z.number(),
    dueTime: z.string(),
    startsTomorrow: z.boolean(),
    deadlineDate: z.string().nullable(),
    reminderMinutes: z.number().nullable(),
    photoRequired: z.boolean(),
  })
  .refine(({ repeat, repeatDays }) => repeat !== 'weekly' || repeatDays.length > 0, {
    path: ['repeatDays'],
    error: () => i18n.t('tasks.errors.repeatDays'),
  });

export type TaskValues = z.infer<typeof taskSchema>;
export type TaskForm = UseFormReturn<TaskValues>;

export function getNewTaskValues(children: Member[]): TaskValues {
  return {
    icon: defaultArtKeys.task,
    title: '',
    description: '',
    assigneeIds: children.length === 1 ? children.map(({ id }) => id) : [],
    repeat: 'daily',
    repeatDays: [],
    stars: 5,
    dueTime: '18:00',
    startsTomorrow: false,
    deadlineDate: null,
    reminderMinutes: null,
    photoRequired: false,
  };
}

export function getTaskValues(task: Task): TaskValues {
  const { title, description, assigneeIds, repeat, repeatDays, stars, dueTime, photoRequired } = task;
  return {
    // A task that was created without an icon has an empty one, which the server refuses as input.
    icon: task.icon || defaultArtKeys.task,
    title,
    description,
    assigneeIds,
    repeat,
    repeatDays,
    stars,
    dueTime,
    photoRequired,
    startsTomorrow: false,
    deadlineDate: task.deadlineDate ?? null,
    reminderMinutes: task.reminderMinutes ?? null,
  };
}

/** True if the task would have an instance on `today`, and a later date is available to start on instead. */
export function canStartTomorrow({ repeat, repeatDays, deadlineDate }: TaskValues, today: string): boolean {
  if (repeat === 'none') return deadlineDate === null;
  if (deadlineDate !== null && deadlineDate <= today) return false;
  const weekday = getISODay(parseLocalDate(today));
  if (repeat === 'weekly') return repeatDays.includes(weekday);
  return repeat === 'daily' || weekday <= ISO_FRIDAY;
}

function isDatedByStart({ repeat, deadlineDate }: Task | TaskValues): boolean {
  return repeat === 'none' && !deadlineDate;
}

/** Undefined means today for a new task, and the stored date for an edited one. */
function getStartDate(values: TaskValues, today: string, editedTask?: Task): string | undefined {
  if (values.startsTomorrow) return serializeLocalDate(addDays(parseLocalDate(today), 1));
  // A task that becomes a one-off without a deadline is dated by its start date, which must not be in the past.
  const becomesDatedByStart = editedTask && isDatedByStart(values) && !isDatedByStart(editedTask);
  return becomesDatedByStart && editedTask.startDate < today ? today : undefined;
}

export function buildTaskInput(values: TaskValues, today: string | undefined, editedTask?: Task): TaskInput {
  const { startsTomorrow, repeatDays, deadlineDate, reminderMinutes, ...fields } = values;
  return {
    ...fields,
    repeatDays: values.repeat === 'weekly' ? repeatDays : undefined,
    startDate: today && getStartDate(values, today, editedTask),
    deadlineDate: deadlineDate ?? undefined,
    reminderMinutes: reminderMinutes ?? undefined,
  };
}
