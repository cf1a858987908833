import { isAmountText } from './amountText';
import { getCell, parseSampleRows, type CsvRow } from './csvRows';
import { isDateText } from './dateText';
import { EXPORT_HEADERS, type RecordType } from './exportFormat';
import type { FileProblem } from './importProblems';
import { parseKind, RECORD_TYPE_BY_KIND } from './kinds';
import {
  DEBIT_CREDIT_NAMES,
  FIELD_NAMES,
  normalizeWords,
  type Field,
} from './vocabulary';

/** A `spreadsheet` has one row per date and one column per account; the other two are the export formats. */
export type CsvFormat = RecordType | 'spreadsheet';

export interface CsvLayout {
  format: CsvFormat;
  delimiter: string;
  header: CsvRow;
  /** -1 for a field that the file lacks. */
  columnIndexes: Record<Field, number>;
}

export interface CsvTable extends CsvLayout {
  /** The rows below the header. */
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const REQUIRED_FIELDS = [
  'date',
  'kind',
  'amount',
  'currency',
  'category',
] as const;

/** The columns of an export that hold the records themselves; the rest are derived. */
const RECORD_COLUMN_COUNT = 6;

export function getRecordType({ format }: CsvLayout): RecordType {
  return format === 'spreadsheet' ? 'snapshots' : format;
}

export function hasExportHeader({
  format,
  delimiter,
  header,
}: CsvLayout): boolean {
  return (
    format !== 'spreadsheet' &&
    delimiter === ',' &&
    EXPORT_HEADERS[format]
      .slice(0, RECORD_COLUMN_COUNT)
      .every((name, index) => header.cells[index] === name)
  );
}

function findColumnIndexes({ cells }: CsvRow): Record<Field, number> {
  const names = cells.map(normalizeWords);
  const findIndex = (field: Field): number =>
    FIELD_NAMES[field]
      .map(name => names.indexOf(name))
      .find(index => index >= 0) ?? -1;
  return {
    date: findIndex('date'),
    kind: findIndex('kind'),
    amount: findIndex('amount'),
    currency: findIndex('currency'),
    category: findIndex('category'),
    label: findIndex('label'),
    note: findIndex('note'),
  };
}

/** Whether the columns describe one record per row. A bank statement does, and must not pass for balances. */
function hasRecordColumns(header: CsvRow): boolean {
  const { amount, category } = findColumnIndexes(header);
  const names = header.cells.map(normalizeWords);
  return (
    amount >= 0 ||
    category >= 0 ||
    DEBIT_CREDIT_NAMES.some(pair => pair.every(name => names.includes(name)))
  );
}

function isNamedHeader(row: CsvRow): boolean {
  const { date, amount } = findColumnIndexes(row);
  return (
    (date >= 0 || amount >= 0) &&
    row.cells.filter(Boolean).length >= 2 &&
    !row.cells.some(isDateText)
  );
}

function findLayout(rows: CsvRow[], delimiter: string): CsvLayout | null {
  const firstDataIndex = rows.findIndex(
    ({ cells }) =>
      cells.some(isDateText) &&
      cells.some(cell => isAmountText(cell) && !isDateText(cell)),
  );
  // A header whose date column has no known name is the last row of text above the data.
  const header =
    rows.find(isNamedHeader) ??
    rows
      .slice(0, Math.max(firstDataIndex, 0))
      .filter(({ cells }) => cells.length >= 2 && !cells.some(isAmountText))
      .at(-1);
  if (!header) {
    return null;
  }
  const dataRows = rows.slice(rows.indexOf(header) + 1);
  const columnIndexes = findColumnIndexes(header);
  if (!hasRecordColumns(header)) {
    const hasNamedDates = dataRows.some(row =>
      isDateText(getCell(row, columnIndexes.date)),
    );
    const date =
      hasNamedDates || firstDataIndex < 0
        ? columnIndexes.date
        : rows[firstDataIndex].cells.findIndex(isDateText);
    return {
      format: 'spreadsheet',
      delimiter,
      header,
      columnIndexes: { ...columnIndexes, date },
    };
  }
  const kind = dataRows
    .map(row => parseKind(getCell(row, columnIndexes.kind)))
    .find(Boolean);
  const formatByHeader =
    columnIndexes.label >= 0 ? 'snapshots' : 'transactions';
  const format = kind ? RECORD_TYPE_BY_KIND[kind] : formatByHeader;
  const label = format === 'snapshots' ? columnIndexes.label : -1;
  return {
    format,
    delimiter,
    header,
    columnIndexes: { ...columnIndexes, label },
  };
}

function validateRecordColumns({
  format,
  header,
  columnIndexes,
}: CsvLayout): FileProblem | null {
  const missingNames = REQUIRED_FIELDS.filter(
    field => columnIndexes[field] < 0,
  ).map(field =>
    field === 'kind' && format === 'transactions' ? 'type' : field,
  );
  if (missingNames.length > 0) {
    return { cause: 'missingColumns', columnNames: missingNames };
  }
  const names = header.cells.map(normalizeWords);
  const duplicateNames = Object.values(columnIndexes)
    .filter(index => index >= 0 && names.lastIndexOf(names[index]) !== index)
    .map(index => header.cells[index]);
  return duplicateNames.length > 0
    ? { cause: 'duplicateColumn', columnNames: duplicateNames }
    : null;
}

/** Finds the delimiter, the header row and the format. The delimiter is the one that gives the widest header. */
export function detectLayout(text: string): CsvLayout | FileProblem {
  const [layout] = DELIMITERS.flatMap(
    delimiter => findLayout(parseSampleRows(text, delimiter), delimiter) ?? [],
  ).sort(
    (first, second) => second.header.cells.length - first.header.cells.length,
  );
  if (!layout) {
    return { cause: 'noHeader' };
  }
  return layout.format === 'spreadsheet'
    ? layout
    : (validateRecordColumns(layout) ?? layout);
}

/** Keeps the rows below the header. A repeated header is dropped, and one with other columns refuses the file. */
export function buildTable(
  layout: CsvLayout,
  fileRows: CsvRow[],
): CsvTable | FileProblem {
  const { header, columnIndexes } = layout;
  const dateHeader = getCell(header, columnIndexes.date);
  const isHeader = (row: CsvRow): boolean =>
    dateHeader !== '' && getCell(row, columnIndexes.date) === dateHeader;
  const bodyRows = fileRows.filter(row => row.lineNumber > header.lineNumber);
  const secondHeader = bodyRows.find(
    row => isHeader(row) && row.cells.join() !== header.cells.join(),
  );
  if (secondHeader) {
    return { cause: 'secondHeader', lineNumber: secondHeader.lineNumber };
  }
  const rows = bodyRows.filter(row => !isHeader(row));
  return rows.length > 0 ? { ...layout, rows } : { cause: 'noRows' };
}
