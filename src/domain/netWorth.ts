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
  const startDate = snapshots[0].date;
  let snapshotIndex = 0;
  let cashFlowIndex = cashFlows.filter(({ date }) => date < startDate).length;
  let netWorthMinor = 0;
  return listDates(startDate, endDate).map(date => {
    if (cashFlows[cashFlowIndex]?.date === date) {
      netWorthMinor += cashFlows[cashFlowIndex].cashFlowMinor;
      cashFlowIndex += 1;
    }
    const hasSnapshot = snapshots[snapshotIndex]?.date === date;
    if (hasSnapshot) {
      netWorthMinor = snapshots[snapshotIndex].netWorthMinor;
      snapshotIndex += 1;
    }
    return {
      date,
      netWorthMinor: requireSafeTotal(netWorthMinor),
      pointType: hasSnapshot ? 'snapshot' : 'estimate',
    };
  });
}
