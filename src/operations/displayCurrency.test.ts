import { createTestContext } from '../../dev/testing/createTestContext';
import {
  addExpense,
  addSnapshot,
  buildExpense,
  getTransaction,
} from '../../dev/testing/ledgerBuilders';
import {
  changeDisplayCurrency,
  listCurrenciesInUse,
  previewDisplayCurrency,
} from './displayCurrency';
import { resolvePendingRates } from './rates';
import { saveSettings } from './settings';
import { startApp } from './startApp';
import { getExclusions } from './transactionQueries';
import { addTransactions } from './transactions';

let context;
let api;

beforeEach(async () => {
  context = await createTestContext();
  ({ api } = context.services);
});

async function switchCurrency(currency) {
  await previewDisplayCurrency(context, currency);
  await changeDisplayCurrency(context, { currency });
}

test('EUR 80 at 0.85 is GBP 68, and EUR 80 again after switching back', async () => {
  api.setRate({ base: 'EUR', quote: 'GBP', rate: 0.85 });
  const { id } = await addExpense(context, { amountMinor: 8000 });

  await switchCurrency('GBP');
  expect(await getTransaction(context, id)).toMatchObject({
    convertedMinor: 6800,
    displayCurrency: 'GBP',
  });

  await switchCurrency('EUR');
  expect(await getTransaction(context, id)).toMatchObject({
    convertedMinor: 8000,
    displayCurrency: 'EUR',
  });
});

test('offline, the preview counts the pending and left-out entries', async () => {
  api.setRate({ base: 'EUR', quote: 'GBP', rate: 0.85 });
  await addExpense(context, { date: '2026-12-10' });
  await previewDisplayCurrency(context, 'GBP');
  await addExpense(context, { date: '2026-12-20' });
  await addSnapshot(context, '2026-12-01', [{}, {}]);
  api.setFailure('network');

  expect(await previewDisplayCurrency(context, 'GBP')).toMatchObject({
    entryCount: 4,
    pendingCount: 1,
    excludedCount: 2,
    failure: 'network',
  });
});

test('the preview changes no amount', async () => {
  api.setRate({ base: 'USD', quote: 'GBP', rate: 0.8 });
  const expense = await addExpense(context, { currency: 'USD' });

  await previewDisplayCurrency(context, 'GBP');

  expect(await getTransaction(context, expense.id)).toEqual(expense);
});

describe('an amount too large to convert', () => {
  beforeEach(async () => {
    api.setRate({ base: 'EUR', quote: 'IRR', rate: 1_500_000 });
    await addExpense(context, { amountMinor: 99_999_999_999_900 });
    await addExpense(context, { amountMinor: 100 });
  });

  test('is counted by the preview', async () => {
    expect(await previewDisplayCurrency(context, 'IRR')).toMatchObject({
      excludedCount: 1,
      tooLargeCount: 1,
    });
  });

  test('is left out after the switch', async () => {
    await switchCurrency('IRR');
    expect(await getExclusions(context, { transactions: {} })).toMatchObject({
      excludedCount: 1,
      tooLargeCount: 1,
    });
  });
});

test('a rate into the previous currency that arrives after the switch is not applied', async () => {
  api.setRate({ base: 'USD', quote: 'EUR', rate: 0.9 });
  const { id } = await addExpense(context, { currency: 'USD' });
  const resumeResponses = api.pauseResponses();
  const resolution = resolvePendingRates(context);

  await changeDisplayCurrency(context, { currency: 'GBP' });
  resumeResponses();
  await resolution;

  expect(await getTransaction(context, id)).toMatchObject({
    convertedMinor: null,
    displayCurrency: 'GBP',
  });
});

test('reports progress after each batch', async () => {
  await addTransactions(context, Array(2500).fill(buildExpense()));
  const onProgress = jest.fn();

  await changeDisplayCurrency(context, { currency: 'GBP', onProgress });

  expect(onProgress.mock.calls).toEqual([[0.8], [1]]);
});

test('the currency in the database outranks the stored setting', async () => {
  await saveSettings(context, { isOnboarded: true });
  await changeDisplayCurrency(context, { currency: 'GBP' });

  expect(await startApp(context.services)).toMatchObject({
    settings: { displayCurrency: 'GBP' },
  });
});

test('lists the display currency, then the most used', async () => {
  await addExpense(context, { currency: 'GBP' });
  await addSnapshot(context, '2026-12-01', [
    { currency: 'USD' },
    { currency: 'USD' },
  ]);

  expect(await listCurrenciesInUse(context)).toEqual(['EUR', 'USD', 'GBP']);
});
