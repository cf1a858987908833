import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestContext } from '../../dev/testing/createTestContext';
import { addExpense } from '../../dev/testing/ledgerBuilders';
import { saveCategory } from '../operations/categories';
import { previewDisplayCurrency } from '../operations/displayCurrency';
import { useListCategoriesQuery } from './categoriesApi';
import { createStore } from './createStore';
import { useAppSelector } from './hooks';
import { selectSettings, updateSettings } from './settingsSlice';
import {
  useGetTransactionTotalsQuery,
  useListTransactionsInfiniteQuery,
} from './transactionsApi';

let context;
let store;

function Wrapper({ children }) {
  return <Provider store={store}>{children}</Provider>;
}

beforeEach(async () => {
  jest.useRealTimers();
  context = await createTestContext();
  jest.useFakeTimers();
  store = createStore(context, { settings: context.settings });
});

test('a setting that cannot be stored is reported and not applied', async () => {
  jest
    .spyOn(context.services.settingsStorage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  await expect(
    store.dispatch(updateSettings({ language: 'de' })).unwrap(),
  ).rejects.toMatchObject({ code: 'unexpected' });

  expect(selectSettings(store.getState()).language).toBe('en');
});

test('a preset keeps its name when a custom category has its name in the new language', async () => {
  await saveCategory(context, {
    kind: 'expense',
    name: 'courses',
    icon: 'laptop',
    color: 'blue',
  });
  const { result } = await renderHook(() => useListCategoriesQuery().data, {
    wrapper: Wrapper,
  });

  await act(() => store.dispatch(updateSettings({ language: 'fr' })));

  await waitFor(() =>
    expect(result.current.filter(({ name }) => name !== null)).toMatchObject([
      { id: 'expense-groceries', name: 'Groceries' },
      { name: 'courses' },
    ]),
  );
});

function useTotal() {
  return useGetTransactionTotalsQuery({}).data?.expenseMinor;
}

function useFirstRow() {
  return useListTransactionsInfiniteQuery({}).data?.pages[0].transactions[0]
    .convertedMinor;
}

test.each([
  ['a query', useTotal],
  ['an infinite query', useFirstRow],
])(
  '%s never shows an amount under the wrong currency',
  async (_name, useAmount) => {
    context.services.api.setRate({ base: 'EUR', quote: 'GBP', rate: 0.85 });
    await addExpense(context, { amountMinor: 8000 });
    await previewDisplayCurrency(context, 'GBP');
    const shownAmounts = new Set();
    await renderHook(
      () => {
        const amountMinor = useAmount();
        const { displayCurrency } = useAppSelector(selectSettings);
        if (amountMinor !== undefined) {
          shownAmounts.add(`${displayCurrency} ${amountMinor}`);
        }
      },
      { wrapper: Wrapper },
    );
    await waitFor(() => expect(shownAmounts).toContain('EUR 8000'));

    await act(async () => {
      store.dispatch(updateSettings({ displayCurrency: 'GBP' }));
    });
    await waitFor(() => expect(shownAmounts).toContain('GBP 6800'));

    expect([...shownAmounts]).toEqual(['EUR 8000', 'GBP 6800']);
  },
);
