import { dismissCelebration, getTaskRow, openChildHome } from '../support/childSteps';
import { countInputs } from '../support/inputCounts';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test('acceptance 9: an open task is missed after 23:59 and the streak resets', async ({ family, openPhone, clock }) => {
  await family.addTask({ title: 'Make your bed' });
  await family.completeTask('Make your bed');
  await family.skipCelebrations();
  await clock.setNow('2027-01-13T23:30:00-05:00');
  const phone = await openPhone();
  await openChildHome(phone);
  await expect(phone.page.getByRole('button', { name: '1 day in a row' })).toBeVisible();
  await getTaskRow(phone.page, 'Make your bed').click();
  await family.renewParentToken();
  await clock.setNow('2027-01-13T23:59:00-05:00');
  expect(await family.getInstance('Make your bed')).toMatchObject({ state: 'open' });

  await clock.setNow('2027-01-14T00:00:05-05:00');

  await expect(phone.page.getByRole('status')).toContainText('Missed');
  await pressButton(phone.page, 'Back to my day');
  await expect(phone.page.getByText('Thursday, January 14')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: '0 days in a row' })).toBeVisible();
  expect(await family.listInstances('missed')).toMatchObject([{ date: '2027-01-13' }]);
});

test('a task without a photo takes two taps from Child Home', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed' });
  const phone = await openPhone();
  await openChildHome(phone);

  const { tapCount } = await countInputs(phone.page, async () => {
    await getTaskRow(phone.page, 'Make your bed').click();
    await pressButton(phone.page, 'Done');
  });

  expect(tapCount).toBe(2);
  await expect.poll(() => family.getInstance('Make your bed')).toMatchObject({ state: 'pending' });
});

test("Child Home lists a task's title, stars, due time and state", async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed', stars: 3, dueTime: '08:30' });
  const phone = await openPhone();

  await openChildHome(phone);

  for (const expectedText of [/3 stars/, /8:30\sAM/, /To do/]) {
    await expect(getTaskRow(phone.page, 'Make your bed')).toHaveAccessibleName(expectedText);
  }
});

test('Task Detail shows the description, the stars and the deadline', async ({ family, openPhone }) => {
  const description = 'Rake the leaves by the fence';
  await family.addTask({
    title: 'Help in the yard',
    description,
    stars: 12,
    repeat: 'none',
    deadlineDate: '2027-01-16',
  });
  const phone = await openPhone();
  await openChildHome(phone);

  await getTaskRow(phone.page, 'Help in the yard').click();

  await expect(phone.page.getByText(description)).toBeVisible();
  await expect(phone.page.getByText('12stars')).toBeVisible();
  await expect(phone.page.getByText('due Jan 16')).toBeVisible();
});

test('stars from a task and a bonus add up to the next level', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Make your bed', stars: 30 });
  await family.completeTask('Make your bed');
  await family.skipCelebrations();
  const phone = await openPhone();
  await openChildHome(phone);

  await family.grantStars(90);

  await dismissCelebration(phone.page, 'Level 2!');
  await expect(phone.page.getByRole('progressbar', { name: 'Level 2' })).toHaveAttribute('aria-valuenow', '20');
});

test('a day without tasks keeps the streak', async ({ family, clock, openPhone }) => {
  await family.addTask({ title: 'Practice piano', repeat: 'weekly', repeatDays: [2, 4] });
  await family.completeTask('Practice piano');
  await clock.setNow('2027-01-14T07:00:00-05:00');
  await family.renewParentToken();
  await family.completeTask('Practice piano');
  await family.skipCelebrations();
  const phone = await openPhone();

  await openChildHome(phone);

  await expect(phone.page.getByRole('button', { name: '2 days in a row' })).toBeVisible();
});
