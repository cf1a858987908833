import { createTestContext } from '../../../dev/testing/createTestContext';
import {
  planLines,
  SNAPSHOT_HEADER,
  TRANSACTION_HEADER,
} from '../../../dev/testing/csvFiles';
import { dumpTables } from '../../../dev/testing/databaseFaults';
import { saveCategory } from '../categories';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function listCategories(names) {
  const rows = names.map(name => `2024-01-31,expense,1,EUR,${name},`);
  const { entries } = await planLines(context, [TRANSACTION_HEADER, ...rows]);
  return entries.map(entry => entry.category);
}

test.each([
  ['commas', ['Date,Cash,Loans', '2024-01-31,1234.50,200']],
  [
    'semicolons and decimal commas',
    ['Datum;Cash;Loans', '31.01.2024;1.234,50;200'],
  ],
  ['tabs', ['Date\tCash\tLoans', 'Jan 31, 2024\t1,234.50\t200']],
  ['currency symbols', ['Date;Cash;Loans', '2024-01-31;1\u202f234,50 €;€200']],
  ['debts as negatives', ['Date,Cash,Loans', '2024-01-31,+1234.50,\u2212200']],
  [
    'debts in parentheses',
    ['Date,Cash,Loans', '2024-01-31,"1,234.50",(200.00)'],
  ],
  [
    'a byte-order mark and CRLF',
    ['\ufeffDate,Cash,Loans\r', '2024-01-31,1234.50,200\r', ''],
  ],
  ['headers in any case', ['DATE,cash,LOANS', '2024-01-31,1234.50,200']],
  [
    'empty rows and columns',
    ['', ',Date,Cash,,Loans,', ',,,,,', ',2024-01-31,1234.50,,200,'],
  ],
  [
    'a title with a date',
    [
      'Net worth, ours',
      'Date:;2024-02-01',
      'Date;Cash;Loans',
      '2024-01-31;1234.50;200',
    ],
  ],
  ['a delimiter hint', ['sep=;', 'Date;Cash;Loans', '2024-01-31;1234.50;200']],
  [
    'group names above an unnamed date column',
    [',Assets,Liabilities', ',Cash,Loans', '2024-01-31,1234.50,200'],
  ],
  [
    'month names beside the dates',
    ['Month,When,Cash,Loans', 'January,2024-01-31,1234.50,200'],
  ],
])('a spreadsheet with %s gives the same balances', async (_, lines) => {
  expect(await planLines(context, lines)).toMatchObject({
    problems: [],
    entries: [
      {
        date: '2024-01-31',
        category: { id: 'asset-cash' },
        amountMinor: 123450,
        currency: 'EUR',
      },
      {
        date: '2024-01-31',
        category: { id: 'liability-loans' },
        amountMinor: 20000,
        currency: 'EUR',
      },
    ],
  });
});

test('a list of transactions may have translated columns in any order', async () => {
  const { entries } = await planLines(context, [
    'Betrag;Währung;Datum;Kategorie;Art',
    '8,40;eur;31.01.2024;Reisen;Ausgabe',
  ]);

  expect(entries).toMatchObject([
    {
      date: '2024-01-31',
      category: { id: 'expense-travel' },
      amountMinor: 840,
      currency: 'EUR',
    },
  ]);
});

