import { getEarlierDate } from './calendarDate';
import { groupBy, removeDuplicates } from './collections';
import type { RateKey } from './exchangeRate';
import type { Snapshot } from './snapshot';

/** What a total leaves out. */
export interface Exclusions {
  excludedCount: number;
  currencies: string[];
  /** How many of the excluded amounts have a rate, but are too large to convert. */
  tooLargeCount: number;
  /** Each currency's earliest date without a rate. A rate entered for it also serves the later dates. */
  missingRates: RateKey[];
}

export interface ExcludedGroup extends RateKey {
  entryCount: number;
  reason: 'missingRate' | 'tooLarge';
}

export function countEntries(groups: { entryCount: number }[]): number {
  return groups.reduce((count, group) => count + group.entryCount, 0);
}

export function summarizeExclusions(groups: ExcludedGroup[]): Exclusions {
  const missingGroups = groups.filter(group => group.reason === 'missingRate');
  return {
    excludedCount: countEntries(groups),
    currencies: removeDuplicates(groups.map(group => group.currency)).sort(),
    tooLargeCount: countEntries(groups) - countEntries(missingGroups),
    missingRates: [...groupBy(missingGroups, group => group.currency)].map(
      ([currency, currencyGroups]) => ({
        currency,
        date: currencyGroups.map(group => group.date).reduce(getEarlierDate),
      }),
    ),
  };
}

export function listExcludedLines({
  date,
  lines,
}: Pick<Snapshot, 'date' | 'lines'>): ExcludedGroup[] {
  return lines
    .filter(line => line.convertedMinor === null)
    .map(({ currency, rateUsed }) => ({
      currency,
      date,
      entryCount: 1,
      reason: rateUsed === null ? 'missingRate' : 'tooLarge',
    }));
}
