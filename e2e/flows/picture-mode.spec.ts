import { openChildHome, restartApp, waitForOfflineCache } from '../support/childSteps';
import { openParentPhone } from '../support/parentPhone';
import { enablePictureMode, recordSpeech } from '../support/pictureMode';
import { pressButton } from '../support/steps';
import { expect, test } from '../support/test';

test("a parent turns picture mode on, and the child's phone groups the day", async ({ family, openPhone }) => {
  await family.addTask({ title: 'Brush teeth', dueTime: '08:00' });
  await family.addTask({ title: 'Tidy toys', dueTime: '18:00' });
  const childPhone = await openPhone();
  await openChildHome(childPhone);
  const { page } = await openParentPhone(openPhone, 'Settings');

  await pressButton(page, 'Members');
  await pressButton(page, /^Mia, Level/);
  await page.getByRole('switch', { name: 'Picture mode' }).click();
  await pressButton(page, 'Save');

  await expect(childPhone.page.getByRole('heading')).toHaveText(['Hi, Mia!', 'Morning', 'Evening']);
});

test('a task and its steps are read aloud after a restart without a connection', async ({ family, openPhone }) => {
  await enablePictureMode(family);
  await family.addTask({ title: 'Get dressed', steps: ['Shirt', 'Socks'] });
  const phone = await openPhone();
  const { page } = phone;
  await openChildHome(phone);
  await waitForOfflineCache(page);
  await phone.goOffline();
  await restartApp(page);
  const spokenTexts = recordSpeech(page);

  await pressButton(page, 'Read aloud: Get dressed');
  await pressButton(page, /^Get dressed/);
  await pressButton(page, 'Read aloud: Socks');

  await expect.poll(() => spokenTexts).toEqual(['Get dressed', 'Get dressed. Shirt. Socks.', 'Socks']);
});
