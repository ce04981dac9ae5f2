import { groupByDay } from './groupByDay';

const first = { id: 'first', date: '2027-01-12' };
const second = { id: 'second', date: '2027-01-12' };
const third = { id: 'third', date: '2027-01-12' };

it('puts one heading before the items of each date', () => {
  const actual = groupByDay([first, second, { id: 'older', date: '2027-01-11' }]).map(({ key }) => key);

  expect(actual).toEqual(['2027-01-12', 'first', 'second', '2027-01-11', 'older']);
});

it('marks the first and the last row of a day', () => {
  const actual = groupByDay([first, second, third]).slice(1);

  expect(actual).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: false },
    { isFirst: false, isLast: true },
  ]);
});

it('splits the rows around a standalone item', () => {
  const actual = groupByDay([first, second, third], (item) => item === second).slice(1);

  expect(actual).toMatchObject([
    { isFirst: true, isLast: true },
    { type: 'standalone' },
    { isFirst: true, isLast: true },
  ]);
});

it('keeps keys unique when a time zone change puts dates out of order', () => {
  const actual = groupByDay([first, { id: 'older', date: '2027-01-11' }, second]).map(({ key }) => key);

  expect(actual).toEqual(['2027-01-12', 'first', '2027-01-11', 'older', 'second']);
});
