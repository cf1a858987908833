import {
  AMOUNT_TABLES,
  countAmounts,
  selectAmountBatch,
  selectAmountGroups,
  selectAmountsByRateKey,
  selectUsedCurrencies,
  type AmountGroup,
  type AmountTable,
  type StoredAmount,
} from '../database/conversionRepository';
import {
  selectDisplayCurrency,
  upsertDisplayCurrency,
} from '../database/ledgerRepository';
import { selectRevaluationRateKeys } from '../database/snapshotLineRepository';
import { removeDuplicates } from '../domain/collections';
import { isCurrencyCode } from '../domain/currency';
import {
  countEntries,
  summarizeExclusions,
  type ExcludedGroup,
  type Exclusions,
} from '../domain/exclusions';
import { LedgerError } from '../domain/ledgerError';
import type { ApiErrorCode } from '../services/api/apiError';
import type { SqlConnection } from '../services/database';
import { readPages } from './batches';
import type { OperationContext } from './context';
import {
  loadRateResolver,
  reconvertAmounts,
  type RateResolver,
} from './conversion';
import type { ProgressListener } from './progress';
import { requestRates } from './rateRequests';

export interface DisplayCurrencyPreview extends Exclusions {
  /** All transactions and snapshot lines. */
  entryCount: number;
  /** Entries that would count at an earlier day's rate. */
  pendingCount: number;
  failure: ApiErrorCode | null;
}

export interface DisplayCurrencyChange {
  currency: string;
  onProgress?: ProgressListener;
}

type TableGroup = AmountGroup & { table: AmountTable };

export function getDisplayCurrency({
  database,
}: OperationContext): Promise<string> {
  return database.read(selectDisplayCurrency);
}

/** The display currency, then the others that records use, most used first. */
export function listCurrenciesInUse({
  database,
}: OperationContext): Promise<string[]> {
  return database.read(async connection =>
    removeDuplicates([
      await selectDisplayCurrency(connection),
      ...(await selectUsedCurrencies(connection)),
    ]),
  );
}

async function loadAmountGroups(
  connection: SqlConnection,
): Promise<TableGroup[]> {
  const groups: TableGroup[][] = [];
  for (const table of AMOUNT_TABLES) {
    const tableGroups = await selectAmountGroups(connection, table);
    groups.push(tableGroups.map(group => ({ ...group, table })));
  }
  return groups.flat();
}

async function countTooLargeAmounts(
  connection: SqlConnection,
  resolver: RateResolver,
  group: TableGroup,
): Promise<number> {
  function isTooLarge(amountMinor: number): boolean {
    return resolver.convertAmount(amountMinor, group).convertedMinor === null;
  }
  if (!isTooLarge(group.maxAmountMinor)) {
    return 0;
  }
  const amounts = await selectAmountsByRateKey(connection, group.table, group);
  return amounts.filter(amount => isTooLarge(amount.amountMinor)).length;
}

/** Requests the rates that a change to `currency` needs, and counts the entries that would still lack one. */
export async function previewDisplayCurrency(
  context: OperationContext,
  currency: string,
): Promise<DisplayCurrencyPreview> {
  const groups = await context.database.read(loadAmountGroups);
  const revaluationKeys = await context.database.read(
    selectRevaluationRateKeys,
  );
  const { failure } = await requestRates(context, currency, [
    ...groups,
    ...revaluationKeys,
  ]);
  return context.database.read(async connection => {
    const resolver = await loadRateResolver(connection, currency, groups);
    const excludedGroups: ExcludedGroup[] = [];
    let pendingCount = 0;
    for (const group of groups) {
      const { rateStatus } = resolver.getAppliedRate(group);
      const isMissing = rateStatus === 'missing';
      const entryCount = isMissing
        ? group.entryCount
        : await countTooLargeAmounts(connection, resolver, group);
      if (entryCount > 0) {
        excludedGroups.push({
          ...group,
          entryCount,
          reason: isMissing ? 'missingRate' : 'tooLarge',
        });
      }
      if (rateStatus === 'pending') {
        pendingCount += group.entryCount - entryCount;
      }
    }
    return {
      ...summarizeExclusions(excludedGroups),
      entryCount: countEntries(groups),
      pendingCount,
      failure,
    };
  });
}

/** Reconverts every original amount from the cache, in one transaction. `previewDisplayCurrency` fills the cache. */
export async function changeDisplayCurrency(
  { database }: OperationContext,
  { currency, onProgress }: DisplayCurrencyChange,
): Promise<void> {
  if (!isCurrencyCode(currency)) {
    throw new LedgerError(
      'invalidInput',
      `currency "${currency}" is not supported`,
    );
  }
  await database.write(async connection => {
    await upsertDisplayCurrency(connection, currency);
    const totalCount = await countAmounts(connection);
    let completedCount = 0;
    for (const table of AMOUNT_TABLES) {
      await readPages<StoredAmount>(
        ({ cursor, limit }) =>
          selectAmountBatch(connection, table, cursor?.id ?? '', limit),
        async amounts => {
          await reconvertAmounts(connection, table, amounts);
          completedCount += amounts.length;
          onProgress?.(completedCount / totalCount);
        },
      );
    }
  });
}
