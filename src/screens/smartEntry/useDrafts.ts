import { useState } from 'react';
import type { Draft } from '../../domain/smartEntry';
import type { ParseResult } from '../../operations/smartEntry';

export interface DraftsState extends ParseResult {
  /** The text that the drafts came from; `null` before the first parse. */
  parsedText: string | null;
  /** Whether `parsedText` mentioned no transaction at all. */
  hasNoEntries: boolean;
  hasEdits: boolean;
  replaceDrafts(result: ParseResult, parsedText: string | null): void;
  updateDraft(draft: Draft): void;
  setDraftRemoved(id: string, isRemoved: boolean): void;
}

/** The result of the latest parse, with the user's edits and removals applied. */
export function useDrafts(): DraftsState {
  const [parsedText, setParsedText] = useState<string | null>(null);
  const [{ drafts, rejectedItems }, setResult] = useState<ParseResult>({
    drafts: [],
    rejectedItems: [],
  });
  const [editsById, setEditsById] = useState<Record<string, Draft>>({});
  const [removalsById, setRemovalsById] = useState<Record<string, boolean>>({});

  return {
    parsedText,
    drafts: drafts
      .filter(({ id }) => !removalsById[id])
      .map(draft => editsById[draft.id] ?? draft),
    rejectedItems,
    hasNoEntries:
      parsedText !== null && drafts.length + rejectedItems.length === 0,
    hasEdits: drafts.some(({ id }) => id in editsById || removalsById[id]),
    replaceDrafts(result, text) {
      setResult(result);
      setParsedText(text);
    },
    updateDraft: draft =>
      setEditsById(current => ({ ...current, [draft.id]: draft })),
    setDraftRemoved: (id, isRemoved) =>
      setRemovalsById(current => ({ ...current, [id]: isRemoved })),
  };
}
