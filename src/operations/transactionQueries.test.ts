import { createTestContext } from '../../dev/testing/createTestContext';
import {
  addExpense,
  addIncome,
  addSnapshot,
  buildExpense,
  listAllTransactions,
} from '../../dev/testing/ledgerBuilders';
import { getPeriod } from '../domain/period';
import { groupPagesByDay } from '../domain/transaction';
import {
  getExclusions,
  getPeriodTotals,
  getTransactionPage,
  getTransactionTotals,
  listPeriodCashFlows,
  listRecentTransactions,
  listUpcomingTransactions,
} from './transactionQueries';
import { addTransactions } from './transactions';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function listNotes(filter) {
  const { transactions } = await getTransactionPage(context, { filter });
  return transactions.map(({ note }) => note);
}

describe('paging 40 expenses of 1.00 on each of two days', () => {
  beforeEach(() =>
    addTransactions(
      context,
      ['2026-12-01', '2026-12-02'].flatMap(date =>
        Array(40).fill(buildExpense({ date, amountMinor: 100 })),
      ),
    ),
  );

  test('the total of a day includes its rows on the next page', async () => {
    const { dayTotals } = await getTransactionPage(context);

    expect(dayTotals[1]).toEqual({
      date: '2026-12-01',
      netMinor: -4000,
      excludedCount: 0,
    });
  });

  test('the pages hold every row once, newest first', async () => {
    const firstPage = await getTransactionPage(context);
    const lastPage = await getTransactionPage(context, {
      cursor: firstPage.nextCursor,
    });

    const days = groupPagesByDay([firstPage, lastPage]);

    expect(days.flatMap(day => day.transactions)).toEqual(
      (await listAllTransactions(context)).reverse(),
    );
  });

  test('the last page has no cursor', async () => {
    const { nextCursor: cursor } = await getTransactionPage(context);
    expect(await getTransactionPage(context, { cursor })).toMatchObject({
      nextCursor: null,
    });
  });
});

describe('filters', () => {
  beforeEach(async () => {
    await addIncome(context, {
      note: 'Salary',
      amountMinor: 9000,
      date: '2026-11-30',
    });
    await addExpense(context, {
      note: 'ÄRZTIN',
      amountMinor: 3000,
      date: '2026-12-01',
      categoryId: 'expense-health',
    });
    await addExpense(context, {
      note: '50% off',
      amountMinor: 600,
      date: '2026-12-02',
      categoryId: 'expense-shopping',
    });
    await addExpense(context, {
      note: 'Straße_1',
      amountMinor: 400,
      date: '2026-12-02',
    });
  });

  test.each([
    [{ type: 'income' }, ['Salary']],
    [
      { categoryIds: ['expense-health', 'expense-shopping'] },
      ['50% off', 'ÄRZTIN'],
    ],
    [{ startDate: '2026-12-01', endDate: '2026-12-01' }, ['ÄRZTIN']],
    [{ searchText: ' ärzt ' }, ['ÄRZTIN']],
    [{ searchText: 'STRASSE' }, ['Straße_1']],
    [{ searchText: '%' }, ['50% off']],
    [{ searchText: '_' }, ['Straße_1']],
    [{ searchText: 'salary', type: 'expense' }, []],
  ])('%j matches %j', async (filter, expected) => {
    expect(await listNotes(filter)).toEqual(expected);
  });

  test('a day total covers only what matches', async () => {
    expect(
      await getTransactionPage(context, { filter: { searchText: 'off' } }),
    ).toMatchObject({ dayTotals: [{ netMinor: -600 }] });
  });

  test('totals what matches', async () => {
    expect(
      await getTransactionTotals(context, { endDate: '2026-12-01' }),
    ).toEqual({
      incomeMinor: 9000,
      expenseMinor: 3000,
      netMinor: 6000,
      transactionCount: 2,
      excludedCount: 0,
    });
  });

  test('ranks the categories of a period', async () => {
    const totals = await getPeriodTotals(
      context,
      getPeriod('month', '2026-12-25'),
    );

    expect(totals.expenseCategories).toMatchObject([
      { categoryId: 'expense-health', totalMinor: 3000, share: 0.75 },
      { categoryId: 'expense-shopping', totalMinor: 600, share: 0.15 },
      { categoryId: 'expense-other', totalMinor: 400, share: 0.1 },
    ]);
  });

  test('lists income against expenses for each period, empty ones included', async () => {
    expect(
      await listPeriodCashFlows(context, {
        lastPeriod: getPeriod('month', '2026-12-25'),
        periodCount: 3,
      }),
    ).toMatchObject([
      { incomeMinor: 0, expenseMinor: 0 },
      { incomeMinor: 9000, expenseMinor: 0 },
      { incomeMinor: 0, expenseMinor: 4000 },
    ]);
  });
});

describe('a transaction dated tomorrow', () => {
  beforeEach(() =>
    addExpense(context, { note: 'Rent', amountMinor: 500, date: '2026-12-26' }),
  );

  test('is listed only as upcoming', async () => {
    expect(await listUpcomingTransactions(context, {})).toMatchObject([
      { note: 'Rent' },
    ]);
    expect(await listNotes({})).toEqual([]);
    expect(await listRecentTransactions(context, 5)).toEqual([]);
  });

  test.each([
    ['2026-12-25', 0],
    ['2026-12-26', 500],
  ])('on %s makes the total %i', async (today, expenseMinor) => {
    context.services.clock.setNow(`${today}T12:00:00Z`);

    expect(
      await getPeriodTotals(context, getPeriod('month', today)),
    ).toMatchObject({ expenseMinor });
  });
});

describe('getExclusions', () => {
  beforeEach(async () => {
    await addExpense(context, { currency: 'GBP', date: '2026-12-20' });
    await addSnapshot(context, '2026-11-01', [{ currency: 'USD' }]);
  });

  test('names an expense saved with no rate', async () => {
    expect(await getExclusions(context, { transactions: {} })).toEqual({
      excludedCount: 1,
      currencies: ['GBP'],
      tooLargeCount: 0,
      missingRates: [{ currency: 'GBP', date: '2026-12-20' }],
    });
  });

  test.each([
    [{ transactions: {}, snapshots: {} }, ['GBP', 'USD']],
    [{ transactions: { endDate: '2026-11-30' } }, []],
    [{ snapshots: { startDate: '2026-12-01' } }, []],
    [{ snapshots: { categoryId: 'asset-savings' } }, ['USD']],
    [{ snapshots: { categoryId: 'asset-cash' } }, []],
  ])('scope %j lacks %j', async (scope, currencies) => {
    expect(await getExclusions(context, scope)).toMatchObject({ currencies });
  });
});

describe('expenses that sum beyond a safe integer', () => {
  beforeEach(() =>
    addTransactions(
      context,
      Array(91).fill(buildExpense({ amountMinor: 99_999_999_999_900 })),
    ),
  );

  test('give an error instead of a rounded total', async () => {
    await expect(getTransactionTotals(context, {})).rejects.toMatchObject({
      code: 'totalOutOfRange',
    });
  });

  test('are still listed, without a day total', async () => {
    expect(await getTransactionPage(context)).toMatchObject({
      dayTotals: [{ netMinor: null }],
    });
  });
});
