import { readFile } from 'node:fs/promises';
import type { AppDriver } from './AppDriver';
import { translateToEnglish } from './translations';

export async function openBackupScreen(app: AppDriver, t = translateToEnglish) {
  await app.pressButton(t('settings.title'));
  await app.pressButton(new RegExp(t('backup.title')));
}

/** Makes a backup and returns its bytes. */
export async function downloadBackup(app: AppDriver, t = translateToEnglish) {
  const download = app.page.waitForEvent('download');
  await app.pressButton(t('backup.backUp'));
  return readFile(await (await download).path());
}

export async function pickBackupFile(
  app: AppDriver,
  content: string | Buffer,
  buttonName = translateToEnglish('backup.restore'),
) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(buttonName);
  await (
    await fileChooser
  ).setFiles({
    name: 'dotworth-backup.jsonl',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
