import { selectUnresolvedRateKeys } from '../database/conversionRepository';
import { deleteManualRateRow, upsertRates } from '../database/fxRateRepository';
import { selectDisplayCurrency } from '../database/ledgerRepository';
import { selectRevaluationRateKeys } from '../database/snapshotLineRepository';
import type { CalendarDate } from '../domain/calendarDate';
import {
  manualRateInputSchema,
  type AppliedRate,
  type ManualRateInput,
  type RateKey,
} from '../domain/exchangeRate';
import { LedgerError, parseInput } from '../domain/ledgerError';
import { getCurrentTimestamp, type OperationContext } from './context';
import { loadRateResolver, reconvertDependentAmounts } from './conversion';
import { requestRates, type RateUpdate } from './rateRequests';

export interface RatesQuery {
  currencies: string[];
  date: CalendarDate;
}

/** The rate from each currency into the display currency. */
export type RatesByCurrency = Partial<
  Record<string, AppliedRate & { isManual: boolean }>
>;

export function getCachedRates(
  { database }: OperationContext,
  { currencies, date }: RatesQuery,
): Promise<RatesByCurrency> {
  const keys = currencies.map(currency => ({ currency, date }));
  return database.read(async connection => {
    const resolver = await loadRateResolver(
      connection,
      await selectDisplayCurrency(connection),
      keys,
    );
    return Object.fromEntries(
      keys.map(key => {
        const nearestRate = resolver.getNearestRate(key);
        const isManual = nearestRate?.date === date && nearestRate.isManual;
        return [key.currency, { ...resolver.getAppliedRate(key), isManual }];
      }),
    );
  });
}

export async function refreshRates(
  context: OperationContext,
  { currencies, date }: RatesQuery,
): Promise<RateUpdate> {
  const displayCurrency = await context.database.read(selectDisplayCurrency);
  return requestRates(
    context,
    displayCurrency,
    currencies.map(currency => ({ currency, date })),
  );
}

/** Requests every rate that the ledger lacks, and every provisional one that has expired. */
export async function resolvePendingRates(
  context: OperationContext,
): Promise<RateUpdate> {
  const { displayCurrency, keys } = await context.database.read(
    async connection => ({
      displayCurrency: await selectDisplayCurrency(connection),
      keys: [
        ...(await selectUnresolvedRateKeys(connection)),
        ...(await selectRevaluationRateKeys(connection)),
      ],
    }),
  );
  return requestRates(context, displayCurrency, keys);
}

/** The rate outranks the server's for its pair and date. */
export async function saveManualRate(
  context: OperationContext,
  input: ManualRateInput,
): Promise<void> {
  const { currency, date, rate } = parseInput(manualRateInputSchema, input);
  const fetchedAt = getCurrentTimestamp(context);
  await context.database.write(async connection => {
    const quote = await selectDisplayCurrency(connection);
    if (currency === quote) {
      throw new LedgerError(
        'invalidInput',
        `currency ${currency} is the display currency`,
      );
    }
    await upsertRates(connection, [
      {
        base: currency,
        quote,
        date,
        rate,
        rateDate: date,
        isProvisional: false,
        isManual: true,
        fetchedAt,
      },
    ]);
    await reconvertDependentAmounts(connection, { currency, date });
  });
}

/** The amounts that used the rate are pending until the server's arrives. */
export function deleteManualRate(
  { database }: OperationContext,
  key: RateKey,
): Promise<void> {
  return database.write(async connection => {
    await deleteManualRateRow(
      connection,
      key.currency,
      await selectDisplayCurrency(connection),
      key.date,
    );
    await reconvertDependentAmounts(connection, key);
  });
}
