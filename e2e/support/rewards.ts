import type { Page } from '@playwright/test';

import { readBody, type Schemas } from './api';
import type { TestFamily } from './family';
import { openChildProfile, openTab, signIn } from './steps';

export function buyReward(
  family: TestFamily,
  reward: Schemas['Reward'],
  childId = family.childId,
): Promise<Schemas['Purchase']> {
  return readBody(family.api.POST('/purchases', { body: { rewardId: reward.id, childId, expectedCost: reward.cost } }));
}

export async function requirePurchasePin(family: TestFamily): Promise<void> {
  const body = { displayName: 'Mia', avatar: 'fox', purchasePinRequired: true };
  await family.api.PUT('/members/{id}', { params: { path: { id: family.childId } }, body });
}

/** From Welcome to one of Mia's tabs. */
export async function openChildTab(page: Page, title: string): Promise<void> {
  await signIn(page);
  await openChildProfile(page);
  await openTab(page, title);
}

/** Selects a segment or a chip. */
export async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}
