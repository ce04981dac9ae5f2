import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { buildPersistOptions } from './persistence';

interface ReminderState {
  /** Has an entry for each child whose profile has been opened on this device. */
  isEnabledByChildId: Record<string, boolean>;
  /** Whether Child Home has had an answer to its offer of reminders. */
  isPromptAnswered: boolean;
}

const INITIAL_STATE: ReminderState = { isEnabledByChildId: {}, isPromptAnswered: false };

export const useReminderStore = create<ReminderState>()(
  persist(() => INITIAL_STATE, buildPersistOptions('tidystar.reminders')),
);

export function setRemindersEnabled(childId: string, isEnabled: boolean): void {
  useReminderStore.setState(({ isEnabledByChildId }) => ({
    isEnabledByChildId: { ...isEnabledByChildId, [childId]: isEnabled },
  }));
}

/** Enables reminders the first time, and afterwards keeps the switch as it is. */
export function recordOpenedChild(childId: string): void {
  setRemindersEnabled(childId, useReminderStore.getState().isEnabledByChildId[childId] ?? true);
}

export function markPromptAnswered(): void {
  useReminderStore.setState({ isPromptAnswered: true });
}

export function resetReminders(): void {
  useReminderStore.setState(INITIAL_STATE);
}
