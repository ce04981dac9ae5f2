import { differenceInCalendarDays, differenceInMinutes, format, parse, parseISO, setDay } from 'date-fns';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';

// A `date` ("YYYY-MM-DD") or `time` ("HH:mm") is already in the family's time zone and is never converted.

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
// No time zone changes its offset on this date, so every wall-clock time exists on it.
const TIME_REFERENCE_DATE = new Date(2001, 0, 10);

const datePatterns = { long: 'EEEE, MMMM d', medium: 'EEE, MMM d', short: 'MMM d', withYear: 'MMM d, yyyy' };
const weekdayPatterns = { long: 'EEEE', short: 'EEE', narrow: 'EEEEE' };

type WeekdayWidth = keyof typeof weekdayPatterns;

/** Converts "YYYY-MM-DD" to a Date on that calendar day, for date arithmetic and the native picker. */
export function parseLocalDate(date: string): Date {
  return parseISO(date);
}

export function serializeLocalDate(value: Date): string {
  return format(value, 'yyyy-MM-dd');
}

/** Converts "HH:mm" to a Date with that wall-clock time, for the native picker. */
export function parseLocalTime(time: string): Date {
  return parse(time, 'HH:mm', TIME_REFERENCE_DATE);
}

export function serializeLocalTime(value: Date): string {
  return format(value, 'HH:mm');
}

/** Returns "5:30 PM" or "17:30", following the device's clock setting. */
export function formatTime(time: string): string {
  return format(parseLocalTime(time), getCalendars()[0].uses24hourClock ? 'HH:mm' : 'h:mm a');
}

/** Returns "Tuesday, January 12" (long), "Tue, Jan 12" (medium), "Jan 12" (short) or "Jan 12, 2027". */
export function formatDate(date: string, style: keyof typeof datePatterns = 'medium'): string {
  return format(parseLocalDate(date), datePatterns[style]);
}

export function formatWeekday(date: string, width: WeekdayWidth = 'long'): string {
  return format(parseLocalDate(date), weekdayPatterns[width]);
}

/** `weekdayIndex` is 1 for Monday to 6 for Saturday; Sunday is 0 or 7. */
export function formatWeekdayIndex(weekdayIndex: number, width: WeekdayWidth = 'long'): string {
  return format(setDay(TIME_REFERENCE_DATE, weekdayIndex), weekdayPatterns[width]);
}

/** Returns "Today", "Yesterday", "Tomorrow" or the medium date. `today` is the family's current date. */
export function formatRelativeDate(date: string, today: string): string {
  switch (differenceInCalendarDays(parseLocalDate(date), parseLocalDate(today))) {
    case -1:
      return i18n.t('common.yesterday');
    case 0:
      return i18n.t('common.today');
    case 1:
      return i18n.t('common.tomorrow');
    default:
      return formatDate(date);
  }
}

/** Returns the time elapsed since the RFC 3339 `instant`, such as "12 min ago". */
export function formatRelativeTime(instant: string, now: Date = new Date()): string {
  const minutes = differenceInMinutes(now, parseISO(instant));
  if (minutes < 1) return i18n.t('common.justNow');
  if (minutes < MINUTES_PER_HOUR) return i18n.t('common.minutesAgo', { count: minutes });
  if (minutes < MINUTES_PER_DAY) return i18n.t('common.hoursAgo', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
  return i18n.t('common.daysAgo', { count: Math.floor(minutes / MINUTES_PER_DAY) });
}

export function formatNumber(value: number): string {
  return value.toLocaleString(i18n.language);
}

/** Returns "+5" or "−20", with a typographic minus sign. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return formatNumber(0);
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}

/** Returns the city of an IANA time zone name: "New York" for "America/New_York". */
export function formatTimezone(timezone: string): string {
  return timezone.slice(timezone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
