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
  await app.getText('Last backup: Today').waitFor();

  await page.reload();
  await app.pressButton('Settings');

  await expect(app.getText('Last backup: Today')).toBeVisible();
});

test.describe('a restore on a new phone', () => {
  test.beforeEach(async ({ app }) => {
    await launchOnBackupScreen(app, 'empty');
    await pickBackupFile(app, mayBackup);
    await app.pressButton('Restore');
  });

  test('adds the rent that fell due since the backup', async ({ app }) => {
    await expect(
      app.getText('7 recurring entries fell due since then and were added.'),
    ).toBeVisible();
  });

  test('shows the restored net worth on Home', async ({ app }) => {
    await app.pressButton('Done');
    await app.pressButton('Back');
    await app.pressButton('Back');

    await expect(app.getButton(/Net worth.*€10,742\.31/)).toBeVisible();
  });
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

for (const [description, content, expectedText] of [
  ['a CSV file', 'date,amount\n2026-05-01,4.35\n', 'This isn’t a backup'],
  ['a truncated backup', mayBackup.slice(0, 3000), 'This backup is incomplete'],
  [
    'a newer backup',
    mayBackup.replace('"version":1', '"version":2'),
    'Update Dotworth first',
  ],
  [
    'a Latin-1 backup',
    Buffer.from(mayBackup, 'latin1'),
    'This file can’t be read',
  ],
  [
    'a backup with a duplicate id',
    mayBackup.replace('"tea"', '"salary"'),
    'Line 52 of the file repeats an earlier record.',
  ],
]) {
  test(`${description} is refused with its cause`, async ({ app }) => {
    await launchOnBackupScreen(app, 'empty');

    await pickBackupFile(app, content);

    await expect(app.getText(expectedText)).toBeVisible();
  });
}

test('another file can be chosen after a refused one', async ({ app }) => {
  await launchOnBackupScreen(app, 'empty');
  await pickBackupFile(app, mayBackup.slice(0, 3000));

  await pickBackupFile(app, mayBackup, 'Choose another file');

  await expect(app.getText('Restore this backup?')).toBeVisible();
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
  await app.setSwitches({ database: 'pausedReads' });
  await app.pressButton('Restore');
  await expect(
    page.getByRole('progressbar', { name: 'Restoring your records…' }),
  ).toBeVisible();

  await app.pressButton('Back');
  await app.setSwitches({ database: 'normal' });
  await app.pressButton('Done');

  await expect(app.getButton('Back up now')).toBeVisible();
});
