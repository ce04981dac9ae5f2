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

/** Selects a segment or a chip. */
export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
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

/** From Welcome to the Profile Picker, as a child's device. Without `childNames`, every child may use it. */
export async function joinByCode(page: Page, inviteCode: string, childNames: string[] = []): Promise<void> {
  await pressButton(page, 'Join family with code');
  await fillField(page, 'Invite code', inviteCode);
  await pressButton(page, 'Join family');
  await toggleCheckboxes(page, childNames);
  await pressButton(page, childNames.length > 0 ? 'Continue' : 'Everyone shares it');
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
/** From Welcome to one of Mia's tabs. */
export async function openChildTab(page: Page, title: string): Promise<void> {
  await signIn(page);
  await openChildProfile(page);
  await openTab(page, title);
}

export async function openParentProfile(page: Page, { displayName, pin } = PARENT): Promise<void> {
  await selectProfile(page, displayName);
  await enterPin(page, pin);
  await expect(page.getByRole('tab', { name: 'Review' })).toBeVisible();
}

/** From a screen with the header avatar to the Profile Picker. */
export async function switchProfile(page: Page): Promise<void> {
  await pressButton(page, 'Switch profile');
}

/** From Family Setup to the screen with the invite code. `onStep` runs on each filled step. */
export async function setUpFamily(page: Page, onStep?: (stepName: string) => Promise<void>): Promise<void> {
  await fillField(page, 'Family name', 'The Parkers');
  await onStep?.('family');
  await pressButton(page, 'Continue');
  await fillField(page, 'Your name', PARENT.displayName);
  await onStep?.('parent');
  await pressButton(page, 'Continue');
  await enterPin(page);
  await onStep?.('pin');
  await enterPin(page);
  await fillField(page, "Child's name", 'Mia');
  await onStep?.('child');
  await pressButton(page, 'Create family');
}

/** From an open PIN sheet to its lockout. */
export async function enterFiveWrongPins(page: Page): Promise<void> {
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    // The keypad ignores digits while a PIN is being checked.
    await Promise.all([page.waitForResponse('**/pin-check'), enterPin(page, '0000')]);
  }
  await expect(page.getByText('Too many tries')).toBeVisible();
}

/** Simulates sending the app to the background, or bringing it back. */
export async function setAppVisibility(page: Page, visibilityState: 'hidden' | 'visible'): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}

/** Opens the sheet of the row `rowLabel`, and selects one of its options. */
export async function chooseOption(page: Page, rowLabel: string, optionLabel: string): Promise<void> {
  await pressButton(page, new RegExp(`^${rowLabel}`));
  await page.getByRole('dialog').getByRole('radio', { name: optionLabel }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the date or time picker of the row `rowLabel`, and picks `value`: "2027-01-19" or "17:30". */
export async function pickDateOrTime(page: Page, rowLabel: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${rowLabel}`));
  await fillField(page, rowLabel, value);
  await pressButton(page, 'Done');
}

export async function toggleCheckboxes(page: Page, names: string[]): Promise<void> {
  for (const name of names) await page.getByRole('checkbox', { name }).click();
}
