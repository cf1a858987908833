import type { DateRange } from '../domain/calendarDate';
import {
  TOP_TRANSACTION_COUNT,
  type Summary,
  type TopTransaction,
} from '../domain/summary';
import type { SqlConnection } from '../services/database';
import { upsertRows, type ColumnValues } from './sql';

const COLUMNS: ColumnValues<Summary> = {
  id: summary => summary.id,
  period_type: summary => summary.periodType,
  period_start: summary => summary.periodStart,
  period_end: summary => summary.periodEnd,
  language: summary => summary.language,
  text: summary => summary.text,
  input_hash: summary => summary.inputHash,
  created_at: summary => summary.createdAt,
};

/** Most recently written first. */
export function selectSummaries(connection: SqlConnection): Promise<Summary[]> {
  return connection.execute(
    `SELECT id, period_type AS periodType, period_start AS periodStart, period_end AS periodEnd,
      language, text, input_hash AS inputHash, created_at AS createdAt
    FROM summaries ORDER BY created_at DESC, id DESC`,
  );
}

export function upsertSummaries(
  connection: SqlConnection,
  summaries: Summary[],
): Promise<void> {
  return upsertRows(connection, 'summaries', COLUMNS, summaries);
}

/** Largest first. Ties have a fixed order, so that an unchanged period keeps its `inputHash`. */
export function selectTopTransactions(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<TopTransaction[]> {
  return connection.execute(
    `SELECT type, converted_minor AS convertedMinor, category_id AS categoryId, date, note
    FROM transactions WHERE date BETWEEN ? AND ? AND converted_minor IS NOT NULL
    ORDER BY converted_minor DESC, date, id LIMIT ?`,
    [startDate, endDate, TOP_TRANSACTION_COUNT],
  );
}
