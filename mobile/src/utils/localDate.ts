import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A `date` ("YYYY-MM-DD") or `time` ("HH:mm") is already in the family's time zone and is never converted.

// No time zone changes its offset on this date, so every wall-clock time exists on it.
export const TIME_REFERENCE_DATE = '2001-01-10';

/** Converts "YYYY-MM-DD" to a Date on that calendar day, for date arithmetic and the native picker. */
export function parseLocalDate(date: string): Date {
  return parseISO(date);
}

export function serializeLocalDate(value: Date): string {
  return lightFormat(value, 'yyyy-MM-dd');
}

/** Returns the date `dayCount` days after `date`. `dayCount` may be negative. */
export function shiftDate(date: string, dayCount: number): string {
  return serializeLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** Converts "HH:mm" to a Date with that wall-clock time, for the native picker. */
export function parseLocalTime(time: string): Date {
  return parseISO(`${TIME_REFERENCE_DATE}T${time}`);
}

export function serializeLocalTime(value: Date): string {
  return lightFormat(value, 'HH:mm');
}
