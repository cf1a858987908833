import {
  selectLatestSnapshot,
  selectSnapshotOnOrBefore,
  selectSnapshotSummaries,
} from '../database/snapshotRepository';
import {
  selectCashFlowTotals,
  selectDailyCashFlows,
} from '../database/transactionTotalsRepository';
import {
  addDays,
  getLaterDate,
  type CalendarDate,
} from '../domain/calendarDate';
import { sumAmounts } from '../domain/money';
import {
  buildTrajectory,
  type NetWorth,
  type Trajectory,
} from '../domain/netWorth';
import type { SnapshotSummary } from '../domain/snapshot';
import type { SqlConnection } from '../services/database';
import { getCurrentDate, type OperationContext } from './context';

/** Today, unless travelling west has left the latest snapshot dated tomorrow. */
function getLastDate(
  context: OperationContext,
  latestSnapshot: SnapshotSummary,
): CalendarDate {
  return getLaterDate(getCurrentDate(context), latestSnapshot.date);
}

export function getTrajectory(context: OperationContext): Promise<Trajectory> {
  return context.database.read(async connection => {
    const snapshots = await selectSnapshotSummaries(connection);
    if (snapshots.length === 0) {
      return { snapshots, points: [] };
    }
    const endDate = getLastDate(context, snapshots[snapshots.length - 1]);
    const cashFlows = await selectDailyCashFlows(connection, {
      startDate: snapshots[0].date,
      endDate,
    });
    return {
      snapshots,
      points: buildTrajectory(snapshots, cashFlows, endDate),
    };
  });
}

async function estimateNetWorth(
  connection: SqlConnection,
  snapshot: SnapshotSummary,
  date: CalendarDate,
): Promise<NetWorth> {
  const cashFlow = await selectCashFlowTotals(connection, {
    startDate: addDays(snapshot.date, 1),
    endDate: date,
  });
  return {
    date,
    netWorthMinor: sumAmounts([snapshot.netWorthMinor, cashFlow.netMinor]),
    pointType: snapshot.date === date ? 'snapshot' : 'estimate',
    snapshot,
    incomeMinor: cashFlow.incomeMinor,
    expenseMinor: cashFlow.expenseMinor,
    excludedCount: snapshot.excludedCount + cashFlow.excludedCount,
  };
}

/** `null` before the first snapshot. */
export function getNetWorthOnDate(
  { database }: OperationContext,
  date: CalendarDate,
): Promise<NetWorth | null> {
  return database.read(async connection => {
    const snapshot = await selectSnapshotOnOrBefore(connection, date);
    return snapshot && estimateNetWorth(connection, snapshot, date);
  });
}

/** `null` when there is no snapshot. */
export function getCurrentNetWorth(
  context: OperationContext,
): Promise<NetWorth | null> {
  return context.database.read(async connection => {
    const snapshot = await selectLatestSnapshot(connection);
    return (
      snapshot &&
      estimateNetWorth(connection, snapshot, getLastDate(context, snapshot))
    );
  });
}
