import { expect, type Page } from '@playwright/test';

import { captureScreen } from './capture';
import type { Phone } from './phone';

// The app retries a failed query once before it shows the error.
const ERROR_TIMEOUT_MS = 30_000;

interface PendingRequests {
  /** Answers the pending and all later requests with 503, which puts the screen into its error state. */
  fail(): void;
  /** Forwards the pending and all later requests to the server. Also valid after `fail`. */
  resume(): void;
}

/**
 * Leaves API requests whose path matches `pathPattern` unanswered, so that a screen stays loading and a button stays
 * busy. The app times out after 15 seconds. Call it before the screen opens, because cached data replaces a skeleton.
 */
export async function suspendRequests({ page, apiUrl }: Phone, pathPattern: RegExp): Promise<PendingRequests> {
  const suspension = Promise.withResolvers<void>();
  let shouldFail = false;
  await page.route(
    (url) => url.origin === apiUrl && pathPattern.test(url.pathname),
    async (route) => {
      await suspension.promise;
      await (shouldFail ? route.fulfill({ status: 503, json: { code: 'service_unavailable' } }) : route.fallback());
    },
  );

  function endSuspension(isFailure: boolean): void {
    shouldFail = isFailure;
    suspension.resolve();
  }

  return { fail: () => endSuspension(true), resume: () => endSuspension(false) };
}

/** Answers API requests whose path matches `pathPattern` with 503, until `resume` is called. */
export async function failRequests(phone: Phone, pathPattern: RegExp): Promise<PendingRequests> {
  const requests = await suspendRequests(phone, pathPattern);
  requests.fail();
  return requests;
}

export async function waitForErrorState(page: Page): Promise<void> {
  await expect(page.getByRole('button', { name: 'Try again' }).first()).toBeVisible({ timeout: ERROR_TIMEOUT_MS });
}

/** Disconnects `phone` and waits until its screen says so. */
export async function enterOfflineState(phone: Phone): Promise<void> {
  await phone.goOffline();
  await expect(phone.page.getByText("You're offline").filter({ visible: true }).first()).toBeVisible();
}

/** Runs `openScreen`, and captures `<screenName>-loading` and `<screenName>-error`. The error stays on screen. */
export async function captureLoadingAndError(
  phone: Phone,
  screenName: string,
  pathPattern: RegExp,
  openScreen: () => Promise<void>,
): Promise<void> {
  const requests = await suspendRequests(phone, pathPattern);
  await openScreen();
  await captureScreen(phone.page, `${screenName}-loading`);
  requests.fail();
  await waitForErrorState(phone.page);
  await captureScreen(phone.page, `${screenName}-error`);
  requests.resume();
}

/** Captures the visible screen as `<screenName>-offline`. The phone stays offline. */
export async function captureOffline(phone: Phone, screenName: string): Promise<void> {
  await enterOfflineState(phone);
  await captureScreen(phone.page, `${screenName}-offline`);
}
