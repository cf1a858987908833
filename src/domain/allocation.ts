import { getLaterDate, type CalendarDate } from './calendarDate';
import { rankByTotal } from './cashFlow';
import { groupBy } from './collections';
import { sumAmounts } from './money';
import { buildTrajectory, type TrajectoryPoint } from './netWorth';
import type { BalanceKind, Snapshot, SnapshotLine } from './snapshot';
import type { ComparedLine } from './snapshotChange';

export interface Balance {
  totalMinor: number;
  excludedCount: number;
}

export interface CategoryAllocation extends Balance {
  categoryId: string;
  /** The fraction of all assets, or of all liabilities. */
  share: number;
  /** Since the previous snapshot; `null` without one, and when a line of either is left out. */
  changeMinor: number | null;
}

export interface KindAllocation {
  totalMinor: number;
  /** Largest first. */
  categories: CategoryAllocation[];
}

export interface Allocation {
  snapshotId: string;
  date: CalendarDate;
  isIncomplete: boolean;
  assets: KindAllocation;
  liabilities: KindAllocation;
}

export interface BalancePoint extends Balance {
  snapshotId: string;
  date: CalendarDate;
}

export interface CategoryHistory {
  /** One per snapshot, oldest first, from the first that has the category; zero where a later one lacks it. */
  points: BalancePoint[];
  /** The category's lines in the latest snapshot. */
  holdings: ComparedLine[];
}

export function sumBalance(lines: SnapshotLine[]): Balance {
  const amountsMinor = lines.flatMap(line => line.convertedMinor ?? []);
  return {
    totalMinor: sumAmounts(amountsMinor),
    excludedCount: lines.length - amountsMinor.length,
  };
}

function buildKindAllocation(
  kind: BalanceKind,
  snapshot: Snapshot,
  previous: Snapshot | null,
): KindAllocation {
  const linesByCategory = groupBy(
    snapshot.lines.filter(line => line.kind === kind),
    line => line.categoryId,
  );
  return rankByTotal(
    [...linesByCategory].map(([categoryId, lines]) => {
      const balance = sumBalance(lines);
      const previousBalance =
        previous &&
        sumBalance(
          previous.lines.filter(line => line.categoryId === categoryId),
        );
      const changeMinor =
        previousBalance?.excludedCount === 0 && balance.excludedCount === 0
          ? balance.totalMinor - previousBalance.totalMinor
          : null;
      return { categoryId, ...balance, changeMinor };
    }),
  );
}

export function buildAllocation(
  snapshot: Snapshot,
  previous: Snapshot | null,
): Allocation {
  return {
    snapshotId: snapshot.id,
    date: snapshot.date,
    isIncomplete: snapshot.isIncomplete,
    assets: buildKindAllocation('asset', snapshot, previous),
    liabilities: buildKindAllocation('liability', snapshot, previous),
  };
}

/** One point a day through `today`. Cash flow belongs to no category, so a balance holds until the next snapshot. */
export function buildBalanceTrajectory(
  points: BalancePoint[],
  today: CalendarDate,
): TrajectoryPoint[] {
  const snapshots = points.map(({ date, totalMinor }) => ({
    date,
    netWorthMinor: totalMinor,
  }));
  return buildTrajectory(
    snapshots,
    [],
    getLaterDate(today, points.at(-1)?.date ?? today),
  );
}
