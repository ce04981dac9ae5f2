import { captureScreen } from '../support/capture';
import { PARENT } from '../support/family';
import {
  enterFiveWrongPins,
  enterPin,
  fillCredentials,
  openParentProfile,
  pressButton,
  selectProfile,
  setAppVisibility,
  setUpFamily,
  signIn,
} from '../support/steps';
import { expect, test } from '../support/test';

test('welcome, sign-up and family setup', async ({ openPhone }) => {
  const { page } = await openPhone();
  await expect(page.getByText('Little jobs, big stars')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Create a family');
  await fillCredentials(page, { ...PARENT, email: 'parent@', password: 'short' });
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');

  await fillCredentials(page);
  await pressButton(page, 'Create account');
  await setUpFamily(page, (stepName) => captureScreen(page, `family-setup-${stepName}`));
  await expect(page.getByText('Your invite code')).toBeVisible();
  await captureScreen(page, 'family-created');
});

test('sign-in and its failures', async ({ openPhone, family }) => {
  const { page, apiUrl } = await openPhone();
  await family.addChild('Leo', 'panda');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in');

  await page.route(`${apiUrl}/auth/login`, (route) => route.abort(), { times: 1 });
  await fillCredentials(page);
  await pressButton(page, 'Sign in');
  await expect(page.getByText("We can't reach Tidystar")).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await page.route(`${apiUrl}/me`, (route) => route.fulfill({ status: 503 }));
  await pressButton(page, 'Try again');
  await expect(page.getByText("That didn't load")).toBeVisible();
  await captureScreen(page, 'family-loading-error');

  await page.route(`${apiUrl}/me`, (route) => route.fulfill({ status: 401, json: { code: 'session_expired' } }));
  await pressButton(page, 'Try again');
  await expect(page.getByText('This device was signed out')).toBeVisible();
  await captureScreen(page, 'welcome-signed-out');
});

test('profile picker and PIN sheet', async ({ openPhone, family }) => {
  const leo = await family.addChild('Leo', 'panda');
  await family.grantStars(128);
  await family.grantStars(74, leo.id);
  const { page, goOffline } = await openPhone();
  await signIn(page);
  await captureScreen(page, 'profile-picker');

  await selectProfile(page, PARENT.displayName);
  await enterPin(page, '00');
  await captureScreen(page, 'pin-sheet');

  await enterPin(page, '00');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await captureScreen(page, 'pin-sheet-wrong');

  await pressButton(page, 'Forgot PIN?');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'pin-sheet-forgot');

  await pressButton(page, 'Close');
  await goOffline();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'profile-picker-offline');
});

test('lock screen and PIN lockout', async ({ openPhone, family, clock }) => {
  await family.addChild('Leo', 'panda');
  const { page } = await openPhone();
  await signIn(page);
  await openParentProfile(page);
  await setAppVisibility(page, 'hidden');
  await clock.setNow('2027-01-12T08:00:00-05:00');
  await setAppVisibility(page, 'visible');
  await expect(page.getByText("Enter Mom's PIN")).toBeVisible();
  await captureScreen(page, 'lock-screen');

  await enterFiveWrongPins(page);
  await captureScreen(page, 'lock-screen-lockout');
});
