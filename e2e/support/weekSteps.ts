import { expect, type Page } from '@playwright/test';

import { getChildCard } from './childDaySteps';
import { dismissCelebration, submitWithoutPhoto } from './childSteps';
import { fillField, openChildProfile, pressButton, switchProfile } from './steps';

/** From Parent Home and back. */
export async function addChild(page: Page, name: string, birthYear: number): Promise<void> {
  await pressButton(page, 'Add child');
  await fillField(page, "Child's name", name);
  await fillField(page, 'Birth year (optional)', String(birthYear));
  await pressButton(page, 'Save child');
  await expect(page.getByRole('button', { name: `${name} 0/0 done` })).toBeVisible();
}

/** From the Profile Picker and back. `medalTitle` is the celebration expected on opening the profile. */
export async function submitAsChild(page: Page, name: string, title: string, medalTitle?: string): Promise<void> {
  await openChildProfile(page, name);
  if (medalTitle) await dismissCelebration(page, medalTitle);
  await submitWithoutPhoto(page, title);
  await switchProfile(page);
}

/** On Parent Home. */
export async function approveSubmission(page: Page, title: string, childName: string): Promise<void> {
  const approveButton = page.getByRole('button', { name: `Approve ${title} for ${childName}` });
  await approveButton.click();
  await expect(approveButton).toBeHidden();
}

/** On Parent Home, once the Review Queue lists `submissionCount` submissions. */
export async function approveAll(page: Page, submissionCount: number): Promise<void> {
  await pressButton(page, `Approve all (${submissionCount})`);
  await pressButton(page, 'Approve all');
  await expect(page.getByText('All caught up')).toBeVisible();
}

/** On Parent Home, while nothing waits for a review. */
export async function expectBalances(page: Page, balanceByName: Record<string, number>): Promise<void> {
  for (const [name, balance] of Object.entries(balanceByName)) {
    await expect(getChildCard(page, name)).toHaveAccessibleName(new RegExp(`\\b${balance} stars?`));
  }
}
