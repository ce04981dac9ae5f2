import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { buildPersistOptions } from './persistence';

// Far more than a family ticks in the days for which an instance can be submitted.
const MAX_TICK_COUNT = 2000;

interface ChecklistState {
  /** The keys of the ticked steps, oldest first. They never leave the device. */
  tickedKeys: string[];
}

export const useChecklistStore = create<ChecklistState>()(
  persist((): ChecklistState => ({ tickedKeys: [] }), buildPersistOptions('tidystar.checklists')),
);

export function toggleTick(stepKey: string): void {
  useChecklistStore.setState(({ tickedKeys }) => ({
    tickedKeys: tickedKeys.includes(stepKey)
      ? tickedKeys.filter((key) => key !== stepKey)
      : [...tickedKeys, stepKey].slice(-MAX_TICK_COUNT),
  }));
}

export function clearChecklists(): void {
  useChecklistStore.setState({ tickedKeys: [] });
}
