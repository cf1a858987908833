import {
  selectExportCounts,
  selectLineRows,
  selectTransactionRows,
  type ExportCounts,
  type LineRow,
  type TransactionRow,
} from '../../database/csvRepository';
import { selectDisplayCurrency } from '../../database/ledgerRepository';
import {
  buildExportText,
  serializeRows,
  toLineCells,
  toTransactionCells,
  type RecordType,
} from '../../domain/csv/exportFormat';
import type { Language } from '../../domain/language';
import type { SqlConnection } from '../../services/database';
import { getCurrentDate, type OperationContext } from '../context';
import type { ProgressListener } from '../progress';
import { readPages } from '../batches';
import { loadCategoryMatcher } from './loadCategoryMatcher';

export interface ExportRequest {
  recordType: RecordType;
  /** The language of the preset categories' names. */
  language: Language;
  onProgress?: ProgressListener;
}

async function serializeRecords(
  connection: SqlConnection,
  { recordType, language, onProgress }: ExportRequest,
): Promise<string> {
  const { lineCount, transactionCount } = await selectExportCounts(connection);
  const displayCurrency = await selectDisplayCurrency(connection);
  const { getById } = await loadCategoryMatcher(connection, language);
  const chunks: string[] = [];

  if (recordType === 'snapshots') {
    await readPages<LineRow>(
      page => selectLineRows(connection, page),
      (rows, readCount) => {
        const cells = rows.map(row =>
          toLineCells(row, getById(row.categoryId), displayCurrency),
        );
        chunks.push(serializeRows(cells));
        onProgress?.(readCount / lineCount);
      },
    );
  } else {
    await readPages<TransactionRow>(
      page => selectTransactionRows(connection, page),
      (rows, readCount) => {
        const cells = rows.map(row =>
          toTransactionCells(row, getById(row.categoryId), displayCurrency),
        );
        chunks.push(serializeRows(cells));
        onProgress?.(readCount / transactionCount);
      },
    );
  }
  return buildExportText(recordType, chunks);
}

export function getExportCounts({
  database,
}: OperationContext): Promise<ExportCounts> {
  return database.read(selectExportCounts);
}

/** Opens the share sheet with every record of one type. It only reads, so it works while writes are blocked. */
export async function exportCsv(
  context: OperationContext,
  request: ExportRequest,
): Promise<'shared' | 'cancelled'> {
  const text = await context.database.read(connection =>
    serializeRecords(connection, request),
  );
  return context.services.fileSystem.shareFile({
    name: `dotworth-${request.recordType}-${getCurrentDate(context)}.csv`,
    mimeType: 'text/csv',
    text,
  });
}
