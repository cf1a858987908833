import type { CalendarDate } from '../domain/calendarDate';
import type { FxRate } from '../domain/exchangeRate';
import type { SqlConnection } from '../services/database';
import {
  buildAssignments,
  insertRows,
  type ColumnValues,
  type PageQuery,
} from './sql';

type FxRateRow = Omit<FxRate, 'isProvisional' | 'isManual'> & {
  isProvisional: number;
  isManual: number;
};

const COLUMNS: ColumnValues<FxRate> = {
  base: fxRate => fxRate.base,
  quote: fxRate => fxRate.quote,
  date: fxRate => fxRate.date,
  rate: fxRate => fxRate.rate,
  rate_date: fxRate => fxRate.rateDate,
  is_provisional: fxRate => Number(fxRate.isProvisional),
  is_manual: fxRate => Number(fxRate.isManual),
  fetched_at: fxRate => fxRate.fetchedAt,
};

const FIELDS = `base, quote, date, rate, rate_date AS rateDate,
  is_provisional AS isProvisional, is_manual AS isManual, fetched_at AS fetchedAt`;

function toFxRate(row: FxRateRow): FxRate {
  return {
    ...row,
    isProvisional: row.isProvisional === 1,
    isManual: row.isManual === 1,
  };
}

/** Maps each of `dates` to the pair's latest rate on or before it, where there is one. */
export async function selectNearestRates(
  connection: SqlConnection,
  base: string,
  quote: string,
  dates: CalendarDate[],
): Promise<Map<CalendarDate, FxRate>> {
  const rows = await connection.execute<
    FxRateRow & { requestedDate: CalendarDate }
  >(
    `SELECT requested.value AS requestedDate, ${FIELDS}
    FROM json_each(?) AS requested CROSS JOIN fx_rates
    WHERE base = ? AND quote = ? AND date = (
      SELECT MAX(date) FROM fx_rates WHERE base = ? AND quote = ? AND date <= requested.value
    )`,
    [JSON.stringify(dates), base, quote, base, quote],
  );
  return new Map(
    rows.map(({ requestedDate, ...row }) => [requestedDate, toFxRate(row)]),
  );
}

/** By pair and date, starting after `cursor`. */
export async function selectRates(
  connection: SqlConnection,
  { cursor, limit }: PageQuery<FxRate>,
): Promise<FxRate[]> {
  const rows = await connection.execute<FxRateRow>(
    `SELECT ${FIELDS} FROM fx_rates WHERE (base, quote, date) > (?, ?, ?) ORDER BY base, quote, date LIMIT ?`,
    [cursor?.base ?? '', cursor?.quote ?? '', cursor?.date ?? '', limit],
  );
  return rows.map(toFxRate);
}

/** A server rate never replaces a manual one. */
export function upsertRates(
  connection: SqlConnection,
  rates: FxRate[],
): Promise<void> {
  return insertRows(
    connection,
    'fx_rates',
    COLUMNS,
    rates,
    `ON CONFLICT DO UPDATE SET ${buildAssignments(Object.keys(COLUMNS), 'excluded')}
    WHERE excluded.is_manual OR NOT fx_rates.is_manual`,
  );
}

export async function deleteManualRateRow(
  connection: SqlConnection,
  base: string,
  quote: string,
  date: CalendarDate,
): Promise<void> {
  await connection.execute(
    'DELETE FROM fx_rates WHERE base = ? AND quote = ? AND date = ? AND is_manual',
    [base, quote, date],
  );
}
