import type { Page } from '@playwright/test';

import { PARENT } from '../support/family';
import type { Server } from '../support/server';
import { enterPin, fillField, joinByCode, pressButton, selectProfile, signIn } from '../support/steps';
import { expect, test } from '../support/test';

const NEW_PASSWORD = 'a brand new password';
const NEW_PIN = '1357';

/** From a screen with "Forgot password?" to the filled form that sets NEW_PASSWORD. */
async function fillResetForm(page: Page, server: Server): Promise<void> {
  await pressButton(page, 'Forgot password?');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await fillField(page, 'E-mail', PARENT.email);
  await pressButton(page, 'Send code');
  await expect.poll(() => server.listMails()).toHaveLength(1);
  const [mail] = await server.listMails();
  await fillField(page, 'Code from the e-mail', mail?.text.match(/\d{4}[ -]?\d{4}/)?.[0] ?? '');
  await fillField(page, 'New password', NEW_PASSWORD);
}

/** From the Profile Picker to the password prompt. */
async function openForgotPin(page: Page): Promise<void> {
  await selectProfile(page, PARENT.displayName);
  await pressButton(page, 'Forgot PIN?');
}

/** From the Profile Picker, until the form has closed. */
async function resetPasswordFromKeypad(page: Page, server: Server): Promise<void> {
  await openForgotPin(page);
  await fillResetForm(page, server);
  await pressButton(page, 'Save');
  await expect(page.getByLabel('Code from the e-mail')).toBeHidden();
}

/** From the password prompt to Parent Home. */
async function replacePin(page: Page): Promise<void> {
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Continue');
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
  await enterPin(page, NEW_PIN);
  await enterPin(page, NEW_PIN);
}

test('a parent resets the password with the e-mailed code', async ({ family: _family, server, openPhone }) => {
  const { page } = await openPhone();
  await pressButton(page, 'Sign in');

  await fillResetForm(page, server);
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', { name: "Who's here?" })).toBeVisible();
});

test("a reset ends the account's other sessions", async ({ family, server, openPhone }) => {
  const { page } = await openPhone();
  await signIn(page);

  await resetPasswordFromKeypad(page, server);

  await expect(family.api.GET('/me')).rejects.toThrow('session_expired');
});

test("a parent resets the password and the PIN on a parent's phone", async ({ family: _family, server, openPhone }) => {
  const { page } = await openPhone();
  await signIn(page);

  await resetPasswordFromKeypad(page, server);
  await openForgotPin(page);
  await replacePin(page);

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test("a parent resets the password and the PIN on a child's device", async ({ family, server, openPhone }) => {
  const { page } = await openPhone();
  await joinByCode(page, family.inviteCode, ['Mia']);

  await resetPasswordFromKeypad(page, server);
  await replacePin(page);

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});
