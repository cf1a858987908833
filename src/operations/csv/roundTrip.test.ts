import fc from 'fast-check';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { exportText, importLines } from '../../../dev/testing/csvFiles';
import {
  addExpense,
  listAllTransactions,
} from '../../../dev/testing/ledgerBuilders';
import { selectLineRows } from '../../database/csvRepository';
import { addDays } from '../../domain/calendarDate';
import { CURRENCY_CODES } from '../../domain/currency';
import { LANGUAGES } from '../../domain/language';
import { listCategories, saveCategory } from '../categories';
import { saveSettings } from '../settings';
import { saveSnapshot } from '../snapshots';

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'aé1😀 ,;"\'=+-@\t\n\r'),
  maxLength: 12,
});
const nameArbitrary = textArbitrary.filter(name => name.trim() !== '');
const dateArbitrary = fc
  .nat(9000)
  .map(dayCount => addDays('2000-01-01', dayCount));
const amountFields = {
  amountMinor: fc.integer({ min: 1, max: 999_999_999_999 }),
  currency: fc.oneof(
    fc.constantFrom('JPY', 'KWD'),
    fc.constantFrom(...CURRENCY_CODES),
  ),
  categoryIndex: fc.nat(),
};

/** A ledger with a custom category of each kind, and a function that selects any category of those kinds. */
async function createLedger(kinds, name) {
  const context = await createTestContext();
  for (const kind of kinds) {
    await saveCategory(context, { kind, name, icon: 'gem', color: 'blue' });
  }
  const categories = (await listCategories(context))
    .filter(({ kind }) => kinds.includes(kind))
    .reverse();
  return {
    context,
    getCategory: index => categories[index % categories.length],
  };
}

async function listRecords(context) {
  const categories = await listCategories(context);
  const lines = await context.database.read(connection =>
    selectLineRows(connection, { cursor: null, limit: 1000 }),
  );
  return [...lines, ...(await listAllTransactions(context))].map(
    ({ date, amountMinor, currency, categoryId, label, note }) => {
      const { kind, name } = categories.find(({ id }) => id === categoryId);
      return {
        date,
        amountMinor,
        currency,
        kind,
        category: name ?? categoryId,
        label,
        note,
      };
    },
  );
}

async function importExport(source, recordType, language) {
  const target = await createTestContext();
  await saveSettings(target, { numberFormat: '1.234,56', dateFormat: 'MDY' });
  await importLines(target, [await exportText(source, recordType, language)]);
  return listRecords(target);
}

test('exported transactions import unchanged', async () => {
  const transactionsArbitrary = fc.array(
    fc.record({ ...amountFields, date: dateArbitrary, note: textArbitrary }),
    { minLength: 1 },
  );
  await fc.assert(
    fc.asyncProperty(
      transactionsArbitrary,
      nameArbitrary,
      fc.constantFrom(...LANGUAGES),
      async (transactions, name, language) => {
        const { context, getCategory } = await createLedger(
          ['income', 'expense'],
          name,
        );
        for (const transaction of transactions) {
          const { id, kind } = getCategory(transaction.categoryIndex);
          await addExpense(context, {
            ...transaction,
            categoryId: id,
            type: kind,
          });
        }

        expect(await importExport(context, 'transactions', language)).toEqual(
          await listRecords(context),
        );
      },
    ),
    { numRuns: 40 },
  );
});

test('exported snapshots import unchanged', async () => {
  const linesArbitrary = fc.array(
    fc.record({ ...amountFields, label: textArbitrary }),
    { minLength: 1 },
  );
  const snapshotsArbitrary = fc.uniqueArray(
    fc.record({
      date: dateArbitrary,
      note: textArbitrary,
      lines: linesArbitrary,
    }),
    {
      minLength: 1,
      maxLength: 4,
      selector: snapshot => snapshot.date,
    },
  );
  await fc.assert(
    fc.asyncProperty(
      snapshotsArbitrary,
      nameArbitrary,
      fc.constantFrom(...LANGUAGES),
      async (snapshots, name, language) => {
        const { context, getCategory } = await createLedger(
          ['asset', 'liability'],
          name,
        );
        for (const snapshot of snapshots) {
          const lines = snapshot.lines.map(line => ({
            ...line,
            categoryId: getCategory(line.categoryIndex).id,
          }));
          await saveSnapshot(context, { ...snapshot, lines });
        }

        expect(await importExport(context, 'snapshots', language)).toEqual(
          await listRecords(context),
        );
      },
    ),
    { numRuns: 40 },
  );
});

test.each(['Chá,\n"verde"', '=2+3', "'=2+3", "'tis the season"])(
  'the note %j imports as it was',
  async note => {
    const context = await createTestContext();
    await addExpense(context, { note });

    expect(await importExport(context, 'transactions')).toMatchObject([
      { note },
    ]);
  },
);

test('KWD 7.125 imports as 7125 minor units under the format 1.234,56', async () => {
  const context = await createTestContext();
  await addExpense(context, { amountMinor: 7125, currency: 'KWD' });

  expect(await importExport(context, 'transactions')).toMatchObject([
    { amountMinor: 7125 },
  ]);
});
