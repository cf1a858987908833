import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createSecureStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const secureStorage = createSecureStorage();

test('reads the keychain service that is named after the key', async () => {
  jest
    .mocked(getGenericPassword)
    .mockImplementation(
      async ({ service }) =>
        service === 'entitlement' && { password: '{"isPremium":true}' },
    );
  expect(await secureStorage.getItem('entitlement')).toBe('{"isPremium":true}');
});

test('returns null for a missing key', async () => {
  jest.mocked(getGenericPassword).mockResolvedValue(false);
  expect(await secureStorage.getItem('entitlement')).toBeNull();
});

test('rejects when the keychain cannot be read', async () => {
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(secureStorage.getItem('entitlement')).rejects.toThrow(
    'User interaction is not allowed.',
  );
});

test('writes a device-only entry that needs no biometric prompt', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ service: 'entitlement' });
  await secureStorage.setItem('entitlement', '{}');
  expect(setGenericPassword).toHaveBeenCalledWith('entitlement', '{}', {
    service: 'entitlement',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when the keychain refuses a write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);
  await expect(secureStorage.setItem('entitlement', '{}')).rejects.toThrow(
    'Failed to write key "entitlement" to the keychain',
  );
});
