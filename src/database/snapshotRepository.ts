import type { CalendarDate } from '../domain/calendarDate';
import {
  buildSnapshotTotals,
  sumSnapshotLines,
  type Snapshot,
  type SnapshotRecord,
  type SnapshotSummary,
  type SnapshotSums,
} from '../domain/snapshot';
import type { SqlConnection, SqlValue } from '../services/database';
import { selectLines } from './snapshotLineRepository';
import { upsertRows, type ColumnValues } from './sql';

const COLUMNS: ColumnValues<SnapshotRecord> = {
  id: snapshot => snapshot.id,
  date: snapshot => snapshot.date,
  note: snapshot => snapshot.note,
  created_at: snapshot => snapshot.createdAt,
  updated_at: snapshot => snapshot.updatedAt,
};

const FIELDS =
  'snapshots.id, date, note, snapshots.created_at AS createdAt, updated_at AS updatedAt';

async function selectFirstMatch(
  connection: SqlConnection,
  clauses: string,
  parameters: SqlValue[] = [],
): Promise<Snapshot | null> {
  const [record] = await connection.execute<SnapshotRecord>(
    `SELECT ${FIELDS} FROM snapshots ${clauses} LIMIT 1`,
    parameters,
  );
  if (!record) {
    return null;
  }
  const lines = await selectLines(connection, record.id);
  return { ...record, ...sumSnapshotLines(lines), lines };
}

export function selectSnapshot(
  connection: SqlConnection,
  id: string,
): Promise<Snapshot | null> {
  return selectFirstMatch(connection, 'WHERE id = ?', [id]);
}

export function selectSnapshotOnOrBefore(
  connection: SqlConnection,
  date: CalendarDate,
): Promise<Snapshot | null> {
  return selectFirstMatch(connection, 'WHERE date <= ? ORDER BY date DESC', [
    date,
  ]);
}

export function selectSnapshotBefore(
  connection: SqlConnection,
  date: CalendarDate,
  ignoredId: string | null = null,
): Promise<Snapshot | null> {
  return selectFirstMatch(
    connection,
    'WHERE date < ? AND id IS NOT ? ORDER BY date DESC',
    [date, ignoredId],
  );
}

export function selectEarliestSnapshot(
  connection: SqlConnection,
): Promise<Snapshot | null> {
  return selectFirstMatch(connection, 'ORDER BY date');
}

export function selectLatestSnapshot(
  connection: SqlConnection,
): Promise<Snapshot | null> {
  return selectFirstMatch(connection, 'ORDER BY date DESC');
}

export async function selectSnapshotIdByDate(
  connection: SqlConnection,
  date: CalendarDate,
): Promise<string | null> {
  const [row] = await connection.execute<{ id: string }>(
    'SELECT id FROM snapshots WHERE date = ?',
    [date],
  );
  return row?.id ?? null;
}

/** Oldest first. */
export async function selectSnapshotSummaries(
  connection: SqlConnection,
): Promise<SnapshotSummary[]> {
  const rows = await connection.execute<SnapshotRecord & SnapshotSums>(
    `SELECT ${FIELDS},
      TOTAL(converted_minor) FILTER (WHERE kind = 'asset') AS assetsMinor,
      TOTAL(converted_minor) FILTER (WHERE kind = 'liability') AS liabilitiesMinor,
      COUNT(*) AS lineCount, COUNT(*) - COUNT(converted_minor) AS excludedCount
    FROM snapshots
    CROSS JOIN snapshot_lines ON snapshot_id = snapshots.id
    CROSS JOIN categories ON categories.id = category_id
    GROUP BY date ORDER BY date`,
  );
  return rows.map(row => ({ ...row, ...buildSnapshotTotals(row) }));
}

/** Oldest first, without lines or totals. */
export function selectSnapshotRecords(
  connection: SqlConnection,
): Promise<SnapshotRecord[]> {
  return connection.execute(`SELECT ${FIELDS} FROM snapshots ORDER BY date`);
}

export function upsertSnapshots(
  connection: SqlConnection,
  snapshots: SnapshotRecord[],
): Promise<void> {
  return upsertRows(connection, 'snapshots', COLUMNS, snapshots);
}

/** Its lines are deleted with it. */
export async function deleteSnapshotRow(
  connection: SqlConnection,
  id: string,
): Promise<void> {
  await connection.execute('DELETE FROM snapshots WHERE id = ?', [id]);
}
