import { getMedalCompletion } from './medalCompletion';

it.each([
  ['half of the tasks', { kind: 'milestone', progress: 5, threshold: 10, earnedAt: null }, 0.5],
  ['the initial level', { kind: 'level', progress: 1, threshold: 5, earnedAt: null }, 0],
  ['level 3 of 5', { kind: 'level', progress: 3, threshold: 5, earnedAt: null }, 0.5],
  ['an earned streak that broke', { kind: 'streak', progress: 0, threshold: 3, earnedAt: '2027-01-05T12:00:00Z' }, 1],
])('computes the completion of %s', (_description, medal, expected) => {
  expect(getMedalCompletion(medal)).toBe(expected);
});
