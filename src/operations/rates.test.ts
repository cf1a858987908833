import { createTestContext } from '../../dev/testing/createTestContext';
import {
  addExpense,
  addSnapshot,
  buildExpense,
  getTransaction,
} from '../../dev/testing/ledgerBuilders';
import { getCurrentNetWorth } from './netWorth';
import { BATCH_SIZE, yieldToEventLoop } from './progress';
import {
  deleteManualRate,
  refreshRates,
  resolvePendingRates,
  saveManualRate,
} from './rates';
import { getTransactionTotals } from './transactionQueries';
import { addTransactions, updateTransaction } from './transactions';

const HOUR_MS = 3_600_000;

let context;
let api;

beforeEach(async () => {
  context = await createTestContext();
  ({ api } = context.services);
});

async function cacheRate(base, date, rate, isProvisional = false) {
  api.setRate({ base, quote: 'EUR', rate, isProvisional });
  await refreshRates(context, { currencies: [base], date });
}

describe('saving', () => {
  test('USD 10 at a cached rate of 0.9 is EUR 9', async () => {
    await cacheRate('USD', '2026-12-25', 0.9);

    expect(
      await addExpense(context, { amountMinor: 1000, currency: 'USD' }),
    ).toMatchObject({
      convertedMinor: 900,
      displayCurrency: 'EUR',
      rateUsed: '0.9',
      rateStatus: 'final',
    });
  });

  test('an entry without any rate is left out of the total', async () => {
    api.setFailure('network');
    await addExpense(context, { amountMinor: 2000 });
    const expense = await addExpense(context, {
      amountMinor: 45_000,
      currency: 'KRW',
    });

    expect(expense).toMatchObject({
      convertedMinor: null,
      rateStatus: 'missing',
    });
    expect(await getTransactionTotals(context, {})).toMatchObject({
      expenseMinor: 2000,
      excludedCount: 1,
    });
  });

  test('the nearest earlier rate counts, as pending', async () => {
    await cacheRate('USD', '2026-12-01', 0.7);
    await cacheRate('USD', '2026-12-10', 0.8);
    await cacheRate('USD', '2026-12-21', 0.9);

    expect(
      await addExpense(context, { currency: 'USD', date: '2026-12-20' }),
    ).toMatchObject({
      rateUsed: '0.8',
      rateDate: '2026-12-10',
      rateStatus: 'pending',
    });
  });
});

describe('resolvePendingRates', () => {
  test('repairs transactions and snapshot lines', async () => {
    await addSnapshot(context, '2026-12-01', [
      { amountMinor: 100_000, currency: 'USD' },
    ]);
    await addExpense(context, { amountMinor: 1000, currency: 'USD' });
    api.setRate({ base: 'USD', quote: 'EUR', rate: 0.9 });

    await resolvePendingRates(context);

    expect(await getCurrentNetWorth(context)).toMatchObject({
      netWorthMinor: 89_100,
      excludedCount: 0,
    });
  });

  test('repairs more amounts than one batch holds', async () => {
    const expense = buildExpense({ amountMinor: 1000, currency: 'USD' });
    await addTransactions(context, Array(BATCH_SIZE + 1).fill(expense));
    api.setRate({ base: 'USD', quote: 'EUR', rate: 0.9 });

    await resolvePendingRates(context);

    expect(await getTransactionTotals(context, {})).toMatchObject({
      excludedCount: 0,
    });
  });

  test.each(['network', 'timeout', 'server'])(
    'reports a %s failure',
    async failure => {
      await addExpense(context, { currency: 'GBP' });
      api.setFailure(failure);

      expect(await resolvePendingRates(context)).toEqual({
        hasChanges: false,
        failure,
      });
    },
  );

  test('makes no request for a ledger in one currency', async () => {
    await addSnapshot(context, '2026-11-01');
    await addSnapshot(context, '2026-12-01');
    await addExpense(context);

    await resolvePendingRates(context);

    expect(api.requests).toEqual([]);
  });

  test('makes one request per currency', async () => {
    await addExpense(context, {
      currency: 'USD',
      date: '2026-01-01',
      recurrence: 'weekly',
    });
    await addExpense(context, { currency: 'GBP' });

    await resolvePendingRates(context);

    expect(api.requests.map(({ query }) => query)).toEqual([
      { base: 'GBP', date: '2026-12-25' },
      {
        base: 'USD',
        quote: 'EUR',
        startDate: '2026-01-01',
        endDate: '2026-12-24',
      },
    ]);
  });

  test('splits a range that the server would refuse', async () => {
    await addExpense(context, { currency: 'USD', date: '1990-01-01' });
    await addExpense(context, { currency: 'USD', date: '2026-01-01' });

    await resolvePendingRates(context);

    expect(api.requests.map(({ path }) => path)).toEqual(['/fx', '/fx']);
  });

  test.each([
    [23, 900],
    [24, 950],
  ])(
    'after %i hours, USD 10 at a provisional 0.9 that became 0.95 is %i',
    async (hourCount, convertedMinor) => {
      await cacheRate('USD', '2026-12-25', 0.9, true);
      const { id } = await addExpense(context, {
        amountMinor: 1000,
        currency: 'USD',
      });
      api.setRate({ base: 'USD', quote: 'EUR', rate: 0.95 });
      context.services.clock.advanceBy(hourCount * HOUR_MS);

      await resolvePendingRates(context);

      expect(await getTransaction(context, id)).toMatchObject({
        convertedMinor,
      });
    },
  );

  test('never requests a final rate again', async () => {
    await cacheRate('USD', '2026-12-25', 0.9);
    await addExpense(context, { currency: 'USD' });
    context.services.clock.advanceBy(48 * HOUR_MS);

    await resolvePendingRates(context);

    expect(api.requests).toHaveLength(1);
  });
});

describe('a manual rate', () => {
  const key = { currency: 'USD', date: '2026-12-25' };

  test('reconverts an entry that had a final rate', async () => {
    await cacheRate('USD', '2026-12-25', 0.9);
    const { id } = await addExpense(context, { ...key, amountMinor: 1000 });

    await saveManualRate(context, { ...key, rate: '0.5' });

    expect(await getTransaction(context, id)).toMatchObject({
      convertedMinor: 500,
    });
  });

  test('outranks a server rate that was already requested', async () => {
    const { id } = await addExpense(context, key);
    api.setRate({ base: 'USD', quote: 'EUR', rate: 0.9 });
    const resumeResponses = api.pauseResponses();
    const resolution = resolvePendingRates(context);
    await yieldToEventLoop();

    await saveManualRate(context, { ...key, rate: '0.5' });
    resumeResponses();
    await resolution;

    expect(
      await updateTransaction(context, buildExpense({ id, ...key })),
    ).toMatchObject({ rateUsed: '0.5' });
  });

  test('gives way to the server rate once deleted', async () => {
    await saveManualRate(context, { ...key, rate: '0.5' });
    const { id } = await addExpense(context, key);
    api.setRate({ base: 'USD', quote: 'EUR', rate: 0.9 });

    await deleteManualRate(context, key);
    await resolvePendingRates(context);

    expect(await getTransaction(context, id)).toMatchObject({
      rateUsed: '0.9',
    });
  });

  test('may not be zero', async () => {
    await expect(
      saveManualRate(context, { ...key, rate: '0.0' }),
    ).rejects.toMatchObject({ code: 'invalidInput' });
  });
});
