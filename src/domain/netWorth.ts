import { listDates, type CalendarDate } from './calendarDate';
import { requireSafeTotal } from './money';
import type { SnapshotSummary } from './snapshot';

export interface DatedNetWorth {
  date: CalendarDate;
  netWorthMinor: number;
}

export interface DailyCashFlow {
  date: CalendarDate;
  cashFlowMinor: number;
}

export interface TrajectoryPoint extends DatedNetWorth {
  pointType: 'snapshot' | 'estimate';
}

export interface Trajectory {
  /** Oldest first. */
  snapshots: SnapshotSummary[];
  /** One a day, from the first snapshot through today. */
  points: TrajectoryPoint[];
}

/** One day's value with the sum behind it: `snapshot`, plus income, minus expenses. */
export interface NetWorth extends TrajectoryPoint {
  snapshot: SnapshotSummary;
  incomeMinor: number;
  expenseMinor: number;
  /** The snapshot's lines and the transactions since that are left out. */
  excludedCount: number;
}

/** One point a day from the first snapshot through `endDate`. Inputs are sorted, with one row per date. */
export function buildTrajectory(
  snapshots: DatedNetWorth[],
  cashFlows: DailyCashFlow[],
  endDate: CalendarDate,
): TrajectoryPoint[] {
  if (snapshots.length === 0) {
    return [];
  }
  const snapshotsByDate = new Map(
    snapshots.map(row => [row.date, row.netWorthMinor]),
  );
  const cashFlowsByDate = new Map(
    cashFlows.map(row => [row.date, row.cashFlowMinor]),
  );
  let netWorthMinor = 0;
  return listDates(snapshots[0].date, endDate).map(date => {
    const snapshotMinor = snapshotsByDate.get(date);
    netWorthMinor =
      snapshotMinor ??
      requireSafeTotal(netWorthMinor + (cashFlowsByDate.get(date) ?? 0));
    return {
      date,
      netWorthMinor,
      pointType: snapshotMinor === undefined ? 'estimate' : 'snapshot',
    };
  });
}
