import { i18n } from '../../../i18n';
import type { Task } from '../../../types';
import { formatDate, formatRelativeDate, formatTime, formatWeekdayIndex } from '../../../utils/format';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_WEEK = 7;

/** Returns the date after which `task` has no instances, or undefined if it repeats without end. */
function getLastDate({ repeat, startDate, deadlineDate }: Task): string | undefined {
  return deadlineDate ?? (repeat === 'none' ? startDate : undefined);
}

export function hasEnded(task: Task, today: string): boolean {
  return (getLastDate(task) ?? today) < today;
}

function describeDays(task: Task, today: string): string {
  const { repeat, repeatDays } = task;
  if (repeat === 'none') return formatRelativeDate(task.deadlineDate ?? task.startDate, today);
  if (repeat === 'weekdays') return i18n.t('tasks.schedule.weekdays');
  if (repeat === 'daily' || repeatDays.length === DAYS_PER_WEEK) return i18n.t('tasks.schedule.daily');
  return repeatDays.map((weekday) => formatWeekdayIndex(weekday, 'short')).join(', ');
}

/** Returns a sentence such as "Mon, Wed at 5:30 PM, until Mar 1". */
export function describeSchedule(task: Task, today: string): string {
  const { repeat, startDate, deadlineDate } = task;
  const parts: string[] = [
    i18n.t('tasks.schedule.daysAtTime', { days: describeDays(task, today), time: formatTime(task.dueTime) }),
  ];
  if (repeat !== 'none' && startDate > today) {
    parts.push(i18n.t('tasks.schedule.from', { date: formatDate(startDate, 'short') }));
  }
  if (repeat !== 'none' && deadlineDate) {
    parts.push(i18n.t('tasks.schedule.until', { date: formatDate(deadlineDate, 'short') }));
  }
  return parts.join(', ');
}

export function describeReminder(minutes: number | null): string {
  if (minutes === null) return i18n.t('common.none');
  if (minutes === 0) return i18n.t('tasks.reminder.atDueTime');
  if (minutes % MINUTES_PER_HOUR === 0) return i18n.t('tasks.reminder.hours', { count: minutes / MINUTES_PER_HOUR });
  return i18n.t('tasks.reminder.minutes', { count: minutes });
}
