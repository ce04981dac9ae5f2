import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '../../../i18n';
import { defaultArtKeys } from '../../../theme';
import type { AssignmentMode, Member, Task } from '../../../types';
import { LIMITS } from '../../../utils/limits';
import { createTextRule, nameRule } from '../../../utils/validation';

export const REPEATS = ['none', 'daily', 'weekdays', 'weekly'] as const;
const ASSIGNMENT_MODES = ['everyone', 'take_turns', 'first_to_finish'] as const;

export const taskSchema = z
  .object({
    icon: z.string(),
    title: nameRule,
    description: createTextRule(LIMITS.taskDescription),
    assigneeIds: z.array(z.string()).min(1, { error: () => i18n.t('tasks.errors.assigneeIds') }),
    assignmentMode: z.enum(ASSIGNMENT_MODES),
    repeat: z.enum([...REPEATS, 'monthly']),
    repeatDays: z.array(z.number()),
    intervalWeeks: z.number(),
    monthDay: z.number(),
    /** The date that the parent has picked to fix the weeks of an interval. */
    startDate: z.string().nullable(),
    stars: z.number(),
    dueTime: z.string(),
    startsTomorrow: z.boolean(),
    deadlineDate: z.string().nullable(),
    reminderMinutes: z.number().nullable(),
    photoRequired: z.boolean(),
    autoApprove: z.boolean(),
    /** Objects, because useFieldArray takes no list of strings. A blank step is dropped on saving. */
    steps: z.array(z.object({ text: createTextRule({ max: LIMITS.name.max }) })),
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
    assignmentMode: 'everyone',
    repeat: 'daily',
    repeatDays: [],
    intervalWeeks: 1,
    monthDay: 1,
    startDate: null,
    stars: 5,
    dueTime: '18:00',
    startsTomorrow: false,
    deadlineDate: null,
    reminderMinutes: null,
    photoRequired: false,
    autoApprove: false,
    steps: [],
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
    autoApprove: task.autoApprove,
    steps: (task.steps ?? []).map((text) => ({ text })),
    startsTomorrow: false,
    assignmentMode: task.assignmentMode ?? 'everyone',
    intervalWeeks: task.intervalWeeks ?? 1,
    monthDay: task.monthDay ?? 1,
    startDate: null,
    deadlineDate: task.deadlineDate ?? null,
    reminderMinutes: task.reminderMinutes ?? null,
  };
}

export function hasWeekInterval({ repeat, intervalWeeks = 1 }: Task | TaskValues): boolean {
  return repeat === 'weekly' && intervalWeeks > 1;
}

export function listAssignmentModes({ assigneeIds, repeat }: TaskValues): AssignmentMode[] {
  if (assigneeIds.length < 2) return ['everyone'];
  return ASSIGNMENT_MODES.filter((mode) => mode !== 'take_turns' || repeat !== 'none');
}

/** Returns the chosen mode, or "everyone" while the other values rule it out. */
export function getAssignmentMode(values: TaskValues): AssignmentMode {
  return listAssignmentModes(values).includes(values.assignmentMode) ? values.assignmentMode : 'everyone';
}

/** True if the task uses a field that is under "More options". */
export function usesMoreOptions(values: TaskValues): boolean {
  return (
    values.autoApprove ||
    values.steps.length > 0 ||
    values.assignmentMode !== 'everyone' ||
    values.repeat === 'monthly' ||
    hasWeekInterval(values)
  );
}