test.each([
  [',expense,1,EUR,Travel,', 'emptyDate'],
  ['2024-02-30,expense,1,EUR,Travel,', 'invalidDate'],
  ['2024-01-31,transfer,1,EUR,Travel,', 'invalidType'],
  ['2024-01-31,expense,,EUR,Travel,', 'emptyAmount'],
  ['2024-01-31,expense,#REF!,EUR,Travel,', 'invalidAmount'],
  ['2024-01-31,expense,0.00,EUR,Travel,', 'zeroAmount'],
  ['2024-01-31,expense,1.5,JPY,Travel,', 'tooManyDecimals'],
  ['2024-01-31,expense,99999999999.99,EUR,Travel,', 'tooManyDigits'],
  ['2024-01-31,expense,1,,Travel,', 'emptyCurrency'],
  ['2024-01-31,expense,1,BTC,Travel,', 'invalidCurrency'],
  ['2024-01-31,expense,$1,EUR,Travel,', 'currencyMismatch'],
  [`2024-01-31,expense,1,EUR,${'x'.repeat(41)},`, 'categoryTooLong'],
  ['2024-01-31,expense,1,EUR,Travel,Tea, green', 'extraCells'],
])('the row %j is reported with its line as %s', async (row, cause) => {
  expect(await planLines(context, [TRANSACTION_HEADER, '', row])).toMatchObject(
    {
      entries: [],
      problems: [{ lineNumber: 3, cause }],
    },
  );
});

test.each([
  ['2026-12-26,€1,2', 'futureDate'],
  ['2024-01-31,€1,3', 'duplicateDate'],
  ['2024-02-29,£1,2', 'currencyMismatch'],
  ['2024-02-29,1,234.50,', 'extraCells'],
])('the spreadsheet row %j is reported as %s', async (row, cause) => {
  const { problems } = await planLines(context, [
    'Date,Cash,Savings',
    '2024-01-31,€1,2',
    row,
  ]);

  expect(problems).toMatchObject([{ lineNumber: 3, cause }]);
});

describe("a spreadsheet's currency column", () => {
  const LINES = ['Date,Cash,Currency', '2024-01-31,1,USD', '2024-02-29,2,USD'];

  test('gives the balances their currency', async () => {
    expect(await planLines(context, LINES)).toMatchObject({
      entries: [{ currency: 'USD' }, { currency: 'USD' }],
    });
  });

  test('makes a row in another currency a bad row', async () => {
    expect(
      await planLines(context, [...LINES, '2024-03-31,3,GBP']),
    ).toMatchObject({
      problems: [{ lineNumber: 4, cause: 'currencyMismatch' }],
    });
  });
});

test('a snapshot with a bad row is left out whole', async () => {
  const plan = await planLines(context, [
    SNAPSHOT_HEADER,
    '2024-01-31,asset,Real estate,Flat,285000,EUR',
    '2024-01-31,liability,Mortgages,Flat,n/a,EUR',
  ]);

  expect(plan).toMatchObject({ entries: [], incompleteCount: 1 });
});

test('the snapshots around a line without a readable date are left out', async () => {
  const plan = await planLines(context, [
    SNAPSHOT_HEADER,
    '2024-01-31,asset,Cash,,1,EUR',
    '2024-02-30,liability,Loans,,9,EUR',
    '2024-02-29,asset,Cash,,2,EUR',
    '2024-03-31,asset,Cash,,3,EUR',
    'Total,,,,15,',
  ]);

  expect(plan).toMatchObject({
    entries: [{ date: '2024-03-31' }],
    incompleteCount: 2,
  });
});

test('a preset is recognized in every language and letter case', async () => {
  const categories = await listCategories([
    'groceries',
    'LEBENSMITTEL',
    'Alimentación',
    'Courses',
  ]);

  expect(categories.map(({ id }) => id)).toEqual(
    Array(4).fill('expense-groceries'),
  );
});

test("a custom category outranks a preset's name in another language", async () => {
  const { id } = await saveCategory(context, {
    kind: 'expense',
    name: 'Courses',
    icon: 'laptop',
    color: 'blue',
  });

  expect(await listCategories(['Courses'])).toMatchObject([{ id }]);
});

test('a transaction without a category goes to Other', async () => {
  expect(await listCategories([''])).toMatchObject([{ id: 'expense-other' }]);
});

test('a preview saves nothing', async () => {
  const tables = dumpTables(context.services);

  await listCategories(['Pets']);

  expect(dumpTables(context.services)).toEqual(tables);
});
