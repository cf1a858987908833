import {
  countEntriesCreatedAfter,
  deleteAllRecords,
  deleteTransactionBatch,
  selectTableCounts,
} from '../../database/backupRepository';
import { upsertCategories } from '../../database/categoryRepository';
import { upsertRates } from '../../database/fxRateRepository';
import { upsertDisplayCurrency } from '../../database/ledgerRepository';
import { upsertSeries } from '../../database/seriesRepository';
import { insertLines } from '../../database/snapshotLineRepository';
import { upsertSnapshots } from '../../database/snapshotRepository';
import { upsertSummaries } from '../../database/summaryRepository';
import { insertTransactions } from '../../database/transactionRepository';
import { countRecords, sumCounts } from '../../domain/backup/backupContents';
import type {
  Backup,
  BackupRecords,
  TableCounts,
} from '../../domain/backup/backupFormat';
import {
  BackupError,
  type BackupProblem,
} from '../../domain/backup/backupProblem';
import { parseBackup } from '../../domain/backup/parseBackup';
import { splitIntoBatches } from '../../domain/collections';
import type { SqlConnection } from '../../services/database';
import { isEncodingError, type PickedFile } from '../../services/fileSystem';
import type { OperationContext } from '../context';
import { logFailure } from '../logFailure';
import {
  BATCH_SIZE,
  yieldToEventLoop,
  type ProgressListener,
} from '../progress';
import { writeTransactionRecords } from '../series';
import { loadSettings, saveSettings } from '../settings';

export interface PreviewRequest {
  file: PickedFile;
  onProgress?: ProgressListener;
}

export interface RestorePreview {
  backup: Backup;
  backupCounts: TableCounts;
  currentCounts: TableCounts;
  /** The snapshots and transactions that the user added here after the backup was made. */
  newerEntryCount: number;
}

export interface RestoreRequest {
  backup: Backup;
  onProgress?: ProgressListener;
}

export interface RestoreResult {
  /** The occurrences that fell due since the backup was made. */
  addedOccurrenceCount: number;
  areSettingsRestored: boolean;
}

/** Validates a picked file and compares it with the ledger. It saves nothing. */
export async function previewRestore(
  { database }: OperationContext,
  { file, onProgress }: PreviewRequest,
): Promise<RestorePreview | BackupProblem> {
  try {
    const text = await file.readText().catch(error => {
      throw isEncodingError(error)
        ? new BackupError({ cause: 'notUtf8' })
        : error;
    });
    const backup = await parseBackup(text, progress => {
      onProgress?.(progress);
      return yieldToEventLoop();
    });
    return await database.read(async connection => ({
      backup,
      backupCounts: countRecords(backup.records),
      currentCounts: await selectTableCounts(connection),
      newerEntryCount: await countEntriesCreatedAfter(
        connection,
        backup.createdAt,
      ),
    }));
  } catch (error) {
    if (error instanceof BackupError) {
      return error.problem;
    }
    throw error;
  }
}

async function replaceRecords(
  connection: SqlConnection,
  records: BackupRecords,
  onProgress?: ProgressListener,
): Promise<void> {
  const { transactions: deletionCount } = await selectTableCounts(connection);
  const totalCount = deletionCount + sumCounts(countRecords(records));
  let completedCount = 0;

  function completeBatch(rowCount: number): Promise<void> {
    completedCount += rowCount;
    onProgress?.(completedCount / totalCount);
    return yieldToEventLoop();
  }

  async function insertTable<Item>(
    items: Item[],
    insertBatch: (connection: SqlConnection, batch: Item[]) => Promise<void>,
  ): Promise<void> {
    for (const batch of splitIntoBatches(items, BATCH_SIZE)) {
      await insertBatch(connection, batch);
      await completeBatch(batch.length);
    }
  }

  // Deleting many transactions in one statement would stall the progress bar.
  while (completedCount < deletionCount) {
    const rowCount = Math.min(BATCH_SIZE, deletionCount - completedCount);
    await deleteTransactionBatch(connection, rowCount);
    await completeBatch(rowCount);
  }
  await deleteAllRecords(connection);

  await insertTable(records.categories, upsertCategories);
  await insertTable(records.rates, upsertRates);
  await insertTable(records.snapshots, upsertSnapshots);
  await insertTable(records.snapshotLines, insertLines);
  await insertTable(records.series, upsertSeries);
  await insertTable(records.transactions, insertTransactions);
  await insertTable(records.summaries, upsertSummaries);
}

/** Returns whether it succeeded. The records are committed by now, so a failure must not read as "nothing changed". */
async function restoreSettings(
  context: OperationContext,
  { createdAt, settings }: Backup,
): Promise<boolean> {
  try {
    const { lastBackupAt } = await loadSettings(context.services);
    const isLatestBackup = lastBackupAt === null || createdAt > lastBackupAt;
    await saveSettings(context, {
      ...settings,
      lastBackupAt: isLatestBackup ? createdAt : lastBackupAt,
    });
    return true;
  } catch (error) {
    logFailure('restoreSettings', error);
    return false;
  }
}

/** Replaces the ledger and catches its series up, in one transaction, and then applies the display settings. */
export async function restoreBackup(
  context: OperationContext,
  { backup, onProgress }: RestoreRequest,
): Promise<RestoreResult> {
  const { records, settings } = backup;
  const counts = await context.database.write(async connection => {
    await upsertDisplayCurrency(connection, settings.displayCurrency);
    await replaceRecords(connection, records, onProgress);
    await writeTransactionRecords(context, connection, {
      series: records.series,
      transactions: [],
    });
    return selectTableCounts(connection);
  });
  return {
    addedOccurrenceCount: counts.transactions - records.transactions.length,
    areSettingsRestored: await restoreSettings(context, backup),
  };
}
