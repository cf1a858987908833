import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Sound } from 'react-native-nitro-sound';
import { clearCacheDirectory } from './cacheDirectory';
import { createRecorderService } from './recorder';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../dev/testing/reactNativeFsMock'),
);
jest.mock('react-native-nitro-sound', () => ({
  Sound: {
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startRecorder: jest.fn(),
    stopRecorder: jest.fn(),
  },
}));

const sound = jest.mocked(Sound);
let recorder;
let isMicrophoneOn;

function getRecordingPath() {
  return sound.startRecorder.mock.lastCall[0];
}

async function recordAudio() {
  await recorder.start(jest.fn());
  return recorder.stop();
}

beforeEach(() => {
  jest.resetAllMocks();
  sound.startRecorder.mockImplementation(async path => {
    await new Promise(setImmediate);
    writeFileSync(path, '');
    isMicrophoneOn = true;
  });
  sound.stopRecorder.mockImplementation(async () => {
    isMicrophoneOn = false;
  });
  recorder = createRecorderService();
});

afterAll(() => rmSync(CachesDirectoryPath, { recursive: true }));

test('returns the recording as a FormData file part', async () => {
  const { file } = await recordAudio();
  expect(file).toEqual({
    uri: pathToFileURL(getRecordingPath()).href,
    name: 'audio.m4a',
    type: 'audio/mp4',
  });
});

test.each([
  [-23.5, -23.5],
  [undefined, -160],
])(
  'reports the metering value %s as %s dBFS',
  async (currentMetering, expected) => {
    const onProgress = jest.fn();
    await recorder.start(onProgress);
    const [listener] = sound.addRecordBackListener.mock.lastCall;
    listener({ currentPosition: 1200, currentMetering });
    expect(onProgress).toHaveBeenCalledWith({
      durationMs: 1200,
      levelDecibels: expected,
    });
  },
);

test('deleteFile removes the recording', async () => {
  const recording = await recordAudio();
  await recording.deleteFile();
  expect(existsSync(getRecordingPath())).toBe(false);
});

test('deleteFile keeps a later recording', async () => {
  const firstRecording = await recordAudio();
  await recordAudio();
  await firstRecording.deleteFile();
  expect(existsSync(getRecordingPath())).toBe(true);
});

test('deleteFile is idempotent', async () => {
  const recording = await recordAudio();
  await recording.deleteFile();
  await expect(recording.deleteFile()).resolves.toBeUndefined();
});

test('clearing the cache directory removes the recording', async () => {
  await recordAudio();
  await clearCacheDirectory();
  expect(existsSync(getRecordingPath())).toBe(false);
});

test('turns the microphone off when stop is called before start resolves', async () => {
  await Promise.all([recorder.start(jest.fn()), recorder.stop()]);
  expect(isMicrophoneOn).toBe(false);
});

test('records again after a denied start', async () => {
  sound.startRecorder.mockRejectedValueOnce(
    new Error('Recording permission denied.'),
  );
  await expect(recorder.start(jest.fn())).rejects.toThrow(
    'Recording permission denied.',
  );
  await expect(recordAudio()).resolves.toHaveProperty('file');
});

test('deletes the partial file when stop fails', async () => {
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
  await expect(recordAudio()).rejects.toThrow('stop failed.');
  expect(existsSync(getRecordingPath())).toBe(false);
});

test('records again after a failed stop', async () => {
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed.'));
  await expect(recordAudio()).rejects.toThrow('stop failed.');
  await expect(recordAudio()).resolves.toHaveProperty('file');
});

test('rejects start during an active recording', async () => {
  await recorder.start(jest.fn());
  await expect(recorder.start(jest.fn())).rejects.toThrow(
    'during an active recording',
  );
});

test('rejects stop without an active recording', async () => {
  await expect(recorder.stop()).rejects.toThrow('without an active recording');
});
