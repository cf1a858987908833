import fc from 'fast-check';
import { createTestContext } from '../../dev/testing/createTestContext';
import {
  addExpense,
  listAllTransactions,
} from '../../dev/testing/ledgerBuilders';
import { MAX_DATE, MIN_DATE } from '../domain/calendarDate';
import { changeDisplayCurrency } from '../operations/displayCurrency';
import { saveManualRate } from '../operations/rates';
import {
  deleteSeries,
  deleteTransaction,
  updateTransaction,
} from '../operations/transactions';
import { selectDailyCashFlows } from './transactionTotalsRepository';

const WRITES = {
  add: (context, fields) => addExpense(context, fields),
  addSeries: (context, fields) =>
    addExpense(context, { ...fields, recurrence: 'weekly' }),
  update: (context, fields, target) =>
    target && updateTransaction(context, { ...fields, id: target.id }),
  delete: (context, _fields, target) =>
    target && deleteTransaction(context, target.id),
  deleteSeries: (context, _fields, target) =>
    target?.seriesId && deleteSeries(context, target.seriesId),
  enterRate: (context, { date }) =>
    saveManualRate(context, { currency: 'USD', date, rate: '0.9' }),
  changeCurrency: (context, { currency }) =>
    changeDisplayCurrency(context, {
      currency: currency === 'EUR' ? 'EUR' : 'GBP',
    }),
};

const writeArbitrary = fc.record({
  writeName: fc.constantFrom(...Object.keys(WRITES)),
  targetIndex: fc.nat(),
  type: fc.constantFrom('income', 'expense'),
  amountMinor: fc.integer({ min: 1, max: 100_000 }),
  currency: fc.constantFrom('EUR', 'USD'),
  date: fc.constantFrom('2026-12-04', '2026-12-11', '2026-12-12'),
});

function sumByDate(rows) {
  const totals = {};
  for (const { date, cashFlowMinor } of rows) {
    totals[date] = (totals[date] ?? 0) + cashFlowMinor;
  }
  return Object.entries(totals).filter(([, totalMinor]) => totalMinor !== 0);
}

test('the stored daily cash flows equal the sums of the transactions after any writes', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(writeArbitrary, { minLength: 5, maxLength: 15 }),
      async writes => {
        const context = await createTestContext();
        for (const { writeName, targetIndex, ...fields } of writes) {
          const targets = await listAllTransactions(context);
          await WRITES[writeName](
            context,
            { ...fields, categoryId: `${fields.type}-other` },
            targets[targetIndex % targets.length],
          );
        }

        const storedCashFlows = await context.database.read(connection =>
          selectDailyCashFlows(connection, {
            startDate: MIN_DATE,
            endDate: MAX_DATE,
          }),
        );

        const expectedCashFlows = (await listAllTransactions(context)).map(
          ({ date, type, convertedMinor }) => ({
            date,
            cashFlowMinor: (type === 'income' ? 1 : -1) * (convertedMinor ?? 0),
          }),
        );
        expect(sumByDate(storedCashFlows)).toEqual(
          sumByDate(expectedCashFlows),
        );
      },
    ),
    { numRuns: 40 },
  );
});
