import * as Keychain from 'react-native-keychain';

import type { SecureStorage } from '../files';

export const secureStorage: SecureStorage = {
  async read(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async write(key, value) {
    // A ride uploads its position with the phone locked, so reading must need no unlock.
    const result = await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store key ${key}`);
  },

  async remove(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
