import { captureScreen } from '../support/capture';
import { openParentPhone } from '../support/parentPhone';
import { captureOffline, failRequests } from '../support/screenStates';
import { askToJoin, createJoinRequest, SECOND_PARENT } from '../support/settingsSteps';
import { enterPin, fillField, openChildProfile, pressButton, signUp, switchProfile } from '../support/steps';
import { expect, test } from '../support/test';

test("joining as a child's device", async ({ family, openPhone }) => {
  await family.addChild('Leo', 'panda');
  const phone = await openPhone();
  const { page } = phone;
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

  const requests = await failRequests(phone, /^\/me\/children/);
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'join-device-children-error');

  requests.resume();
  await pressButton(page, 'Continue');
  await openChildProfile(page);
  await switchProfile(page);
  await pressButton(page, 'Reminders');
  await captureScreen(page, 'device-reminders');
});

test('joining as a second parent', async ({ family, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await askToJoin(page, family.inviteCode, (stepName) => captureScreen(page, `join-parent-${stepName}`));
  await captureScreen(page, 'join-waiting');
  await captureOffline(phone, 'join-waiting');

  await phone.goOnline();
  const id = String((await family.api.GET('/join-requests')).data?.items[0]?.id);
  await family.api.DELETE('/join-requests/{id}', { params: { path: { id } } });
  await expect(page.getByText('Not this time')).toBeVisible();
  await captureScreen(page, 'join-declined');
});

test('a refused code after signing up', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signUp(page, SECOND_PARENT);
  await pressButton(page, 'Join a family with a code instead');
  await fillField(page, 'Your name', SECOND_PARENT.displayName);
  await pressButton(page, 'Continue');
  await enterPin(page, SECOND_PARENT.pin.repeat(2));
  await fillField(page, 'Invite code', 'AAAAAA');
  await pressButton(page, 'Ask to join');
  await expect(page.getByText(/That code doesn't work/)).toBeVisible();
  await captureScreen(page, 'join-parent-wrong-code');
});

test("a parent's view of a request to join", async ({ family, server, openPhone }) => {
  await createJoinRequest(server, family);
  const { page } = await openParentPhone(openPhone);
  await expect(page.getByText('Dad asks to join as a parent')).toBeVisible();
  await captureScreen(page, 'join-request');

  await pressButton(page, 'Approve Dad as a parent');
  await captureScreen(page, 'join-request-confirm');
});
