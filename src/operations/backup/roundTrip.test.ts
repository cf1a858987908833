import fc from 'fast-check';
import { seedLargeLedger } from '../../../dev/demo/largeLedger';
import {
  createBackupText,
  createParsedBackup,
} from '../../../dev/testing/backupFiles';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { dumpTables } from '../../../dev/testing/databaseFaults';
import { addExpense, addSnapshot } from '../../../dev/testing/ledgerBuilders';
import { upsertSummaries } from '../../database/summaryRepository';
import { BACKUP_TABLES } from '../../domain/backup/backupFormat';
import { addDays } from '../../domain/calendarDate';
import { RECURRENCES } from '../../domain/recurrence';
import { saveCategory, setCategoryArchived } from '../categories';
import { changeDisplayCurrency } from '../displayCurrency';
import { resolvePendingRates, saveManualRate } from '../rates';
import { saveSettings } from '../settings';
import { deleteTransaction, updateTransaction } from '../transactions';
import { restoreBackup } from './restoreBackup';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('Chá, "verde"\r\nline 2', 'a\u2028b', "'); --", '\\n'),
);
const dateArbitrary = fc
  .nat(120)
  .map(dayCount => addDays('2026-12-25', -dayCount));
const amountFields = {
  amountMinor: fc.integer({ min: 1, max: 999_999_999_999 }),
  currency: fc.constantFrom('EUR', 'USD', 'KWD', 'KRW'),
};
const ledgerArbitrary = fc.record({
  displayCurrency: fc.constantFrom('EUR', 'JPY'),
  isCategoryArchived: fc.boolean(),
  manualRateDate: dateArbitrary,
  summaryText: textArbitrary,
  snapshots: fc.uniqueArray(
    fc.record({
      date: dateArbitrary,
      lines: fc.array(fc.record({ ...amountFields, label: textArbitrary }), {
        minLength: 1,
        maxLength: 3,
      }),
    }),
    { selector: ({ date }) => date, maxLength: 3 },
  ),
  expenses: fc.array(
    fc.record({
      ...amountFields,
      date: dateArbitrary,
      note: textArbitrary,
      recurrence: fc.constantFrom(...RECURRENCES),
      edit: fc.constantFrom('none', 'delete', 'single', 'future'),
      editedDate: dateArbitrary,
    }),
    { maxLength: 6 },
  ),
});

async function storeLedger(context, ledger) {
  context.services.api.setRate({ base: 'USD', quote: 'EUR', rate: 0.9 });
  const { id: categoryId } = await saveCategory(context, {
    kind: 'asset',
    name: 'Bonds',
    icon: 'gem',
    color: 'blue',
  });
  await setCategoryArchived(context, {
    id: categoryId,
    archived: ledger.isCategoryArchived,
  });
  for (const { date, lines } of ledger.snapshots) {
    await addSnapshot(
      context,
      date,
      lines.map(line => ({ ...line, categoryId })),
    );
  }
  for (const { edit, editedDate, ...fields } of ledger.expenses) {
    const expense = await addExpense(context, fields);
    if (edit === 'delete') {
      await deleteTransaction(context, expense.id);
    } else if (edit !== 'none') {
      await updateTransaction(context, {
        ...expense,
        date: editedDate,
        scope: edit,
      });
    }
  }
  await resolvePendingRates(context);
  await changeDisplayCurrency(context, { currency: ledger.displayCurrency });
  await saveManualRate(context, {
    currency: 'KWD',
    date: ledger.manualRateDate,
    rate: '2.96',
  });
  await context.database.write(connection =>
    upsertSummaries(connection, [
      {
        id: 'november',
        periodType: 'month',
        periodStart: '2026-11-01',
        periodEnd: '2026-11-30',
        language: 'en',
        text: ledger.summaryText,
        inputHash: '5f1c',
        createdAt: '2026-12-01T08:00:00.000Z',
      },
    ]),
  );
}

/** Every column of every table, in an order that does not depend on how rows are stored. */
function listRows({ services }) {
  return Object.entries(dumpTables(services))
    .flatMap(([table, rows]) => rows.map(row => JSON.stringify([table, row])))
    .sort();
}

async function restoreOnNewPhone(source) {
  const target = await createTestContext();
  await restoreBackup(target, { backup: await createParsedBackup(source) });
  return target;
}

test('backup then restore gives back the same rows', () =>
  fc.assert(
    fc.asyncProperty(ledgerArbitrary, async ledger => {
      const source = await createTestContext();
      await storeLedger(source, ledger);

      expect(listRows(await restoreOnNewPhone(source))).toEqual(
        listRows(source),
      );
    }),
    { numRuns: 40 },
  ));

test('a ledger of several batches comes back whole', async () => {
  const source = await createTestContext();
  await seedLargeLedger(source, 4_500);

  expect(listRows(await restoreOnNewPhone(source))).toEqual(listRows(source));
});

test('a series that ends before the earliest supported date comes back', async () => {
  const source = await createTestContext();
  const expense = await addExpense(source, {
    date: '1900-01-01',
    recurrence: 'yearly',
  });
  await updateTransaction(source, {
    ...expense,
    recurrence: 'none',
    scope: 'future',
  });

  expect(listRows(await restoreOnNewPhone(source))).toEqual(listRows(source));
});

test('the backup has a table for each table of records', async () => {
  const { services } = await createTestContext();
  const recordTables = Object.keys(dumpTables(services)).filter(
    table => !['daily_cash_flows', 'ledger'].includes(table),
  );

  expect(BACKUP_TABLES).toHaveLength(recordTables.length);
});

test('the file holds the display settings and no others', async () => {
  const context = await createTestContext();
  await changeDisplayCurrency(context, { currency: 'GBP' });
  await saveSettings(context, {
    numberFormat: '1 234,56',
    dateFormat: 'YMD',
    language: 'fr',
    areAmountsHidden: true,
    lockEnabled: true,
    aiConsentAt: '2026-12-01T08:00:00.000Z',
  });

  const [firstLine] = (await createBackupText(context)).split('\n');

  expect(JSON.parse(firstLine).settings).toEqual({
    displayCurrency: 'GBP',
    numberFormat: '1 234,56',
    dateFormat: 'YMD',
    language: 'fr',
    areAmountsHidden: true,
  });
});
