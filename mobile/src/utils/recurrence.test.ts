import { findNextDate } from './recurrence';

it.each([
  [{ repeat: 'weekly', repeatDays: [1], intervalWeeks: 2, startDate: '2027-01-05' }, '2027-01-05', '2027-01-11'],
  [{ repeat: 'weekly', repeatDays: [1], intervalWeeks: 2, startDate: '2027-01-05' }, '2027-01-12', '2027-01-25'],
  [{ repeat: 'weekly', repeatDays: [7], intervalWeeks: 3, startDate: '2026-12-20' }, '2026-12-21', '2027-01-10'],
  [{ repeat: 'monthly', monthDay: 31, startDate: '2027-01-01' }, '2027-02-01', '2027-02-28'],
  [{ repeat: 'monthly', monthDay: 3, startDate: '2027-01-01' }, '2027-01-04', '2027-02-03'],
  [{ repeat: 'monthly', monthDay: 3, startDate: '2027-01-01', deadlineDate: '2027-02-02' }, '2027-01-04', undefined],
])('finds the next date of %j from %s', (schedule, today, expected) => {
  expect(findNextDate(schedule, today)).toBe(expected);
});
