import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ThemePreference } from '../theme';

interface PreferencesState {
  theme: ThemePreference;
  /** A parent's own phone locks after 15 minutes in the background instead of 30 seconds. */
  isPersonalDevice: boolean;
  setTheme(theme: ThemePreference): void;
  setIsPersonalDevice(isPersonalDevice: boolean): void;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      theme: 'system',
      isPersonalDevice: false,
      setTheme: (theme) => set({ theme }),
      setIsPersonalDevice: (isPersonalDevice) => set({ isPersonalDevice }),
    }),
    { name: 'tidystar.preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
