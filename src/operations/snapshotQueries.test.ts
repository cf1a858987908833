import fc from 'fast-check';
import { createTestContext } from '../../dev/testing/createTestContext';
import {
  addExpense,
  addIncome,
  addSnapshot,
  buildExpense,
} from '../../dev/testing/ledgerBuilders';
import { resolvePendingRates, saveManualRate } from './rates';
import {
  getAllocation,
  getSnapshotDetail,
  getSnapshotTemplate,
  listSnapshotYears,
} from './snapshotQueries';
import { addTransactions } from './transactions';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function setDollarRate(date, rate) {
  return saveManualRate(context, { currency: 'USD', date, rate });
}

describe('listSnapshotYears', () => {
  test('gives each snapshot and year its change', async () => {
    await addSnapshot(context, '2025-06-01', [{ amountMinor: 100 }]);
    await addSnapshot(context, '2025-12-01', [{ amountMinor: 300 }]);
    await addSnapshot(context, '2026-02-01', [{ amountMinor: 250 }]);
    await addSnapshot(context, '2026-03-01', [{ amountMinor: 900 }]);

    expect(await listSnapshotYears(context)).toMatchObject([
      {
        year: 2026,
        changeMinor: 600,
        snapshots: [{ changeMinor: 650 }, { changeMinor: -50 }],
      },
      {
        year: 2025,
        changeMinor: 200,
        snapshots: [{ changeMinor: 200 }, { changeMinor: null }],
      },
    ]);
  });

  test('marks a snapshot with a missing rate incomplete, without a change', async () => {
    await addSnapshot(context, '2026-02-01');
    await addSnapshot(context, '2026-03-01', [
      { amountMinor: 500 },
      { currency: 'USD' },
    ]);

    const [{ snapshots }] = await listSnapshotYears(context);

    expect(snapshots[0]).toMatchObject({
      netWorthMinor: 500,
      isIncomplete: true,
      changeMinor: null,
    });
  });

  test('marks a snapshot incomplete when a later rate takes it beyond a safe integer', async () => {
    await addSnapshot(
      context,
      '2026-03-01',
      Array(2).fill({ amountMinor: 50_000_000_000_000, currency: 'USD' }),
    );
    await setDollarRate('2026-03-01', '100');

    const [{ snapshots }] = await listSnapshotYears(context);

    expect(snapshots[0]).toMatchObject({
      isIncomplete: true,
      excludedCount: 2,
    });
  });
});

test.each([
  ['2026-04-01', '2026-03-01'],
  ['2026-02-15', '2026-02-01'],
  ['2026-01-01', '2026-02-01'],
])(
  'a new snapshot on %s starts from the one of %s',
  async (date, expectedDate) => {
    await addSnapshot(context, '2026-02-01');
    await addSnapshot(context, '2026-03-01');

    expect(await getSnapshotTemplate(context, date)).toMatchObject({
      date: expectedDate,
    });
  },
);

