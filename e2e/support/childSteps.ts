import { expect, type Locator, type Page } from '@playwright/test';

import { PROOF_PHOTO_PATH } from './family';
import type { Phone } from './phone';
import { openChildProfile, pressButton, signIn } from './steps';

/** From Welcome to Mia's loaded Child Home. */
export async function openChildHome({ page }: Phone): Promise<void> {
  await signIn(page);
  await openChildProfile(page);
  await expect(page.getByText('My stars')).toBeVisible();
}

export function getTaskRow(page: Page, title: string): Locator {
  // In picture mode, a "Read aloud" button has the title in its name but not in its text.
  return page.getByRole('button', { name: title }).filter({ hasText: title });
}

/** Presses a button that opens the camera or the gallery, and picks the 3,200 x 2,400 JPEG. */
export async function pickPhoto(page: Page, buttonName = 'Done'): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(PROOF_PHOTO_PATH);
}

/** From Child Home, through Task Detail and back. */
export async function submitWithPhoto(page: Page, title: string): Promise<void> {
  await getTaskRow(page, title).click();
  await pickPhoto(page);
  await pressButton(page, 'Back to my day');
}

/** From Child Home, through Task Detail and back. */
export async function submitWithoutPhoto(page: Page, title: string): Promise<void> {
  await getTaskRow(page, title).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Back to my day');
}

export async function denyPermission(page: Page, name: 'camera' | 'gallery' | 'notifications'): Promise<void> {
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), `tidystar.permission.${name}`);
}

/** Waits until the stored cache contains `text`. By default that is the next days, which an offline start needs. */
export async function waitForOfflineCache(page: Page, text = '"endsAt"'): Promise<void> {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('tidystar.queryCache'))).toContain(text);
}

/** Relaunches the app and opens Mia's profile. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await openChildProfile(page);
}

export async function dismissCelebration(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('dialog').getByRole('heading', { name: title })).toBeVisible();
  await pressButton(page, 'Hooray!');
}
