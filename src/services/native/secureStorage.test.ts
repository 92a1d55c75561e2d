import * as Keychain from 'react-native-keychain';

import { files } from './files';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));
jest.mock('./files', () => ({
  files: jest.requireActual('../../../dev/fakes/createFakeDevice').createFakeDevice().files,
}));

it('stores a value that is readable while the phone is locked, on this device only', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ service: 'tokens' });

  await secureStorage.write('tokens', 'value');

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('tokens', 'value', {
    service: 'tokens',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain stores nothing', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);

  await expect(secureStorage.write('tokens', 'value')).rejects.toThrow('did not store');
});

it('reads a value that this installation wrote', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ service: 'tokens' });
  Keychain.getGenericPassword.mockResolvedValue({ password: 'value' });
  await secureStorage.write('tokens', 'value');

  expect(await secureStorage.read('tokens')).toBe('value');
});

it('ignores a value that survived an uninstall', async () => {
  Keychain.getGenericPassword.mockResolvedValue({ password: 'value' });
  await files.remove('keychain');

  expect(await secureStorage.read('tokens')).toBeNull();
});

it('reads a missing key as null', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await secureStorage.read('tokens')).toBeNull();
});
