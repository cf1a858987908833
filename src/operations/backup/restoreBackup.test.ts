import { readVersion1File } from '../../../dev/fixtures/version1';
import { toPickedFile } from '../../../dev/services/fakeFileSystemService';
import { createParsedBackup } from '../../../dev/testing/backupFiles';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { dumpTables } from '../../../dev/testing/databaseFaults';
import {
  addExpense,
  addSnapshot,
  listAllTransactions,
} from '../../../dev/testing/ledgerBuilders';
import { parseBackup } from '../../domain/backup/parseBackup';
import { changeDisplayCurrency } from '../displayCurrency';
import { generateOccurrences } from '../series';
import { loadSettings, saveSettings } from '../settings';
import { deleteTransaction } from '../transactions';
import { previewRestore, restoreBackup } from './restoreBackup';

const text = readVersion1File('backup.jsonl');

let context;
let backup;

beforeEach(async () => {
  context = await createTestContext();
  backup = await parseBackup(text);
});

afterEach(() => jest.restoreAllMocks());

function previewFile(content) {
  return previewRestore(context, {
    file: toPickedFile(new File([content], 'backup.jsonl')),
  });
}

async function listTransactionDates() {
  return (await listAllTransactions(context)).map(({ date }) => date);
}

describe('previewRestore', () => {
  test('counts the backup beside the ledger', async () => {
    await addExpense(context);

    expect(await previewFile(text)).toMatchObject({
      backupCounts: {
        snapshots: 2,
        transactions: 8,
        series: 1,
        rates: 5,
        summaries: 1,
      },
      currentCounts: {
        snapshots: 0,
        transactions: 1,
        series: 0,
        rates: 0,
        summaries: 0,
      },
    });
  });

  test('counts what the user added after the backup, without generated occurrences', async () => {
    context.services.clock.setNow('2026-05-01T12:00:00Z');
    await addExpense(context, { date: '2026-05-01', recurrence: 'monthly' });
    context.services.clock.setNow('2026-07-02T12:00:00Z');
    await generateOccurrences(context);
    await addExpense(context, { date: '2026-07-02' });
    await addSnapshot(context, '2026-07-01');

    expect(await previewFile(text)).toMatchObject({ newerEntryCount: 2 });
  });

  test('writes nothing', async () => {
    const tables = dumpTables(context.services);

    await previewFile(text);

    expect(dumpTables(context.services)).toEqual(tables);
  });

  test.each([
    ['Latin-1', Buffer.from(text, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ])('refuses a backup saved again as %s', async (_name, bytes) => {
    expect(await previewFile(bytes)).toEqual({ cause: 'notUtf8' });
  });

  test('does not blame the file for a failed read', async () => {
    const file = { readText: () => Promise.reject(new Error('EIO')) };

    await expect(previewRestore(context, { file })).rejects.toThrow('EIO');
  });
});

describe('restoreBackup', () => {
  test('leaves none of the previous records', async () => {
    const emptyTables = dumpTables(context.services);
    const emptyBackup = await createParsedBackup(context);
    await restoreBackup(context, { backup });

    await restoreBackup(context, { backup: emptyBackup });

    expect(dumpTables(context.services)).toEqual(emptyTables);
  });

  test('rent backed up on 15 May and restored on 2 July gains June and July once', async () => {
    context.services.clock.setNow('2027-05-15T12:00:00Z');
    await addExpense(context, { date: '2027-05-01', recurrence: 'monthly' });
    const mayBackup = await createParsedBackup(context);
    context.services.clock.setNow('2027-07-02T12:00:00Z');
    await generateOccurrences(context);

    const [result] = await Promise.all([
      restoreBackup(context, { backup: mayBackup }),
      generateOccurrences(context),
    ]);

    expect(result.addedOccurrenceCount).toBe(2);
    expect(await listTransactionDates()).toEqual([
      '2027-05-01',
      '2027-06-01',
      '2027-07-01',
    ]);
  });

  test('an occurrence deleted before the backup does not come back', async () => {
    await addExpense(context, { date: '2026-11-01', recurrence: 'monthly' });
    const [, december] = await listAllTransactions(context);
    await deleteTransaction(context, december.id);

    await restoreBackup(context, { backup: await createParsedBackup(context) });

    expect(await listTransactionDates()).toEqual(['2026-11-01']);
  });

  test('the display settings of the backup hold after a relaunch', async () => {
    await changeDisplayCurrency(context, { currency: 'GBP' });
    await saveSettings(context, { language: 'fr', dateFormat: 'YMD' });

    await restoreBackup(context, { backup });

    const { settings } = await createTestContext(context.services);
    expect(settings).toMatchObject({
      displayCurrency: 'EUR',
      language: 'en',
      dateFormat: 'DMY',
    });
  });

  test('an edited file neither turns the lock off nor gives consent', async () => {
    await saveSettings(context, { lockEnabled: true });
    const editedText = text.replace(
      '"settings":{',
      '"settings":{"lockEnabled":false,"aiConsentAt":"2026-05-01T08:00:00.000Z",',
    );

    await restoreBackup(context, { backup: await parseBackup(editedText) });

    expect(await loadSettings(context.services)).toMatchObject({
      lockEnabled: true,
      aiConsentAt: null,
    });
  });

  test.each([
    [null, '2026-05-15T09:00:00.000Z'],
    ['2026-01-01T09:00:00.000Z', '2026-05-15T09:00:00.000Z'],
    ['2026-12-01T09:00:00.000Z', '2026-12-01T09:00:00.000Z'],
  ])('a last backup time of %s becomes %s', async (lastBackupAt, expected) => {
    await saveSettings(context, { lastBackupAt });

    await restoreBackup(context, { backup });

    expect((await loadSettings(context.services)).lastBackupAt).toBe(expected);
  });

  test('settings that fail to save are reported, and do not fail the restore', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    jest
      .spyOn(context.services.settingsStorage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));

    expect(await restoreBackup(context, { backup })).toMatchObject({
      areSettingsRestored: false,
    });
  });

  test('reports the fraction of the records written after each table', async () => {
    const onProgress = jest.fn();

    await restoreBackup(context, { backup, onProgress });

    expect(onProgress.mock.calls.flat()).toEqual([
      0.54, 0.64, 0.68, 0.8, 0.82, 0.98, 1,
    ]);
  });
});
