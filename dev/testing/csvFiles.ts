import type { Conventions } from '../../src/domain/csv/conventions';
import type { RecordType } from '../../src/domain/csv/exportFormat';
import type { Language } from '../../src/domain/language';
import { exportCsv } from '../../src/operations/csv/exportCsv';
import { importCsv } from '../../src/operations/csv/importCsv';
import { previewCsvImport } from '../../src/operations/csv/previewCsvImport';
import { readCsvFile } from '../../src/operations/csv/readCsvFile';
import { toPickedFile } from '../services/fakeFileSystemService';
import type { TestContext } from './createTestContext';

export const TRANSACTION_HEADER = 'date,type,amount,currency,category,note';
export const SNAPSHOT_HEADER = 'date,kind,category,label,amount,currency';

export async function exportText(
  context: TestContext,
  recordType: RecordType,
  language: Language = 'en',
) {
  await exportCsv(context, { recordType, language });
  return context.services.fileSystem.getCachedFiles().at(-1)?.text;
}

export function readLines(context: TestContext, lines: string[]) {
  const file = toPickedFile(new File([lines.join('\n')], 'records.csv'));
  return readCsvFile(context, { file, language: 'en' });
}

/** Previews a file with these lines under the suggested column mappings. */
export async function previewLines(
  context: TestContext,
  lines: string[],
  answers: Partial<Conventions> = {},
) {
  const source = await readLines(context, lines);
  if ('cause' in source) {
    throw new Error(`lines were refused with cause "${source.cause}"`);
  }
  return previewCsvImport(context, { ...source, answers, language: 'en' });
}

export async function planLines(
  context: TestContext,
  lines: string[],
  answers?: Partial<Conventions>,
) {
  const { plan, questions } = await previewLines(context, lines, answers);
  if (!plan) {
    throw new Error(`answers must cover ${questions.map(({ name }) => name)}`);
  }
  return plan;
}

export async function importLines(context: TestContext, lines: string[]) {
  const plan = await planLines(context, lines);
  return importCsv(context, { plan, language: 'en' });
}
