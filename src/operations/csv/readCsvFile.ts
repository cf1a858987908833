import {
  suggestColumnMappings,
  type ColumnMapping,
} from '../../domain/csv/columnMapping';
import { parseRows } from '../../domain/csv/csvRows';
import {
  MAX_FILE_MEGABYTES,
  type FileProblem,
} from '../../domain/csv/importProblems';
import {
  buildTable,
  detectLayout,
  type CsvTable,
} from '../../domain/csv/layout';
import type { Language } from '../../domain/language';
import { isEncodingError, type PickedFile } from '../../services/fileSystem';
import type { OperationContext } from '../context';
import { getDisplayCurrency } from '../displayCurrency';
import { yieldToEventLoop, type ProgressListener } from '../progress';
import { loadCategoryMatcher } from './loadCategoryMatcher';

export interface ReadRequest {
  file: PickedFile;
  language: Language;
  onProgress?: ProgressListener;
}

export interface CsvSource {
  table: CsvTable;
  /** Empty unless the table is a net-worth spreadsheet. */
  mappings: ColumnMapping[];
}

const MAX_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
const WORKBOOK_EXTENSION = /\.(xls[xmb]?|ods|numbers)$/i;

async function readText(file: PickedFile): Promise<string | FileProblem> {
  if (WORKBOOK_EXTENSION.test(file.name)) {
    return { cause: 'workbook' };
  }
  if (file.byteCount > MAX_BYTE_COUNT) {
    return { cause: 'tooLarge' };
  }
  try {
    const text = await file.readText();
    // Latin text in UTF-16 without a byte-order mark is valid UTF-8, with a NUL in each character.
    if (text.includes('\0')) {
      return { cause: 'notUtf8' };
    }
    return /\S/.test(text) ? text : { cause: 'empty' };
  } catch (error) {
    if (isEncodingError(error)) {
      return { cause: 'notUtf8' };
    }
    throw error;
  }
}

/** Parses a picked file into rows and suggests what a spreadsheet's columns hold. It saves nothing. */
export async function readCsvFile(
  context: OperationContext,
  { file, language, onProgress }: ReadRequest,
): Promise<CsvSource | FileProblem> {
  onProgress?.(0);
  const text = await readText(file);
  if (typeof text !== 'string') {
    return text;
  }
  const layout = detectLayout(text);
  if ('cause' in layout) {
    return layout;
  }
  const allRows = await parseRows(text, layout.delimiter, progress => {
    onProgress?.(progress);
    return yieldToEventLoop();
  });
  if ('cause' in allRows) {
    return allRows;
  }
  const table = buildTable(layout, allRows);
  if ('cause' in table) {
    return table;
  }
  if (table.format !== 'spreadsheet') {
    return { table, mappings: [] };
  }
  const matcher = await context.database.read(connection =>
    loadCategoryMatcher(connection, language),
  );
  const mappings = suggestColumnMappings(
    table,
    matcher,
    await getDisplayCurrency(context),
  );
  return mappings.length > 0 ? { table, mappings } : { cause: 'noRows' };
}
