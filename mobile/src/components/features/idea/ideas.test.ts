import { en } from '../../../i18n/en';
import { buildChild } from '../../../testing';
import { taskSchema } from '../task/taskForm';
import { REWARD_IDEAS, TASK_IDEAS } from './catalog';
import { describeLaterStart, getCatalogAge, getTaskIdeaValues, isSuitableForAge } from './ideas';

const AGES = Array.from({ length: 17 }, (_, index) => index + 2);
const getValues = (ideaId) => getTaskIdeaValues(TASK_IDEAS.find(({ id }) => id === ideaId));

const CATALOGS = [
  { kind: 'tasks', ideas: TASK_IDEAS, minCount: 5 },
  { kind: 'rewards', ideas: REWARD_IDEAS, minCount: 3 },
];

it.each(CATALOGS)('has one idea for each title of $kind', ({ kind, ideas }) => {
  expect(ideas.map(({ id }) => id)).toEqual(Object.keys(en.ideas[kind]));
});

it.each(CATALOGS)('suggests at least $minCount $kind for every age', ({ ideas, minCount }) => {
  const counts = AGES.map((age) => ideas.filter((idea) => isSuitableForAge(idea, age)).length);

  expect(Math.min(...counts)).toBeGreaterThanOrEqual(minCount);
});

it('has only task ideas that the Task Editor accepts', () => {
  const isValid = (idea) => taskSchema.safeParse({ ...getTaskIdeaValues(idea), assigneeIds: ['mia'] }).success;

  expect(TASK_IDEAS.filter((idea) => !isValid(idea))).toEqual([]);
});

it.each([
  [2019, 8],
  [2027, 2],
  [1995, 18],
  [undefined, undefined],
])('maps the birth year %p to the age %p', (birthYear, expected) => {
  expect(getCatalogAge(buildChild({ birthYear }), '2027-01-12')).toBe(expected);
});

it('names Monday as the start of a weekday task that is late on a Friday', () => {
  expect(describeLaterStart(getValues('homework'), '2027-01-15')).toBe('Starts Monday');
});
