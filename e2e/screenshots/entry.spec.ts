import { captureScreen } from '../support/capture';
import { PARENT } from '../support/family';
import {
  captureLoadingAndError,
  captureOffline,
  enterOfflineState,
  suspendRequests,
  waitForErrorState,
} from '../support/screenStates';
import {
  enterPin,
  fillCredentials,
  fillField,
  pressButton,
  setAppVisibility,
  setUpFamily,
  signUp,
} from '../support/steps';
import { expect, test } from '../support/test';

test('welcome and sign-up', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await expect(page.getByText('Little jobs, big stars')).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton(page, 'Create a family');
  await fillCredentials(page, { ...PARENT, email: 'parent@', password: 'short' });
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');

  await suspendRequests(phone, /^\/auth\/signup/);
  await fillCredentials(page);
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-busy');
});

test('family setup', async ({ openPhone }) => {
  const { page } = await openPhone();
  await signUp(page);
  await setUpFamily(page, (stepName) => captureScreen(page, `family-setup-${stepName}`));
  await expect(page.getByText('Your invite code')).toBeVisible();
  await captureScreen(page, 'family-created');
});

test('loading the invite code of a new family', async ({ openPhone }) => {
  const phone = await openPhone();
  await signUp(phone.page);
  await expect(phone.page.getByText('Name your family')).toBeVisible();
  await captureLoadingAndError(phone, 'family-created', /^\/me$/, () => setUpFamily(phone.page));
});

test('a rendering error', async ({ openPhone }) => {
  const { page, apiUrl } = await openPhone();
  await page.route(`${apiUrl}/me`, (route) => route.fulfill({ json: { family: {}, members: [], device: null } }));
  await signUp(page);
  await expect(page.getByText('Oops, something broke')).toBeVisible();
  await captureScreen(page, 'crash');
});

test('failures of family setup', async ({ openPhone }) => {
  const phone = await openPhone();
  const { page, apiUrl } = phone;
  await signUp(page);
  await fillField(page, 'Family name', 'The Parkers');
  await pressButton(page, 'Continue');
  await fillField(page, 'Your name', PARENT.displayName);
  await pressButton(page, 'Continue');
  await enterPin(page, '24681111');
  await captureScreen(page, 'family-setup-pin-mismatch');

  await enterPin(page, '24682468');
  await fillField(page, "Child's name", 'Mia');
  const json = { code: 'validation_failed', errors: [{ field: 'timezone', code: 'invalid' }] };
  await page.route(`${apiUrl}/families`, (route) => route.fulfill({ status: 400, json }), { times: 1 });
  await pressButton(page, 'Create family');
  await expect(page.getByText("We don't know your phone's time zone")).toBeVisible();
  await captureScreen(page, 'family-setup-timezone');

  await pressButton(page, 'Back');
  await captureOffline(phone, 'family-setup');
});

test('the password prompt during family setup', async ({ openPhone, clock }) => {
  const { page } = await openPhone();
  await signUp(page);
  await expect(page.getByText('Name your family')).toBeVisible();
  await setAppVisibility(page, 'hidden');
  await clock.setNow('2027-01-12T08:00:00-05:00');
  await setAppVisibility(page, 'visible');
  await expect(page.getByText('Enter your password')).toBeVisible();
  await captureScreen(page, 'lock-screen-password');
});

test('sign-in and its failures', async ({ openPhone, family }) => {
  const phone = await openPhone();
  const { page, apiUrl } = phone;
  await family.addChild('Leo', 'panda');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in');
  await captureOffline(phone, 'sign-in');

  await phone.goOnline();
  await expect(page.getByText("You're offline")).toBeHidden();
  await page.route(`${apiUrl}/auth/login`, (route) => route.abort(), { times: 1 });
  await fillCredentials(page);
  await pressButton(page, 'Sign in');
  await expect(page.getByText("We can't reach Tidystar")).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  const requests = await suspendRequests(phone, /^\/me$/);
  await pressButton(page, 'Try again');
  await expect(page.getByText('Welcome back')).toBeHidden();
  await captureScreen(page, 'family-loading');

  requests.fail();
  await waitForErrorState(page);
  await captureScreen(page, 'family-loading-error');

  await phone.goOffline();
  await page.reload();
  await enterOfflineState(phone);
  await captureScreen(page, 'family-loading-offline');

  await page.route(`${apiUrl}/me`, (route) => route.fulfill({ status: 401, json: { code: 'session_expired' } }));
  await phone.goOnline();
  await expect(page.getByText('This device was signed out')).toBeVisible();
  await captureScreen(page, 'welcome-signed-out');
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
