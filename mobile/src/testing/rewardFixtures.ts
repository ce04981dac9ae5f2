import type { FeedEvent, Purchase, StarTransaction } from '../types';

const MORNING = { childId: 'mia', createdAt: '2027-01-12T13:05:00Z', date: '2027-01-12', time: '08:05' };
const BRUSH_TEETH = { title: 'Brush teeth', icon: 'toothbrush', amount: 5 };

export function buildFeedEvent(overrides: Partial<FeedEvent> = {}): FeedEvent {
  return {
    ...MORNING,
    ...BRUSH_TEETH,
    id: 'event-1',
    familyId: 'family-1',
    type: 'completion',
    text: 'Text from the server',
    childName: 'Mia',
    ...overrides,
  };
}

export function buildTransaction(overrides: Partial<StarTransaction> = {}): StarTransaction {
  return { ...MORNING, ...BRUSH_TEETH, id: 'transaction-1', kind: 'task', balanceAfter: 5, ...overrides };
}

export function buildPurchase(overrides: Partial<Purchase> = {}): Purchase {
  return {
    ...MORNING,
    id: 'purchase-1',
    rewardId: 'reward-1',
    title: 'Ice cream',
    icon: 'ice-cream',
    cost: 20,
    state: 'delivered',
    ...overrides,
  };
}
