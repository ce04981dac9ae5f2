import type { Page } from '@playwright/test';

import { PARENT } from '../support/family';
import { openParentPhone } from '../support/parentPhone';
import {
  enterFiveWrongPins,
  enterPin,
  fillField,
  openParentProfile,
  pressButton,
  selectProfile,
  setAppVisibility,
  signIn,
  switchProfile,
} from '../support/steps';
import { type Clock, expect, test } from '../support/test';

function addSeconds(instant: Date, seconds: number): string {
  return new Date(instant.getTime() + seconds * 1000).toISOString();
}

async function suspendApp(page: Page, clock: Clock, seconds: number): Promise<void> {
  await setAppVisibility(page, 'hidden');
  await clock.setNow(addSeconds(clock.getNow(), seconds));
  await setAppVisibility(page, 'visible');
}

test('acceptance 12: five wrong PINs lock the input for 60 seconds', async ({ family: _family, openPhone, clock }) => {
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

test('a lockout survives a restart and refuses the right PIN', async ({ family: _family, openPhone }) => {
  const { page } = await openPhone();
  await signIn(page);
  await selectProfile(page, PARENT.displayName);
  await enterFiveWrongPins(page);

  await page.reload();
  await selectProfile(page, PARENT.displayName);
  await enterPin(page);

  await expect(page.getByText('Too many tries')).toBeVisible();
});

test('a forgotten PIN is replaced with the password', async ({ family: _family, openPhone }) => {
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
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('the parent profile asks for the PIN after 30 seconds in the background', async ({
  family: _family,
  openPhone,
  clock,
}) => {
  const { page } = await openParentPhone(openPhone);

  await suspendApp(page, clock, 35);

  await expect(page.getByRole('tab', { name: 'Review' })).toBeHidden();
  await enterPin(page);
  await expect(page.getByRole('tab', { name: 'Review' })).toBeVisible();
});

test('the lock screen covers an open sheet and keeps its input', async ({ family: _family, openPhone, clock }) => {
  const { page } = await openParentPhone(openPhone);
  await pressButton(page, /^Adjust/);
  await fillField(page, 'Reason', 'Helped with dinner');
  const reasonField = page.getByRole('textbox', { name: 'Reason' });

  await suspendApp(page, clock, 35);

  await expect(reasonField).toBeHidden();
  await enterPin(page);
  await expect(reasonField).toHaveValue('Helped with dinner');
});
