import { expect, type Page } from '@playwright/test';

import { captureScreen } from './capture';

/** Waits until `text` is visible, and captures the screen. */
export async function captureWhenVisible(page: Page, text: string, screenName: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, screenName);
}
