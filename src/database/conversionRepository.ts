import type { Conversion, RateKey } from '../domain/exchangeRate';
import type { SqlConnection } from '../services/database';
import { buildAssignments, executeWithValues, type ColumnValues } from './sql';

/** The tables whose rows hold an original amount and its conversion. */
export const AMOUNT_TABLES = ['transactions', 'snapshot_lines'] as const;

export type AmountTable = (typeof AMOUNT_TABLES)[number];

export interface StoredAmount extends RateKey, Conversion {
  id: string;
  amountMinor: number;
}

export interface AmountGroup extends RateKey {
  entryCount: number;
  maxAmountMinor: number;
}

/** A row does not store the display currency, which the `ledger` table holds for all. */
export type StoredConversion = Omit<Conversion, 'displayCurrency'>;

export const CONVERSION_COLUMNS: ColumnValues<StoredConversion> = {
  converted_minor: conversion => conversion.convertedMinor,
  rate_used: conversion => conversion.rateUsed,
  rate_date: conversion => conversion.rateDate,
  rate_status: conversion => conversion.rateStatus,
};

export const CONVERSION_FIELDS = `converted_minor AS convertedMinor, rate_used AS rateUsed, rate_date AS rateDate,
  rate_status AS rateStatus, (SELECT display_currency FROM ledger) AS displayCurrency`;

/** The fields of an `ExcludedGroup`, for rows grouped by `currency, reason`. */
export const EXCLUDED_GROUP_FIELDS = `currency, MIN(date) AS date, COUNT(*) AS entryCount,
  IIF(rate_used IS NULL, 'missingRate', 'tooLarge') AS reason`;

const DATED_SOURCES: Record<AmountTable, string> = {
  transactions: 'transactions',
  snapshot_lines:
    '(SELECT snapshot_lines.*, date FROM snapshot_lines JOIN snapshots ON snapshots.id = snapshot_id)',
};

function buildAmountQuery(table: AmountTable): string {
  return `SELECT id, date, currency, amount_minor AS amountMinor, ${CONVERSION_FIELDS} FROM ${DATED_SOURCES[table]}`;
}

export function selectAmountBatch(
  connection: SqlConnection,
  table: AmountTable,
  afterId: string,
  limit: number,
): Promise<StoredAmount[]> {
  return connection.execute(
    `${buildAmountQuery(table)} WHERE id > ? ORDER BY id LIMIT ?`,
    [afterId, limit],
  );
}

export function selectAmountsByRateKey(
  connection: SqlConnection,
  table: AmountTable,
  { currency, date }: RateKey,
): Promise<StoredAmount[]> {
  return connection.execute(
    `${buildAmountQuery(table)} WHERE currency = ? AND date = ?`,
    [currency, date],
  );
}

export function selectUnresolvedAmounts(
  connection: SqlConnection,
  table: AmountTable,
  currency: string,
): Promise<StoredAmount[]> {
  return connection.execute(
    `${buildAmountQuery(table)} WHERE currency = ? AND rate_status <> 'final'`,
    [currency],
  );
}

export function selectAmountGroups(
  connection: SqlConnection,
  table: AmountTable,
): Promise<AmountGroup[]> {
  return connection.execute(
    `SELECT currency, date, COUNT(*) AS entryCount, MAX(amount_minor) AS maxAmountMinor
    FROM ${DATED_SOURCES[table]} GROUP BY currency, date`,
  );
}

export function selectUnresolvedRateKeys(
  connection: SqlConnection,
): Promise<RateKey[]> {
  return connection.execute(
    AMOUNT_TABLES.map(
      table =>
        `SELECT currency, date FROM ${DATED_SOURCES[table]} WHERE rate_status <> 'final'`,
    ).join(' UNION '),
  );
}

export async function countAmounts(connection: SqlConnection): Promise<number> {
  const [row] = await connection.execute<{ count: number }>(
    'SELECT (SELECT COUNT(*) FROM transactions) + (SELECT COUNT(*) FROM snapshot_lines) AS count',
  );
  return row.count;
}

/** Most used first. */
export async function selectUsedCurrencies(
  connection: SqlConnection,
): Promise<string[]> {
  const countsSql = AMOUNT_TABLES.map(
    table =>
      `SELECT currency, COUNT(*) AS count FROM ${table} GROUP BY currency`,
  ).join(' UNION ALL ');
  const rows = await connection.execute<{ currency: string }>(
    `SELECT currency FROM (${countsSql}) GROUP BY currency ORDER BY SUM(count) DESC, currency`,
  );
  return rows.map(row => row.currency);
}

export function updateConversions(
  connection: SqlConnection,
  table: AmountTable,
  amounts: StoredAmount[],
): Promise<void> {
  const columns: ColumnValues<StoredAmount> = {
    id: amount => amount.id,
    ...CONVERSION_COLUMNS,
  };
  return executeWithValues(
    connection,
    columns,
    amounts,
    valuesSql => `WITH changes (${Object.keys(columns).join(', ')}) AS (${valuesSql})
      UPDATE ${table} SET ${buildAssignments(Object.keys(CONVERSION_COLUMNS), 'changes')}
      FROM changes WHERE ${table}.id = changes.id`,
  );
}
