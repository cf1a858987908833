import { createTestContext } from '../../dev/testing/createTestContext';
import {
  addExpense,
  listAllTransactions,
} from '../../dev/testing/ledgerBuilders';
import { generateOccurrences } from './series';
import { deleteTransaction, updateTransaction } from './transactions';

let context;
let january;
let february;
let march;

beforeEach(async () => {
  context = await createTestContext();
  context.services.clock.setNow('2027-03-15T12:00:00Z');
  await addExpense(context, {
    amountMinor: 49,
    date: '2027-01-10',
    recurrence: 'monthly',
  });
  [january, february, march] = await listAllTransactions(context);
});

function editFuture(occurrence, changes) {
  return updateTransaction(context, {
    ...occurrence,
    ...changes,
    scope: 'future',
  });
}

/** Each occurrence as `MM-DD amountMinor`, after a launch on 30 April. */
async function listThroughApril() {
  context.services.clock.setNow('2027-04-30T12:00:00Z');
  await generateOccurrences(context);
  const transactions = await listAllTransactions(context);
  return transactions.map(
    ({ date, amountMinor }) => `${date.slice(5)} ${amountMinor}`,
  );
}

test('editing only the first occurrence changes no other', async () => {
  await updateTransaction(context, { ...january, amountMinor: 55 });

  expect(await listThroughApril()).toEqual([
    '01-10 55',
    '02-10 49',
    '03-10 49',
    '04-10 49',
  ]);
});

describe('editing this and future occurrences', () => {
  test('applies a new amount from that occurrence on', async () => {
    await editFuture(february, { amountMinor: 55 });

    expect(await listThroughApril()).toEqual([
      '01-10 49',
      '02-10 55',
      '03-10 55',
      '04-10 55',
    ]);
  });

  test.each([
    ['note', { note: 'Gym' }],
    ['end date', { recurrenceEnd: '2027-12-31' }],
  ])(
    'keeps a later price rise when only the %s changes',
    async (_name, changes) => {
      await editFuture(march, { amountMinor: 55 });
      await editFuture(january, changes);
      expect(await listThroughApril()).toEqual([
        '01-10 49',
        '02-10 49',
        '03-10 55',
        '04-10 55',
      ]);
    },
  );

  test('does not repeat a one-time amount when only the end date changes', async () => {
    const discounted = await updateTransaction(context, {
      ...february,
      amountMinor: 20,
    });
    await editFuture(discounted, { recurrenceEnd: '2027-12-31' });
    expect(await listThroughApril()).toEqual([
      '01-10 49',
      '02-10 20',
      '03-10 49',
      '04-10 49',
    ]);
  });

  test('applies a new amount together with its currency', async () => {
    await updateTransaction(context, { ...march, currency: 'JPY' });
    await editFuture(february, { amountMinor: 55 });
    expect((await listAllTransactions(context))[2]).toMatchObject({
      amountMinor: 55,
      currency: 'EUR',
    });
  });

  test('keeps the last occurrence when a new day would put it after the end date', async () => {
    const first = await editFuture(january, { recurrenceEnd: '2027-03-10' });
    await editFuture(first, { date: '2027-01-12' });
    expect(await listThroughApril()).toEqual([
      '01-12 49',
      '02-12 49',
      '03-12 49',
    ]);
  });

  test('adds no occurrence when a new day would fit one more before the end date', async () => {
    const first = await editFuture(january, { recurrenceEnd: '2027-03-09' });
    await editFuture(first, { date: '2027-01-05' });
    expect(await listThroughApril()).toEqual(['01-05 49', '02-05 49']);
  });

  test('moves the schedule to a new day', async () => {
    await editFuture(february, { date: '2027-02-05' });

    expect(await listThroughApril()).toEqual([
      '01-10 49',
      '02-05 49',
      '03-05 49',
      '04-05 49',
    ]);
  });

  test('does not bring back a deleted occurrence on the new day', async () => {
    await deleteTransaction(context, march.id);

    await editFuture(january, { date: '2027-01-12' });

    expect(await listThroughApril()).toEqual([
      '01-12 49',
      '02-12 49',
      '04-12 49',
    ]);
  });

  test('leaves a moved occurrence on its date', async () => {
    await updateTransaction(context, { ...march, date: '2027-03-01' });

    await editFuture(february, { date: '2027-02-12' });

    expect(await listThroughApril()).toEqual([
      '01-10 49',
      '02-12 49',
      '03-01 49',
      '04-12 49',
    ]);
  });

  test('switches to a new recurrence', async () => {
    await editFuture(february, {
      recurrence: 'weekly',
      recurrenceEnd: '2027-02-24',
    });

    expect(await listThroughApril()).toEqual([
      '01-10 49',
      '02-10 49',
      '02-17 49',
      '02-24 49',
    ]);
  });

  test('ends the series when the recurrence is removed', async () => {
    await editFuture(february, { recurrence: 'none' });

    expect(await listThroughApril()).toEqual(['01-10 49', '02-10 49']);
  });

  test('removes the occurrences after a new end date', async () => {
    await editFuture(january, { recurrenceEnd: '2027-02-28' });

    expect(await listThroughApril()).toEqual(['01-10 49', '02-10 49']);
  });

  test('refills the schedule when a mistaken end date is cleared', async () => {
    await editFuture(january, { recurrenceEnd: '2027-01-31' });

    await editFuture(january, { recurrenceEnd: null });

    expect(await listThroughApril()).toEqual([
      '01-10 49',
      '02-10 49',
      '03-10 49',
      '04-10 49',
    ]);
  });
});

test('an ordinary transaction starts a series when given a recurrence', async () => {
  const ordinary = await editFuture(january, { recurrence: 'none' });

  await updateTransaction(context, {
    ...ordinary,
    date: '2027-03-01',
    recurrence: 'monthly',
  });

  expect(await listThroughApril()).toEqual(['03-01 49', '04-01 49']);
});
