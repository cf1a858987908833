import {
  selectEarliestSnapshot,
  selectLatestSnapshot,
  selectSnapshot,
  selectSnapshotBefore,
  selectSnapshotIdByDate,
  selectSnapshotSummaries,
} from '../database/snapshotRepository';
import {
  selectCashFlowTotals,
  selectExcludedTransactionGroups,
} from '../database/transactionTotalsRepository';
import { buildAllocation, type Allocation } from '../domain/allocation';
import { addDays, type CalendarDate } from '../domain/calendarDate';
import { listExcludedLines, summarizeExclusions } from '../domain/exclusions';
import {
  getNetWorthChange,
  groupSnapshotsByYear,
  sumSnapshotLines,
  type Snapshot,
  type SnapshotYear,
} from '../domain/snapshot';
import {
  buildChangeBreakdown,
  compareLines,
  listRemovedLines,
  type SnapshotDetail,
} from '../domain/snapshotChange';
import type { SqlConnection } from '../services/database';
import type { OperationContext } from './context';
import { convertRecords } from './conversion';

/** Years and their snapshots, newest first. */
export async function listSnapshotYears({
  database,
}: OperationContext): Promise<SnapshotYear[]> {
  return groupSnapshotsByYear(await database.read(selectSnapshotSummaries));
}

export function getSnapshotIdByDate(
  { database }: OperationContext,
  date: CalendarDate,
): Promise<string | null> {
  return database.read(connection => selectSnapshotIdByDate(connection, date));
}

/** The snapshot whose lines a new one on `date` starts from: the latest earlier one, or else the earliest. */
export function getSnapshotTemplate(
  { database }: OperationContext,
  date: CalendarDate,
): Promise<Snapshot | null> {
  return database.read(
    async connection =>
      (await selectSnapshotBefore(connection, date)) ??
      selectEarliestSnapshot(connection),
  );
}

/** The snapshot that would precede the one with `id` if that were dated `date`. */
export function getPreviousSnapshot(
  { database }: OperationContext,
  { id, date }: Pick<Snapshot, 'id' | 'date'>,
): Promise<Snapshot | null> {
  return database.read(connection =>
    selectSnapshotBefore(connection, date, id),
  );
}

async function loadBreakdown(
  connection: SqlConnection,
  previous: Snapshot | null,
  current: Snapshot,
): Promise<Pick<SnapshotDetail, 'breakdown' | 'breakdownExclusions'>> {
  if (!previous) {
    return { breakdown: null, breakdownExclusions: summarizeExclusions([]) };
  }
  const { date } = current;
  const range = { startDate: addDays(previous.date, 1), endDate: date };
  const revaluedLines = await convertRecords(
    connection,
    previous.lines
      .filter(line => line.convertedMinor !== null)
      .map(line => ({ ...line, date })),
  );
  return {
    breakdown: buildChangeBreakdown({
      previous,
      revaluedPrevious: sumSnapshotLines(revaluedLines),
      current,
      cashFlow: await selectCashFlowTotals(connection, range),
    }),
    breakdownExclusions: summarizeExclusions([
      ...[previous, current, { date, lines: revaluedLines }].flatMap(
        listExcludedLines,
      ),
      ...(await selectExcludedTransactionGroups(connection, range)),
    ]),
  };
}

/** `null` when no snapshot has `id`. */
export function getSnapshotDetail(
  { database }: OperationContext,
  id: string,
): Promise<SnapshotDetail | null> {
  return database.read(async connection => {
    const snapshot = await selectSnapshot(connection, id);
    if (!snapshot) {
      return null;
    }
    const previous = await selectSnapshotBefore(connection, snapshot.date);
    const previousLines = previous?.lines ?? [];
    return {
      ...snapshot,
      lines: compareLines(snapshot.lines, previousLines),
      removedLines: listRemovedLines(snapshot.lines, previousLines),
      previousDate: previous?.date ?? null,
      changeMinor: getNetWorthChange(previous, snapshot),
      exclusions: summarizeExclusions(listExcludedLines(snapshot)),
      ...(await loadBreakdown(connection, previous, snapshot)),
    };
  });
}

/** The latest snapshot by category; `null` when there is no snapshot. */
export function getAllocation({
  database,
}: OperationContext): Promise<Allocation | null> {
  return database.read(async connection => {
    const latest = await selectLatestSnapshot(connection);
    return (
      latest &&
      buildAllocation(
        latest,
        await selectSnapshotBefore(connection, latest.date),
      )
    );
  });
}
