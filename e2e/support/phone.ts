import path from 'node:path';

import type { BrowserContext, Page } from '@playwright/test';

import { startProxy } from './proxy';

const APP_DIRECTORY = path.join(__dirname, '../../mobile/dev/dist');
const APP_ORIGIN = 'http://tidystar.localhost';
const SAFE_AREA_INSETS = { top: 50, bottom: 30 };

/** One device: the browser preview in its own context, with its own storage and connection. */
export interface Phone {
  page: Page;
  /** The API's address as this phone sees it, for `page.route`. */
  apiUrl: string;
  /** Uncaught exceptions in the app. Any of them fails the test. */
  errors: Error[];
  goOffline(): Promise<void>;
  goOnline(): Promise<void>;
  close(): Promise<void>;
}

// Interception serves the app's files while the context is offline, as an installed app has them.
async function serveAppFiles(context: BrowserContext): Promise<void> {
  await context.route(`${APP_ORIGIN}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const fileName = pathname === '/' ? 'index.html' : decodeURIComponent(pathname);
    return route.fulfill({ path: path.join(APP_DIRECTORY, fileName) });
  });
}

export async function startPhone(context: BrowserContext, serverPort: number, now: Date): Promise<Phone> {
  const proxy = await startProxy(serverPort);
  await serveAppFiles(context);
  // Chromium does not count an intercepted page as loopback, so it needs this permission to call the API.
  await context.grantPermissions(['local-network-access']);
  await context.addInitScript((apiUrl) => localStorage.setItem('tidystar.apiUrl', apiUrl), proxy.url);
  await context.clock.setSystemTime(now);

  const page = await context.newPage();
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(APP_ORIGIN);

  async function setConnected(isConnected: boolean): Promise<void> {
    proxy.setConnected(isConnected);
    await context.setOffline(!isConnected);
  }

  return {
    page,
    apiUrl: proxy.url,
    errors,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    async close() {
      await context.close();
      proxy.close();
    },
  };
}
