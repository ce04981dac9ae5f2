import { openChildDay, runInstanceAction } from '../support/childDaySteps';
import { getTaskRow, openChildHome } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { fillField, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const TITLE = 'Brush teeth';

test('a task with automatic approval pays as soon as it is done', async ({ family, openPhone }) => {
  const parent = await openParentPhone(openPhone);
  await pressButton(parent.page, 'Add first task');
  await fillField(parent.page, 'Title', TITLE);
  await pressButton(parent.page, 'More options');
  await parent.page.getByRole('switch', { name: 'Approve automatically' }).click();
  await pressButton(parent.page, 'Save task');
  await expect(parent.page.getByText('Task saved')).toBeVisible();
  const child = await openPhone();
  await openChildHome(child);

  await getTaskRow(child.page, TITLE).click();
  await pressButton(child.page, 'Done');
  await pressButton(child.page, 'Hooray!');

  await expect(child.page.getByText('Your stars are already in.')).toBeVisible();
  expect(await family.getChildToday()).toMatchObject({ starBalance: 5, pendingCount: 0 });
});

test('Approve all leaves a submission that arrived after the tap', async ({ family, openPhone }) => {
  for (const title of [TITLE, 'Make your bed', 'Feed Biscuit']) await family.addTask({ title });
  await family.submitTask(TITLE);
  await family.submitTask('Make your bed');
  const { page } = await openParentPhone(openPhone);

  await pressButton(page, 'Approve all (2)');
  await family.submitTask('Feed Biscuit');
  await expect(page.getByText('Approve all (3)')).toBeAttached();
  await pressButton(page, 'Approve all');

  await expect(page.getByText('2 tasks approved')).toBeVisible();
  expect(await family.getChildToday()).toMatchObject({ starBalance: 10, pendingCount: 1 });
});

test('Approve all approves the rest when a listed submission has been deleted', async ({ family, openPhone }) => {
  const leo = await family.addChild('Leo', 'panda');
  await family.addTask({ title: TITLE, assigneeIds: [family.childId, leo.id] });
  await family.submitTask(TITLE);
  await family.submitTask(TITLE, leo.id);
  const { page } = await openParentPhone(openPhone);

  await pressButton(page, 'Approve all (2)');
  await family.api.DELETE('/members/{id}', { params: { path: { id: leo.id } } });
  await pressButton(page, 'Approve all');

  await expect(page.getByText('1 of 2 approved')).toBeVisible();
  expect(await family.getChildToday()).toMatchObject({ starBalance: 5, pendingCount: 0 });
});

test('a parent marks a task of seven days ago as done', async ({ family, openPhone, clock }) => {
  await family.addTask({ title: TITLE, repeat: 'none', photoRequired: true });
  await clock.setNow('2027-01-19T07:00:00-05:00');
  await family.renewParentToken();
  const { page } = await openParentPhone(openPhone);
  await openChildDay(page);

  await page.getByRole('radio', { name: /12.*Missed/ }).click();
  await runInstanceAction(page, TITLE, 'Mark as done');

  await expect(getTaskRow(page, TITLE)).toContainText('Approved');
  expect(await family.getChildToday()).toMatchObject({ starBalance: 5, currentStreak: 1 });
});
