import type { Task, TaskInput } from '../../../types';
import { shiftDate } from '../../../utils/localDate';
import { occursOn, type TaskSchedule } from '../../../utils/recurrence';
import { getAssignmentMode, hasWeekInterval, type TaskValues } from './taskForm';

function getPickedStartDate(values: TaskValues): string | null {
  return hasWeekInterval(values) ? values.startDate : null;
}

/** True if the task would have an instance on `today`, and a later date is available to start on instead. */
export function canStartTomorrow(values: TaskValues, today: string): boolean {
  const { repeat, deadlineDate } = values;
  if (repeat === 'none') return deadlineDate === null;
  if (deadlineDate !== null && deadlineDate <= today) return false;
  return occursOn({ ...values, startDate: getPickedStartDate(values) ?? today }, today);
}

function isDatedByStart({ repeat, deadlineDate }: Task | TaskValues): boolean {
  return repeat === 'none' && !deadlineDate;
}

/** Undefined means today for a new task, and the stored date for an edited one. */
function getStartDate(values: TaskValues, today: string, editedTask?: Task): string | undefined {
  if (values.startsTomorrow) return shiftDate(today, 1);
  const pickedStartDate = getPickedStartDate(values);
  if (pickedStartDate) return pickedStartDate;
  // A task that becomes a one-off without a deadline is dated by its start date, which must not be in the past.
  const becomesDatedByStart = editedTask && isDatedByStart(values) && !isDatedByStart(editedTask);
  return becomesDatedByStart && editedTask.startDate < today ? today : undefined;
}

export function buildTaskInput(values: TaskValues, today: string | undefined, editedTask?: Task): TaskInput {
  const { startsTomorrow, repeatDays, deadlineDate, reminderMinutes, ...fields } = values;
  return {
    ...fields,
    steps: values.steps.map(({ text }) => text).filter((text) => text !== ''),
    assignmentMode: getAssignmentMode(values),
    repeatDays: values.repeat === 'weekly' ? repeatDays : undefined,
    intervalWeeks: values.repeat === 'weekly' ? values.intervalWeeks : undefined,
    monthDay: values.repeat === 'monthly' ? values.monthDay : undefined,
    startDate: today && getStartDate(values, today, editedTask),
    deadlineDate: deadlineDate ?? undefined,
    reminderMinutes: reminderMinutes ?? undefined,
  };
}

/** Returns the schedule that saving `values` would give the task. */
export function previewSchedule(values: TaskValues, today: string, editedTask?: Task): TaskSchedule {
  const startDate = getStartDate(values, today, editedTask) ?? editedTask?.startDate ?? today;
  return { ...values, startDate };
}
