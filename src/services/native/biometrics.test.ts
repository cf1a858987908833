import { NativeModules } from 'react-native';
import { createBiometricsService } from './biometrics';
import NativeDeviceSecurity from './specs/NativeDeviceSecurity';

jest.mock('react-native', () => ({
  NativeModules: {
    ReactNativeBiometrics: {
      isSensorAvailable: jest.fn(),
      simplePrompt: jest.fn(),
    },
  },
}));
jest.mock('./specs/NativeDeviceSecurity', () => ({ hasScreenLock: jest.fn() }));

const { isSensorAvailable, simplePrompt } = NativeModules.ReactNativeBiometrics;
const hasScreenLock = jest.mocked(NativeDeviceSecurity.hasScreenLock);
const biometrics = createBiometricsService();
const prompt = {
  message: 'Entsperren',
  cancelLabel: 'Abbrechen',
  passcodeLabel: 'Code eingeben',
};

beforeEach(() => {
  jest.resetAllMocks();
  hasScreenLock.mockResolvedValue(true);
  isSensorAvailable.mockResolvedValue({
    available: false,
    error: 'BIOMETRIC_ERROR_NONE_ENROLLED',
  });
});

describe('getAvailability', () => {
  test.each([
    ['FaceID', 'faceId'],
    ['TouchID', 'touchId'],
    ['Biometrics', 'biometrics'],
  ])('maps the sensor %s to %s', async (biometryType, expected) => {
    isSensorAvailable.mockResolvedValue({ available: true, biometryType });
    expect(await biometrics.getAvailability()).toEqual({
      biometryType: expected,
      hasScreenLock: true,
    });
  });

  test('does not count a passcode as an enrolled sensor', async () => {
    isSensorAvailable.mockImplementation(async ({ allowDeviceCredentials }) =>
      allowDeviceCredentials
        ? { available: true, biometryType: 'TouchID' }
        : { available: false },
    );
    expect(await biometrics.getAvailability()).toEqual({
      biometryType: null,
      hasScreenLock: true,
    });
  });

  test('reports a phone without a screen lock', async () => {
    hasScreenLock.mockResolvedValue(false);
    expect(await biometrics.getAvailability()).toEqual({
      biometryType: null,
      hasScreenLock: false,
    });
  });

  test('reports a screen lock during a biometric lockout', async () => {
    isSensorAvailable.mockResolvedValue({
      available: false,
      error: 'Error Domain=com.apple.LocalAuthentication Code=-8',
    });
    expect((await biometrics.getAvailability()).hasScreenLock).toBe(true);
  });

  test('reports a screen lock when the sensor query rejects', async () => {
    isSensorAvailable.mockRejectedValue(
      new Error('Error detecting biometrics availability'),
    );
    expect(await biometrics.getAvailability()).toEqual({
      biometryType: null,
      hasScreenLock: true,
    });
  });

  test('reports a screen lock when the screen lock query rejects', async () => {
    hasScreenLock.mockRejectedValue(new Error('DeadSystemException'));
    expect((await biometrics.getAvailability()).hasScreenLock).toBe(true);
  });
});

describe('authenticate', () => {
  test('offers the passcode with the translated labels', async () => {
    simplePrompt.mockResolvedValue({ success: true });
    await biometrics.authenticate(prompt);
    expect(simplePrompt).toHaveBeenCalledWith({
      allowDeviceCredentials: true,
      promptMessage: 'Entsperren',
      cancelButtonText: 'Abbrechen',
      fallbackPromptMessage: 'Code eingeben',
    });
  });

  test('returns success for an accepted prompt', async () => {
    simplePrompt.mockResolvedValue({ success: true });
    expect(await biometrics.authenticate(prompt)).toBe('success');
  });

  test('returns cancelled for a dismissed prompt', async () => {
    simplePrompt.mockResolvedValue({
      success: false,
      error: 'User cancellation',
    });
    expect(await biometrics.authenticate(prompt)).toBe('cancelled');
  });

  test('returns failed for a lockout', async () => {
    simplePrompt.mockRejectedValue(
      new Error('Too many attempts. Try again later.'),
    );
    expect(await biometrics.authenticate(prompt)).toBe('failed');
  });
});
