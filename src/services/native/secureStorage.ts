import * as Keychain from 'react-native-keychain';

import type { SecureStorage } from '../files';
import { files } from './files';

// iOS keeps the keychain after an uninstall but deletes the files, so a value without its marker
// file belongs to an earlier installation.
const getMarkerPath = (key: string) => `keychain/${key}`;

async function hasMarker(key: string): Promise<boolean> {
  return (await files.readText(getMarkerPath(key))) !== null;
}

export const secureStorage: SecureStorage = {
  async read(key) {
    if (!(await hasMarker(key))) return null;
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
    if (!(await hasMarker(key))) await files.writeText(getMarkerPath(key), '');
  },

  async remove(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
