import {
  parseEntryText,
  transcribeRecording,
  type EntryText,
  type ParseResult,
} from '../operations/smartEntry';
import type { Recording } from '../services/recorder';
import { createAppThunk } from './createAppThunk';

export const requestDrafts = createAppThunk<ParseResult, EntryText>(
  'smartEntry/requestDrafts',
  (entryText, { extra }) => parseEntryText(extra, entryText),
);

export const requestTranscript = createAppThunk<string, Recording>(
  'smartEntry/requestTranscript',
  (recording, { extra }) => transcribeRecording(extra, recording),
);
