import { Sound, type AudioSet } from 'react-native-nitro-sound';
import type {
  RecorderService,
  Recording,
  RecordingProgress,
} from '../recorder';
import { deleteIfExists, prepareCachePath, toFileUri } from './cacheDirectory';

/** On both platforms this preset is mono AAC at 22.05 kHz and 64 kbit/s: 480 kB a minute. */
const AUDIO_SETTINGS: AudioSet = { AudioQuality: 'low' };
const IS_METERING_ENABLED = true;
const PROGRESS_INTERVAL_SECONDS = 0.1;
const SILENCE_DECIBELS = -160;

/** Resolves with the path of the file being recorded. */
async function startRecording(
  fileName: string,
  onProgress: (progress: RecordingProgress) => void,
): Promise<string> {
  const path = await prepareCachePath(fileName);
  Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  await Sound.startRecorder(path, AUDIO_SETTINGS, IS_METERING_ENABLED);
  Sound.addRecordBackListener(event =>
    onProgress({
      durationMs: event.currentPosition,
      levelDecibels: event.currentMetering ?? SILENCE_DECIBELS,
    }),
  );
  return path;
}

async function stopRecording(path: string): Promise<Recording> {
  Sound.removeRecordBackListener();
  try {
    await Sound.stopRecorder();
  } catch (error) {
    // Android rejects when stopped before the first audio frame, and leaves an unplayable file.
    await deleteIfExists(path);
    throw error;
  }
  return {
    file: { uri: toFileUri(path), name: 'audio.m4a', type: 'audio/mp4' },
    deleteFile: () => deleteIfExists(path),
  };
}

export function createRecorderService(): RecorderService {
  let recordingCount = 0;
  let activePath: Promise<string> | null = null;
  return {
    async start(onProgress) {
      if (activePath) {
        throw new Error('start() was called during an active recording');
      }
      recordingCount += 1;
      activePath = startRecording(`audio-${recordingCount}.m4a`, onProgress);
      try {
        await activePath;
      } catch (error) {
        activePath = null;
        throw error;
      }
    },

    async stop() {
      if (!activePath) {
        throw new Error('stop() was called without an active recording');
      }
      try {
        // A native stop that overtakes its start is ignored, which would leave the microphone on.
        return await stopRecording(await activePath);
      } finally {
        activePath = null;
      }
    },
  };
}
