import type { Page } from '@playwright/test';

interface Reminder {
  title: string;
  body: string;
  /** An ISO 8601 instant. */
  fireAt: string;
}

/** Returns what the notification stand-in has scheduled, earliest first. */
export function listReminders(page: Page): Promise<Reminder[]> {
  return page.evaluate(() => JSON.parse(localStorage.getItem('tidystar.scheduledReminders') ?? '[]'));
}
