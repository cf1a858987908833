import { readVersion1File } from '../../dev/fixtures/version1';
import {
  createTestContext,
  createTestServices,
} from '../../dev/testing/createTestContext';
import { listAllTransactions } from '../../dev/testing/ledgerBuilders';
import { selectSummaries } from '../database/summaryRepository';
import { parseBackup } from '../domain/backup/parseBackup';
import { restoreBackup } from './backup/restoreBackup';
import { listCategories } from './categories';
import { getCurrentNetWorth, getTrajectory } from './netWorth';
import { getCachedRates } from './rates';
import { generateOccurrences } from './series';
import { getTransactionPage, getTransactionTotals } from './transactionQueries';

function openStoredDatabase(services) {
  services.sqlJsDatabase.exec(readVersion1File('database.sql'));
  return createTestContext(services);
}

async function restoreStoredBackup(services) {
  const context = await createTestContext(services);
  const backup = await parseBackup(readVersion1File('backup.jsonl'));
  await restoreBackup(context, { backup });
  return context;
}

function readSchema({ services }) {
  return services.sqlJsDatabase.exec(
    'SELECT sql FROM sqlite_schema ORDER BY name',
  );
}

test('a version 1 database opens with the same schema as a new one', async () => {
  const context = await openStoredDatabase(await createTestServices());

  expect(readSchema(context)).toEqual(readSchema(await createTestContext()));
});

describe.each([
  ['database', openStoredDatabase],
  ['backup', restoreStoredBackup],
])('a version 1 %s', (_name, openLedger) => {
  let context;

  beforeEach(async () => {
    const services = await createTestServices();
    services.clock.setNow('2026-05-15T12:00:00Z');
    context = await openLedger(services);
  });

  test('gives the same net worth', async () => {
    expect(await getCurrentNetWorth(context)).toMatchObject({
      netWorthMinor: 1_704_231,
      excludedCount: 1,
    });
  });

  test('keeps its snapshots', async () => {
    expect((await getTrajectory(context)).snapshots).toMatchObject([
      { date: '2026-03-31', note: 'First snapshot', netWorthMinor: 1_250_000 },
      { date: '2026-04-30', note: null, netWorthMinor: 1_500_000 },
    ]);
  });

  test('keeps its transactions with their conversions', async () => {
    const transactions = await listAllTransactions(context);

    expect(
      transactions.map(row => [
        row.date,
        row.amountMinor,
        row.currency,
        row.convertedMinor,
        row.rateStatus,
      ]),
    ).toEqual([
      ['2026-04-01', 90_000, 'EUR', 90_000, 'final'],
      ['2026-05-01', 90_000, 'EUR', 90_000, 'final'],
      ['2026-05-05', 300_000, 'EUR', 300_000, 'final'],
      ['2026-05-06', 1000, 'USD', 900, 'final'],
      ['2026-05-07', 7125, 'KWD', 2109, 'final'],
      ['2026-05-08', 45_000, 'KRW', null, 'missing'],
      ['2026-05-14', 2500, 'USD', 2300, 'provisional'],
      ['2026-05-15', 500, 'USD', 460, 'pending'],
    ]);
  });

  test('keeps its notes searchable', async () => {
    const page = await getTransactionPage(context, {
      filter: { searchText: 'CHÁ' },
    });

    expect(page.transactions).toMatchObject([
      { note: 'Chá, "verde"\nl\'été 🍵' },
    ]);
  });

  test('keeps its renamed and custom categories', async () => {
    const categories = await listCategories(context);

    expect(categories.filter(({ name }) => name !== null)).toMatchObject([
      { id: 'expense-groceries', name: 'Food', isPreset: true },
      { name: 'Bonds', kind: 'asset', isPreset: false, archived: true },
    ]);
  });

  test('keeps its entered rate', async () => {
    expect(
      await getCachedRates(context, {
        currencies: ['KWD'],
        date: '2026-05-07',
      }),
    ).toMatchObject({
      KWD: { rateUsed: '2.96', isManual: true },
    });
  });

  test('keeps its summary', async () => {
    expect(await context.database.read(selectSummaries)).toMatchObject([
      {
        periodStart: '2026-04-01',
        text: 'Rent was your only expense in April.',
      },
    ]);
  });

  test('continues its series', async () => {
    context.services.clock.setNow('2026-07-02T12:00:00Z');

    await generateOccurrences(context);

    expect(
      await getTransactionTotals(context, { startDate: '2026-06-01' }),
    ).toMatchObject({
      transactionCount: 2,
      expenseMinor: 180_000,
    });
  });
});
