import { daysInWeek, minutesInHour } from 'date-fns/constants';

import { i18n } from '../../../i18n';
import { formatDate, formatRelativeDate, formatTime, formatWeekdayIndex } from '../../../utils/format';
import { LIMITS } from '../../../utils/limits';
import type { TaskSchedule } from '../../../utils/recurrence';

/** Returns the date after which `task` has no instances, or undefined if it repeats without end. */
function getLastDate({ repeat, startDate, deadlineDate }: TaskSchedule): string | undefined {
  return deadlineDate ?? (repeat === 'none' ? startDate : undefined);
}

export function hasEnded(task: TaskSchedule, today: string): boolean {
  return (getLastDate(task) ?? today) < today;
}

function listWeekdays(weekdays: number[]): string {
  const sorted = [...weekdays].sort((first, second) => first - second);
  return sorted.map((weekday) => formatWeekdayIndex(weekday, 'short')).join(', ');
}

function describeDays(task: TaskSchedule, today: string): string {
  const { repeat, repeatDays, intervalWeeks = 1, monthDay = 1 } = task;
  if (repeat === 'none') return formatRelativeDate(task.deadlineDate ?? task.startDate, today);
  if (repeat === 'weekdays') return i18n.t('tasks.schedule.weekdays');
  if (repeat === 'monthly') {
    const isLastDay = monthDay === LIMITS.monthDay.max;
    return isLastDay ? i18n.t('tasks.schedule.monthlyLastDay') : i18n.t('tasks.schedule.monthly', { day: monthDay });
  }
  if (repeat === 'weekly' && intervalWeeks > 1) {
    return i18n.t('tasks.schedule.everyWeeks', { weekCount: intervalWeeks, days: listWeekdays(repeatDays) });
  }
  if (repeat === 'daily' || repeatDays.length === daysInWeek) return i18n.t('tasks.schedule.daily');
  return listWeekdays(repeatDays);
}

/** Returns a sentence such as "Mon, Wed at 5:30 PM, until Mar 1". */
export function describeSchedule(task: TaskSchedule, today: string): string {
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
  if (minutes % minutesInHour === 0) return i18n.t('tasks.reminder.hours', { count: minutes / minutesInHour });
  return i18n.t('tasks.reminder.minutes', { count: minutes });
}
