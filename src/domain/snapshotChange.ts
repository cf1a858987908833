import type { CalendarDate } from './calendarDate';
import type { CashFlowTotals } from './cashFlow';
import type { Exclusions } from './exclusions';
import {
  getNetWorthChange,
  type Snapshot,
  type SnapshotLine,
  type SnapshotTotals,
} from './snapshot';

/** The three parts sum exactly to the change in net worth. */
export interface ChangeBreakdown {
  cashFlowMinor: number;
  fxEffectMinor: number;
  residualMinor: number;
}

export interface ComparedLine extends SnapshotLine {
  /** The same holding in the previous snapshot; `null` for a new one. */
  previousLine: SnapshotLine | null;
  /** In the display currency; `null` for a new holding, and when either amount is left out. */
  changeMinor: number | null;
}

export interface SnapshotDetail extends Snapshot {
  lines: ComparedLine[];
  /** The previous snapshot's holdings that this one no longer has. */
  removedLines: SnapshotLine[];
  previousDate: CalendarDate | null;
  /** `null` for the first snapshot, and when either snapshot is incomplete. */
  changeMinor: number | null;
  /** `null` for the first snapshot, and while `breakdownExclusions` lists anything. */
  breakdown: ChangeBreakdown | null;
  /** The lines left out of this snapshot's totals. */
  exclusions: Exclusions;
  /** The amounts that the breakdown needs and lacks. */
  breakdownExclusions: Exclusions;
}

interface BreakdownInputs {
  previous: SnapshotTotals;
  /** The previous snapshot's lines at the current snapshot's rates. */
  revaluedPrevious: SnapshotTotals;
  current: SnapshotTotals;
  /** The transactions after the previous date, through the current one. */
  cashFlow: Pick<CashFlowTotals, 'netMinor' | 'excludedCount'>;
}

export function buildChangeBreakdown({
  previous,
  revaluedPrevious,
  current,
  cashFlow,
}: BreakdownInputs): ChangeBreakdown | null {
  const changeMinor = getNetWorthChange(previous, current);
  const fxEffectMinor = getNetWorthChange(previous, revaluedPrevious);
  const constantRateChangeMinor = getNetWorthChange(revaluedPrevious, current);
  if (
    changeMinor === null ||
    fxEffectMinor === null ||
    constantRateChangeMinor === null ||
    cashFlow.excludedCount > 0
  ) {
    return null;
  }
  const residualMinor = constantRateChangeMinor - cashFlow.netMinor;
  return Number.isSafeInteger(residualMinor)
    ? { cashFlowMinor: cashFlow.netMinor, fxEffectMinor, residualMinor }
    : null;
}

/** A holding that moved between assets and liabilities has no match, since its amounts have opposite signs. */
export function findMatchingLine(
  lines: SnapshotLine[],
  { holdingId, kind }: Pick<SnapshotLine, 'holdingId' | 'kind'>,
): SnapshotLine | null {
  return (
    lines.find(line => line.holdingId === holdingId && line.kind === kind) ??
    null
  );
}

export function compareLines(
  lines: SnapshotLine[],
  previousLines: SnapshotLine[],
): ComparedLine[] {
  return lines.map(line => {
    const previousLine = findMatchingLine(previousLines, line);
    const previousMinor = previousLine?.convertedMinor ?? null;
    const changeMinor =
      line.convertedMinor === null || previousMinor === null
        ? null
        : line.convertedMinor - previousMinor;
    return { ...line, previousLine, changeMinor };
  });
}

export function listRemovedLines(
  lines: SnapshotLine[],
  previousLines: SnapshotLine[],
): SnapshotLine[] {
  return previousLines.filter(line => !findMatchingLine(lines, line));
}
