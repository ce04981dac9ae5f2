import { captureScreen } from '../support/capture';
import { captureBusyAndError } from '../support/captureSteps';
import { openParentPhone } from '../support/parentPhone';
import { captureLoadingAndError, captureOffline } from '../support/screenStates';
import { openParentProfile, openTab, pressButton, selectOption, signIn } from '../support/steps';
import { test } from '../support/test';

test('Ideas', async ({ family, openPhone, clock }) => {
  await family.addChild('Leo', 'panda');
  await family.addReward({ title: 'Ice cream', cost: 20 });
  await clock.setNow('2027-01-12T08:15:00-05:00');
  const phone = await openParentPhone(openPhone);
  const { page } = phone;
  await pressButton(page, 'Browse ideas');
  await page.getByRole('checkbox', { name: 'Brush teeth in the morning' }).click();
  await captureScreen(page, 'ideas-tasks');

  await selectOption(page, 'Rewards');
  await page.getByRole('checkbox', { name: 'Pick the movie' }).click();
  await captureBusyAndError(phone, 'ideas-rewards', /^\/tasks/, 'Add 1 task and 1 reward');
  await captureOffline(phone, 'ideas-rewards');
});

test('Ideas: loading and error', async ({ family: _family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await signIn(page);
  await captureLoadingAndError(phone, 'ideas', /\/today$/, async () => {
    await openParentProfile(page);
    await openTab(page, 'Rewards');
    await pressButton(page, 'Browse ideas');
  });
});

test('ideas in the Task Editor', async ({ family: _family, openPhone }) => {
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, 'Add first task');
  await pressButton(page, 'Ideas');
  await captureScreen(page, 'ideas-sheet');
});
