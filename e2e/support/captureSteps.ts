import { expect, type Page } from '@playwright/test';

import { captureScreen } from './capture';
import type { Phone } from './phone';
import { suspendRequests } from './screenStates';
import { pressButton } from './steps';

/** Waits until `text` is visible, and captures the screen. */
export async function captureWhenVisible(page: Page, text: string, screenName: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, screenName);
}

/** Presses `buttonName`, and captures `<screenName>-busy` and, after a 503, `<screenName>-error`. */
export async function captureBusyAndError(
  phone: Phone,
  screenName: string,
  pathPattern: RegExp,
  buttonName: string,
): Promise<void> {
  const requests = await suspendRequests(phone, pathPattern);
  await pressButton(phone.page, buttonName);
  await captureScreen(phone.page, `${screenName}-busy`);
  requests.fail();
  await expect(phone.page.getByRole('alert').first()).toBeVisible();
  await captureScreen(phone.page, `${screenName}-error`);
  requests.resume();
}
