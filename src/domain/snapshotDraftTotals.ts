import { removeDuplicates } from './collections';
import type { AppliedRate } from './exchangeRate';
import { sumSnapshotLines, type SnapshotTotals } from './snapshot';
import { listActiveLines, type SnapshotDraft } from './snapshotDraft';
import { convertLineAmount } from './snapshotDraftLine';

export interface DraftTotals extends SnapshotTotals {
  currenciesWithoutRate: string[];
}

/** A line with an invalid amount or no rate is left out and counted. A line that is still empty is ignored. */
export function sumDraftLines(
  draft: Pick<SnapshotDraft, 'lines' | 'numberFormat'>,
  displayCurrency: string,
  rates: Partial<Record<string, Pick<AppliedRate, 'rateUsed'>>>,
): DraftTotals {
  const lines = listActiveLines(draft).filter(line => line.amountText !== '');
  const totals = sumSnapshotLines(
    lines.map(line => ({
      kind: line.kind,
      convertedMinor: convertLineAmount(
        line,
        draft.numberFormat,
        displayCurrency,
        rates[line.currency]?.rateUsed,
      ),
    })),
  );
  return {
    ...totals,
    currenciesWithoutRate: removeDuplicates(
      lines.map(line => line.currency),
    ).filter(
      currency => currency !== displayCurrency && !rates[currency]?.rateUsed,
    ),
  };
}
