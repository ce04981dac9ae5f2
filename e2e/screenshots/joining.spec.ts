import { captureScreen } from '../support/capture';
import { PARENT } from '../support/family';
import { askToJoin } from '../support/settingsSteps';
import { fillField, openChildProfile, pressButton, switchProfile } from '../support/steps';
import { expect, test } from '../support/test';

test("joining as a child's device", async ({ family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const { page } = await openPhone();
  await pressButton(page, 'Join family with code');
  await captureScreen(page, 'join');

  await fillField(page, 'Invite code', 'AAAAAA');
  await pressButton(page, 'Join family');
  await expect(page.getByText(/That code doesn't work/)).toBeVisible();
  await captureScreen(page, 'join-wrong-code');

  await fillField(page, 'Invite code', family.inviteCode);
  await pressButton(page, 'Join family');
  await page.getByRole('checkbox', { name: 'Mia' }).click();
  await captureScreen(page, 'join-device-children');

  await pressButton(page, 'Continue');
  await openChildProfile(page);
  await switchProfile(page);
  await pressButton(page, 'Reminders');
  await captureScreen(page, 'device-reminders');
});

test('joining as a second parent', async ({ family, openPhone }) => {
  const { page } = await openPhone();
  await askToJoin(page, family.inviteCode, (stepName) => captureScreen(page, `join-parent-${stepName}`));
  await captureScreen(page, 'join-waiting');

  const id = String((await family.api.GET('/join-requests')).data?.items[0]?.id);
  await family.api.DELETE('/join-requests/{id}', { params: { path: { id } } });
  await expect(page.getByText('Not this time')).toBeVisible();
  await captureScreen(page, 'join-declined');
});

test('resetting the password', async ({ openPhone }) => {
  const { page } = await openPhone();
  await pressButton(page, 'Sign in');
  await fillField(page, 'E-mail', PARENT.email);
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');

  await pressButton(page, 'Send code');
  await fillField(page, 'Code from the e-mail', '1234 5678');
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Save and sign in');
  await expect(page.getByText(/That code isn't right/)).toBeVisible();
  await captureScreen(page, 'reset-password-wrong-code');
});
