import * as SecureStore from 'expo-secure-store';

import { createKeyValueStorage, refreshTokenStorage } from './storage';

// MMKV uses an in-memory store in Jest, but still imports its native bridge.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => values.set(key, value)),
    deleteItemAsync: async (key: string) => values.delete(key),
  };
});

test('stores and removes a value', () => {
  const storage = createKeyValueStorage();
  storage.setItem('settings', '{}');
  expect(storage.getItem('settings')).toBe('{}');

  storage.removeItem('settings');
  expect(storage.getItem('settings')).toBeNull();
});

test('stores and clears the refresh token', async () => {
  await refreshTokenStorage.save('secret');
  expect(await refreshTokenStorage.load()).toBe('secret');

  await refreshTokenStorage.clear();
  expect(await refreshTokenStorage.load()).toBeNull();
});

test('keeps the refresh token on this device only', async () => {
  await refreshTokenStorage.save('secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('refreshToken', 'secret', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
