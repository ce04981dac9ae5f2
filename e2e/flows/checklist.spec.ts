import { getTaskRow, openChildHome, restartApp, waitForOfflineCache } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { fillField, pressButton } from '../support/steps';
import { expect, test } from '../support/test';

const TITLE = 'Pack school bag';

test('a parent adds steps, and a blank one is dropped', async ({ family, openPhone }) => {
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Add first task');
  await fillField(page, 'Title', TITLE);
  await pressButton(page, 'More options');

  await pressButton(page, 'Add a step');
  await fillField(page, 'Step 1', 'Books');
  await pressButton(page, 'Add a step');
  await pressButton(page, 'Add a step');
  await fillField(page, 'Step 3', 'Lunch box');
  await pressButton(page, 'Save task');

  await expect(page.getByText('Task saved')).toBeVisible();
  expect(await family.getInstance(TITLE)).toMatchObject({ steps: ['Books', 'Lunch box'] });
});

test('steps are ticked offline, survive a restart and unlock Done', async ({ family, openPhone }) => {
  await family.addTask({ title: TITLE, steps: ['Books', 'Lunch box'] });
  const phone = await openPhone();
  const { page } = phone;
  await openChildHome(phone);
  await waitForOfflineCache(page);
  await phone.goOffline();

  await getTaskRow(page, TITLE).click();
  await page.getByRole('checkbox', { name: 'Books' }).click();
  await restartApp(page);
  await getTaskRow(page, TITLE).click();
  await expect(page.getByRole('button', { name: 'Done', exact: true })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Lunch box' }).click();
  await pressButton(page, 'Done');
  await phone.goOnline();

  await expect.poll(() => family.getInstance(TITLE)).toMatchObject({ state: 'pending' });
});
