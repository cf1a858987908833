import type { TransactionFields } from './transaction';

export const MAX_ENTRY_TEXT_LENGTH = 500;

export type EntryTextError = 'empty' | 'tooLong';

/** A parsed transaction that the user has not confirmed yet. */
export interface Draft extends TransactionFields {
  id: string;
}

/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function validateEntryText(text: string): EntryTextError | null {
  if (text.trim() === '') {
    return 'empty';
  }
  return countCharacters(text) > MAX_ENTRY_TEXT_LENGTH ? 'tooLong' : null;
}

/** Adds `line` below what is already in `text`. */
export function appendLine(text: string, line: string): string {
  return `${text.trimEnd()}\n${line}`.trim();
}
