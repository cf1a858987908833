import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOverlayState } from '../../components/overlays/OverlayHost';
import { useDialogs } from '../../components/overlays/useDialogs';
import { appendLine, validateEntryText } from '../../domain/smartEntry';
import type { RecordingError } from '../../domain/voice';
import { useAnnouncer } from '../../hooks/useAnnouncer';
import type { EntryText } from '../../operations/smartEntry';
import {
  deleteRecording,
  type RecordingResult,
} from '../../operations/voiceRecording';
import type { Recording } from '../../services/recorder';
import { useAppDispatch } from '../../store/hooks';
import { isRetryable } from '../../store/operationError';
import { requestDrafts, requestTranscript } from '../../store/smartEntryThunks';
import { useAiGuard } from '../premium/useAiGuard';
import { useDrafts, type DraftsState } from './useDrafts';

export type SmartEntryStatus =
  | { type: 'idle' | 'emptyText' | 'transcribing' | 'parsing' }
  | { type: 'requestFailed'; error: unknown }
  | { type: 'recordingFailed'; error: RecordingError };

export interface SmartEntryState extends DraftsState {
  text: string;
  status: SmartEntryStatus;
  isBusy: boolean;
  isDirty: boolean;
  changeText(text: string): void;
  submitText(): Promise<void>;
  submitRecording(result: RecordingResult): void;
  /** Repeats the request that failed. */
  retryRequest(): Promise<void>;
  clearEntry(): void;
}

const IDLE: SmartEntryStatus = { type: 'idle' };

/** The state of the Smart side. The entry sheet holds it, so that it survives a switch to Manual. */
export function useSmartEntry(): SmartEntryState {
  const { t } = useTranslation();
  const announceMessage = useAnnouncer();
  const dispatch = useAppDispatch();
  const { confirmAction } = useDialogs();
  const { requestAiAccess } = useAiGuard();
  const { isClosing } = useOverlayState();
  const draftsState = useDrafts();
  const [input, setInput] = useState<EntryText>({ text: '', source: 'text' });
  const [status, setStatus] = useState(IDLE);
  /** The recording that is being transcribed, or is kept for Retry. */
  const recordingRef = useRef<Recording | null>(null);

  function discardRecording(): void {
    if (recordingRef.current) {
      deleteRecording(recordingRef.current);
      recordingRef.current = null;
    }
  }

  useEffect(() => discardRecording, [isClosing]);

  function confirmReplacement(): Promise<boolean> {
    return confirmAction({
      title: t('smartEntry.replace.title'),
      message: t('smartEntry.replace.message'),
      confirmLabel: t('smartEntry.replace.confirm'),
    });
  }

  async function parseInput(entryText: EntryText): Promise<void> {
    const textError = validateEntryText(entryText.text);
    setStatus(textError === 'empty' ? { type: 'emptyText' } : IDLE);
    if (textError || (draftsState.hasEdits && !(await confirmReplacement()))) {
      return;
    }
    Keyboard.dismiss();
    setStatus({ type: 'parsing' });
    try {
      const result = await dispatch(requestDrafts(entryText)).unwrap();
      draftsState.replaceDrafts(result, entryText.text);
      setStatus(IDLE);
      announceMessage(
        t('smartEntry.drafts.title', { count: result.drafts.length }),
      );
    } catch (error) {
      setStatus({ type: 'requestFailed', error });
    }
  }

  async function transcribeAndParse(recording: Recording): Promise<void> {
    recordingRef.current = recording;
    setStatus({ type: 'transcribing' });
    try {
      const transcript = await dispatch(requestTranscript(recording)).unwrap();
      // Closing the sheet during the request discards the recording.
      if (recordingRef.current !== recording) {
        return;
      }
      discardRecording();
      const text = appendLine(input.text, transcript);
      setInput({ text, source: 'voice' });
      await parseInput({ text, source: 'voice' });
    } catch (error) {
      if (!isRetryable(error)) {
        discardRecording();
      }
      setStatus({ type: 'requestFailed', error });
    }
  }

  async function submitText(): Promise<void> {
    if (await requestAiAccess()) {
      discardRecording();
      await parseInput(input);
    }
  }

  function submitRecording(result: RecordingResult): void {
    if (result.status === 'cancelled') {
      return;
    }
    discardRecording();
    if (result.status === 'recorded') {
      transcribeAndParse(result.recording);
    } else {
      setStatus({ type: 'recordingFailed', error: result.error });
    }
  }

  function changeText(text: string): void {
    setInput({ text, source: text === '' ? 'text' : input.source });
    if (!recordingRef.current) {
      setStatus(IDLE);
    }
  }

  const isBusy = status.type === 'transcribing' || status.type === 'parsing';
  return {
    ...draftsState,
    text: input.text,
    status,
    isBusy,
    isDirty:
      input.text.trim() !== '' ||
      draftsState.drafts.length > 0 ||
      isBusy ||
      status.type === 'requestFailed',
    changeText,
    submitText,
    submitRecording,
    retryRequest: () =>
      recordingRef.current
        ? transcribeAndParse(recordingRef.current)
        : submitText(),
    clearEntry() {
      changeText('');
      draftsState.replaceDrafts({ drafts: [], rejectedItems: [] }, null);
    },
  };
}
