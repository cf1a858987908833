import { createTestContext } from '../../dev/testing/createTestContext';
import {
  addExpense,
  listAllTransactions,
} from '../../dev/testing/ledgerBuilders';
import { resolvePendingRates } from './rates';
import { generateOccurrences, stopSeries } from './series';
import {
  deleteSeries,
  deleteTransaction,
  restoreTransactions,
  updateTransaction,
} from './transactions';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function launchOn(date) {
  context.services.clock.setNow(`${date}T12:00:00Z`);
  context = await createTestContext(context.services);
  return generateOccurrences(context);
}

async function listStoredDates() {
  return (await listAllTransactions(context)).map(({ date }) => date);
}

/** Monthly from 10 January, seen on 15 March. */
async function addMonthlySeries() {
  await launchOn('2027-03-15');
  await addExpense(context, {
    amountMinor: 4900,
    date: '2027-01-10',
    recurrence: 'monthly',
  });
  return listAllTransactions(context);
}

test('two launches across a clock change generate each weekly occurrence once', async () => {
  await launchOn('2027-03-21');
  await addExpense(context, { date: '2027-03-21', recurrence: 'weekly' });

  await launchOn('2027-04-04');
  await launchOn('2027-04-04');

  expect(await listStoredDates()).toEqual([
    '2027-03-21',
    '2027-03-28',
    '2027-04-04',
  ]);
});

test('concurrent runs generate an occurrence once', async () => {
  await addExpense(context, { date: '2026-12-25', recurrence: 'weekly' });
  context.services.clock.setNow('2027-01-01T12:00:00Z');

  await Promise.all([
    generateOccurrences(context),
    generateOccurrences(context),
  ]);

  expect(await listStoredDates()).toEqual(['2026-12-25', '2027-01-01']);
});

test('a series on the 31st returns to it after a launch in February', async () => {
  await addExpense(context, { date: '2027-01-31', recurrence: 'monthly' });

  await launchOn('2027-02-28');
  await launchOn('2027-03-31');

  expect(await listStoredDates()).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
  ]);
});

test('later occurrences carry the id of the first', async () => {
  const [january, february] = await addMonthlySeries();

  expect([january.parentId, february.parentId]).toEqual([null, january.id]);
});

test('each occurrence is converted at the rate of its own date', async () => {
  const { api } = context.services;
  api.setRate({ base: 'USD', quote: 'EUR', rate: 0.8 });
  api.setRate({
    base: 'USD',
    quote: 'EUR',
    rate: 0.9,
    startDate: '2026-12-01',
  });
  await addExpense(context, {
    amountMinor: 1000,
    currency: 'USD',
    date: '2026-11-05',
    recurrence: 'monthly',
  });

  await resolvePendingRates(context);

  expect(await listAllTransactions(context)).toMatchObject([
    { convertedMinor: 800 },
    { convertedMinor: 900 },
  ]);
});

test('a deleted or moved occurrence never comes back', async () => {
  const [, february, march] = await addMonthlySeries();
  await deleteTransaction(context, february.id);
  await updateTransaction(context, { ...march, date: '2027-03-12' });

  await launchOn('2027-03-20');

  expect(await listStoredDates()).toEqual(['2027-01-10', '2027-03-12']);
});

test('deleting only the first occurrence leaves the series running', async () => {
  const [january] = await addMonthlySeries();
  await deleteTransaction(context, january.id);

  await launchOn('2027-04-10');

  expect(await listStoredDates()).toEqual([
    '2027-02-10',
    '2027-03-10',
    '2027-04-10',
  ]);
});

test('the end date is the last day with an occurrence', async () => {
  await addExpense(context, {
    date: '2026-01-10',
    recurrence: 'monthly',
    recurrenceEnd: '2026-02-10',
  });

  expect(await listStoredDates()).toEqual(['2026-01-10', '2026-02-10']);
});

test('stopping keeps the history and adds no more', async () => {
  const [january] = await addMonthlySeries();
  await stopSeries(context, january.seriesId);

  await launchOn('2027-06-01');

  expect(await listStoredDates()).toEqual([
    '2027-01-10',
    '2027-02-10',
    '2027-03-10',
  ]);
});

test('a deleted series leaves no occurrence and adds none', async () => {
  const [january] = await addMonthlySeries();
  await deleteSeries(context, january.seriesId);

  await launchOn('2027-06-01');

  expect(await listStoredDates()).toEqual([]);
});

test('undo restores a deleted series as it was', async () => {
  const occurrences = await addMonthlySeries();
  const deleted = await deleteSeries(context, occurrences[0].seriesId);

  await restoreTransactions(context, deleted);

  expect(await listAllTransactions(context)).toEqual(occurrences);
});
