import { readBody, type Schemas } from './api';
import type { TestFamily } from './family';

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
