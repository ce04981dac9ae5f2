import { PARENT } from '../support/family';
import {
  enterFiveWrongPins,
  enterPin,
  fillCredentials,
  fillField,
  openChildProfile,
  openParentProfile,
  pressButton,
  selectProfile,
  setAppVisibility,
  setUpFamily,
  signIn,
  signUp,
  switchProfile,
} from '../support/steps';
import { expect, test } from '../support/test';

const INVITE_CODE_PATTERN = /^[A-Z0-9]{6}$/;

function addSeconds(instant: Date, seconds: number): string {
  return new Date(instant.getTime() + seconds * 1000).toISOString();
}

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

test.describe('with a family', () => {
  // Requesting the fixture creates the account that these tests sign in to.
  test.beforeEach(({ family }) => expect(family.id).toBeTruthy());

  test('acceptance 12: five wrong PINs lock the input for 60 seconds', async ({ openPhone, clock }) => {
    const { page } = await openPhone();
    await signIn(page);
    await selectProfile(page, PARENT.displayName);
    const digitKey = page.getByRole('button', { name: '1', exact: true });

    await enterFiveWrongPins(page);
    const lockedAt = clock.getNow();
    await expect(page.getByText(/Try again in (60|5\d) s/)).toBeVisible();

    await clock.setNow(addSeconds(lockedAt, 45));
    await expect(page.getByText(/Try again in 1?\d s/)).toBeVisible();
    await expect(digitKey).toBeDisabled();

    await clock.setNow(addSeconds(lockedAt, 61));
    await enterPin(page);
    await expect(page.getByRole('tab', { name: 'Review' })).toBeVisible();
  });

  test('a lockout survives a restart and refuses the right PIN', async ({ openPhone }) => {
    const { page } = await openPhone();
    await signIn(page);
    await selectProfile(page, PARENT.displayName);
    await enterFiveWrongPins(page);

    await page.reload();
    await selectProfile(page, PARENT.displayName);
    await enterPin(page);

    await expect(page.getByText('Too many tries')).toBeVisible();
  });

  test('a forgotten PIN is replaced with the password', async ({ openPhone }) => {
    const { page } = await openPhone();
    await signIn(page);
    await selectProfile(page, PARENT.displayName);

    await pressButton(page, 'Forgot PIN?');
    await fillField(page, 'Password', PARENT.password);
    await pressButton(page, 'Continue');
    await enterPin(page, '1357');
    await enterPin(page, '1357');

    await switchProfile(page);
    await openParentProfile(page, { ...PARENT, pin: '1357' });
  });

  test('a sign-in that times out can be retried', async ({ openPhone }) => {
    const { page, apiUrl } = await openPhone();
    await page.route(`${apiUrl}/auth/login`, () => {}, { times: 1 });

    await pressButton(page, 'Sign in');
    await fillCredentials(page);
    await pressButton(page, 'Sign in');
    await expect(page.getByText('That took too long')).toBeVisible({ timeout: 30_000 });
    await pressButton(page, 'Try again');

    await expect(page.getByRole('heading', { name: "Who's here?" })).toBeVisible();
  });

  test('an expired session returns to Welcome', async ({ openPhone, clock }) => {
    const { page } = await openPhone();
    await signIn(page);

    await setAppVisibility(page, 'hidden');
    await clock.setNow('2027-08-01T07:00:00-04:00');
    await setAppVisibility(page, 'visible');

    await expect(page.getByText('This device was signed out')).toBeVisible();
  });

  test('the parent profile asks for the PIN after 30 seconds in the background', async ({ openPhone, clock }) => {
    const { page } = await openPhone();
    await signIn(page);
    await openParentProfile(page);

    await setAppVisibility(page, 'hidden');
    await clock.setNow(addSeconds(clock.getNow(), 35));
    await setAppVisibility(page, 'visible');

    await expect(page.getByRole('tab', { name: 'Review' })).toBeHidden();
    await enterPin(page);
    await expect(page.getByRole('tab', { name: 'Review' })).toBeVisible();
  });

  test('the lock screen covers an open sheet and keeps its input', async ({ openPhone, clock }) => {
    const { page } = await openPhone();
    await signIn(page);
    await openParentProfile(page);
    await pressButton(page, /^Adjust/);
    await fillField(page, 'Reason', 'Helped with dinner');
    const reasonField = page.getByRole('textbox', { name: 'Reason' });

    await setAppVisibility(page, 'hidden');
    await clock.setNow(addSeconds(clock.getNow(), 35));
    await setAppVisibility(page, 'visible');

    await expect(reasonField).toBeHidden();
    await enterPin(page);
    await expect(reasonField).toHaveValue('Helped with dinner');
  });

  test("a cold start offline opens a child's profile", async ({ openPhone }) => {
    const { page, goOffline } = await openPhone();
    await signIn(page);
    await expect.poll(() => page.evaluate(() => localStorage.getItem('tidystar.queryCache'))).toContain('Mia');

    await goOffline();
    await page.reload();
    await expect(page.getByText("You're offline")).toBeVisible();
    await openChildProfile(page);

    await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  });

  test('nothing read with the parent token is stored', async ({ openPhone, family }) => {
    const { page } = await openPhone();
    await signIn(page);
    await openParentProfile(page);
    await expect(page.getByText(family.inviteCode)).toBeVisible();

    await page.reload();
    await expect(page.getByRole('heading', { name: "Who's here?" })).toBeVisible();

    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(family.inviteCode);
  });
});
