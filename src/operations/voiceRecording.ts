import {
  MAX_RECORDING_DURATION_MS,
  validateRecording,
  type RecordingError,
} from '../domain/voice';
import type { Recording, RecordingProgress } from '../services/recorder';
import type { Services } from '../services/services';
import { logFailure } from './logFailure';

/** Only `recorded` leaves a file, which the caller must pass to `deleteRecording`. */
export type RecordingResult =
  | { status: 'recorded'; recording: Recording }
  | { status: 'failed'; error: RecordingError }
  | { status: 'cancelled' };

export interface RecordingSession {
  /** Never rejects. */
  result: Promise<RecordingResult>;
  finish(): void;
  /** Overrides an earlier `finish`, as long as `result` is pending. */
  cancel(): void;
}

type StopReason = 'finished' | 'interrupted' | 'cancelled';

export function deleteRecording(recording: Recording): Promise<void> {
  return recording
    .deleteFile()
    .catch(error => logFailure('deleteRecording', error));
}

/** Requests the microphone permission, then records until `finish`, `cancel`, an interruption or the time limit. */
export function startRecordingSession(
  {
    appState,
    permissions,
    recorder,
  }: Pick<Services, 'appState' | 'permissions' | 'recorder'>,
  onProgress: (progress: RecordingProgress) => void,
): RecordingSession {
  const stopReasons: StopReason[] = [];
  let durationMs = 0;
  let peakDecibels = -Infinity;
  let resolveStop: () => void;
  const stopRequest = new Promise<void>(resolve => {
    resolveStop = resolve;
  });

  function requestStop(reason: StopReason): void {
    stopReasons.push(reason);
    resolveStop();
  }

  function handleProgress(progress: RecordingProgress): void {
    // A native event can still be queued when the recorder stops.
    if (stopReasons.length > 0) {
      return;
    }
    durationMs = progress.durationMs;
    peakDecibels = Math.max(peakDecibels, progress.levelDecibels);
    onProgress(progress);
    if (durationMs >= MAX_RECORDING_DURATION_MS) {
      requestStop('finished');
    }
  }

  /** `null` when the recorder fails, as it does while another app has the microphone. */
  async function recordUntilStop(): Promise<Recording | null> {
    const unsubscribe = appState.subscribe(
      status => status !== 'active' && requestStop('interrupted'),
    );
    try {
      await recorder.start(handleProgress);
      handleProgress({ durationMs, levelDecibels: peakDecibels });
      await stopRequest;
      return await recorder.stop();
    } catch (error) {
      logFailure('recordUntilStop', error);
      return null;
    } finally {
      unsubscribe();
    }
  }

  function getResult(recording: Recording | null): RecordingResult {
    if (stopReasons.includes('cancelled')) {
      return { status: 'cancelled' };
    }
    const error =
      stopReasons[0] === 'finished'
        ? validateRecording(durationMs, peakDecibels)
        : 'interrupted';
    return recording && !error
      ? { status: 'recorded', recording }
      : { status: 'failed', error: error ?? 'interrupted' };
  }

  async function runSession(): Promise<RecordingResult> {
    const permission = await permissions
      .requestMicrophone()
      .catch(error => logFailure('requestMicrophone', error));
    if (permission !== 'granted') {
      return { status: 'failed', error: 'denied' };
    }
    // The user releases the button to answer the permission prompt, and the microphone must then stay off.
    const recording = stopReasons.length > 0 ? null : await recordUntilStop();
    const result = getResult(recording);
    if (recording && result.status !== 'recorded') {
      await deleteRecording(recording);
    }
    return result;
  }

  return {
    result: runSession(),
    finish: () => requestStop('finished'),
    cancel: () => requestStop('cancelled'),
  };
}
