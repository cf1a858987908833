import {
  getEarlierDate,
  MAX_DATE,
  MIN_DATE,
  type CalendarDate,
} from '../domain/calendarDate';
import { foldCase } from '../domain/text';
import type {
  Transaction,
  TransactionCursor,
  TransactionFilter,
  TransactionRecord,
} from '../domain/transaction';
import type { SqlConnection } from '../services/database';
import {
  CONVERSION_COLUMNS,
  CONVERSION_FIELDS,
  type StoredConversion,
} from './conversionRepository';
import { TEMPLATE_COLUMNS } from './seriesRepository';
import { insertRows, type ColumnValues } from './sql';
import { buildFilterCondition } from './transactionFilter';

const NO_LIMIT = -1;

const COLUMNS: ColumnValues<TransactionRecord & StoredConversion> = {
  id: transaction => transaction.id,
  date: transaction => transaction.date,
  ...TEMPLATE_COLUMNS,
  ...CONVERSION_COLUMNS,
  search_text: transaction => foldCase(transaction.note),
  series_id: transaction => transaction.seriesId,
  occurrence_date: transaction => transaction.occurrenceDate,
  created_at: transaction => transaction.createdAt,
};

const FIELDS = `transactions.id, date, transactions.type, transactions.amount_minor AS amountMinor,
  transactions.currency, transactions.category_id AS categoryId, transactions.note, transactions.source,
  ${CONVERSION_FIELDS}, created_at AS createdAt,
  series_id AS seriesId, NULLIF(series_id, transactions.id) AS parentId, occurrence_date AS occurrenceDate,
  COALESCE(series.recurrence, 'none') AS recurrence, series.end_date AS recurrenceEnd`;

const JOIN_SERIES = 'LEFT JOIN series ON series.id = series_id';

export async function selectTransaction(
  connection: SqlConnection,
  id: string,
): Promise<Transaction | null> {
  const [transaction] = await connection.execute<Transaction>(
    `SELECT ${FIELDS} FROM transactions ${JOIN_SERIES} WHERE transactions.id = ?`,
    [id],
  );
  return transaction ?? null;
}

/** Newest first, starting after `cursor`. */
export function selectTransactions(
  connection: SqlConnection,
  filter: TransactionFilter,
  {
    cursor = null,
    limit = NO_LIMIT,
  }: { cursor?: TransactionCursor | null; limit?: number } = {},
): Promise<Transaction[]> {
  // SQLite seeks to only one upper bound, so the date range must not reach past the cursor.
  const endDate = getEarlierDate(
    filter.endDate ?? MAX_DATE,
    cursor?.date ?? MAX_DATE,
  );
  const { condition, parameters } = buildFilterCondition({
    ...filter,
    endDate,
  });
  const cursorCondition = cursor
    ? 'AND (date, created_at, transactions.id) < (?, ?, ?)'
    : '';
  const cursorParameters = cursor
    ? [cursor.date, cursor.createdAt, cursor.id]
    : [];
  // On any other index, a page would cost a sort of every matching row.
  return connection.execute(
    `SELECT ${FIELDS} FROM transactions INDEXED BY transactions_in_list_order ${JOIN_SERIES}
    WHERE ${condition} ${cursorCondition}
    ORDER BY date DESC, created_at DESC, transactions.id DESC LIMIT ?`,
    [...parameters, ...cursorParameters, limit],
  );
}

/** The occurrences scheduled on or after `startDate`, in schedule order. */
export function selectOccurrences(
  connection: SqlConnection,
  seriesId: string,
  startDate: CalendarDate = MIN_DATE,
): Promise<Transaction[]> {
  return connection.execute(
    `SELECT ${FIELDS} FROM transactions ${JOIN_SERIES}
    WHERE series_id = ? AND occurrence_date >= ? ORDER BY occurrence_date`,
    [seriesId, startDate],
  );
}

export function insertTransactions(
  connection: SqlConnection,
  transactions: (TransactionRecord & StoredConversion)[],
): Promise<void> {
  return insertRows(connection, 'transactions', COLUMNS, transactions);
}

export async function deleteTransactionRows(
  connection: SqlConnection,
  ids: string[],
): Promise<void> {
  await connection.execute(
    'DELETE FROM transactions WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(ids)],
  );
}
