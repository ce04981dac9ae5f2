import { differenceInCalendarDays } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';

import { i18n } from '../../../i18n';
import type { ArtKey } from '../../../theme';
import type { DayOff, DayOffInput, DayOffReason } from '../../../types';
import { formatDate, parseLocalDate, shiftDate } from '../../../utils/format';

export const REASONS = ['sick', 'vacation', 'other_home'] as const;
export const reasonArt: Record<DayOffReason, ArtKey> = { sick: 'medicine', vacation: 'beach', other_home: 'house' };

function countDaysBetween(firstDate: string, lastDate: string): number {
  return differenceInCalendarDays(parseLocalDate(lastDate), parseLocalDate(firstDate));
}

export const dayOffSchema = z
  .object({
    /** Null for all children. */
    childId: z.string().nullable(),
    reason: z.enum(REASONS),
    startDate: z.string(),
    endDate: z.string(),
    /** 0 for a range that does not repeat. */
    intervalWeeks: z.number(),
  })
  .superRefine(({ startDate, endDate, intervalWeeks }, context) => {
    const max = intervalWeeks * daysInWeek - 1;
    if (intervalWeeks > 0 && countDaysBetween(startDate, endDate) + 1 > max) {
      context.addIssue({ code: 'custom', path: ['intervalWeeks'], message: i18n.t('daysOff.editor.tooLong', { max }) });
    }
  });

export type DayOffValues = z.infer<typeof dayOffSchema>;

export function buildDayOffInput({ childId, intervalWeeks, ...fields }: DayOffValues): DayOffInput {
  return { ...fields, childId: childId ?? undefined, intervalWeeks: intervalWeeks || undefined };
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
