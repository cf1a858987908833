import type {
  AuthenticationResult,
  BiometricsService,
} from '../../src/services/biometrics';
import type { AppStateStatus } from '../../src/services/device';
import type { Emitter } from './emitter';

export type BiometricsMode =
  AuthenticationResult | 'passcodeOnly' | 'noScreenLock';

export interface FakeBiometricsService extends BiometricsService {
  setMode(mode: BiometricsMode): void;
  getPromptCount(): number;
}

export function createFakeBiometricsService(
  appState: Emitter<AppStateStatus>,
): FakeBiometricsService {
  let currentMode: BiometricsMode = 'success';
  let promptCount = 0;
  return {
    getAvailability: async () => ({
      biometryType:
        currentMode === 'passcodeOnly' || currentMode === 'noScreenLock'
          ? null
          : 'faceId',
      hasScreenLock: currentMode !== 'noScreenLock',
    }),
    async authenticate() {
      promptCount += 1;
      // The system prompt makes the app inactive while it is shown.
      appState.emit('inactive');
      await Promise.resolve();
      appState.emit('active');
      if (currentMode === 'passcodeOnly') {
        return 'success';
      }
      return currentMode === 'noScreenLock' ? 'failed' : currentMode;
    },
    setMode(mode) {
      currentMode = mode;
    },
    getPromptCount: () => promptCount,
  };
}
