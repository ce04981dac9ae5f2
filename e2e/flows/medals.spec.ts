import { dismissCelebration, restartApp, waitForOfflineCache } from '../support/childSteps';
import { openChildProfile, openChildTab, openTab, pressButton, signIn } from '../support/steps';
import { expect, test } from '../support/test';

test('acceptance 10: three approved days in a row unlock the 3-day streak medal', async ({
  family,
  clock,
  openPhone,
}) => {
  await family.addTask({ title: 'Brush teeth' });
  for (const date of ['2027-01-12', '2027-01-13', '2027-01-14']) {
    await clock.setNow(`${date}T08:00:00-05:00`);
    await family.renewParentToken();
    await family.skipCelebrations();
    await family.completeTask('Brush teeth');
  }
  const { page } = await openPhone();
  await signIn(page);
  await openChildProfile(page);

  await dismissCelebration(page, '3-day streak!');
  await openTab(page, 'Medals');

  await expect(page.getByRole('button', { name: /^3-day streak/ })).toContainText('Earned');
  await expect(page.getByRole('button', { name: /^7-day streak/ })).toContainText('3 of 7');
});

test('a dismissed medal is not celebrated on another device', async ({ family, openPhone }) => {
  await family.addTask({ title: 'Brush teeth' });
  const { page } = await openPhone();
  await openChildTab(page, 'Today');
  await family.completeTask('Brush teeth');

  await pressButton(page, 'Hooray!');
  await expect.poll(async () => (await family.getChildToday()).celebrations.achievementIds).toEqual([]);

  const otherPhone = await openPhone();
  await openChildTab(otherPhone.page, 'Today');
  await expect(otherPhone.page.getByText('Brush teeth')).toBeVisible();
  await expect(otherPhone.page.getByText('First task!')).toBeHidden();
});

test('a medal dismissed offline stays dismissed after a restart and is reported later', async ({
  family,
  openPhone,
}) => {
  await family.addTask({ title: 'Brush teeth' });
  await family.completeTask('Brush teeth');
  const { page, goOffline, goOnline } = await openPhone();
  await signIn(page);
  await openChildProfile(page);
  await waitForOfflineCache(page, 'Brush teeth');

  await goOffline();
  await pressButton(page, 'Hooray!');
  await expect(page.getByText('First task!')).toBeHidden();
  await restartApp(page);

  await expect(page.getByText('Brush teeth')).toBeVisible();
  await expect(page.getByText('First task!')).toBeHidden();
  await goOnline();
  await expect.poll(async () => (await family.getChildToday()).celebrations.achievementIds).toEqual([]);
});
