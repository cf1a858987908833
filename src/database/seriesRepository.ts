import type { Series } from '../domain/series';
import type { TransactionTemplate } from '../domain/transaction';
import type { SqlConnection } from '../services/database';
import { upsertRows, type ColumnValues } from './sql';

export const TEMPLATE_COLUMNS: ColumnValues<TransactionTemplate> = {
  type: template => template.type,
  amount_minor: template => template.amountMinor,
  currency: template => template.currency,
  category_id: template => template.categoryId,
  note: template => template.note,
  source: template => template.source,
};

const COLUMNS: ColumnValues<Series> = {
  id: series => series.id,
  ...TEMPLATE_COLUMNS,
  recurrence: series => series.recurrence,
  anchor_date: series => series.anchorDate,
  end_date: series => series.endDate,
  last_generated_date: series => series.lastGeneratedDate,
};

const SELECT_SERIES = `SELECT id, type, amount_minor AS amountMinor, currency, category_id AS categoryId, note, source,
  recurrence, anchor_date AS anchorDate, end_date AS endDate, last_generated_date AS lastGeneratedDate
  FROM series`;

export function selectAllSeries(connection: SqlConnection): Promise<Series[]> {
  return connection.execute(`${SELECT_SERIES} ORDER BY rowid`);
}

export async function selectSeries(
  connection: SqlConnection,
  id: string,
): Promise<Series | null> {
  const [series] = await connection.execute<Series>(
    `${SELECT_SERIES} WHERE id = ?`,
    [id],
  );
  return series ?? null;
}

export function upsertSeries(
  connection: SqlConnection,
  series: Series[],
): Promise<void> {
  return upsertRows(connection, 'series', COLUMNS, series);
}

/** Its occurrences are deleted with it. */
export async function deleteSeriesRow(
  connection: SqlConnection,
  id: string,
): Promise<void> {
  await connection.execute('DELETE FROM series WHERE id = ?', [id]);
}
