import { getEntryDescription, type ImportEntry } from './importEntries';

export type ComparableEntry = Pick<
  ImportEntry,
  'date' | 'category' | 'label' | 'note' | 'amountMinor' | 'currency'
>;

/** Pairs a file's entries one to one with stored records, so that two equal purchases both count. */
export interface DuplicateIndex {
  addRecord(record: ComparableEntry): void;
  /** Whether an equal record was still unpaired. */
  claimRecord(entry: ComparableEntry): boolean;
}

function toEntryKey(entry: ComparableEntry): string {
  const { date, category, amountMinor, currency } = entry;
  return JSON.stringify([
    date,
    category.kind,
    category.name,
    getEntryDescription(entry),
    amountMinor,
    currency,
  ]);
}

export function createDuplicateIndex(): DuplicateIndex {
  const counts = new Map<string, number>();
  return {
    addRecord(record) {
      const key = toEntryKey(record);
      counts.set(key, (counts.get(key) ?? 0) + 1);
    },
    claimRecord(entry) {
      const key = toEntryKey(entry);
      const count = counts.get(key) ?? 0;
      if (count > 0) {
        counts.set(key, count - 1);
      }
      return count > 0;
    },
  };
}
