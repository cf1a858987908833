import {
  AMOUNT_TABLES,
  selectAmountsByRateKey,
  selectUnresolvedAmounts,
  updateConversions,
  type AmountTable,
  type StoredAmount,
} from '../database/conversionRepository';
import { selectNearestRates } from '../database/fxRateRepository';
import { selectDisplayCurrency } from '../database/ledgerRepository';
import type { CalendarDate } from '../domain/calendarDate';
import {
  groupBy,
  removeDuplicates,
  splitIntoBatches,
} from '../domain/collections';
import {
  applyRate,
  resolveRate,
  type AppliedRate,
  type Conversion,
  type FxRate,
  type RateKey,
} from '../domain/exchangeRate';
import type { SqlConnection } from '../services/database';
import { BATCH_SIZE, yieldToEventLoop } from './progress';

/** Answers for the keys that it was loaded with. */
export interface RateResolver {
  getNearestRate(key: RateKey): FxRate | undefined;
  getAppliedRate(key: RateKey): AppliedRate;
  convertAmount(amountMinor: number, key: RateKey): Conversion;
}

export async function loadRateResolver(
  connection: SqlConnection,
  displayCurrency: string,
  keys: RateKey[],
): Promise<RateResolver> {
  const ratesByCurrency = new Map<string, Map<CalendarDate, FxRate>>();
  const foreignKeys = keys.filter(key => key.currency !== displayCurrency);
  for (const [currency, currencyKeys] of groupBy(
    foreignKeys,
    key => key.currency,
  )) {
    const dates = removeDuplicates(currencyKeys.map(key => key.date));
    ratesByCurrency.set(
      currency,
      await selectNearestRates(connection, currency, displayCurrency, dates),
    );
  }
  const resolver: RateResolver = {
    getNearestRate: key => ratesByCurrency.get(key.currency)?.get(key.date),
    getAppliedRate: key =>
      resolveRate(key, displayCurrency, resolver.getNearestRate(key)),
    convertAmount: (amountMinor, key) =>
      applyRate(
        amountMinor,
        key.currency,
        displayCurrency,
        resolver.getAppliedRate(key),
      ),
  };
  return resolver;
}

/** Converts each of `records` into the display currency at its own date's cached rate. */
export async function convertRecords<
  Item extends RateKey & { amountMinor: number },
>(connection: SqlConnection, records: Item[]): Promise<(Item & Conversion)[]> {
  const resolver = await loadRateResolver(
    connection,
    await selectDisplayCurrency(connection),
    records,
  );
  return records.map(record => ({
    ...record,
    ...resolver.convertAmount(record.amountMinor, record),
  }));
}

function isSameConversion(first: Conversion, second: Conversion): boolean {
  return (
    first.convertedMinor === second.convertedMinor &&
    first.rateUsed === second.rateUsed &&
    first.rateDate === second.rateDate &&
    first.rateStatus === second.rateStatus
  );
}

export async function reconvertAmounts(
  connection: SqlConnection,
  table: AmountTable,
  amounts: StoredAmount[],
): Promise<void> {
  const convertedAmounts = await convertRecords(connection, amounts);
  await updateConversions(
    connection,
    table,
    convertedAmounts.filter(
      (amount, index) => !isSameConversion(amount, amounts[index]),
    ),
  );
}

/** Reconverts the amounts in `currency` whose rate is provisional, pending or missing. */
export async function reconvertUnresolvedAmounts(
  connection: SqlConnection,
  currency: string,
): Promise<void> {
  for (const table of AMOUNT_TABLES) {
    // After an import, these can be most of the ledger.
    const amounts = await selectUnresolvedAmounts(connection, table, currency);
    for (const batch of splitIntoBatches(amounts, BATCH_SIZE)) {
      await reconvertAmounts(connection, table, batch);
      if (batch.length === BATCH_SIZE) {
        await yieldToEventLoop();
      }
    }
  }
}

/** Reconverts every amount that can depend on the rate for `key`, those that had a final rate included. */
export async function reconvertDependentAmounts(
  connection: SqlConnection,
  key: RateKey,
): Promise<void> {
  for (const table of AMOUNT_TABLES) {
    await reconvertAmounts(
      connection,
      table,
      await selectAmountsByRateKey(connection, table, key),
    );
  }
  await reconvertUnresolvedAmounts(connection, key.currency);
}
