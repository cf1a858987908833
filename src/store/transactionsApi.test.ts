import { createTestContext } from '../../dev/testing/createTestContext';
import { buildExpense } from '../../dev/testing/ledgerBuilders';
import { addTransactions } from '../operations/transactions';
import { createStore } from './createStore';
import { transactionsApi } from './transactionsApi';

const { endpoints } = transactionsApi;

afterEach(() => jest.useRealTimers());

test('a deletion that commits while the pages are refetching still leaves the list', async () => {
  const context = await createTestContext();
  await addTransactions(context, Array(400).fill(buildExpense()));
  jest.useFakeTimers();
  const store = createStore(context, { settings: context.settings });
  const { data } = await store.dispatch(
    endpoints.listTransactions.initiate({}),
  );
  for (let pageIndex = 1; pageIndex < 8; pageIndex += 1) {
    await store.dispatch(
      endpoints.listTransactions.initiate({}, { direction: 'forward' }),
    );
  }
  const [first, second, third] = data.pages[0].transactions;

  await store.dispatch(endpoints.deleteTransaction.initiate(first.id));
  await store.dispatch(endpoints.deleteTransaction.initiate(second.id));
  await jest.advanceTimersByTimeAsync(100);

  const { pages } = endpoints.listTransactions.select({})(
    store.getState(),
  ).data;
  expect(pages[0].transactions[0].id).toBe(third.id);
});
