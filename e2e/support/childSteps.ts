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
  return page.getByRole('button', { name: title });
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

export async function denyPermission(page: Page, name: 'camera' | 'gallery' | 'notifications'): Promise<void> {
  await page.evaluate((key) => localStorage.setItem(key, 'denied'), `tidystar.permission.${name}`);
}

/** Waits until the next days are stored, so that the app can start without a connection. */
export async function waitForOfflineCache(page: Page): Promise<void> {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('tidystar.queryCache'))).toContain('"endsAt"');
}

/** Relaunches the app and opens Mia's profile. */
export async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await openChildProfile(page);
}
