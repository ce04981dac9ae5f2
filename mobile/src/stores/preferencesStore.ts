import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { ThemePreference } from '../theme';
import { buildPersistOptions } from './persistence';

interface PreferencesState {
  theme: ThemePreference;
  /** A parent's own phone locks after 15 minutes in the background instead of 30 seconds. */
  isPersonalDevice: boolean;
  setTheme(theme: ThemePreference): void;
  setIsPersonalDevice(isPersonalDevice: boolean): void;
}

export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set): PreferencesState => ({
      theme: 'system',
      isPersonalDevice: false,
      setTheme: (theme) => set({ theme }),
      setIsPersonalDevice: (isPersonalDevice) => set({ isPersonalDevice }),
    }),
    buildPersistOptions('tidystar.preferences'),
  ),
);
