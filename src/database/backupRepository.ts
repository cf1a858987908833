import {
  BACKUP_TABLES,
  type BackupRecord,
  type BackupTable,
  type TableCounts,
} from '../domain/backup/backupFormat';
import type { SqlConnection } from '../services/database';
import { CONVERSION_FIELDS } from './conversionRepository';
import type { PageQuery } from './sql';

const SQL_TABLES: Record<BackupTable, string> = {
  categories: 'categories',
  rates: 'fx_rates',
  snapshots: 'snapshots',
  snapshotLines: 'snapshot_lines',
  series: 'series',
  transactions: 'transactions',
  summaries: 'summaries',
};

type StoredRow<Table extends BackupTable> = BackupRecord<Table> & {
  rowId: number;
};

export async function selectTableCounts(
  connection: SqlConnection,
): Promise<TableCounts> {
  const fields = BACKUP_TABLES.map(
    table => `(SELECT COUNT(*) FROM ${SQL_TABLES[table]}) AS ${table}`,
  );
  const [counts] = await connection.execute<TableCounts>(
    `SELECT ${fields.join(', ')}`,
  );
  return counts;
}

/** Counts the snapshots and transactions created after `timestamp`, except those that a series generated. */
export async function countEntriesCreatedAfter(
  connection: SqlConnection,
  timestamp: string,
): Promise<number> {
  const [row] = await connection.execute<{ count: number }>(
    `SELECT (SELECT COUNT(*) FROM snapshots WHERE created_at > ?)
      + (SELECT COUNT(*) FROM transactions WHERE created_at > ? AND (series_id IS NULL OR series_id = id)) AS count`,
    [timestamp, timestamp],
  );
  return row.count;
}

/** In stored order, which is the order of each snapshot's lines, starting after `cursor`. */
export function selectLineRows(
  connection: SqlConnection,
  { cursor, limit }: PageQuery<StoredRow<'snapshotLines'>>,
): Promise<StoredRow<'snapshotLines'>[]> {
  return connection.execute(
    `SELECT position AS rowId, id, snapshot_id AS snapshotId, holding_id AS holdingId, category_id AS categoryId,
      label, amount_minor AS amountMinor, currency, ${CONVERSION_FIELDS}
    FROM snapshot_lines WHERE position > ? ORDER BY position LIMIT ?`,
    [cursor?.rowId ?? 0, limit],
  );
}

/** In stored order, starting after `cursor`. */
export function selectTransactionRows(
  connection: SqlConnection,
  { cursor, limit }: PageQuery<StoredRow<'transactions'>>,
): Promise<StoredRow<'transactions'>[]> {
  return connection.execute(
    `SELECT rowid AS rowId, id, date, type, amount_minor AS amountMinor, currency, category_id AS categoryId, note,
      source, ${CONVERSION_FIELDS}, series_id AS seriesId, occurrence_date AS occurrenceDate, created_at AS createdAt
    FROM transactions WHERE rowid > ? ORDER BY rowid LIMIT ?`,
    [cursor?.rowId ?? 0, limit],
  );
}

export async function deleteTransactionBatch(
  connection: SqlConnection,
  limit: number,
): Promise<void> {
  await connection.execute(
    'DELETE FROM transactions WHERE rowid IN (SELECT rowid FROM transactions ORDER BY rowid LIMIT ?)',
    [limit],
  );
}

/** Empties every table that a backup holds, the preset categories included. */
export async function deleteAllRecords(
  connection: SqlConnection,
): Promise<void> {
  for (const table of [...BACKUP_TABLES].reverse()) {
    await connection.execute(`DELETE FROM ${SQL_TABLES[table]}`);
  }
}
