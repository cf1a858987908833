import {
  deleteLineRows,
  insertLines,
} from '../database/snapshotLineRepository';
import {
  deleteSnapshotRow,
  selectSnapshot,
  selectSnapshotIdByDate,
  upsertSnapshots,
} from '../database/snapshotRepository';
import { isBalanceKind } from '../domain/category';
import { LedgerError, parseInput, requireRecord } from '../domain/ledgerError';
import { requireSafeTotal } from '../domain/money';
import {
  snapshotInputSchema,
  type Snapshot,
  type SnapshotInput,
} from '../domain/snapshot';
import type { SqlConnection } from '../services/database';
import { loadCategoryKinds } from './categories';
import {
  getCurrentDate,
  getCurrentTimestamp,
  type OperationContext,
} from './context';
import { convertRecords } from './conversion';
import { createId } from './createId';

async function validateLineCategories(
  connection: SqlConnection,
  lines: { categoryId: string }[],
): Promise<void> {
  const kinds = await loadCategoryKinds(connection);
  for (const { categoryId } of lines) {
    const kind = kinds.get(categoryId);
    if (!kind || !isBalanceKind(kind)) {
      throw new LedgerError(
        'invalidInput',
        `categoryId "${categoryId}" is not an asset or liability category`,
      );
    }
  }
}

/** `saveSnapshot` within the caller's transaction. */
export async function writeSnapshot(
  context: OperationContext,
  connection: SqlConnection,
  input: SnapshotInput,
): Promise<Snapshot> {
  const {
    id = createId(),
    date,
    note,
    lines,
  } = parseInput(snapshotInputSchema, input);
  const existing = input.id
    ? requireRecord(await selectSnapshot(connection, id), id)
    : null;
  // After travelling west, a stored snapshot can be dated tomorrow, and must stay editable.
  if (date !== existing?.date) {
    if (date > getCurrentDate(context)) {
      throw new LedgerError(
        'futureSnapshotDate',
        `date ${date} is after today`,
      );
    }
    if (await selectSnapshotIdByDate(connection, date)) {
      throw new LedgerError(
        'duplicateSnapshotDate',
        `date ${date} already has a snapshot`,
      );
    }
  }
  await validateLineCategories(connection, lines);
  const convertedLines = await convertRecords(
    connection,
    lines.map(line => ({
      ...line,
      id: createId(),
      snapshotId: id,
      holdingId: line.holdingId ?? createId(),
      date,
    })),
  );
  requireSafeTotal(
    convertedLines.reduce(
      (totalMinor, line) => totalMinor + (line.convertedMinor ?? 0),
      0,
    ),
  );

  const updatedAt = getCurrentTimestamp(context);
  await upsertSnapshots(connection, [
    { id, date, note, createdAt: existing?.createdAt ?? updatedAt, updatedAt },
  ]);
  await deleteLineRows(connection, id);
  await insertLines(connection, convertedLines);
  return requireRecord(await selectSnapshot(connection, id), id);
}

/** Adds a snapshot, or replaces the one with `input.id`. */
export function saveSnapshot(
  context: OperationContext,
  input: SnapshotInput,
): Promise<Snapshot> {
  return context.database.write(connection =>
    writeSnapshot(context, connection, input),
  );
}

export function deleteSnapshot(
  { database }: OperationContext,
  id: string,
): Promise<void> {
  return database.write(connection => deleteSnapshotRow(connection, id));
}
