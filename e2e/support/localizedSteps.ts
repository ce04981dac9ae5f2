import { expect, type Page } from '@playwright/test';

import type { de } from '../../mobile/src/i18n/de';
import { PARENT } from './family';
import { enterPin, fillField, pressButton, selectProfile } from './steps';

/** The texts of one language. */
type Texts = typeof de;

/** From Welcome to the Profile Picker. */
export async function signInWithTexts(page: Page, { auth }: Texts): Promise<void> {
  await pressButton(page, auth.welcome.signIn);
  await fillField(page, auth.email, PARENT.email);
  await fillField(page, auth.password, PARENT.password);
  await pressButton(page, auth.signIn.submit);
  await expect(page.getByRole('heading', { name: auth.picker.title })).toBeVisible();
}

/** From the Profile Picker to Parent Home. */
export async function openParentProfileWithTexts(page: Page, { shell }: Texts): Promise<void> {
  await selectProfile(page, PARENT.displayName);
  await enterPin(page);
  await expect(page.getByRole('tab', { name: shell.tabs.review })).toBeVisible();
}
