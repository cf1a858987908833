import { parseBackup } from '../../src/domain/backup/parseBackup';
import { createBackup } from '../../src/operations/backup/createBackup';
import type { TestContext } from './createTestContext';

export async function createBackupText(context: TestContext) {
  await createBackup(context);
  return context.services.fileSystem.getCachedFiles().at(-1).text;
}

/** Backs `context` up and reads the file again, through UTF-8 as on a phone. */
export async function createParsedBackup(context: TestContext) {
  return parseBackup(Buffer.from(await createBackupText(context)).toString());
}
