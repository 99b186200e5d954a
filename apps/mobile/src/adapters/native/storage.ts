import type { KeyValueStorage } from '@table-tennis/client';
import * as SecureStore from 'expo-secure-store';
import { Storage } from 'expo-sqlite/kv-store';
import type { SecureStorage } from '../appAdapters';

// With the default, WHEN_UNLOCKED, a locked phone could not read its token to upload points.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createNativeStorage(): KeyValueStorage {
  return {
    getItem: (key) => Storage.getItemSync(key),
    setItem: (key, value) => Storage.setItemSync(key, value),
    removeItem: (key) => void Storage.removeItemSync(key),
    getAllKeys: () => Storage.getAllKeysSync(),
  };
}

export function createNativeSecureStorage(): SecureStorage {
  return {
    getItem: (key) => SecureStore.getItem(key, KEYCHAIN_OPTIONS),
    setItem: (key, value) => SecureStore.setItem(key, value, KEYCHAIN_OPTIONS),
    removeItem: (key) => void SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS).catch(console.error),
  };
}
