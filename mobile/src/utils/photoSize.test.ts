import { calculateUploadSize } from './photoSize';

it.each([
  [4032, 3024, { width: 1600, height: 1200 }],
  [3024, 4032, { width: 1200, height: 1600 }],
  [800, 600, { width: 800, height: 600 }],
  [9000, 1, { width: 1600, height: 1 }],
])('uploads %d x %d as %j', (width, height, expected) => {
  expect(calculateUploadSize({ width, height })).toEqual(expected);
});
