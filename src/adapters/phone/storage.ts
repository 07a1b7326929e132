import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, RefreshTokenStorage } from '../storage';

const REFRESH_TOKEN_KEY = 'refreshToken';

// Readable while the phone is locked, so that a request in flight can finish; never restored to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const refreshTokenStorage: RefreshTokenStorage = {
  usesCookie: false,
  load: () => SecureStore.getItemAsync(REFRESH_TOKEN_KEY, KEYCHAIN_OPTIONS),
  save: (refreshToken) => SecureStore.setItemAsync(REFRESH_TOKEN_KEY, refreshToken, KEYCHAIN_OPTIONS),
  clear: () => SecureStore.deleteItemAsync(REFRESH_TOKEN_KEY, KEYCHAIN_OPTIONS),
};

export function createKeyValueStorage(): KeyValueStorage {
  const mmkv = createMMKV({ id: 'kaamkaaj' });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => void mmkv.remove(key),
  };
}
