import { formatAmountInput } from './amountInput';
import type { CalendarDate } from './calendarDate';
import type { NumberFormat } from './numberFormat';
import { BALANCE_KINDS, type Snapshot, type SnapshotInput } from './snapshot';
import {
  parseLineAmount,
  reformatAmountText,
  type DraftLine,
} from './snapshotDraftLine';

/** What the ledger holds for the date of a snapshot that is being edited. */
export interface DraftSource {
  date: CalendarDate;
  /** `null` for a new snapshot. */
  savedSnapshot: Snapshot | null;
  /** The snapshot that amounts are compared with, and that a new one is copied from. */
  referenceSnapshot: Snapshot | null;
  /** Another snapshot that already has `date`. */
  conflictingSnapshotId: string | null;
}

export interface SnapshotDraft extends DraftSource {
  numberFormat: NumberFormat;
  note: string;
  /** Removed lines stay in the list, so that Undo restores their position and a date change does not copy them again. */
  lines: DraftLine[];
}

export type LineChanges = Partial<
  Pick<DraftLine, 'kind' | 'categoryId' | 'label' | 'currency' | 'amountText'>
>;

export type NewLine = Pick<
  DraftLine,
  'holdingId' | 'kind' | 'categoryId' | 'currency'
>;

export type DraftValidation =
  | { input: SnapshotInput }
  | { error: 'noLines' }
  | { error: 'invalidAmount'; holdingId: string };

function copyLines(
  { savedSnapshot, referenceSnapshot }: DraftSource,
  numberFormat: NumberFormat,
): DraftLine[] {
  const lines = (savedSnapshot ?? referenceSnapshot)?.lines ?? [];
  return lines.map(
    ({ holdingId, kind, categoryId, label, currency, amountMinor }) => ({
      holdingId,
      kind,
      categoryId,
      label,
      currency,
      amountText: formatAmountInput(amountMinor, currency, numberFormat),
      isEdited: false,
      isRemoved: false,
    }),
  );
}

function isLineChanged(line: DraftLine): boolean {
  return line.isEdited || line.isRemoved;
}

export function createDraft(
  source: DraftSource,
  numberFormat: NumberFormat,
): SnapshotDraft {
  return {
    ...source,
    numberFormat,
    note: source.savedSnapshot?.note ?? '',
    lines: copyLines(source, numberFormat),
  };
}

/** Copies the lines for the new date, except those that the user has added, edited or removed. */
export function changeDraftDate(
  draft: SnapshotDraft,
  source: DraftSource,
): SnapshotDraft {
  // A repeated key keeps its first position and takes its last value.
  const linesByHoldingId = new Map(
    [
      ...copyLines(source, draft.numberFormat),
      ...draft.lines.filter(isLineChanged),
    ].map(line => [line.holdingId, line]),
  );
  return { ...draft, ...source, lines: [...linesByHoldingId.values()] };
}

function updateLine(
  draft: SnapshotDraft,
  holdingId: string,
  getChanges: (line: DraftLine) => Partial<DraftLine>,
): SnapshotDraft {
  return {
    ...draft,
    lines: draft.lines.map(line =>
      line.holdingId === holdingId ? { ...line, ...getChanges(line) } : line,
    ),
  };
}

export function addLine(draft: SnapshotDraft, line: NewLine): SnapshotDraft {
  return {
    ...draft,
    lines: [
      ...draft.lines,
      { ...line, label: '', amountText: '', isEdited: true, isRemoved: false },
    ],
  };
}

export function editLine(
  draft: SnapshotDraft,
  holdingId: string,
  changes: LineChanges,
): SnapshotDraft {
  return updateLine(draft, holdingId, () => ({ ...changes, isEdited: true }));
}

/** Completes the decimals of a valid amount, which does not count as an edit. */
export function normalizeLineAmount(
  draft: SnapshotDraft,
  holdingId: string,
): SnapshotDraft {
  return updateLine(draft, holdingId, line => ({
    amountText: reformatAmountText(line, line.currency, draft.numberFormat),
  }));
}

export function removeLine(
  draft: SnapshotDraft,
  holdingId: string,
): SnapshotDraft {
  return updateLine(draft, holdingId, () => ({ isRemoved: true }));
}

export function restoreLine(
  draft: SnapshotDraft,
  holdingId: string,
): SnapshotDraft {
  return updateLine(draft, holdingId, () => ({ isRemoved: false }));
}

/** The lines that would be saved: assets, then liabilities. */
export function listActiveLines({
  lines,
}: Pick<SnapshotDraft, 'lines'>): DraftLine[] {
  return BALANCE_KINDS.flatMap(kind =>
    lines.filter(line => line.kind === kind && !line.isRemoved),
  );
}

/** The line that follows in display order; `null` after the last. */
export function getNextHoldingId(
  draft: SnapshotDraft,
  holdingId: string,
): string | null {
  const lines = listActiveLines(draft);
  const index = lines.findIndex(line => line.holdingId === holdingId);
  return lines[index + 1]?.holdingId ?? null;
}

/** Whether leaving would lose input. The date of a new snapshot alone is not worth a question. */
export function isDraftDirty(draft: SnapshotDraft): boolean {
  const { savedSnapshot } = draft;
  return (
    draft.lines.some(isLineChanged) ||
    draft.note !== (savedSnapshot?.note ?? '') ||
    (savedSnapshot !== null && draft.date !== savedSnapshot.date)
  );
}

/** The snapshot to save, or the first error in display order. */
export function validateDraft(draft: SnapshotDraft): DraftValidation {
  const lines: SnapshotInput['lines'] = [];
  for (const line of listActiveLines(draft)) {
    const { holdingId, categoryId, label, currency } = line;
    const amount = parseLineAmount(line, draft.numberFormat);
    if ('error' in amount) {
      return { error: 'invalidAmount', holdingId };
    }
    lines.push({ holdingId, categoryId, label, currency, ...amount });
  }
  const { savedSnapshot, date, note } = draft;
  return lines.length === 0
    ? { error: 'noLines' }
    : { input: { id: savedSnapshot?.id, date, note, lines } };
}
