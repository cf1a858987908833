import { readVersion1File } from '../../dev/fixtures/version1';
import {
  downloadBackup,
  openBackupScreen,
  pickBackupFile,
} from '../support/backup';
import { test } from '../support/screenshotTest';

const mayBackup = readVersion1File('backup.jsonl');

test('backup', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'demo' });
  await openBackupScreen(app, t);
  await captureScreen('backup', { height: 1200 });
  await downloadBackup(app, t);
  await captureScreen('backup-shared');
});

test('restore over existing records', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'demo' });
  await openBackupScreen(app, t);
  await pickBackupFile(app, mayBackup, t('backup.restore'));
  await captureScreen('restore-preview');
  await app.setSwitches({ database: 'failingWrites' });
  await app.pressButton(t('backup.preview.replace'));
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('restore-failure');
  await app.setSwitches({ database: 'pausedReads' });
  await app.pressButton(t('common.retry'));
  await captureScreen('restore-progress');
});

test('restore on a new phone', async ({ app, t, locale, captureScreen }) => {
  await app.launch({ scenario: 'empty' });
  await openBackupScreen(app, t);
  await captureScreen('backup-empty');
  await pickBackupFile(app, 'date,amount\n', t('backup.restore'));
  await captureScreen('restore-not-backup');
  const contentByName = {
    'restore-not-utf8': Buffer.from(mayBackup, 'latin1'),
    'restore-newer': mayBackup.replace('"version":1', '"version":2'),
    'restore-incomplete': mayBackup.slice(0, 3000),
    'restore-damaged': mayBackup.replace(
      '"rent","expense"',
      '"other","expense"',
    ),
    'restore-preview-empty': mayBackup.replace(
      '"en"',
      `"${locale.slice(0, 2)}"`,
    ),
  };
  for (const [name, content] of Object.entries(contentByName)) {
    await pickBackupFile(app, content, t('backup.problems.chooseAnother'));
    await captureScreen(name);
  }
  await app.pressButton(t('backup.preview.restore'));
  await app.getButton(t('common.done')).waitFor();
  await captureScreen('restore-done');
});

test('backup with large text', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'demo', fontScale: 1.3 });
  await openBackupScreen(app, t);
  await captureScreen('backup-large-text', { height: 1400 });
  await pickBackupFile(app, mayBackup, t('backup.restore'));
  await captureScreen('restore-preview-large-text', { height: 844 });
});

for (const [name, database] of [
  ['backup-loading', 'pausedReads'],
  ['backup-load-failure', 'failingReads'],
]) {
  test(name, async ({ app, t, captureScreen }) => {
    await app.launch({ scenario: 'empty' });
    await app.pressButton(t('settings.title'));
    await app.setSwitches({ database });
    await app.pressButton(new RegExp(t('backup.title')));
    await captureScreen(name);
  });
}
