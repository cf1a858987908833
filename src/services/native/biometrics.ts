import ReactNativeBiometrics from 'react-native-biometrics';
import type { BiometricsService, BiometryType } from '../biometrics';
import NativeDeviceSecurity from './specs/NativeDeviceSecurity';

const BIOMETRY_TYPES = {
  FaceID: 'faceId',
  TouchID: 'touchId',
  Biometrics: 'biometrics',
} as const;

async function getBiometryType(): Promise<BiometryType | null> {
  // With allowDeviceCredentials, a passcode alone is reported as an enrolled sensor.
  const { biometryType } = await new ReactNativeBiometrics({
    allowDeviceCredentials: false,
  }).isSensorAvailable();
  return biometryType ? BIOMETRY_TYPES[biometryType] : null;
}

export function createBiometricsService(): BiometricsService {
  return {
    async getAvailability() {
      const [biometryType, hasScreenLock] = await Promise.all([
        getBiometryType().catch(() => null),
        // `false` opens the app without a prompt, so an error must never produce it.
        NativeDeviceSecurity.hasScreenLock().catch(() => true),
      ]);
      return { biometryType, hasScreenLock };
    },

    async authenticate(prompt) {
      try {
        const { success } = await new ReactNativeBiometrics({
          allowDeviceCredentials: true,
        }).simplePrompt({
          promptMessage: prompt.message,
          cancelButtonText: prompt.cancelLabel,
          fallbackPromptMessage: prompt.passcodeLabel,
        });
        return success ? 'success' : 'cancelled';
      } catch {
        // Lockouts and system errors reject with localized text and no stable code.
        return 'failed';
      }
    },
  };
}
