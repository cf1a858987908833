import type { CalendarDate, DateRange } from '../domain/calendarDate';
import type { CashFlowTotals, CategoryCashFlow } from '../domain/cashFlow';
import type { ExcludedGroup } from '../domain/exclusions';
import { requireSafeTotal } from '../domain/money';
import type { DailyCashFlow } from '../domain/netWorth';
import type { DayTotal, TransactionFilter } from '../domain/transaction';
import type { SqlConnection } from '../services/database';
import { EXCLUDED_GROUP_FIELDS } from './conversionRepository';
import { createPlaceholders } from './sql';
import { buildFilterCondition } from './transactionFilter';

// TOTAL adds integers exactly, as SUM does, but gives 0 for no rows and does not fail beyond 64 bits.
const NET_TOTAL =
  "TOTAL(IIF(type = 'income', converted_minor, -converted_minor))";
const EXCLUDED_COUNT = 'COUNT(*) - COUNT(converted_minor)';

export async function selectCashFlowTotals(
  connection: SqlConnection,
  filter: TransactionFilter,
): Promise<CashFlowTotals> {
  const { condition, parameters } = buildFilterCondition(filter);
  const [totals] = await connection.execute<Omit<CashFlowTotals, 'netMinor'>>(
    `SELECT TOTAL(converted_minor) FILTER (WHERE type = 'income') AS incomeMinor,
      TOTAL(converted_minor) FILTER (WHERE type = 'expense') AS expenseMinor,
      COUNT(*) AS transactionCount, ${EXCLUDED_COUNT} AS excludedCount
    FROM transactions WHERE ${condition}`,
    parameters,
  );
  return {
    ...totals,
    netMinor:
      requireSafeTotal(totals.incomeMinor) -
      requireSafeTotal(totals.expenseMinor),
  };
}

/** Newest first. */
export async function selectDayTotals(
  connection: SqlConnection,
  filter: TransactionFilter,
  dates: CalendarDate[],
): Promise<DayTotal[]> {
  // SQLite would scan the whole table for an empty IN list.
  if (dates.length === 0) {
    return [];
  }
  const { condition, parameters } = buildFilterCondition(filter);
  const totals = await connection.execute<DayTotal>(
    `SELECT date, ${NET_TOTAL} AS netMinor, ${EXCLUDED_COUNT} AS excludedCount
    FROM transactions WHERE date IN (${createPlaceholders(dates.length)}) AND ${condition}
    GROUP BY date ORDER BY date DESC`,
    [...dates, ...parameters],
  );
  // The list must still open, since that is where an oversized entry is corrected.
  return totals.map(total =>
    Number.isSafeInteger(total.netMinor) ? total : { ...total, netMinor: null },
  );
}

export async function selectDailyCashFlows(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<DailyCashFlow[]> {
  // Parsing two JSON arrays is faster than the driver's conversion of thousands of rows.
  const [row] = await connection.execute<{ dates: string; totals: string }>(
    `SELECT json_group_array(date) AS dates, json_group_array(net_minor) AS totals FROM (
      SELECT date, net_minor FROM daily_cash_flows WHERE date BETWEEN ? AND ? ORDER BY date
    )`,
    [startDate, endDate],
  );
  const dates: CalendarDate[] = JSON.parse(row.dates);
  const totals: number[] = JSON.parse(row.totals);
  return dates.map((date, index) => ({
    date,
    cashFlowMinor: requireSafeTotal(totals[index]),
  }));
}

export function selectCategoryCashFlows(
  connection: SqlConnection,
  { startDate, endDate }: DateRange,
): Promise<CategoryCashFlow[]> {
  // CROSS JOIN fixes the join order: one index range per category, and no sort.
  return connection.execute(
    `SELECT categories.id AS categoryId, kind AS type, TOTAL(converted_minor) AS totalMinor,
      COUNT(*) AS transactionCount, ${EXCLUDED_COUNT} AS excludedCount
    FROM categories CROSS JOIN transactions ON category_id = categories.id
    WHERE date BETWEEN ? AND ? GROUP BY categories.id`,
    [startDate, endDate],
  );
}

export function selectExcludedTransactionGroups(
  connection: SqlConnection,
  filter: TransactionFilter,
): Promise<ExcludedGroup[]> {
  const { condition, parameters } = buildFilterCondition(filter);
  return connection.execute(
    `SELECT ${EXCLUDED_GROUP_FIELDS} FROM transactions INDEXED BY transactions_excluded
    WHERE converted_minor IS NULL AND ${condition} GROUP BY currency, reason`,
    parameters,
  );
}
