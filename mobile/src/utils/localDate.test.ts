import { parseLocalTime, serializeLocalTime, shiftDate } from './localDate';

it('parses a time as that wall-clock time', () => {
  expect(parseLocalTime('17:05')).toEqual(new Date(2001, 0, 10, 17, 5));
});

it('serializes a time with leading zeros', () => {
  expect(serializeLocalTime(new Date(2001, 0, 10, 0, 5))).toBe('00:05');
});

it('shifts a date across the end of a year', () => {
  expect(shiftDate('2026-12-31', 1)).toBe('2027-01-01');
});
