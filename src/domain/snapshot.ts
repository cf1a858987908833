import { z } from 'zod';
import {
  calendarDateSchema,
  countDaysBetween,
  getYear,
  type CalendarDate,
} from './calendarDate';
import { groupBy } from './collections';
import { currencyCodeSchema } from './currency';
import type { Conversion } from './exchangeRate';
import { isWithinDigitLimit } from './money';

const MAX_SNAPSHOT_AGE_DAYS = 35;

export const BALANCE_KINDS = ['asset', 'liability'] as const;

export type BalanceKind = (typeof BALANCE_KINDS)[number];

export interface SnapshotRecord {
  id: string;
  date: CalendarDate;
  note: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface SnapshotLineRecord {
  id: string;
  snapshotId: string;
  /** Identifies one balance across snapshots, even when it is renamed. */
  holdingId: string;
  categoryId: string;
  label: string;
  amountMinor: number;
  currency: string;
}

export interface SnapshotLine extends SnapshotLineRecord, Conversion {
  kind: BalanceKind;
}

export interface SnapshotSums {
  assetsMinor: number;
  liabilitiesMinor: number;
  lineCount: number;
  excludedCount: number;
}

export interface SnapshotTotals extends SnapshotSums {
  netWorthMinor: number;
  /** Whether a line is left out of the totals. */
  isIncomplete: boolean;
}

export interface SnapshotSummary extends SnapshotRecord, SnapshotTotals {}

export interface Snapshot extends SnapshotSummary {
  /** In the order in which they were saved. */
  lines: SnapshotLine[];
}

export interface SnapshotListItem extends SnapshotSummary {
  /** Since the previous snapshot; `null` for the first, and when either is incomplete. */
  changeMinor: number | null;
}

export interface SnapshotYear {
  year: number;
  /** Since the last snapshot before the year, or else since the year's first. */
  changeMinor: number | null;
  snapshots: SnapshotListItem[];
}

const lineInputSchema = z
  .object({
    /** Absent for a balance that no other snapshot has. */
    holdingId: z.string().optional(),
    categoryId: z.string(),
    label: z.string().trim().default(''),
    amountMinor: z.int().nonnegative(),
    currency: currencyCodeSchema,
  })
  .refine(
    ({ amountMinor, currency }) => isWithinDigitLimit(amountMinor, currency),
    { path: ['amountMinor'] },
  );

export type SnapshotLineInput = z.input<typeof lineInputSchema>;

function hasUniqueHoldingIds(lines: SnapshotLineInput[]): boolean {
  const holdingIds = lines.flatMap(line => line.holdingId ?? []);
  return new Set(holdingIds).size === holdingIds.length;
}

export const snapshotInputSchema = z.object({
  /** Absent for a new snapshot. */
  id: z.string().optional(),
  date: calendarDateSchema,
  note: z
    .string()
    .trim()
    .nullish()
    .transform(note => note || null),
  lines: z.array(lineInputSchema).min(1).refine(hasUniqueHoldingIds),
});

export type SnapshotInput = z.input<typeof snapshotInputSchema>;

/** A sum beyond a safe integer leaves out every line, so that the snapshot can still be opened and corrected. */
export function buildSnapshotTotals(sums: SnapshotSums): SnapshotTotals {
  const { assetsMinor, liabilitiesMinor, lineCount, excludedCount } = sums;
  if (![assetsMinor, liabilitiesMinor].every(Number.isSafeInteger)) {
    return buildSnapshotTotals({
      assetsMinor: 0,
      liabilitiesMinor: 0,
      lineCount,
      excludedCount: lineCount,
    });
  }
  return {
    ...sums,
    netWorthMinor: assetsMinor - liabilitiesMinor,
    isIncomplete: excludedCount > 0,
  };
}

export function sumSnapshotLines(
  lines: Pick<SnapshotLine, 'kind' | 'convertedMinor'>[],
): SnapshotTotals {
  function sumKind(kind: BalanceKind): number {
    return lines
      .filter(line => line.kind === kind)
      .reduce((totalMinor, line) => totalMinor + (line.convertedMinor ?? 0), 0);
  }
  return buildSnapshotTotals({
    assetsMinor: sumKind('asset'),
    liabilitiesMinor: sumKind('liability'),
    lineCount: lines.length,
    excludedCount: lines.filter(line => line.convertedMinor === null).length,
  });
}

/** `null` when there is nothing to compare with, or the change cannot be stated exactly. */
export function getNetWorthChange(
  previous: SnapshotTotals | null | undefined,
  current: SnapshotTotals,
): number | null {
  if (!previous || previous.isIncomplete || current.isIncomplete) {
    return null;
  }
  const changeMinor = current.netWorthMinor - previous.netWorthMinor;
  return Number.isSafeInteger(changeMinor) ? changeMinor : null;
}

/** Takes `snapshots` oldest first, and returns years and their snapshots newest first. */
export function groupSnapshotsByYear(
  snapshots: SnapshotSummary[],
): SnapshotYear[] {
  const items = snapshots
    .map((snapshot, index) => ({
      ...snapshot,
      changeMinor: getNetWorthChange(snapshots[index - 1], snapshot),
    }))
    .reverse();
  return [...groupBy(items, item => getYear(item.date))].map(
    ([year, yearItems]) => {
      const [latest] = yearItems;
      const baseline =
        items.find(item => getYear(item.date) < year) ?? yearItems.at(-1);
      return {
        year,
        changeMinor:
          baseline === latest ? null : getNetWorthChange(baseline, latest),
        snapshots: yearItems,
      };
    },
  );
}

export function isSnapshotOverdue(
  latestSnapshotDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return countDaysBetween(latestSnapshotDate, today) > MAX_SNAPSHOT_AGE_DAYS;
}
