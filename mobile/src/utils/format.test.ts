import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n';
import {
  formatDate,
  formatList,
  formatRelativeDate,
  formatRelativeTime,
  formatSignedNumber,
  formatTime,
  formatWeekdayIndex,
  joinSentences,
} from './format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }],
  getCalendars: jest.fn(),
}));

afterEach(() => i18n.changeLanguage('en-US'));

it.each([
  ['00:05', true, '00:05'],
  ['00:05', false, '12:05 AM'],
  ['17:30', false, '5:30 PM'],
  ['17:30', true, '17:30'],
])('formats the time %s with uses24hourClock=%p as %s', (time, uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(formatTime(time)).toBe(expected);
});

it('formats a date as that calendar day', () => {
  expect(formatDate('2027-01-12', 'long')).toBe('Tuesday, January 12');
});

it.each([
  [0, 'Sunday'],
  [1, 'Monday'],
  [7, 'Sunday'],
])('formats weekday index %i as %s', (index, expected) => {
  expect(formatWeekdayIndex(index)).toBe(expected);
});

it.each([
  ['2026-12-31', 'Yesterday'],
  ['2027-01-01', 'Today'],
  ['2027-01-02', 'Tomorrow'],
  ['2027-01-03', 'Sun, Jan 3'],
])("formats %s relative to the family's date as %s", (date, expected) => {
  expect(formatRelativeDate(date, '2027-01-01')).toBe(expected);
});

it.each([
  ['2027-01-12T12:03:00Z', 'Just now'],
  ['2027-01-12T11:48:00Z', '12 min ago'],
  ['2027-01-12T11:00:00Z', '1 h ago'],
  ['2027-01-11T12:00:00Z', '1 day ago'],
])('formats the time since %s as %s', (instant, expected) => {
  expect(formatRelativeTime(instant, new Date('2027-01-12T12:00:00Z'))).toBe(expected);
});

it.each([
  [1200, '+1,200'],
  [-20, '−20'],
  [0, '0'],
])('formats the signed number %i as %s', (value, expected) => {
  expect(formatSignedNumber(value)).toBe(expected);
});

it.each([
  ['en-US', '5:30 PM'],
  ['en-GB', '17:30'],
  ['de-DE', '17:30'],
])('uses the clock of %s when the device reports no clock setting', async (languageTag, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock: null }]);
  await i18n.changeLanguage(languageTag);

  expect(formatTime('17:30')).toBe(expected);
});

it.each([
  ['en-GB', 'Tuesday 12 January'],
  ['es-MX', 'martes, 12 de enero'],
  ['de-DE', 'Dienstag, 12. Januar'],
  ['de-AT', 'Dienstag, 12. Jänner'],
])('formats a date in %s as %s', async (languageTag, expected) => {
  await i18n.changeLanguage(languageTag);

  expect(formatDate('2027-01-12', 'long')).toBe(expected);
});

it.each([
  ['en-US', [], ''],
  ['en-US', ['Mia'], 'Mia'],
  ['en-US', ['Mia', 'Leo', 'Ava'], 'Mia, Leo and Ava'],
  ['de-DE', ['Mia', 'Ida'], 'Mia und Ida'],
  ['es-ES', ['Ana', 'Leo'], 'Ana y Leo'],
  ['es-ES', ['Ana', 'Inés'], 'Ana e Inés'],
])('formats in %s the list %j as "%s"', async (languageTag, items, expected) => {
  await i18n.changeLanguage(languageTag);

  expect(formatList(items)).toBe(expected);
});

it('keeps one period after a sentence that ends in an abbreviation', () => {
  expect(joinSentences(['Bis 12. Jan..', false, 'Mia fängt an.'])).toBe('Bis 12. Jan. Mia fängt an.');
});
