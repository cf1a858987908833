import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useOverlayState } from '../../components/overlays/OverlayHost';
import { getMeterLevel } from '../../domain/voice';
import { useServices } from '../../hooks/useServices';
import {
  startRecordingSession,
  type RecordingResult,
  type RecordingSession,
} from '../../operations/voiceRecording';

export interface RecordingMeter {
  durationMs: number;
  /** Each from 0 to 1, newest first. */
  levels: number[];
}

export interface VoiceRecorder {
  /** `null` unless the microphone is on. */
  meter: RecordingMeter | null;
  startRecording(): Promise<void>;
  finishRecording(): void;
  cancelRecording(): void;
}

export function useVoiceRecorder(
  onResult: (result: RecordingResult) => void,
): VoiceRecorder {
  const services = useServices();
  const { isTop } = useOverlayState();
  const sessionRef = useRef<RecordingSession | null>(null);
  const [meter, setMeter] = useState<RecordingMeter | null>(null);
  const cancelRecording = useCallback(() => sessionRef.current?.cancel(), []);

  // The microphone turns off when the sheet closes, is covered, or switches to Manual.
  useEffect(() => cancelRecording, [isTop, cancelRecording]);

  async function startRecording(): Promise<void> {
    if (sessionRef.current) {
      return;
    }
    Keyboard.dismiss();
    services.haptics.trigger('selection');
    sessionRef.current = startRecordingSession(
      services,
      ({ durationMs, levelDecibels }) =>
        setMeter(current => ({
          durationMs,
          levels: [getMeterLevel(levelDecibels), ...(current?.levels ?? [])],
        })),
    );
    const result = await sessionRef.current.result;
    sessionRef.current = null;
    setMeter(null);
    services.haptics.trigger(
      result.status === 'recorded' ? 'selection' : 'warning',
    );
    onResult(result);
  }

  return {
    meter,
    startRecording,
    finishRecording: () => sessionRef.current?.finish(),
    cancelRecording,
  };
}
