import { openChildDay, runInstanceAction } from '../support/childDaySteps';
import { getTaskRow, openChildHome, restartApp, waitForOfflineCache } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { buyReward } from '../support/rewards';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const TITLE = 'Brush teeth';

test.beforeEach(({ family }) => family.addTask({ title: TITLE }));

test("a withdrawal made offline empties the parent's queue after a restart", async ({ family, openPhone }) => {
  await family.submitTask(TITLE);
  const parent = await openParentPhone(openPhone);
  const child = await openPhone();
  await openChildHome(child);
  await waitForOfflineCache(child.page);
  await child.goOffline();

  await getTaskRow(child.page, TITLE).click();
  await pressButton(child.page, 'Oops, not done yet');
  await pressButton(child.page, 'Take it back');
  await expect(child.page.getByRole('button', { name: 'Done', exact: true })).toBeVisible();
  await restartApp(child.page);
  await expect(getTaskRow(child.page, TITLE)).toContainText('To do');
  await child.goOnline();

  await expect(parent.page.getByText('All caught up')).toBeVisible();
  expect(await family.getInstance(TITLE)).toMatchObject({ state: 'open' });
});

test('a child withdraws a queued submission and sends a new one', async ({ family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await openChildHome(phone);
  await phone.goOffline();
  await getTaskRow(page, TITLE).click();
  await pressButton(page, 'Done');

  await pressButton(page, 'Oops, not done yet');
  await pressButton(page, 'Take it back');
  await phone.goOnline();
  expect(await family.getInstance(TITLE)).toMatchObject({ state: 'open' });
  await pressButton(page, 'Done');

  await expect.poll(() => family.getInstance(TITLE)).toMatchObject({ state: 'pending' });
});

test('a parent undoes an approval, and approving again pays once', async ({ family, openPhone }) => {
  await family.completeTask(TITLE);
  const { page } = await openParentPhone(openPhone);
  await openChildDay(page);

  await runInstanceAction(page, TITLE, 'Undo approval');
  await expect(getTaskRow(page, TITLE)).toContainText('Waiting for a parent');
  expect(await family.getChildToday()).toMatchObject({ starBalance: 0, xp: 0 });
  await runInstanceAction(page, TITLE, 'Approve');
  await expect(getTaskRow(page, TITLE)).toContainText('Approved');

  expect(await family.getChildToday()).toMatchObject({ starBalance: 5, xp: 5 });
  await page.getByRole('button', { name: 'Star history' }).click();
  await expect(page.getByText('Undone · Mom')).toBeVisible();
});

test('an undo is refused with the reason when the stars are spent', async ({ family, openPhone }) => {
  await family.completeTask(TITLE);
  const reward = await family.addReward({ title: 'Sticker', cost: 3 });
  await buyReward(family, reward);
  const { page } = await openParentPhone(openPhone);
  await openChildDay(page);

  await runInstanceAction(page, TITLE, 'Undo approval');

  await expect(page.getByText('Mia no longer has the 5 stars')).toBeVisible();
  expect(await family.getInstance(TITLE)).toMatchObject({ state: 'approved' });
});

test('an undone rejection waits for a review again', async ({ family, openPhone }) => {
  await family.submitTask(TITLE);
  await family.reviewTask(TITLE, { decision: 'reject' });
  const { page } = await openParentPhone(openPhone);
  await openChildDay(page);

  await runInstanceAction(page, TITLE, 'Undo rejection');

  await expect(getTaskRow(page, TITLE)).toContainText('Waiting for a parent');
});
