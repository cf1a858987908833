import type { BalancePoint } from '../domain/allocation';
import { MAX_DATE, MIN_DATE, type DateRange } from '../domain/calendarDate';
import type { RateKey } from '../domain/exchangeRate';
import type { ExcludedGroup } from '../domain/exclusions';
import { requireSafeTotal } from '../domain/money';
import type { SnapshotLine, SnapshotLineRecord } from '../domain/snapshot';
import type { SqlConnection } from '../services/database';
import {
  CONVERSION_COLUMNS,
  CONVERSION_FIELDS,
  EXCLUDED_GROUP_FIELDS,
  type StoredConversion,
} from './conversionRepository';
import { insertRows, type ColumnValues } from './sql';

export interface LineFilter extends Partial<DateRange> {
  categoryId?: string;
}

const COLUMNS: ColumnValues<SnapshotLineRecord & StoredConversion> = {
  id: line => line.id,
  snapshot_id: line => line.snapshotId,
  holding_id: line => line.holdingId,
  category_id: line => line.categoryId,
  label: line => line.label,
  amount_minor: line => line.amountMinor,
  currency: line => line.currency,
  ...CONVERSION_COLUMNS,
};

export function selectLines(
  connection: SqlConnection,
  snapshotId: string,
): Promise<SnapshotLine[]> {
  return connection.execute(
    `SELECT snapshot_lines.id, snapshot_id AS snapshotId, holding_id AS holdingId, category_id AS categoryId,
      kind, label, amount_minor AS amountMinor, currency, ${CONVERSION_FIELDS}
    FROM snapshot_lines JOIN categories ON categories.id = category_id
    WHERE snapshot_id = ? ORDER BY position`,
    [snapshotId],
  );
}

export async function selectCategoryBalances(
  connection: SqlConnection,
  categoryId: string,
): Promise<BalancePoint[]> {
  const points = await connection.execute<BalancePoint>(
    `SELECT snapshots.id AS snapshotId, date, TOTAL(converted_minor) AS totalMinor,
      COUNT(snapshot_lines.id) - COUNT(converted_minor) AS excludedCount
    FROM snapshots LEFT JOIN snapshot_lines ON snapshot_id = snapshots.id AND category_id = ?
    WHERE date >= (
      SELECT MIN(date) FROM snapshot_lines JOIN snapshots ON snapshots.id = snapshot_id WHERE category_id = ?
    )
    GROUP BY date ORDER BY date`,
    [categoryId, categoryId],
  );
  points.forEach(({ totalMinor }) => requireSafeTotal(totalMinor));
  return points;
}

export function selectExcludedLineGroups(
  connection: SqlConnection,
  { startDate = MIN_DATE, endDate = MAX_DATE, categoryId }: LineFilter,
): Promise<ExcludedGroup[]> {
  return connection.execute(
    `SELECT ${EXCLUDED_GROUP_FIELDS} FROM snapshot_lines JOIN snapshots ON snapshots.id = snapshot_id
    WHERE converted_minor IS NULL AND date BETWEEN ? AND ? AND category_id = COALESCE(?, category_id)
    GROUP BY currency, reason`,
    [startDate, endDate, categoryId ?? null],
  );
}

/** The rates that only the exchange-rate effect needs: a snapshot's currency on the date of the next one, which lacks it. */
export function selectRevaluationRateKeys(
  connection: SqlConnection,
): Promise<RateKey[]> {
  return connection.execute(
    `WITH pairs AS (SELECT id, date, LAG(id) OVER (ORDER BY date) AS previous_id FROM snapshots)
    SELECT currency, date FROM pairs JOIN snapshot_lines ON snapshot_id = pairs.previous_id
    EXCEPT
    SELECT currency, date FROM pairs JOIN snapshot_lines ON snapshot_id = pairs.id`,
  );
}

export function insertLines(
  connection: SqlConnection,
  lines: (SnapshotLineRecord & StoredConversion)[],
): Promise<void> {
  return insertRows(connection, 'snapshot_lines', COLUMNS, lines);
}

export async function deleteLineRows(
  connection: SqlConnection,
  snapshotId: string,
): Promise<void> {
  await connection.execute('DELETE FROM snapshot_lines WHERE snapshot_id = ?', [
    snapshotId,
  ]);
}
