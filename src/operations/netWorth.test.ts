import { createTestContext } from '../../dev/testing/createTestContext';
import {
  addExpense,
  addIncome,
  addSnapshot,
  buildExpense,
} from '../../dev/testing/ledgerBuilders';
import {
  getCurrentNetWorth,
  getNetWorthOnDate,
  getTrajectory,
} from './netWorth';
import { addTransactions } from './transactions';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await addSnapshot(context, '2026-03-01', [{ amountMinor: 800_000 }]);
  await addIncome(context, { amountMinor: 300_000, date: '2026-03-05' });
  await addExpense(context, { amountMinor: 50_000, date: '2026-03-06' });
});

test('8,000 plus 3,000 minus 500 charts as 10,500 on 10 March', async () => {
  const { points } = await getTrajectory(context);

  expect(points[9]).toEqual({
    date: '2026-03-10',
    netWorthMinor: 1_050_000,
    pointType: 'estimate',
  });
});

test('the current estimate comes with the sum behind it', async () => {
  expect(await getCurrentNetWorth(context)).toMatchObject({
    date: '2026-12-25',
    netWorthMinor: 1_050_000,
    snapshot: { netWorthMinor: 800_000 },
    incomeMinor: 300_000,
    expenseMinor: 50_000,
  });
});

test('a transaction on the day of a snapshot does not move the estimate', async () => {
  await addExpense(context, { date: '2026-03-01' });

  expect(await getNetWorthOnDate(context, '2026-03-02')).toMatchObject({
    netWorthMinor: 800_000,
  });
});

test('there is no value before the first snapshot', async () => {
  expect(await getNetWorthOnDate(context, '2026-02-28')).toBeNull();
});

test('a snapshot saved in Tokyo is still current in Denver, where it is dated tomorrow', async () => {
  const { clock } = context.services;
  clock.setTimeZone('Asia/Tokyo');
  clock.setNow('2027-04-01T00:20:00+09:00');
  await addSnapshot(context, '2027-04-01', [{ amountMinor: 42 }]);

  clock.setTimeZone('America/Denver');

  expect(await getCurrentNetWorth(context)).toMatchObject({
    date: '2027-04-01',
    netWorthMinor: 42,
  });
});

test('a day’s total of 16 digits reaches the chart exactly', async () => {
  await addTransactions(context, [
    ...Array(20).fill(buildExpense({ amountMinor: 99_999_999_999_900 })),
    buildExpense({ amountMinor: 7 }),
  ]);

  const { points } = await getTrajectory(context);

  expect(points.at(-1).netWorthMinor).toBe(-1_999_999_998_948_007);
});
