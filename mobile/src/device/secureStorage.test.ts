import AsyncStorage from '@react-native-async-storage/async-storage';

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
