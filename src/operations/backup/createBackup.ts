import {
  selectLineRows,
  selectTableCounts,
  selectTransactionRows,
} from '../../database/backupRepository';
import { selectCategories } from '../../database/categoryRepository';
import { selectRates } from '../../database/fxRateRepository';
import { selectDisplayCurrency } from '../../database/ledgerRepository';
import { selectAllSeries } from '../../database/seriesRepository';
import { selectSnapshotRecords } from '../../database/snapshotRepository';
import type { PageQuery } from '../../database/sql';
import { selectSummaries } from '../../database/summaryRepository';
import { sumCounts } from '../../domain/backup/backupContents';
import {
  serializeFileHeader,
  serializeRecords,
  serializeTableHeader,
  type BackupRecord,
  type BackupTable,
  type TableCounts,
} from '../../domain/backup/backupFormat';
import type { SqlConnection } from '../../services/database';
import {
  getCurrentDate,
  getCurrentTimestamp,
  type OperationContext,
} from '../context';
import { readPages } from '../batches';
import type { ProgressListener } from '../progress';
import { loadSettings } from '../settings';

async function serializeTables(
  connection: SqlConnection,
  onProgress?: ProgressListener,
): Promise<string[]> {
  const counts = await selectTableCounts(connection);
  const chunks: string[] = [];
  let completedCount = 0;

  function appendRecords<Table extends BackupTable>(
    table: Table,
    records: BackupRecord<Table>[],
  ): void {
    chunks.push(serializeRecords(table, records));
    completedCount += records.length;
    onProgress?.(completedCount / sumCounts(counts));
  }

  async function appendTable<Table extends BackupTable>(
    table: Table,
    selectAll: (connection: SqlConnection) => Promise<BackupRecord<Table>[]>,
  ): Promise<void> {
    chunks.push(serializeTableHeader(table, counts[table]));
    appendRecords(table, await selectAll(connection));
  }

  async function appendPagedTable<
    Table extends BackupTable,
    Row extends BackupRecord<Table>,
  >(
    table: Table,
    selectPage: (
      connection: SqlConnection,
      page: PageQuery<Row>,
    ) => Promise<Row[]>,
  ): Promise<void> {
    chunks.push(serializeTableHeader(table, counts[table]));
    await readPages<Row>(
      page => selectPage(connection, page),
      rows => appendRecords(table, rows),
    );
  }

  await appendTable('categories', selectCategories);
  await appendPagedTable('rates', selectRates);
  await appendTable('snapshots', selectSnapshotRecords);
  await appendPagedTable('snapshotLines', selectLineRows);
  await appendTable('series', selectAllSeries);
  await appendPagedTable('transactions', selectTransactionRows);
  await appendTable('summaries', selectSummaries);
  return chunks;
}

export function getTableCounts({
  database,
}: OperationContext): Promise<TableCounts> {
  return database.read(selectTableCounts);
}

/** Opens the share sheet with a backup. Returns the backup's timestamp, or `null` when the user cancels. */
export async function createBackup(
  context: OperationContext,
  onProgress?: ProgressListener,
): Promise<string | null> {
  const createdAt = getCurrentTimestamp(context);
  const settings = await loadSettings(context.services);
  // One read, so that no write can come between two tables.
  const chunks = await context.database.read(async connection => [
    serializeFileHeader(createdAt, {
      ...settings,
      displayCurrency: await selectDisplayCurrency(connection),
    }),
    ...(await serializeTables(connection, onProgress)),
  ]);
  const outcome = await context.services.fileSystem.shareFile({
    name: `dotworth-backup-${getCurrentDate(context)}.jsonl`,
    // JSON Lines has no registered type, and some apps treat a text type as a message instead of a file.
    mimeType: 'application/octet-stream',
    text: chunks.join(''),
  });
  return outcome === 'shared' ? createdAt : null;
}
