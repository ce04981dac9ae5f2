import { waitForOfflineCache } from '../support/childSteps';
import { PARENT } from '../support/family';
import { openParentPhone } from '../support/parentPhone';
import {
  fillCredentials,
  openChildProfile,
  pressButton,
  setAppVisibility,
  setUpFamily,
  signIn,
  signUp,
} from '../support/steps';
import { expect, test } from '../support/test';

const INVITE_CODE_PATTERN = /^[A-Z0-9]{6}$/;

test('acceptance 1: a new family sees Mia with 0/0 tasks and an invite code', async ({ openPhone }) => {
  const { page } = await openPhone();

  await signUp(page);
  await setUpFamily(page);
  const inviteCode = await page.getByText(INVITE_CODE_PATTERN).innerText();
  await pressButton(page, "Let's go");

  await expect(page.getByRole('button', { name: /Mia/ }).first()).toContainText('0/0');
  await expect(page.getByText(inviteCode)).toBeVisible();
});

test('wrong credentials keep the sign-in form', async ({ openPhone }) => {
  const { page } = await openPhone();

  await pressButton(page, 'Sign in');
  await fillCredentials(page);
  await pressButton(page, 'Sign in');

  await expect(page.getByText("That e-mail and password don't match.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(PARENT.email);
});

test('a sign-in that times out can be retried', async ({ family: _family, openPhone }) => {
  const { page, apiUrl } = await openPhone();
  await page.route(`${apiUrl}/auth/login`, () => {}, { times: 1 });

  await pressButton(page, 'Sign in');
  await fillCredentials(page);
  await pressButton(page, 'Sign in');
  await expect(page.getByText('That took too long')).toBeVisible({ timeout: 30_000 });
  await pressButton(page, 'Try again');

  await expect(page.getByRole('heading', { name: "Who's here?" })).toBeVisible();
});

test('an expired session returns to Welcome', async ({ family: _family, openPhone, clock }) => {
  const { page } = await openPhone();
  await signIn(page);

  await setAppVisibility(page, 'hidden');
  await clock.setNow('2027-08-01T07:00:00-04:00');
  await setAppVisibility(page, 'visible');

  await expect(page.getByText('This device was signed out')).toBeVisible();
});

test("a cold start offline opens a child's profile", async ({ family: _family, openPhone }) => {
  const { page, goOffline } = await openPhone();
  await signIn(page);
  await waitForOfflineCache(page, 'Mia');

  await goOffline();
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await openChildProfile(page);

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('nothing read with the parent token is stored', async ({ openPhone, family }) => {
  const { page } = await openParentPhone(openPhone);
  await expect(page.getByText(family.inviteCode)).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', { name: "Who's here?" })).toBeVisible();

  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(family.inviteCode);
});
