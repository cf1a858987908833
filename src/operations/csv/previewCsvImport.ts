import { removeDuplicates } from '../../domain/collections';
import type { Conventions, Question } from '../../domain/csv/conventions';
import { parseDateText } from '../../domain/csv/dateText';
import { parseEntry } from '../../domain/csv/importEntries';
import type { ImportPlan } from '../../domain/csv/importPlan';
import { getRecordType } from '../../domain/csv/layout';
import { createRowReader } from '../../domain/csv/sourceEntries';
import { completeSpreadsheetEntries } from '../../domain/csv/spreadsheetEntries';
import { listDatesAroundUndatedLines } from '../../domain/csv/undatedLines';
import type { Language } from '../../domain/language';
import { getCurrentDate, type OperationContext } from '../context';
import type { ProgressListener } from '../progress';
import { mapInBatches, scaleProgress } from '../batches';
import { compareWithLedger } from './compareWithLedger';
import { inferConventions } from './inferConventions';
import { loadCategoryMatcher } from './loadCategoryMatcher';
import type { CsvSource } from './readCsvFile';

export interface PreviewRequest extends CsvSource {
  answers: Partial<Conventions>;
  language: Language;
  onProgress?: ProgressListener;
}

export interface ImportPreview {
  /** Answered ones included. */
  questions: Question[];
  conventions: Conventions;
  /** `null` while a question needs an answer. */
  plan: ImportPlan | null;
}

/** Works out what importing a file would add and leave out. It saves nothing. */
export async function previewCsvImport(
  context: OperationContext,
  { table, mappings, answers, language, onProgress }: PreviewRequest,
): Promise<ImportPreview> {
  const today = getCurrentDate(context);
  const matcher = await context.database.read(connection =>
    loadCategoryMatcher(connection, language),
  );
  const rowEntries = await mapInBatches(
    table.rows,
    createRowReader(table, mappings, matcher),
    scaleProgress(onProgress, 0, 0.2),
  );
  const sourceEntries = rowEntries.flat();

  const inferred = await inferConventions(
    table,
    sourceEntries,
    today,
    scaleProgress(onProgress, 0.2, 0.5),
  );
  const { questions } = inferred;
  const conventions = { ...inferred.conventions, ...answers };
  if (
    questions.some(({ name, needsAnswer }) => needsAnswer && !answers[name])
  ) {
    return { questions, conventions, plan: null };
  }

  const datesByText = new Map(
    await mapInBatches(
      removeDuplicates(sourceEntries.map(entry => entry.dateText)),
      text => [text, parseDateText(text, conventions)] as const,
    ),
  );
  const recordType = getRecordType(table);
  const rules = { recordType, conventions, datesByText, matcher, today };
  const results = await mapInBatches(
    table.format === 'spreadsheet'
      ? completeSpreadsheetEntries(
          sourceEntries,
          datesByText,
          conventions.blankBalance,
        )
      : sourceEntries,
    entry => parseEntry(entry, rules),
    scaleProgress(onProgress, 0.5, 0.9),
  );
  const problems = results.filter(result => 'cause' in result);
  const incompleteDates = [
    ...problems.flatMap(problem => problem.date ?? []),
    ...(table.format === 'snapshots'
      ? listDatesAroundUndatedLines(sourceEntries, datesByText)
      : []),
  ];
  const plan = await context.database.read(connection =>
    compareWithLedger(connection, matcher, {
      recordType,
      entries: results.filter(result => 'category' in result),
      problems,
      incompleteDates,
    }),
  );
  return { questions, conventions, plan };
}
