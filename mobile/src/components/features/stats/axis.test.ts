import { getAxisMaximum } from './axis';

it.each([
  [[0, -20], 10],
  [[13, 40], 40],
  [[41], 50],
  [[164], 180],
  [[1270, 30], 1400],
])('bounds the values %j by %i', (values, expected) => {
  expect(getAxisMaximum(values)).toBe(expected);
});
