export const MAX_RECORDING_DURATION_MS = 60_000;

const MIN_RECORDING_DURATION_MS = 500;

/** A quiet room measures about -55 dBFS, and speech at arm's length over -35. */
const MIN_SPEECH_DECIBELS = -45;

const METER_MIN_DECIBELS = -50;
const METER_MAX_DECIBELS = -10;

export type RecordingError = 'denied' | 'tooShort' | 'silent' | 'interrupted';

/** A transcription model can invent words for silence, so a silent recording is never uploaded. */
export function validateRecording(
  durationMs: number,
  peakDecibels: number,
): RecordingError | null {
  if (durationMs < MIN_RECORDING_DURATION_MS) {
    return 'tooShort';
  }
  return peakDecibels < MIN_SPEECH_DECIBELS ? 'silent' : null;
}

/** Maps `levelDecibels` to a fraction from 0 to 1. */
export function getMeterLevel(levelDecibels: number): number {
  const level =
    (levelDecibels - METER_MIN_DECIBELS) /
    (METER_MAX_DECIBELS - METER_MIN_DECIBELS);
  return Math.min(1, Math.max(0, level));
}

/** `0:07` */
export function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
