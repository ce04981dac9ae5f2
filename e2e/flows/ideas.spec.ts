import type { TestFamily } from '../support/family';
import { countInputs } from '../support/inputCounts';
import { openParentPhone } from '../support/parentPhone';
import { pressButton, selectOption, toggleCheckboxes } from '../support/steps';
import { expect, test } from '../support/test';

const TASK_TITLES = [
  'Brush teeth in the morning',
  'Make your bed',
  'Tidy your toys',
  'Do your homework',
  'Set the table',
];
const REWARD_TITLES = ['Ice cream', '30 minutes of games', 'Pick the movie'];

async function listTitles(family: TestFamily): Promise<string[]> {
  return [...(await family.listTasks()), ...(await family.listRewards())].map(({ title }) => title);
}

test('a new family has five tasks and three rewards in 11 taps and no typing', async ({ family, openPhone }) => {
  const { page } = await openParentPhone(openPhone);

  const inputCounts = await countInputs(page, async () => {
    await pressButton(page, 'Browse ideas');
    await toggleCheckboxes(page, TASK_TITLES);
    await selectOption(page, 'Rewards');
    await toggleCheckboxes(page, REWARD_TITLES);
    await pressButton(page, 'Add 5 tasks and 3 rewards');
  });

  await expect(page.getByText('0/5')).toBeVisible();
  await expect.poll(() => listTitles(family)).toEqual([...TASK_TITLES, ...REWARD_TITLES]);
  expect(inputCounts).toEqual({ tapCount: 11, editCount: 0 });
});

test('an idea whose due time has passed starts tomorrow, and says so', async ({ family, openPhone, clock }) => {
  await clock.setNow('2027-01-12T12:00:00-05:00');
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Browse ideas');
  await expect(page.getByRole('checkbox', { name: 'Make your bed' })).toContainText('Starts tomorrow');

  await toggleCheckboxes(page, ['Make your bed', 'Set the table']);
  await pressButton(page, 'Add 2 tasks');

  await expect(page.getByText('0/1')).toBeVisible();
  expect(await family.listTasks()).toMatchObject([
    { title: 'Make your bed', startDate: '2027-01-13' },
    { title: 'Set the table', startDate: '2027-01-12' },
  ]);
});

test('a retry after a lost response adds nothing twice', async ({ family, openPhone }) => {
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Browse ideas');
  await toggleCheckboxes(page, TASK_TITLES);
  await page.route('**/tasks', async (route) => {
    const input = route.request().postDataJSON();
    if (input?.title !== TASK_TITLES[2]) return route.fallback();
    await family.api.POST('/tasks', { body: input });
    return route.abort();
  });
  await pressButton(page, 'Add 5 tasks');
  await expect(page.getByText('Not everything was added')).toBeVisible();

  await pressButton(page, 'Add 2 tasks');

  await expect(page.getByText('0/5')).toBeVisible();
  expect(await listTitles(family)).toEqual(TASK_TITLES);
});

test('an idea fills the Task Editor', async ({ family, openPhone }) => {
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Add first task');

  await pressButton(page, 'Ideas');
  await pressButton(page, /^Do your homework/);
  await pressButton(page, 'Save task');

  await expect.poll(() => family.listTasks()).toMatchObject([{ title: 'Do your homework', repeat: 'weekdays' }]);
});
