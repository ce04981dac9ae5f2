import { getCurrentRange } from './dayOff';
import { dayOffSchema } from './dayOffForm';

const weekend = { childId: null, reason: 'other_home', startDate: '2027-01-02', endDate: '2027-01-03' };

it.each([
  ['2027-01-03', ['2027-01-02', '2027-01-03']],
  ['2027-01-04', ['2027-01-16', '2027-01-17']],
  ['2027-01-17', ['2027-01-16', '2027-01-17']],
])('finds the current or next repetition on %s', (today, expected) => {
  expect(getCurrentRange({ ...weekend, intervalWeeks: 2 }, today)).toEqual(expected);
});

it.each([
  ['2027-01-07', true],
  ['2027-01-08', false],
])('lets a range through %s repeat weekly: %s', (endDate, expected) => {
  expect(dayOffSchema.safeParse({ ...weekend, endDate, intervalWeeks: 1 }).success).toBe(expected);
});
