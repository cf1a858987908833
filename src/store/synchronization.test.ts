import { createTestContext } from '../../dev/testing/createTestContext';
import { addExpense, buildExpense } from '../../dev/testing/ledgerBuilders';
import { createStore } from './createStore';
import { ratesApi } from './ratesApi';
import { selectIsClientUnsupported, selectToday } from './sessionSlice';
import { startSynchronization } from './synchronization';
import { transactionsApi } from './transactionsApi';

const { endpoints } = transactionsApi;

let context;
let services;
let store;
let stopSynchronization;

beforeEach(async () => {
  context = await createTestContext();
  ({ services } = context);
  services.api.setRate({ base: 'USD', quote: 'EUR', rate: 0.9 });
  jest.useFakeTimers();
  store = createStore(context, { settings: context.settings });
});

afterEach(() => {
  stopSynchronization();
  jest.useRealTimers();
});

function waitUntilIdle() {
  return jest.advanceTimersByTimeAsync(100);
}

async function launchApp() {
  store.dispatch(endpoints.getTransactionTotals.initiate({}));
  stopSynchronization = startSynchronization(store, context);
  await waitUntilIdle();
}

function selectTotals() {
  return endpoints.getTransactionTotals.select({})(store.getState());
}

async function saveDollarExpense() {
  await store
    .dispatch(
      endpoints.addTransaction.initiate(
        buildExpense({ amountMinor: 1000, currency: 'USD' }),
      ),
    )
    .unwrap();
  await waitUntilIdle();
}

test('a launch generates and converts what became due', async () => {
  await addExpense(context, {
    amountMinor: 1000,
    currency: 'USD',
    recurrence: 'weekly',
  });
  services.clock.setNow('2027-01-01T12:00:00Z');

  await launchApp();

  expect(selectTotals().data.expenseMinor).toBe(1800);
});

test('a rate resolves after saving', async () => {
  await launchApp();

  await saveDollarExpense();

  expect(selectTotals().data.expenseMinor).toBe(900);
});

test('a saved entry shows while rate requests are in flight', async () => {
  await launchApp();
  services.api.pauseResponses();
  store.dispatch(
    ratesApi.endpoints.refreshRates.initiate({
      currencies: ['USD'],
      date: '2026-12-25',
    }),
  );

  await saveDollarExpense();

  expect(selectTotals().data).toMatchObject({
    transactionCount: 1,
    excludedCount: 1,
  });
});

test('a rate that arrives after its form has closed updates the totals', async () => {
  await launchApp();
  services.api.setFailure('network');
  await saveDollarExpense();
  services.api.setFailure(null);
  const resumeResponses = services.api.pauseResponses();
  const request = store.dispatch(
    ratesApi.endpoints.refreshRates.initiate({
      currencies: ['USD'],
      date: '2026-12-25',
    }),
  );
  await waitUntilIdle();
  request.unsubscribe();
  await waitUntilIdle();

  resumeResponses();
  await waitUntilIdle();

  expect(selectTotals().data.expenseMinor).toBe(900);
});

test.each([
  ['reconnect', () => services.networkStatus.emit(true)],
  ['resume', () => services.appState.emit('active')],
])('a missing rate resolves on %s', async (_name, emitEvent) => {
  services.api.setFailure('network');
  await launchApp();
  await saveDollarExpense();
  services.api.setFailure(null);

  emitEvent();
  await waitUntilIdle();

  expect(selectTotals().data.expenseMinor).toBe(900);
});

test('midnight advances today and its totals', async () => {
  await addExpense(context, { amountMinor: 500, date: '2026-12-26' });
  services.clock.setNow('2026-12-25T23:59:50+01:00');
  await launchApp();

  services.clock.advanceBy(10_000);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectToday(store.getState())).toBe('2026-12-26');
  expect(selectTotals().data.expenseMinor).toBe(500);
});

test('a resume that changes nothing runs no query again', async () => {
  await launchApp();
  const { requestId } = selectTotals();

  services.appState.emit('active');
  await waitUntilIdle();

  expect(selectTotals().requestId).toBe(requestId);
});

describe('a 426', () => {
  beforeEach(async () => {
    services.api.setFailure('unsupportedClient');
    await launchApp();
    await saveDollarExpense();
  });

  test('reaches the store', () => {
    expect(selectIsClientUnsupported(store.getState())).toBe(true);
  });

  test('gives the next mutation a typed error', async () => {
    await expect(saveDollarExpense()).rejects.toMatchObject({
      name: 'OperationError',
      code: 'writesBlocked',
    });
  });

  test('is cleared on resume once the server accepts the version', async () => {
    services.api.setFailure(null);

    services.appState.emit('active');
    await waitUntilIdle();

    expect(selectIsClientUnsupported(store.getState())).toBe(false);
  });
});