describe('getSnapshotDetail', () => {
  test('compares lines by holding, whatever their labels', async () => {
    await addSnapshot(context, '2026-02-01', [
      { holdingId: 'fund', label: 'Old name', amountMinor: 100 },
      { label: 'Closed' },
    ]);
    const { id } = await addSnapshot(context, '2026-03-01', [
      { holdingId: 'fund', label: 'New name', amountMinor: 130 },
      { label: 'Old name' },
    ]);

    expect(await getSnapshotDetail(context, id)).toMatchObject({
      lines: [{ changeMinor: 30 }, { changeMinor: null }],
      removedLines: [{ label: 'Closed' }],
    });
  });

  test('splits the change into cash flow, exchange rates and the rest', async () => {
    await setDollarRate('2026-02-01', '0.9');
    await setDollarRate('2026-03-01', '0.8');
    await addSnapshot(context, '2026-02-01', [
      { amountMinor: 1000, currency: 'USD' },
    ]);
    await addIncome(context, { amountMinor: 7777, date: '2026-02-01' });
    await addIncome(context, { amountMinor: 300, date: '2026-03-01' });
    const { id } = await addSnapshot(context, '2026-03-01', [
      { amountMinor: 2000, currency: 'USD' },
    ]);

    expect(await getSnapshotDetail(context, id)).toMatchObject({
      changeMinor: 700,
      breakdown: {
        cashFlowMinor: 300,
        fxEffectMinor: -100,
        residualMinor: 500,
      },
    });
  });

  test('has no breakdown while a transaction in between lacks a rate', async () => {
    await addSnapshot(context, '2026-02-01');
    await addExpense(context, { currency: 'GBP', date: '2026-02-10' });
    const { id } = await addSnapshot(context, '2026-03-01');

    expect(await getSnapshotDetail(context, id)).toMatchObject({
      breakdown: null,
      breakdownExclusions: { currencies: ['GBP'] },
    });
  });

  test('revalues a currency that the later snapshot no longer holds', async () => {
    await setDollarRate('2026-02-01', '0.9');
    await addSnapshot(context, '2026-02-01', [
      { amountMinor: 1000, currency: 'USD' },
    ]);
    const { id } = await addSnapshot(context, '2026-03-01');
    context.services.api.setRate({ base: 'USD', quote: 'EUR', rate: 0.95 });

    await resolvePendingRates(context);

    expect(await getSnapshotDetail(context, id)).toMatchObject({
      breakdown: { fxEffectMinor: 50 },
    });
  });

  test('the three parts always sum to the change', async () => {
    const money = {
      amountMinor: fc.integer({ min: 1 }),
      currency: fc.constantFrom('EUR', 'USD'),
    };
    const snapshotArbitrary = fc.record({
      rate: fc
        .integer({ min: 1, max: 30_000 })
        .map(value => (value / 10_000).toFixed(4)),
      lines: fc.array(
        fc.record({
          ...money,
          categoryId: fc.constantFrom('asset-cash', 'liability-loans'),
        }),
        { minLength: 1 },
      ),
    });

    await fc.assert(
      fc.asyncProperty(
        snapshotArbitrary,
        snapshotArbitrary,
        fc.array(fc.record(money)),
        async (earlier, later, expenses) => {
          context = await createTestContext();
          await setDollarRate('2026-02-01', earlier.rate);
          await setDollarRate('2026-03-01', later.rate);
          await addTransactions(
            context,
            expenses.map(fields =>
              buildExpense({ ...fields, date: '2026-02-15' }),
            ),
          );
          const previous = await addSnapshot(
            context,
            '2026-02-01',
            earlier.lines,
          );
          const current = await addSnapshot(context, '2026-03-01', later.lines);

          const { breakdown } = await getSnapshotDetail(context, current.id);

          expect(
            breakdown.cashFlowMinor +
              breakdown.fxEffectMinor +
              breakdown.residualMinor,
          ).toBe(current.netWorthMinor - previous.netWorthMinor);
        },
      ),
      { numRuns: 40 },
    );
  });
});

test('the allocation gives each category its share and change', async () => {
  await addSnapshot(context, '2026-02-01', [{ amountMinor: 500 }]);
  await addSnapshot(context, '2026-03-01', [
    { categoryId: 'asset-cash', amountMinor: 250 },
    { amountMinor: 700 },
    { amountMinor: 50 },
    { categoryId: 'liability-loans', amountMinor: 80 },
  ]);

  expect(await getAllocation(context)).toMatchObject({
    assets: {
      totalMinor: 1000,
      categories: [
        {
          categoryId: 'asset-savings',
          totalMinor: 750,
          share: 0.75,
          changeMinor: 250,
        },
        {
          categoryId: 'asset-cash',
          totalMinor: 250,
          share: 0.25,
          changeMinor: 250,
        },
      ],
    },
    liabilities: { totalMinor: 80 },
  });
});
