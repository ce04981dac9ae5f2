import type { Locator, Page } from '@playwright/test';

import { getTaskRow } from './childSteps';
import { pressButton } from './steps';

/** A child's card on Parent Home. */
export function getChildCard(page: Page, displayName: string): Locator {
  return page.getByRole('button', { name: new RegExp(`${displayName}.*(done|Day off)`) });
}

/** From Parent Home to a child's day. */
export async function openChildDay(page: Page, displayName = 'Mia'): Promise<void> {
  await getChildCard(page, displayName).click();
}

/** From a child's day, through the task's sheet. */
export async function runInstanceAction(page: Page, title: string, action: string): Promise<void> {
  await getTaskRow(page, title).click();
  await pressButton(page, action);
}
