import { PRESET_CATEGORIES, type CategoryKind } from '../category';
import { applyRate } from '../exchangeRate';
import { BALANCE_KINDS } from '../snapshot';
import { foldCase } from '../text';
import type { BackupRecord, BackupRecords, BackupTable } from './backupFormat';
import type { LineCause } from './backupProblem';

/** Each returns what is wrong with a record, given the records before it; `null` when nothing is. */
export type RecordValidators = {
  [Table in BackupTable]: (record: BackupRecord<Table>) => LineCause | null;
};

function validatePresetFields(
  category: BackupRecord<'categories'>,
): LineCause | null {
  const preset = PRESET_CATEGORIES.find(({ id }) => id === category.id);
  const isValid = preset
    ? category.isPreset && category.kind === preset.kind
    : !category.isPreset && category.name !== null;
  return isValid ? null : 'invalidLine';
}

function validateConversion(
  amount: BackupRecord<'snapshotLines' | 'transactions'>,
  displayCurrency: string,
): LineCause | null {
  const { amountMinor, currency, rateUsed, rateStatus } = amount;
  const expected = applyRate(amountMinor, currency, displayCurrency, amount);
  const isValid =
    amount.convertedMinor === expected.convertedMinor &&
    (rateStatus === 'missing') === (rateUsed === null);
  return isValid ? null : 'wrongConversion';
}

function addUniqueKey(keys: Set<string>, key: string): LineCause | null {
  if (keys.has(key)) {
    return 'duplicateRecord';
  }
  keys.add(key);
  return null;
}

function validateReference(
  ids: Set<string>,
  id: string | null,
): LineCause | null {
  return id === null || ids.has(id) ? null : 'missingReference';
}

/** The validators remember what they have seen, so they must receive one file's records in file order. */
export function createRecordValidators(
  displayCurrency: string,
): RecordValidators {
  const categoryKinds = new Map<string, CategoryKind>();
  const categoryIds = new Set<string>();
  const categoryNames = new Set<string>();
  const rateKeys = new Set<string>();
  const snapshotIds = new Set<string>();
  const snapshotDates = new Set<string>();
  const lineIds = new Set<string>();
  const holdingKeys = new Set<string>();
  const seriesIds = new Set<string>();
  const transactionIds = new Set<string>();
  const summaryIds = new Set<string>();

  function validateCategoryKind(
    categoryId: string,
    expectedKinds: readonly CategoryKind[],
  ): LineCause | null {
    const kind = categoryKinds.get(categoryId);
    if (!kind) {
      return 'missingReference';
    }
    return expectedKinds.includes(kind) ? null : 'wrongCategoryKind';
  }

  return {
    categories(category) {
      const { id, kind, name } = category;
      categoryKinds.set(id, kind);
      return (
        addUniqueKey(categoryIds, id) ??
        validatePresetFields(category) ??
        (name ? addUniqueKey(categoryNames, `${kind} ${foldCase(name)}`) : null)
      );
    },
    rates: ({ base, quote, date }) =>
      addUniqueKey(rateKeys, `${base} ${quote} ${date}`),
    snapshots: ({ id, date }) =>
      addUniqueKey(snapshotIds, id) ?? addUniqueKey(snapshotDates, date),
    snapshotLines: line =>
      addUniqueKey(lineIds, line.id) ??
      addUniqueKey(holdingKeys, `${line.snapshotId} ${line.holdingId}`) ??
      validateReference(snapshotIds, line.snapshotId) ??
      validateCategoryKind(line.categoryId, BALANCE_KINDS) ??
      validateConversion(line, displayCurrency),
    series: ({ id, categoryId, type }) =>
      addUniqueKey(seriesIds, id) ?? validateCategoryKind(categoryId, [type]),
    transactions: transaction =>
      addUniqueKey(transactionIds, transaction.id) ??
      validateReference(seriesIds, transaction.seriesId) ??
      validateCategoryKind(transaction.categoryId, [transaction.type]) ??
      validateConversion(transaction, displayCurrency),
    summaries: ({ id }) => addUniqueKey(summaryIds, id),
  };
}

/** Whether every preset category is present and every snapshot has a line. */
export function hasRequiredRecords({
  categories,
  snapshots,
  snapshotLines,
}: BackupRecords): boolean {
  const categoryIds = new Set(categories.map(category => category.id));
  const snapshotIds = new Set(snapshotLines.map(line => line.snapshotId));
  return (
    PRESET_CATEGORIES.every(preset => categoryIds.has(preset.id)) &&
    snapshots.every(snapshot => snapshotIds.has(snapshot.id))
  );
}
