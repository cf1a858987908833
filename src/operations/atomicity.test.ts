import { createParsedBackup } from '../../dev/testing/backupFiles';
import { createTestContext } from '../../dev/testing/createTestContext';
import {
  dumpTables,
  injectDatabaseFault,
} from '../../dev/testing/databaseFaults';
import {
  addExpense,
  addSnapshot,
  buildExpense,
  buildLine,
} from '../../dev/testing/ledgerBuilders';
import { restoreBackup } from './backup/restoreBackup';
import { deleteCategory, saveCategory } from './categories';
import { changeDisplayCurrency } from './displayCurrency';
import { resolvePendingRates, saveManualRate } from './rates';
import { generateOccurrences, stopSeries } from './series';
import { deleteSnapshot, saveSnapshot } from './snapshots';
import {
  addTransactions,
  deleteSeries,
  restoreTransactions,
  updateTransaction,
} from './transactions';

let context;
let occurrence;
let snapshot;
let deleted;
let category;
let backup;

beforeEach(async () => {
  context = await createTestContext();
  context.services.api.setRate({ base: 'USD', quote: 'EUR', rate: 0.9 });
  category = await saveCategory(context, {
    kind: 'asset',
    name: 'Bonds',
    icon: 'gem',
    color: 'blue',
  });
  snapshot = await addSnapshot(context, '2026-10-01', [
    {},
    { currency: 'USD' },
  ]);
  occurrence = await addExpense(context, {
    currency: 'USD',
    date: '2026-10-01',
    recurrence: 'monthly',
  });
  const { seriesId } = await addExpense(context, { recurrence: 'weekly' });
  deleted = await deleteSeries(context, seriesId);
  backup = await createParsedBackup(context);
  context.services.clock.setNow('2027-02-15T12:00:00Z');
});

const WRITES = Object.entries({
  'adding a snapshot': () => addSnapshot(context, '2026-11-01', [{}, {}]),
  'editing a snapshot': () =>
    saveSnapshot(context, { ...snapshot, lines: [buildLine()] }),
  'deleting a snapshot': () => deleteSnapshot(context, snapshot.id),
  'adding many transactions': () =>
    addTransactions(context, Array(600).fill(buildExpense())),
  'starting a series': () => addExpense(context, { recurrence: 'weekly' }),
  'editing one occurrence': () =>
    updateTransaction(context, { ...occurrence, amountMinor: 1 }),
  'editing future occurrences': () =>
    updateTransaction(context, {
      ...occurrence,
      date: '2026-10-05',
      scope: 'future',
    }),
  'generating occurrences': () => generateOccurrences(context),
  'stopping a series': () => stopSeries(context, occurrence.seriesId),
  'deleting a series': () => deleteSeries(context, occurrence.seriesId),
  'restoring a series': () => restoreTransactions(context, deleted),
  'deleting a category': () => deleteCategory(context, category.id),
  'resolving rates': () => resolvePendingRates(context),
  'entering a rate': () =>
    saveManualRate(context, {
      currency: 'USD',
      date: '2026-10-01',
      rate: '0.8',
    }),
  'restoring a backup': () => restoreBackup(context, { backup }),
  'changing the display currency': () =>
    changeDisplayCurrency(context, { currency: 'USD' }),
});

/** Fails the statement of `write` at `failingIndex`, and returns whether it has that many. */
async function failStatement(write, failingIndex) {
  let statementCount = 0;
  const removeFault = await injectDatabaseFault(
    context.services,
    () => statementCount++ === failingIndex,
  );
  const error = await write().then(
    () => null,
    reason => reason,
  );
  removeFault();
  const hasFailed = statementCount > failingIndex;
  expect(error?.message).toBe(hasFailed ? 'Injected fault' : undefined);
  return hasFailed;
}

test.each(WRITES)(
  'a failure at any statement of %s leaves the data as it was',
  async (_name, write) => {
    const tables = dumpTables(context.services);

    for (let index = 0; await failStatement(write, index); index += 1) {
      expect(dumpTables(context.services)).toEqual(tables);
    }

    expect(dumpTables(context.services)).not.toEqual(tables);
  },
);

test.each(WRITES)(
  '%s is refused while writes are blocked',
  async (_name, write) => {
    context.database.setWritesBlocked(true);

    await expect(write()).rejects.toMatchObject({ code: 'writesBlocked' });
  },
);
