import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Celebrations } from '../types';
import { buildPersistOptions } from './persistence';

interface CelebrationState {
  /** What each child has dismissed on this device. It hides a celebration that the server has not recorded yet. */
  seenByChildId: Partial<Record<string, Celebrations>>;
}

export const useCelebrationStore = create<CelebrationState>()(
  persist((): CelebrationState => ({ seenByChildId: {} }), buildPersistOptions('tidystar.celebrations')),
);

export function recordSeenCelebration(childId: string, celebration: Celebrations): void {
  useCelebrationStore.setState(({ seenByChildId }) => {
    const previous = seenByChildId[childId];
    const achievementIds = [...new Set([...(previous?.achievementIds ?? []), ...celebration.achievementIds])];
    const level = celebration.level ?? previous?.level;
    return { seenByChildId: { ...seenByChildId, [childId]: { achievementIds, level } } };
  });
}
