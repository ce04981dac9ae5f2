import type { Page } from '@playwright/test';

import { getTaskRow } from './childSteps';
import { pressButton } from './steps';

/** From Parent Home to a child's day. */
export async function openChildDay(page: Page, displayName = 'Mia'): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`${displayName}.*(done|Day off)`) }).click();
}

/** From a child's day, through the task's sheet. */
export async function runInstanceAction(page: Page, title: string, action: string): Promise<void> {
  await getTaskRow(page, title).click();
  await pressButton(page, action);
}
