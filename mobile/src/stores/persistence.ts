import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/**
 * Stores the state under `storageKey`, from which `restoreStoredState` loads it.
 * A change of the stored shape needs a higher `version` and a `migrate` function.
 */
export function buildPersistOptions<State>(storageKey: string, version = 0): PersistOptions<State> {
  return { name: storageKey, version, storage: createJSONStorage(() => AsyncStorage), skipHydration: true };
}
