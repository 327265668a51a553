import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage, SecureStorageKey } from '../storage';

/** A keychain service holds one item, so each key has its own. */
function getServiceName(key: SecureStorageKey): string {
  return `app.farthing.${key}`;
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await getGenericPassword({ service: getServiceName(key) });
    return item === false ? null : item.password;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(key, value, {
      service: getServiceName(key),
      // An entitlement change can arrive after the phone has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // The lock flag is read before the user has authenticated.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`setGenericPassword returned false for key "${key}"`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
