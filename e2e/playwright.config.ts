import { defineConfig } from '@playwright/test';
import which from 'which';

import { FAMILY_TIMEZONE } from './support/time';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  outputDir: '../test-results',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: FAMILY_TIMEZONE,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'flows' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
