import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';

import { i18n } from '../../../i18n';
import type { DayOffInput } from '../../../types';
import { countDaysBetween, REASONS } from './dayOff';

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
