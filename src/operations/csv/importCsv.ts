import { upsertCategories } from '../../database/categoryRepository';
import {
  selectDatedLines,
  type PositionedLine,
} from '../../database/csvRepository';
import { groupBy, removeDuplicates } from '../../domain/collections';
import type { ImportCategory } from '../../domain/csv/categoryMatcher';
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
import { createId } from '../createId';
import { yieldToEventLoop, type ProgressListener } from '../progress';
import { writeSnapshot } from '../snapshots';
import { writeTransactions } from '../transactions';
import { mapInBatches, readPages } from './batches';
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
  getCategoryId(category: ImportCategory): string;
  onProgress?: ProgressListener;
}

const SNAPSHOTS_PER_BATCH = 25;

/** Returns the id of each of `categories`. */
async function createCategories(
  context: OperationContext,
  connection: SqlConnection,
  categories: ImportCategory[],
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

async function importSnapshots(
  { context, connection, getCategoryId, onProgress }: ImportWriter,
  entries: ImportEntry[],
): Promise<void> {
  const holdings = createHoldingIndex(createId);
  await readPages<PositionedLine>(
    page => selectDatedLines(connection, page),
    lines => lines.forEach(holdings.addStoredLine),
  );
  const snapshots = [...groupBy(entries, entry => entry.date)];
  for (const [index, [date, dateEntries]] of snapshots.entries()) {
    const lines = dateEntries.map(
      ({ category, label, amountMinor, currency }) => ({
        categoryId: getCategoryId(category),
        label,
        amountMinor,
        currency,
      }),
    );
    // An export repeats a snapshot's note on each of its rows.
    const notes = removeDuplicates(dateEntries.map(entry => entry.note)).filter(
      Boolean,
    );
    await writeSnapshot(context, connection, {
      date,
      note: notes.join('\n'),
      lines: holdings.assignHoldingIds(lines),
    });
    if (index % SNAPSHOTS_PER_BATCH === 0) {
      onProgress?.((index + 1) / snapshots.length);
      await yieldToEventLoop();
    }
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
