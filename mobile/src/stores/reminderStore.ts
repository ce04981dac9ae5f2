import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ReminderState {
  /** Has an entry for each child whose profile has been opened on this device. */
  isEnabledByChildId: Record<string, boolean>;
  /** Whether Child Home has had an answer to its offer of reminders. */
  isPromptAnswered: boolean;
}

const INITIAL_STATE: ReminderState = { isEnabledByChildId: {}, isPromptAnswered: false };

export const useReminderStore = create<ReminderState>()(
  persist(() => INITIAL_STATE, {
    name: 'tidystar.reminders',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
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
