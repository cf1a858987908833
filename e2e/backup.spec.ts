import { readVersion1File } from '../dev/fixtures/version1';
import {
  downloadBackup,
  openBackupScreen,
  pickBackupFile,
} from './support/backup';
import { expect, test } from './support/test';

const mayBackup = readVersion1File('backup.jsonl');

async function launchOnBackupScreen(app, scenario) {
  // Offline, so that the backup's pending rates stay as they are.
  await app.launch({ scenario, network: 'offline' });
  await openBackupScreen(app);
}

function listRecordLines(backup) {
  return backup.toString().split('\n').slice(1);
}

test('Settings shows the date of the last backup, also after a relaunch', async ({
  app,
  page,
}) => {
  await launchOnBackupScreen(app, 'demo');
  await expect(app.getText('No backup yet')).toBeVisible();
  await downloadBackup(app);
  await expect(app.getText('Backup created')).toBeVisible();

  await page.reload();
  await app.pressButton('Settings');

  await expect(app.getText('Last backup: Today')).toBeVisible();
});

test('a new phone restores a backup, and its rent catches up', async ({
  app,
}) => {
  await launchOnBackupScreen(app, 'empty');
  await pickBackupFile(app, mayBackup);
  await app.pressButton('Restore');
  await expect(
    app.getText('7 recurring entries fell due since then and were added.'),
  ).toBeVisible();

  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await expect(app.getButton(/Net worth.*€10,742\.31/)).toBeVisible();
});

test('a tab that was already open shows the restored records', async ({
  app,
}) => {
  await app.launch({ scenario: 'demo', network: 'offline' });
  await app.selectTab('Snapshots');
  await app.selectTab('Home');
  await openBackupScreen(app);
  await pickBackupFile(app, mayBackup);
  await app.pressButton('Replace my records');
  await app.pressButton('Done');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.selectTab('Snapshots');

  await expect(app.getButton(/€12,500/)).toBeVisible();
});

test('restoring a backup brings back the records that another one replaced', async ({
  app,
}) => {
  await launchOnBackupScreen(app, 'demo');
  const original = await downloadBackup(app);

  for (const backup of [mayBackup, original]) {
    await pickBackupFile(app, backup);
    await app.pressButton('Replace my records');
    await app.pressButton('Done');
  }

  expect(listRecordLines(await downloadBackup(app))).toEqual(
    listRecordLines(original),
  );
});

test('the preview sets the backup beside the records it would replace', async ({
  app,
  page,
}) => {
  await launchOnBackupScreen(app, 'demo');

  await pickBackupFile(app, mayBackup);

  await expect(app.getText('Backup of 15 May 2026')).toBeVisible();
  await expect(
    page.getByLabel('Snapshots: 37 now, 2 in the backup'),
  ).toBeVisible();
  await expect(app.getText(/You would lose [\d,]+ entries/)).toBeVisible();
});

test('leaving the preview changes nothing', async ({ app }) => {
  await launchOnBackupScreen(app, 'demo');
  const original = await downloadBackup(app);

  await pickBackupFile(app, mayBackup);
  await app.pressButton('Close');

  expect(listRecordLines(await downloadBackup(app))).toEqual(
    listRecordLines(original),
  );
});

test('each unusable file is explained, and another can be chosen', async ({
  app,
}) => {
  await launchOnBackupScreen(app, 'empty');
  await pickBackupFile(app, 'date,amount\n2026-05-01,4.35\n');
  await expect(app.getText('This isn’t a backup')).toBeVisible();

  for (const [content, expectedText] of [
    [mayBackup.slice(0, 3000), 'This backup is incomplete'],
    [mayBackup.replace('"version":1', '"version":2'), 'Update Dotworth first'],
    [Buffer.from(mayBackup, 'latin1'), 'This file can’t be read'],
    [
      mayBackup.replace('"tea"', '"salary"'),
      'Line 52 of the file repeats an earlier record.',
    ],
    [mayBackup, 'Restore this backup?'],
  ]) {
    await pickBackupFile(app, content, 'Choose another file');
    await expect(app.getText(expectedText)).toBeVisible();
  }
});

test('a failed restore keeps the records', async ({ app }) => {
  await launchOnBackupScreen(app, 'demo');
  const original = await downloadBackup(app);
  await pickBackupFile(app, mayBackup);
  await app.setSwitches({ database: 'failingWrites' });

  await app.pressButton('Replace my records');
  await app.pressButton('Cancel');

  expect(listRecordLines(await downloadBackup(app))).toEqual(
    listRecordLines(original),
  );
});

test('a failed restore can be retried without choosing the file again', async ({
  app,
}) => {
  await launchOnBackupScreen(app, 'empty');
  await pickBackupFile(app, mayBackup);
  await app.setSwitches({ database: 'failingWrites' });
  await app.pressButton('Restore');
  await expect(app.getText('Nothing was restored')).toBeVisible();

  await app.setSwitches({ database: 'normal' });
  await app.pressButton('Retry');

  await expect(app.getText('Your records are back')).toBeVisible();
});

test('the screen stays open while a restore is running', async ({
  app,
  page,
}) => {
  await launchOnBackupScreen(app, 'empty');
  await pickBackupFile(app, mayBackup);
  await app.getButton('Restore').waitFor();
  await app.setSwitches({ database: 'slowReads' });
  await app.pressButton('Restore');
  await expect(
    page.getByRole('progressbar', { name: 'Restoring your records…' }),
  ).toBeVisible();

  await app.pressButton('Back');

  await expect(app.getText('Your records are back')).toBeVisible();
});
