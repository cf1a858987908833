import type {
  PermissionsService,
  RecorderService,
  Recording,
} from '../../src/services/recorder';

export interface FakeRecorderService extends RecorderService {
  setSilent(isSilent: boolean): void;
  /** The number of recordings that have been stopped and not deleted. */
  getFileCount(): number;
}

export interface FakePermissionsService extends PermissionsService {
  setMicrophoneGranted(isGranted: boolean): void;
  getSettingsOpenCount(): number;
}

const PROGRESS_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -160;

/** A level between -38 and -10 dBFS that rises and falls like speech. */
function getSpeechLevel(durationMs: number): number {
  return -24 + 9 * Math.sin(durationMs / 70) + 5 * Math.sin(durationMs / 410);
}

export function createFakeRecorderService(
  loadFile: () => Promise<Recording['file']> = async () => new Blob(),
): FakeRecorderService {
  let isInputSilent = false;
  let fileCount = 0;
  let progressTimer: ReturnType<typeof setInterval> | undefined;
  return {
    async start(onProgress) {
      const startTimeMs = Date.now();
      progressTimer = setInterval(() => {
        const durationMs = Date.now() - startTimeMs;
        onProgress({
          durationMs,
          levelDecibels: isInputSilent
            ? SILENCE_DECIBELS
            : getSpeechLevel(durationMs),
        });
      }, PROGRESS_INTERVAL_MS);
    },
    async stop() {
      clearInterval(progressTimer);
      fileCount += 1;
      return {
        file: await loadFile(),
        async deleteFile() {
          fileCount -= 1;
        },
      };
    },
    setSilent(isSilent) {
      isInputSilent = isSilent;
    },
    getFileCount: () => fileCount,
  };
}

export function createFakePermissionsService(): FakePermissionsService {
  let isMicrophoneGranted = true;
  let settingsOpenCount = 0;
  return {
    requestMicrophone: async () => (isMicrophoneGranted ? 'granted' : 'denied'),
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
    setMicrophoneGranted(isGranted) {
      isMicrophoneGranted = isGranted;
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
}
