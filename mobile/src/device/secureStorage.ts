import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from './types';

const SESSION_TOKEN_KEY = 'tidystar.sessionToken';
const TOKENS_TO_REVOKE_KEY = 'tidystar.tokensToRevoke';
const INSTALL_MARKER_KEY = 'tidystar.installed';
// A session identifies one device, so a backup must not copy it to another.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain survives an uninstall, whereas AsyncStorage does not. */
async function clearAfterReinstall(): Promise<void> {
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    await SecureStore.deleteItemAsync(SESSION_TOKEN_KEY, OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
}

export const expoSecureStorage: SecureStorage = {
  async readSessionToken() {
    await clearAfterReinstall();
    return SecureStore.getItemAsync(SESSION_TOKEN_KEY, OPTIONS);
  },
  writeSessionToken: (token) => SecureStore.setItemAsync(SESSION_TOKEN_KEY, token, OPTIONS),
  deleteSessionToken: () => SecureStore.deleteItemAsync(SESSION_TOKEN_KEY, OPTIONS),
  readTokensToRevoke: async () => JSON.parse((await SecureStore.getItemAsync(TOKENS_TO_REVOKE_KEY, OPTIONS)) ?? '[]'),
  writeTokensToRevoke: (tokens) => SecureStore.setItemAsync(TOKENS_TO_REVOKE_KEY, JSON.stringify(tokens), OPTIONS),
};
