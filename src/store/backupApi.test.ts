import { readVersion1File } from '../../dev/fixtures/version1';
import { createTestContext } from '../../dev/testing/createTestContext';
import { parseBackup } from '../domain/backup/parseBackup';
import { restoreLedger, shareBackup } from './backupApi';
import { createStore } from './createStore';
import { selectSettings, updateSettings } from './settingsSlice';

let fileSystem;
let settingsStorage;
let store;

beforeEach(async () => {
  const context = await createTestContext();
  ({ fileSystem, settingsStorage } = context.services);
  store = createStore(context, { settings: context.settings });
});

test('a shared file counts as the last backup', async () => {
  await store.dispatch(shareBackup({}));

  expect(selectSettings(store.getState()).lastBackupAt).toBe(
    '2026-12-25T12:00:00.000Z',
  );
});

test.each([
  ['cancelled', () => Promise.resolve('cancelled')],
  ['failed', () => Promise.reject(new Error('ENOSPC'))],
])('a %s share does not count as a backup', async (_name, shareFile) => {
  fileSystem.shareFile = shareFile;

  await store.dispatch(shareBackup({}));

  expect(selectSettings(store.getState()).lastBackupAt).toBeNull();
});

test('a restore switches the running app to the currency of the backup', async () => {
  await store.dispatch(updateSettings({ displayCurrency: 'GBP' }));
  const backup = await parseBackup(readVersion1File('backup.jsonl'));

  await store.dispatch(restoreLedger({ backup }));

  expect(selectSettings(store.getState()).displayCurrency).toBe('EUR');
});

test('a restore switches the currency even when the settings cannot be read', async () => {
  await store.dispatch(updateSettings({ displayCurrency: 'GBP' }));
  const backup = await parseBackup(readVersion1File('backup.jsonl'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  settingsStorage.getItem = () => Promise.reject(new Error('EIO'));

  await store.dispatch(restoreLedger({ backup }));

  expect(selectSettings(store.getState()).displayCurrency).toBe('EUR');
});
