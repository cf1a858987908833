import { createFakeDevice } from '../../dev/services/fakeServices';
import { startRecordingSession } from './voiceRecording';

let device;

beforeEach(() => {
  jest.useFakeTimers();
  device = createFakeDevice();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

async function recordFor(durationMs, onProgress = () => {}) {
  const session = startRecordingSession(device, onProgress);
  await jest.advanceTimersByTimeAsync(durationMs);
  return session;
}

/** The fake recorder has a timer for as long as it records. */
function expectNoRecording() {
  expect(jest.getTimerCount()).toBe(0);
  expect(device.recorder.getFileCount()).toBe(0);
}

test('finishing gives the recording', async () => {
  const session = await recordFor(2000);
  session.finish();

  expect(await session.result).toMatchObject({ status: 'recorded' });
  expect(device.recorder.getFileCount()).toBe(1);
});

test('recording stops by itself at 60 seconds', async () => {
  const session = await recordFor(59_900);
  expect(device.recorder.getFileCount()).toBe(0);

  await jest.advanceTimersByTimeAsync(100);

  expect(await session.result).toMatchObject({ status: 'recorded' });
});

test('a press of 300 ms is too short', async () => {
  const session = await recordFor(300);
  session.finish();

  expect(await session.result).toEqual({ status: 'failed', error: 'tooShort' });
  expectNoRecording();
});

test('a silent recording is deleted', async () => {
  device.recorder.setSilent(true);
  const session = await recordFor(2000);
  session.finish();

  expect(await session.result).toEqual({ status: 'failed', error: 'silent' });
  expectNoRecording();
});

test('leaving the app interrupts the recording', async () => {
  const session = await recordFor(2000);
  device.appState.emit('inactive');

  expect(await session.result).toEqual({
    status: 'failed',
    error: 'interrupted',
  });
  expectNoRecording();
});

test('cancelling while the recorder is stopping deletes the recording', async () => {
  const session = await recordFor(2000);
  session.finish();
  session.cancel();

  expect(await session.result).toEqual({ status: 'cancelled' });
  expectNoRecording();
});

test('progress that arrives after the stop is ignored', async () => {
  const start = jest.spyOn(device.recorder, 'start');
  const onProgress = jest.fn();
  const session = await recordFor(2000, onProgress);
  session.finish();

  start.mock.lastCall[0]({ durationMs: 2100, levelDecibels: -20 });

  expect(onProgress.mock.lastCall[0].durationMs).toBe(2000);
});

test('a denied permission is reported', async () => {
  device.permissions.setMicrophoneGranted(false);
  const session = await recordFor(2000);

  expect(await session.result).toEqual({ status: 'failed', error: 'denied' });
  expectNoRecording();
});

test('a release during the permission prompt never starts the recorder', async () => {
  const start = jest.spyOn(device.recorder, 'start');
  let answerPrompt;
  device.permissions.requestMicrophone = () =>
    new Promise(resolve => {
      answerPrompt = resolve;
    });

  const session = await recordFor(2000);
  session.finish();
  answerPrompt('granted');

  expect(await session.result).toEqual({ status: 'failed', error: 'tooShort' });
  expect(start).not.toHaveBeenCalled();
});

test('a recorder that fails to start is an interruption', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(device.recorder, 'start').mockRejectedValue(new Error('busy'));
  const session = await recordFor(0);

  expect(await session.result).toEqual({
    status: 'failed',
    error: 'interrupted',
  });
});
