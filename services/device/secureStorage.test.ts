import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import {secureStorage} from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: {AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth'},
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const entry = {service: 'token', storage: STORAGE_TYPE.AES_GCM_NO_AUTH};

it('stores a value for this device only, without a biometric prompt', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(entry);
  await secureStorage.setItem('token', 'secret');
  expect(setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service: 'token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keychain reports a failed write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(secureStorage.setItem('token', 'secret')).rejects.toThrow(
    'did not store key "token"',
  );
});

it('reads the value of the service named by the key', async () => {
  jest
    .mocked(getGenericPassword)
    .mockResolvedValue({...entry, username: 'token', password: 'secret'});
  expect(await secureStorage.getItem('token')).toBe('secret');
  expect(getGenericPassword).toHaveBeenCalledWith({service: 'token'});
});

it('returns null for a missing key', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await secureStorage.getItem('token')).toBeNull();
});

it('does not mistake a locked keychain for a missing key', async () => {
  jest.mocked(getGenericPassword).mockRejectedValue(new Error('locked'));
  await expect(secureStorage.getItem('token')).rejects.toThrow('locked');
});

it('removes only the service named by the key', async () => {
  await secureStorage.removeItem('token');
  expect(resetGenericPassword).toHaveBeenCalledWith({service: 'token'});
});
