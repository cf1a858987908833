import { createTestContext } from '../../dev/testing/createTestContext';
import { addExpense, addSnapshot } from '../../dev/testing/ledgerBuilders';
import { getPeriod } from '../domain/period';
import { getDashboardOverview, getPeriodOverview } from './overviews';

const DECEMBER = getPeriod('month', '2026-12-25');

test('the month’s totals run from its first day through today', async () => {
  const context = await createTestContext();
  await addExpense(context, { date: '2026-11-30', amountMinor: 100 });
  await addExpense(context, { date: '2026-12-01', amountMinor: 20 });
  await addExpense(context, { date: '2026-12-26', amountMinor: 3 });

  const { monthTotals } = await getDashboardOverview(context);

  expect(monthTotals.expenseMinor).toBe(20);
});

test('a write that starts during an overview is in none of its parts', async () => {
  const context = await createTestContext();
  await addSnapshot(context, '2026-12-01', [{ amountMinor: 5000 }]);

  const [overview] = await Promise.all([
    getDashboardOverview(context),
    addExpense(context),
  ]);

  expect(overview).toMatchObject({
    netWorth: { netWorthMinor: 5000 },
    monthTotals: { expenseMinor: 0 },
    recentTransactions: [],
  });
});

test('a period in progress is compared with as many days of the previous one', async () => {
  const context = await createTestContext();
  await addExpense(context, { date: '2026-11-25', amountMinor: 1000 });
  await addExpense(context, { date: '2026-11-26', amountMinor: 9000 });
  await addExpense(context, { date: '2026-12-10', amountMinor: 1250 });

  const overview = await getPeriodOverview(context, DECEMBER);

  expect(overview.expenseChangeRatio).toBe(0.25);
});

test('a period without earlier expenses has no comparison', async () => {
  const context = await createTestContext();
  await addExpense(context, { date: '2026-12-10' });

  const overview = await getPeriodOverview(context, DECEMBER);

  expect(overview.expenseChangeRatio).toBeNull();
});

test.each(['2026-11-12', '2026-12-12'])(
  'an expense without a rate on %s prevents the comparison',
  async date => {
    const context = await createTestContext();
    await addExpense(context, { date: '2026-11-10' });
    await addExpense(context, { date, currency: 'KRW' });

    const overview = await getPeriodOverview(context, DECEMBER);

    expect(overview.expenseChangeRatio).toBeNull();
  },
);
