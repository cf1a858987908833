import { MAX_DATE, MIN_DATE, type DateRange } from '../domain/calendarDate';
import type {
  ExportedLine,
  ExportedTransaction,
} from '../domain/csv/exportFormat';
import type { TransactionCursor } from '../domain/transaction';
import type { SqlConnection } from '../services/database';
import type { PageQuery } from './sql';

export interface ExportCounts {
  snapshotCount: number;
  lineCount: number;
  transactionCount: number;
}

export type LineRow = ExportedLine & { position: number; holdingId: string };

export type TransactionRow = ExportedTransaction & TransactionCursor;

export async function selectExportCounts(
  connection: SqlConnection,
): Promise<ExportCounts> {
  const [counts] = await connection.execute<ExportCounts>(
    `SELECT (SELECT COUNT(*) FROM snapshots) AS snapshotCount,
      (SELECT COUNT(*) FROM snapshot_lines) AS lineCount,
      (SELECT COUNT(*) FROM transactions) AS transactionCount`,
  );
  return counts;
}

/** The lines of all snapshots, oldest first. */
export function selectLineRows(
  connection: SqlConnection,
  { cursor, limit }: PageQuery<LineRow>,
): Promise<LineRow[]> {
  return connection.execute(
    `SELECT date, position, note, holding_id AS holdingId, category_id AS categoryId, label,
      amount_minor AS amountMinor, currency, converted_minor AS convertedMinor, rate_used AS rateUsed
    FROM snapshots CROSS JOIN snapshot_lines ON snapshot_id = snapshots.id
    WHERE (date, position) > (?, ?) ORDER BY date, position LIMIT ?`,
    [cursor?.date ?? MIN_DATE, cursor?.position ?? 0, limit],
  );
}

/** Oldest first, upcoming ones included. */
export function selectTransactionRows(
  connection: SqlConnection,
  { cursor, limit }: PageQuery<TransactionRow>,
  { startDate = MIN_DATE, endDate = MAX_DATE }: Partial<DateRange> = {},
): Promise<TransactionRow[]> {
  return connection.execute(
    `SELECT date, created_at AS createdAt, id, note, category_id AS categoryId,
      amount_minor AS amountMinor, currency, converted_minor AS convertedMinor, rate_used AS rateUsed,
      COALESCE((SELECT recurrence FROM series WHERE series.id = series_id), 'none') AS recurrence
    FROM transactions
    WHERE (date, created_at, id) > (?, ?, ?) AND date <= ? ORDER BY date, created_at, id LIMIT ?`,
    [
      cursor?.date ?? startDate,
      cursor?.createdAt ?? '',
      cursor?.id ?? '',
      endDate,
      limit,
    ],
  );
}
