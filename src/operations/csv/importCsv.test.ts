import { createTestContext } from '../../../dev/testing/createTestContext';
import {
  importLines,
  planLines,
  SNAPSHOT_HEADER,
  TRANSACTION_HEADER,
} from '../../../dev/testing/csvFiles';
import {
  dumpTables,
  injectDatabaseFault,
} from '../../../dev/testing/databaseFaults';
import {
  addExpense,
  addSnapshot,
  listAllTransactions,
} from '../../../dev/testing/ledgerBuilders';
import { selectSnapshotOnOrBefore } from '../../database/snapshotRepository';
import { listCategories } from '../categories';
import { importCsv } from './importCsv';

const COFFEE_ROW = '2026-03-02,expense,3.50,EUR,Other,Coffee';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function getSnapshot(date) {
  return context.database.read(connection =>
    selectSnapshotOnOrBefore(connection, date),
  );
}

async function listHoldingIds(date) {
  return (await getSnapshot(date)).lines.map(line => line.holdingId);
}

test('two equal purchases in one file both count', async () => {
  await importLines(context, [TRANSACTION_HEADER, COFFEE_ROW, COFFEE_ROW]);

  expect(await listAllTransactions(context)).toHaveLength(2);
});

test('a stored purchase accounts for only one of two equal rows', async () => {
  await importLines(context, [TRANSACTION_HEADER, COFFEE_ROW]);

  expect(
    await planLines(context, [TRANSACTION_HEADER, COFFEE_ROW, COFFEE_ROW]),
  ).toMatchObject({ recordCount: 1, duplicateCount: 1 });
});

test.each([
  [
    'transactions',
    [
      TRANSACTION_HEADER,
      COFFEE_ROW,
      COFFEE_ROW,
      '2026-03-03,expense,9,USD,Pets,',
    ],
  ],
  ['snapshots', [SNAPSHOT_HEADER, '2026-03-01,asset,Vehicles,Car,9000,EUR']],
  ['a spreadsheet', ['Date,Checking,Visa', '2026-03-01,-20,300']],
])('importing %s twice adds nothing', async (_, lines) => {
  await importLines(context, lines);
  const tables = dumpTables(context.services);

  await importLines(context, lines);

  expect(dumpTables(context.services)).toEqual(tables);
});

test('a transaction stored after the preview is not added again', async () => {
  const plan = await planLines(context, [TRANSACTION_HEADER, COFFEE_ROW]);
  await addExpense(context, {
    date: '2026-03-02',
    amountMinor: 350,
    note: 'Coffee',
  });

  await importCsv(context, { plan, language: 'en' });

  expect(await listAllTransactions(context)).toHaveLength(1);
});

test('a stored snapshot with other balances is kept', async () => {
  await addSnapshot(context, '2026-03-01');

  expect(await planLines(context, ['Date,Cash', '2026-03-01,5'])).toMatchObject(
    { entries: [], conflictCount: 1, duplicateCount: 0 },
  );
});

test('an unknown name becomes one custom category per kind', async () => {
  await importLines(context, [
    TRANSACTION_HEADER,
    '2026-03-01,expense,1,EUR,Pets,',
    '2026-03-02,expense,1,EUR,PETS,',
    '2026-03-03,income,1,EUR,Pets,',
  ]);

  const categories = await listCategories(context);

  expect(categories.filter(category => !category.isPreset)).toMatchObject([
    { kind: 'expense', name: 'Pets' },
    { kind: 'income', name: 'Pets' },
  ]);
});

test('an imported row never starts a series', async () => {
  await importLines(context, [
    `${TRANSACTION_HEADER},recurrence`,
    `${COFFEE_ROW},monthly`,
  ]);

  expect(await listAllTransactions(context)).toMatchObject([
    { recurrence: 'none' },
  ]);
});

test('lines with equal category, label and currency share a holding', async () => {
  await importLines(context, ['Date,Checking', '2026-01-31,1', '2026-02-28,2']);

  expect(await listHoldingIds('2026-02-28')).toEqual(
    await listHoldingIds('2026-01-31'),
  );
});

test('an imported line continues a stored holding', async () => {
  await addSnapshot(context, '2026-03-31', [
    { holdingId: 'stored', categoryId: 'asset-cash', label: 'Checking' },
  ]);

  await importLines(context, ['Date,Checking', '2026-01-31,1']);

  expect(await listHoldingIds('2026-01-31')).toEqual(['stored']);
});

test('two equal lines of one snapshot are separate holdings', async () => {
  await importLines(context, ['Date,Checking,Checking', '2026-01-31,1,1']);

  expect(new Set(await listHoldingIds('2026-01-31')).size).toBe(2);
});

test("a spreadsheet's note becomes the snapshot's", async () => {
  await importLines(context, [
    'Date,Cash,Savings,Notes',
    '2026-01-31,1,2,Bonus',
  ]);

  expect(await getSnapshot('2026-01-31')).toMatchObject({ note: 'Bonus' });
});

test('a foreign amount is saved without waiting for its rate', async () => {
  await importLines(context, [
    TRANSACTION_HEADER,
    '2026-03-02,expense,10,USD,Travel,',
  ]);

  expect(await listAllTransactions(context)).toMatchObject([
    { amountMinor: 1000, rateStatus: 'missing' },
  ]);
});

test('a failed import leaves no category behind', async () => {
  const tables = dumpTables(context.services);
  await injectDatabaseFault(context.services, sql =>
    sql.includes('INTO transactions'),
  );

  await expect(
    importLines(context, [
      TRANSACTION_HEADER,
      '2026-03-02,expense,1,EUR,Pets,',
    ]),
  ).rejects.toThrow('Injected fault');

  expect(dumpTables(context.services)).toEqual(tables);
});
