import { upsertCategories } from '../../database/categoryRepository';
import { selectLineRows, type LineRow } from '../../database/csvRepository';
import { insertLines } from '../../database/snapshotLineRepository';
import { upsertSnapshots } from '../../database/snapshotRepository';
import {
  groupBy,
  removeDuplicates,
  splitIntoBatches,
} from '../../domain/collections';
import type { CsvCategory } from '../../domain/csv/categoryMatcher';
import { createHoldingIndex } from '../../domain/csv/holdings';
import type { ImportEntry } from '../../domain/csv/importEntries';
import {
  getNewCategoryAppearance,
  type ImportPlan,
} from '../../domain/csv/importPlan';
import type { Language } from '../../domain/language';
import type { TransactionInput } from '../../domain/transaction';
import type { SqlConnection } from '../../services/database';
import { getCurrentTimestamp, type OperationContext } from '../context';
import { convertRecords } from '../conversion';
import { createId } from '../createId';
import { yieldToEventLoop, type ProgressListener } from '../progress';
import { writeTransactions } from '../transactions';
import { mapInBatches, readPages } from '../batches';
import { compareWithLedger } from './compareWithLedger';
import { loadCategoryMatcher } from './loadCategoryMatcher';

export interface ImportRequest {
  plan: ImportPlan;
  language: Language;
  onProgress?: ProgressListener;
}

export interface ImportResult extends Pick<
  ImportPlan,
  'recordType' | 'recordCount' | 'dateRange'
> {
  problemCount: number;
}

interface ImportWriter {
  context: OperationContext;
  connection: SqlConnection;
  getCategoryId(category: CsvCategory): string;
  onProgress?: ProgressListener;
}

const SNAPSHOTS_PER_BATCH = 100;

/** Returns the id of each of `categories`. */
async function createCategories(
  context: OperationContext,
  connection: SqlConnection,
  categories: CsvCategory[],
): Promise<string[]> {
  const records = categories.map(category => ({
    ...category,
    ...getNewCategoryAppearance(category),
    id: createId(),
    isPreset: false,
    archived: false,
    createdAt: getCurrentTimestamp(context),
  }));
  await upsertCategories(connection, records);
  return records.map(record => record.id);
}

/** An export repeats a snapshot's note on each of its rows; differing notes are all kept. */
function mergeNotes(entries: ImportEntry[]): string | null {
  const notes = removeDuplicates(entries.map(entry => entry.note));
  return notes.filter(Boolean).join('\n') || null;
}

async function importSnapshots(
  { context, connection, getCategoryId, onProgress }: ImportWriter,
  entries: ImportEntry[],
): Promise<void> {
  const holdings = createHoldingIndex(createId);
  await readPages<LineRow>(
    page => selectLineRows(connection, page),
    lines => lines.forEach(holdings.addStoredLine),
  );
  const createdAt = getCurrentTimestamp(context);
  const batches = splitIntoBatches(
    [...groupBy(entries, entry => entry.date)],
    SNAPSHOTS_PER_BATCH,
  );
  for (const [batchIndex, batch] of batches.entries()) {
    const snapshots = batch.map(([date, dateEntries]) => ({
      id: createId(),
      date,
      note: mergeNotes(dateEntries),
      createdAt,
      updatedAt: createdAt,
    }));
    const lines = batch.flatMap(([, dateEntries], index) =>
      holdings.assignHoldingIds(
        dateEntries.map(({ date, category, label, amountMinor, currency }) => ({
          id: createId(),
          snapshotId: snapshots[index].id,
          categoryId: getCategoryId(category),
          date,
          label,
          amountMinor,
          currency,
        })),
      ),
    );
    await upsertSnapshots(connection, snapshots);
    await insertLines(connection, await convertRecords(connection, lines));
    onProgress?.((batchIndex + 1) / batches.length);
    await yieldToEventLoop();
  }
}

async function importTransactions(
  { context, connection, getCategoryId, onProgress }: ImportWriter,
  entries: ImportEntry[],
): Promise<void> {
  const inputs = await mapInBatches(
    entries,
    ({ date, category, note, amountMinor, currency }): TransactionInput => ({
      date,
      type: category.kind === 'income' ? 'income' : 'expense',
      categoryId: getCategoryId(category),
      note,
      amountMinor,
      currency,
    }),
  );
  await writeTransactions(context, connection, inputs, onProgress);
}

/** Saves a previewed plan in one transaction, at cached rates; missing rates are requested afterwards. */
export function importCsv(
  context: OperationContext,
  { plan: previewedPlan, language, onProgress }: ImportRequest,
): Promise<ImportResult> {
  onProgress?.(0);
  return context.database.write(async connection => {
    // A series may have generated one of the file's transactions since the preview.
    const {
      recordType,
      recordCount,
      dateRange,
      entries,
      newCategories,
      problems,
    } = await compareWithLedger(
      connection,
      await loadCategoryMatcher(connection, language),
      previewedPlan,
    );
    const newIds = await createCategories(context, connection, newCategories);
    const writer: ImportWriter = {
      context,
      connection,
      getCategoryId: category =>
        category.id ?? newIds[newCategories.indexOf(category)],
      onProgress,
    };
    await (recordType === 'snapshots'
      ? importSnapshots(writer, entries)
      : importTransactions(writer, entries));
    return {
      recordType,
      recordCount,
      dateRange,
      problemCount: problems.length,
    };
  });
}
