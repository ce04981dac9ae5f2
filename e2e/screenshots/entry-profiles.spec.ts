import { captureScreen } from '../support/capture';
import { arrangeCrowdedFamily } from '../support/crowdedFamily';
import { PARENT } from '../support/family';
import { requirePurchasePin } from '../support/rewards';
import { captureOffline, suspendRequests } from '../support/screenStates';
import { addSecondParent } from '../support/settingsSteps';
import {
  enterFiveWrongPins,
  enterPin,
  fillField,
  openChildTab,
  openParentProfile,
  pressButton,
  selectProfile,
  setAppVisibility,
  signIn,
} from '../support/steps';
import { expect, test } from '../support/test';

test('profile picker and PIN sheet', async ({ openPhone, family, server }) => {
  const leo = await family.addChild('Leo', 'panda');
  await addSecondParent(server, family);
  await family.grantStars(128);
  await family.grantStars(74, leo.id);
  const phone = await openPhone();
  const { page } = phone;
  await signIn(page);
  await captureScreen(page, 'profile-picker');

  await selectProfile(page, PARENT.displayName);
  await enterPin(page, '00');
  await captureScreen(page, 'pin-sheet');

  const requests = await suspendRequests(phone, /pin-check$/);
  await enterPin(page, '00');
  await captureScreen(page, 'pin-sheet-busy');

  requests.resume();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'pin-sheet-wrong');

  await phone.goOffline();
  await expect(page.getByText('The parent side needs a connection')).toBeVisible();
  await captureScreen(page, 'pin-sheet-offline');

  await pressButton(page, 'Close');
  await captureOffline(phone, 'profile-picker');
});

test('profile picker with six children', async ({ openPhone, family }) => {
  await arrangeCrowdedFamily(family);
  const { page } = await openPhone();
  await signIn(page);
  await captureScreen(page, 'profile-picker-crowded');
});

test('PIN sheet with a choice of parents', async ({ openPhone, family, server }) => {
  await addSecondParent(server, family);
  await family.addReward({ title: 'Ice cream', cost: 20 });
  await family.grantStars(30);
  await requirePurchasePin(family);
  const { page } = await openPhone();
  await openChildTab(page, 'Shop');
  await pressButton(page, 'Buy Ice cream');
  await pressButton(page, 'Ask a parent');
  await captureScreen(page, 'pin-sheet-two-parents');
});

test('a forgotten PIN and password', async ({ openPhone, family }) => {
  await family.addChild('Leo', 'panda');
  const { page } = await openPhone();
  await signIn(page);
  await selectProfile(page, PARENT.displayName);
  await pressButton(page, 'Forgot PIN?');
  await captureScreen(page, 'pin-sheet-password');

  await pressButton(page, 'Forgot password?');
  await fillField(page, 'E-mail', PARENT.email);
  await captureScreen(page, 'pin-sheet-reset-email');

  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await captureScreen(page, 'pin-sheet-reset-code');

  await pressButton(page, 'Close');
  await selectProfile(page, PARENT.displayName);
  await pressButton(page, 'Forgot PIN?');
  await fillField(page, 'Password', PARENT.password);
  await pressButton(page, 'Continue');
  await expect(page.getByText('Choose a 4-digit PIN')).toBeVisible();
  await captureScreen(page, 'pin-sheet-new-pin');
});

test('privacy cover, lock screen and PIN lockout', async ({ openPhone, family, clock }) => {
  await family.addChild('Leo', 'panda');
  const { page } = await openPhone();
  await signIn(page);
  await openParentProfile(page);
  await setAppVisibility(page, 'hidden');
  await captureScreen(page, 'privacy-cover');

  await clock.setNow('2027-01-12T08:00:00-05:00');
  await setAppVisibility(page, 'visible');
  await expect(page.getByText("Enter Mom's PIN")).toBeVisible();
  await captureScreen(page, 'lock-screen');

  await enterFiveWrongPins(page);
  await captureScreen(page, 'lock-screen-lockout');
});
