import type * as Keychain from 'react-native-keychain';

import type { SecureStore } from '../interfaces/SecureStore';

type KeychainLibrary = Pick<
  typeof Keychain,
  | 'ACCESSIBLE'
  | 'STORAGE_TYPE'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

/** A keychain service holds one credential, so each key is its own service. */
export function createSecureStore(keychain: KeychainLibrary): SecureStore {
  return {
    async getSecret(key) {
      const credentials = await keychain.getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    },

    async setSecret(key, value) {
      const result = await keychain.setGenericPassword(key, value, {
        service: key,
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`the keystore did not store key "${key}"`);
      }
    },

    async deleteSecret(key) {
      await keychain.resetGenericPassword({ service: key });
    },
  };
}
