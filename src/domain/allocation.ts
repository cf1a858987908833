import type { CalendarDate } from './calendarDate';
import { rankByTotal } from './cashFlow';
import { selectSpanningPoints, type ChartRange } from './chartRange';
import type { ChartPoint } from './chartSampling';
import { groupBy } from './collections';
import { sumAmounts } from './money';
import type { BalanceKind, Snapshot, SnapshotLine } from './snapshot';
import type { ComparedLine } from './snapshotChange';

export interface Balance {
  totalMinor: number;
  excludedCount: number;
}

interface CategoryAllocation extends Balance {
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

/** The `balances` that span `range`, counted back from the latest. Cash flow belongs to no category, so nothing is estimated. */
export function selectBalancePoints(
  balances: BalancePoint[],
  range: ChartRange,
): ChartPoint[] {
  if (balances.length === 0) {
    return [];
  }
  return selectSpanningPoints(balances, range).map(balance => ({
    date: balance.date,
    netWorthMinor: balance.totalMinor,
    pointType: 'snapshot',
    isIncomplete: balance.excludedCount > 0,
  }));
}
