import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { i18n } from '../../../i18n';
import type { ArtKey } from '../../../theme';
import type { DayOff, DayOffReason } from '../../../types';
import { formatDate } from '../../../utils/format';
import { parseLocalDate, shiftDate } from '../../../utils/localDate';

export const REASONS = ['sick', 'vacation', 'other_home'] as const;
export const reasonArt: Record<DayOffReason, ArtKey> = { sick: 'medicine', vacation: 'beach', other_home: 'house' };

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return differenceInCalendarDays(parseLocalDate(lastDate), parseLocalDate(firstDate));
}

/** Returns the repetition of `dayOff` that includes `today` or is the next to come. */
export function getCurrentRange({ startDate, endDate, intervalWeeks }: DayOff, today: string): [string, string] {
  if (!intervalWeeks || endDate >= today) return [startDate, endDate];
  const intervalDayCount = intervalWeeks * daysInWeek;
  const dayCount = Math.ceil(countDaysBetween(endDate, today) / intervalDayCount) * intervalDayCount;
  return [shiftDate(startDate, dayCount), shiftDate(endDate, dayCount)];
}

export function describeRange(startDate: string, endDate: string): string {
  const [start, end] = [formatDate(startDate), formatDate(endDate)];
  return startDate === endDate ? start : i18n.t('daysOff.range', { start, end });
}

export function describeInterval(intervalWeeks: number): string {
  if (intervalWeeks === 0) return i18n.t('tasks.repeats.none');
  return i18n.t(intervalWeeks === 1 ? 'daysOff.weekly' : 'daysOff.biweekly');
}
