import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { getDate } from 'date-fns/getDate';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';

import type { Task } from '../types';
import { parseLocalDate, shiftDate } from './localDate';

// The server creates the instances. These functions only preview its rules in the Task Editor.

const ISO_FRIDAY = 5;
const MAX_GAP_DAY_COUNT = 31;

export interface TaskSchedule extends Pick<
  Task,
  'repeat' | 'repeatDays' | 'intervalWeeks' | 'monthDay' | 'startDate' | 'dueTime'
> {
  deadlineDate?: string | null;
}

/** Weeks are counted from that of the first occurrence. */
function isActiveWeek({ repeatDays, intervalWeeks = 1, startDate }: TaskSchedule, day: Date): boolean {
  const start = parseLocalDate(startDate);
  const skippedWeekCount = Math.max(...repeatDays) < getISODay(start) ? 1 : 0;
  return (differenceInCalendarISOWeeks(day, start) - skippedWeekCount) % intervalWeeks === 0;
}

export function occursOn(schedule: TaskSchedule, date: string): boolean {
  const { repeat, repeatDays, monthDay = 1, startDate, deadlineDate } = schedule;
  if (date < startDate || date > (deadlineDate ?? date)) return false;

  const day = parseLocalDate(date);
  switch (repeat) {
    case 'none':
      return date === (deadlineDate ?? startDate);
    case 'daily':
      return true;
    case 'weekdays':
      return getISODay(day) <= ISO_FRIDAY;
    case 'weekly':
      return repeatDays.includes(getISODay(day)) && isActiveWeek(schedule, day);
    case 'monthly':
      return getDate(day) === Math.min(monthDay, getDaysInMonth(day));
  }
}

/** Returns the first date of a repeating task from `today` on, or undefined if it has none. */
export function findNextDate(schedule: TaskSchedule, today: string): string | undefined {
  const firstDate = schedule.startDate > today ? schedule.startDate : today;
  return Array.from({ length: MAX_GAP_DAY_COUNT }, (_, dayIndex) => shiftDate(firstDate, dayIndex)).find((date) =>
    occursOn(schedule, date),
  );
}
