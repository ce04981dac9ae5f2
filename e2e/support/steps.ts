import { expect, type Page } from '@playwright/test';

import { PARENT } from './family';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function openTab(page: Page, title: string): Promise<void> {
  await page.getByRole('tab', { name: title }).click();
}

export async function enterPin(page: Page, pin = PARENT.pin): Promise<void> {
  for (const digit of pin) await pressButton(page, digit);
}

export async function fillCredentials(page: Page, { email, password } = PARENT): Promise<void> {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
}

/** From Welcome to Family Setup. */
export async function signUp(page: Page, account = PARENT): Promise<void> {
  await pressButton(page, 'Create a family');
  await fillCredentials(page, account);
  await pressButton(page, 'Create account');
}

/** From Welcome to the Profile Picker. */
export async function signIn(page: Page, account = PARENT): Promise<void> {
  await pressButton(page, 'Sign in');
  await fillCredentials(page, account);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: "Who's here?" })).toBeVisible();
}

export async function selectProfile(page: Page, displayName: string): Promise<void> {
  await page.getByRole('button', { name: `${displayName}, ` }).click();
}

/** From the Profile Picker to Child Home. */
export async function openChildProfile(page: Page, displayName = 'Mia'): Promise<void> {
  await selectProfile(page, displayName);
}

/** From the Profile Picker to Parent Home. */
export async function openParentProfile(page: Page, { displayName, pin } = PARENT): Promise<void> {
  await selectProfile(page, displayName);
  await enterPin(page, pin);
  await expect(page.getByRole('tab', { name: 'Review' })).toBeVisible();
}

/** From a screen with the header avatar to the Profile Picker. */
export async function switchProfile(page: Page): Promise<void> {
  await pressButton(page, 'Switch profile');
}
