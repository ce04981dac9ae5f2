import { buildTask } from '../../../testing';
import { describeReminder, describeSchedule, hasEnded } from './taskText';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

const TODAY = '2027-01-12';

it.each([
  [{ repeat: 'daily' }, 'Every day at 7:00 PM'],
  [{ repeat: 'weekdays' }, 'Weekdays at 7:00 PM'],
  [{ repeat: 'weekly', repeatDays: [1, 7] }, 'Mon, Sun at 7:00 PM'],
  [{ repeat: 'none' }, 'Today at 7:00 PM'],
  [{ repeat: 'none', deadlineDate: '2027-01-22' }, 'Fri, Jan 22 at 7:00 PM'],
  [{ startDate: '2027-01-13', deadlineDate: '2027-03-01' }, 'Every day at 7:00 PM, from Jan 13, until Mar 1'],
])('describes the schedule %j as "%s"', (fields, expected) => {
  expect(describeSchedule(buildTask(fields), TODAY)).toBe(expected);
});

it.each([
  [{ repeat: 'daily', startDate: '2026-12-01' }, false],
  [{ repeat: 'daily', deadlineDate: TODAY }, false],
  [{ repeat: 'daily', deadlineDate: '2027-01-11' }, true],
  [{ repeat: 'none', startDate: '2027-01-11' }, true],
])('hasEnded for %j is %s', (fields, expected) => {
  expect(hasEnded(buildTask(fields), TODAY)).toBe(expected);
});

it.each([
  [null, 'None'],
  [0, 'At the due time'],
  [90, '90 min before'],
  [60, '1 hour before'],
  [1440, '24 hours before'],
])('describes the reminder offset %s as "%s"', (minutes, expected) => {
  expect(describeReminder(minutes)).toBe(expected);
});
