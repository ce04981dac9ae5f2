import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';
import { setDay } from 'date-fns/setDay';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';
import { parseLocalDate, serializeLocalDate, TIME_REFERENCE_DATE } from './localDate';

// Spanish "y" becomes "e" before the vowel i: "Ana e Inés".
const INITIAL_I_PATTERN = /^h?[ií](?![aeou])/i;

const dateStyles = {
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  withYear: { year: 'numeric', month: 'short', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type WeekdayWidth = Intl.DateTimeFormatOptions['weekday'];

// Constructing a formatter is too slow on Hermes to repeat for each row of a list.
const dateTimeFormatters = new Map<string, Intl.DateTimeFormat>();

/** Formats `date` and `time` as UTC, so that the engine applies no time zone offset to them. */
function formatWallClock(date: string, time: string, options: Intl.DateTimeFormatOptions): string {
  const cacheKey = JSON.stringify([i18n.language, options]);
  const formatter =
    dateTimeFormatters.get(cacheKey) ?? new Intl.DateTimeFormat(i18n.language, { ...options, timeZone: 'UTC' });
  dateTimeFormatters.set(cacheKey, formatter);
  return formatter.format(new Date(`${date}T${time}:00Z`));
}

/** Returns "5:30 PM" or "17:30", following the device's clock setting, or the locale if there is none. */
export function formatTime(time: string): string {
  const { uses24hourClock } = getCalendars()[0];
  const options: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };
  if (uses24hourClock !== null) options.hourCycle = uses24hourClock ? 'h23' : 'h12';
  return formatWallClock(TIME_REFERENCE_DATE, time, options);
}

/** In en-US, returns "Tuesday, January 12" (long), "Tue, Jan 12" (medium), "Jan 12" (short) or "Jan 12, 2027". */
export function formatDate(date: string, style: keyof typeof dateStyles = 'medium'): string {
  return formatWallClock(date, '00:00', dateStyles[style]);
}

export function formatWeekday(date: string, width: WeekdayWidth = 'long'): string {
  return formatWallClock(date, '00:00', { weekday: width });
}

/** `weekdayIndex` is 1 for Monday to 6 for Saturday; Sunday is 0 or 7. */
export function formatWeekdayIndex(weekdayIndex: number, width: WeekdayWidth = 'long'): string {
  return formatWeekday(serializeLocalDate(setDay(parseLocalDate(TIME_REFERENCE_DATE), weekdayIndex)), width);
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
  if (minutes < minutesInHour) return i18n.t('common.minutesAgo', { count: minutes });
  if (minutes < minutesInDay) return i18n.t('common.hoursAgo', { count: Math.floor(minutes / minutesInHour) });
  return i18n.t('common.daysAgo', { count: Math.floor(minutes / minutesInDay) });
}

export function formatNumber(value: number): string {
  return value.toLocaleString(i18n.language);
}

/** Returns "+5" or "−20", with a typographic minus sign. */
export function formatSignedNumber(value: number): string {
  if (value === 0) return formatNumber(0);
  return `${value < 0 ? '−' : '+'}${formatNumber(Math.abs(value))}`;
}

/** Returns "Mia, Leo and Ava". Hermes has no Intl.ListFormat. */
export function formatList(items: string[]): string {
  const last = items.at(-1) ?? '';
  if (items.length < 2) return last;
  const head = items.slice(0, -1).join(', ');
  return i18n.t(INITIAL_I_PATTERN.test(last) ? 'common.list_beforeI' : 'common.list', { head, last });
}

/** Skips falsy entries, and keeps one period where a sentence ends in an abbreviation ("Jan.", "p.m."). */
export function joinSentences(sentences: (string | false | undefined)[]): string {
  return sentences.flatMap((sentence) => (sentence ? sentence.replace(/\.\.$/, '.') : [])).join(' ');
}
