import Papa from 'papaparse';
import type { CalendarDate } from '../calendarDate';
import type { Conversion } from '../exchangeRate';
import { toDecimalText } from '../money';
import type { Recurrence } from '../recurrence';
import type { CsvCategory } from './categoryMatcher';
import { FORMULA_PATTERN } from './formulaEscape';

export const RECORD_TYPES = ['snapshots', 'transactions'] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

interface ExportedAmount extends Pick<
  Conversion,
  'convertedMinor' | 'rateUsed'
> {
  date: CalendarDate;
  categoryId: string;
  amountMinor: number;
  currency: string;
}

export interface ExportedLine extends ExportedAmount {
  label: string;
  /** The note of the line's snapshot. */
  note: string | null;
}

export interface ExportedTransaction extends ExportedAmount {
  note: string;
  recurrence: Recurrence;
}

const CONVERSION_HEADER = ['converted_amount', 'display_currency', 'rate'];

export const EXPORT_HEADERS: Record<RecordType, string[]> = {
  snapshots: [
    'date',
    'kind',
    'category',
    'label',
    'amount',
    'currency',
    ...CONVERSION_HEADER,
    'note',
  ],
  transactions: [
    'date',
    'type',
    'amount',
    'currency',
    'category',
    'note',
    ...CONVERSION_HEADER,
    'recurrence',
  ],
};

const LINE_BREAK = '\r\n';

function toConversionCells(
  { convertedMinor, rateUsed }: ExportedAmount,
  displayCurrency: string,
): string[] {
  return [
    convertedMinor === null
      ? ''
      : toDecimalText(convertedMinor, displayCurrency),
    displayCurrency,
    rateUsed ?? '',
  ];
}

export function toLineCells(
  line: ExportedLine,
  category: CsvCategory,
  displayCurrency: string,
): string[] {
  return [
    line.date,
    category.kind,
    category.name,
    line.label,
    toDecimalText(line.amountMinor, line.currency),
    line.currency,
    ...toConversionCells(line, displayCurrency),
    line.note ?? '',
  ];
}

export function toTransactionCells(
  transaction: ExportedTransaction,
  category: CsvCategory,
  displayCurrency: string,
): string[] {
  return [
    transaction.date,
    category.kind,
    toDecimalText(transaction.amountMinor, transaction.currency),
    transaction.currency,
    category.name,
    transaction.note,
    ...toConversionCells(transaction, displayCurrency),
    transaction.recurrence,
  ];
}

/** Serializes at least one row, ending with a line break. */
export function serializeRows(rows: string[][]): string {
  const text = Papa.unparse(rows, {
    newline: LINE_BREAK,
    escapeFormulae: FORMULA_PATTERN,
    // LibreOffice by default splits unquoted text at semicolons and tabs as well.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
  return text + LINE_BREAK;
}

/** Joins results of `serializeRows` under the header. Excel reads UTF-8 only after a byte-order mark. */
export function buildExportText(
  recordType: RecordType,
  chunks: string[],
): string {
  return [
    Papa.BYTE_ORDER_MARK,
    serializeRows([EXPORT_HEADERS[recordType]]),
    ...chunks,
  ].join('');
}
