import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../storage';

/**
 * Uses the default storage because iOS backups always exclude those from `createAsyncStorage`:
 * a restored phone would have the records but not the lock setting.
 */
export function createSettingsStorage(): KeyValueStorage {
  return AsyncStorage;
}

export function createSecureStorage(): KeyValueStorage {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: key,
        accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`Failed to write key "${key}" to the keychain`);
      }
    },
  };
}
