import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { expoSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(async () => {
  await expoSecureStorage.readSessionToken();
  await expoSecureStorage.writeSessionToken('stored');
});

it('keeps the token across restarts', async () => {
  expect(await expoSecureStorage.readSessionToken()).toBe('stored');
});

it('discards the token after a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await expoSecureStorage.readSessionToken()).toBeNull();
});

describe('the entries of version 1.0.0', () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    await AsyncStorage.setItem('tidystar.installed', 'true');
    await SecureStore.setItemAsync('tidystar.sessionToken', 'current');
    await SecureStore.setItemAsync('tidystar.tokensToRevoke', '["earlier"]');
  });

  it('reads the session token', async () => {
    expect(await expoSecureStorage.readSessionToken()).toBe('current');
  });

  it('reads the tokens to revoke', async () => {
    expect(await expoSecureStorage.readTokensToRevoke()).toEqual(['earlier']);
  });
});
