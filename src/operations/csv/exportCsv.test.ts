import Papa from 'papaparse';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { exportText } from '../../../dev/testing/csvFiles';
import { saveManualRate } from '../rates';
import { saveSnapshot } from '../snapshots';
import { addTransactions } from '../transactions';

const EXPENSE = {
  type: 'expense',
  amountMinor: 1250,
  currency: 'EUR',
  categoryId: 'expense-groceries',
  date: '2026-12-01',
};

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function exportTransactions(changes, language = 'en') {
  await addTransactions(
    context,
    changes.map(change => ({ ...EXPENSE, ...change })),
  );
  return Papa.parse(await exportText(context, 'transactions', language), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

test('a transaction is exported with its conversion and recurrence', async () => {
  await saveManualRate(context, {
    currency: 'USD',
    date: '2026-12-01',
    rate: '0.9',
  });
  await addTransactions(context, [
    { ...EXPENSE, currency: 'USD', note: 'Veg box', recurrence: 'monthly' },
  ]);

  expect(await exportText(context, 'transactions')).toBe(
    '\ufeffdate,type,amount,currency,category,note,converted_amount,display_currency,rate,recurrence\r\n' +
      '2026-12-01,expense,12.50,USD,Groceries,Veg box,11.25,EUR,0.9,monthly\r\n',
  );
});

test('snapshots are exported oldest first, one row per line', async () => {
  const cash = {
    categoryId: 'asset-cash',
    label: 'Everyday',
    amountMinor: 309363,
    currency: 'EUR',
  };
  const loan = {
    categoryId: 'liability-loans',
    amountMinor: 50000,
    currency: 'EUR',
  };
  await saveSnapshot(context, {
    date: '2026-12-01',
    note: 'Bonus',
    lines: [loan, cash],
  });
  await saveSnapshot(context, { date: '2026-11-01', lines: [cash] });

  expect(await exportText(context, 'snapshots')).toBe(
    '\ufeffdate,kind,category,label,amount,currency,converted_amount,display_currency,rate,note\r\n' +
      '2026-11-01,asset,Cash,Everyday,3093.63,EUR,3093.63,EUR,1,\r\n' +
      '2026-12-01,liability,Loans,,500.00,EUR,500.00,EUR,1,Bonus\r\n' +
      '2026-12-01,asset,Cash,Everyday,3093.63,EUR,3093.63,EUR,1,Bonus\r\n',
  );
});

test('a missing rate leaves the converted amount and the rate blank', async () => {
  expect(
    await exportTransactions([{ amountMinor: 45000, currency: 'KRW' }]),
  ).toMatchObject([{ amount: '45000', converted_amount: '', rate: '' }]);
});

test('a note with a comma, quotes and a line break is one cell', async () => {
  expect(await exportTransactions([{ note: 'Chá,\n"verde"' }])).toMatchObject([
    { note: 'Chá,\n"verde"' },
  ]);
});

test.each([
  ['=2+3', "'=2+3"],
  ['+49 30 1234', "'+49 30 1234"],
  ['-5%', "'-5%"],
  ['@home', "'@home"],
  ['=A1\nsecond line', "'=A1\nsecond line"],
  ["'=2+3", "''=2+3"],
  ["'tis the season", "'tis the season"],
])('the note %j is exported as the text %j', async (note, expected) => {
  expect(await exportTransactions([{ note }])).toMatchObject([
    { note: expected },
  ]);
});

test('a preset category is named in the requested language', async () => {
  expect(await exportTransactions([{}], 'de')).toMatchObject([
    { category: 'Lebensmittel' },
  ]);
});

test('transactions stay in order across pages', async () => {
  const notes = Array.from({ length: 2500 }, (_, index) => `Note ${index}`);

  const rows = await exportTransactions(notes.map(note => ({ note })));

  expect(rows.map(row => row.note)).toEqual(notes);
});

test('export works while writes are blocked', async () => {
  await addTransactions(context, [EXPENSE]);
  context.database.setWritesBlocked(true);

  expect(await exportText(context, 'transactions')).toContain(
    '2026-12-01,expense,12.50',
  );
});

test('the next launch removes an exported file from the cache', async () => {
  await exportTransactions([{}]);

  await createTestContext(context.services);

  expect(context.services.fileSystem.getCachedFiles()).toEqual([]);
});
