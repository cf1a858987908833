import {
  selectDatedLines,
  selectExportCounts,
  type ExportCounts,
  type PositionedLine,
} from '../../database/csvRepository';
import { selectTransactions } from '../../database/transactionRepository';
import {
  buildExportText,
  serializeRows,
  toLineCells,
  toTransactionCells,
  type RecordType,
} from '../../domain/csv/exportFormat';
import type { Language } from '../../domain/language';
import type { Transaction } from '../../domain/transaction';
import type { SqlConnection } from '../../services/database';
import { getCurrentDate, type OperationContext } from '../context';
import type { ProgressListener } from '../progress';
import { readPages } from './batches';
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
  const matcher = await loadCategoryMatcher(connection, language);
  const getName = (id: string): string => matcher.getById(id).name;
  const chunks: string[] = [];

  if (recordType === 'snapshots') {
    await readPages<PositionedLine>(
      page => selectDatedLines(connection, page),
      (lines, readCount) => {
        const rows = lines.map(line =>
          toLineCells(line, getName(line.categoryId)),
        );
        chunks.push(serializeRows(rows));
        onProgress?.(readCount / lineCount);
      },
    );
  } else {
    await readPages<Transaction>(
      page => selectTransactions(connection, {}, page),
      (transactions, readCount) => {
        const rows = transactions.map(transaction =>
          toTransactionCells(transaction, getName(transaction.categoryId)),
        );
        // The query returns the newest first, and the file lists the oldest first.
        chunks.unshift(serializeRows(rows.reverse()));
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
