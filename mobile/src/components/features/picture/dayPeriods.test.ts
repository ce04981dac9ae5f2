import { buildInstance } from '../../../testing';
import { groupByDayPeriod } from './dayPeriods';

const buildEntry = (dueTime, status = 'open') => ({ instance: buildInstance({ dueTime }), status });

it.each([
  ['00:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['16:59', 'afternoon'],
  ['17:00', 'evening'],
  ['23:59', 'evening'],
])('puts a task that is due at %s in the %s', (dueTime, expected) => {
  expect(groupByDayPeriod([buildEntry(dueTime)]).map(({ period }) => period)).toEqual([expected]);
});

it('keeps a finished task in its position', () => {
  const [finished, open] = [buildEntry('07:00', 'approved'), buildEntry('08:00')];

  expect(groupByDayPeriod([open, finished])).toEqual([{ period: 'morning', entries: [finished, open] }]);
});
