import { createTestContext } from '../../dev/testing/createTestContext';
import {
  addExpense,
  buildExpense,
  getTransaction,
  listAllTransactions,
} from '../../dev/testing/ledgerBuilders';
import { getCurrentDate } from './context';
import { createId } from './createId';
import { changeDisplayCurrency } from './displayCurrency';
import { BATCH_SIZE } from './progress';
import {
  addTransactions,
  deleteTransaction,
  restoreTransactions,
  updateTransaction,
} from './transactions';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

test('a transaction saved on 1 April in Tokyo stays on 1 April in Denver', async () => {
  const { clock } = context.services;
  clock.setTimeZone('Asia/Tokyo');
  clock.setNow('2027-04-01T00:20:00+09:00');
  const { id } = await addExpense(context, { date: getCurrentDate(context) });

  clock.setTimeZone('America/Denver');
  const reopenedContext = await createTestContext(context.services);

  expect(await getTransaction(reopenedContext, id)).toMatchObject({
    date: '2027-04-01',
  });
});

test('saving twice with one id adds one transaction', async () => {
  const id = createId();

  await Promise.all([addExpense(context, { id }), addExpense(context, { id })]);

  expect(await listAllTransactions(context)).toHaveLength(1);
});

test.each([
  { amountMinor: 0 },
  { amountMinor: -100 },
  { amountMinor: 1.5 },
  { amountMinor: 9_999_999_999_999 },
  { currency: 'XXX' },
  { date: '2027-02-30' },
  { categoryId: 'income-salary' },
  { categoryId: 'unknown' },
  { date: '2026-12-25', recurrence: 'weekly', recurrenceEnd: '2026-12-24' },
])('refuses an expense with %j', async fields => {
  await expect(addExpense(context, fields)).rejects.toMatchObject({
    code: 'invalidInput',
  });
});

test('an invalid input in a later batch saves none of the inputs', async () => {
  const inputs = [
    ...Array(BATCH_SIZE).fill(buildExpense()),
    buildExpense({ amountMinor: 0 }),
  ];

  await expect(addTransactions(context, inputs)).rejects.toThrow('amountMinor');

  expect(await listAllTransactions(context)).toEqual([]);
});

test('a note that looks like SQL stays text', async () => {
  const note = "'); DROP TABLE transactions; -- ?";

  expect(await addExpense(context, { note })).toMatchObject({ note });
});

test('an edit keeps the source and creation time', async () => {
  const { id } = await addExpense(context, { source: 'voice' });
  context.services.clock.advanceBy(60_000);

  expect(
    await updateTransaction(context, buildExpense({ id, amountMinor: 700 })),
  ).toMatchObject({
    convertedMinor: 700,
    source: 'voice',
    createdAt: '2026-12-25T12:00:00.000Z',
  });
});

test('undo returns a deleted transaction to its position', async () => {
  const expenses = [
    await addExpense(context),
    await addExpense(context),
    await addExpense(context),
  ];
  const deleted = await deleteTransaction(context, expenses[1].id);

  await restoreTransactions(context, deleted);

  expect(await listAllTransactions(context)).toEqual(expenses);
});

test('undo converts into the display currency of that moment', async () => {
  const { id } = await addExpense(context, {
    amountMinor: 500,
    currency: 'GBP',
  });
  const deleted = await deleteTransaction(context, id);
  await changeDisplayCurrency(context, { currency: 'GBP' });

  await restoreTransactions(context, deleted);

  expect(await getTransaction(context, id)).toMatchObject({
    convertedMinor: 500,
  });
});
