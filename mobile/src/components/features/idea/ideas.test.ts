import { en } from '../../../i18n/en';
import { buildChild } from '../../../testing';
import { taskSchema } from '../task/taskForm';
import { REWARD_IDEAS, TASK_IDEAS } from './catalog';
import { describeLaterStart, getIdeaAge, getTaskIdeaValues, suitsAge } from './ideas';

const AGES = Array.from({ length: 17 }, (_, index) => index + 2);
const getValues = (ideaId) => getTaskIdeaValues(TASK_IDEAS.find(({ id }) => id === ideaId));

it('has one idea for each title', () => {
  expect(TASK_IDEAS.map(({ id }) => id)).toEqual(Object.keys(en.ideas.tasks));
  expect(REWARD_IDEAS.map(({ id }) => id)).toEqual(Object.keys(en.ideas.rewards));
});

it('suggests at least five tasks and three rewards for every age', () => {
  const countSuggested = (ideas, age) => ideas.filter((idea) => suitsAge(idea, age)).length;

  expect(AGES.filter((age) => countSuggested(TASK_IDEAS, age) < 5 || countSuggested(REWARD_IDEAS, age) < 3)).toEqual(
    [],
  );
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
  expect(getIdeaAge(buildChild({ birthYear }), '2027-01-12')).toBe(expected);
});

it('names Monday as the start of a weekday task that is late on a Friday', () => {
  expect(describeLaterStart(getValues('homework'), '2027-01-15')).toBe('Starts Monday');
});
