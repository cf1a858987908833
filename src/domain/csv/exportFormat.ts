import Papa from 'papaparse';
import type { CalendarDate } from '../calendarDate';
import type { Conversion } from '../exchangeRate';
import { toDecimalText } from '../money';
import type { SnapshotLine } from '../snapshot';
import type { Transaction } from '../transaction';
import { FORMULA_PATTERN } from './formulaEscape';

export const RECORD_TYPES = ['snapshots', 'transactions'] as const;

export type RecordType = (typeof RECORD_TYPES)[number];

/** A line with the date and note of its snapshot. */
export interface DatedLine extends SnapshotLine {
  date: CalendarDate;
  note: string | null;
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

function toConversionCells({
  convertedMinor,
  displayCurrency,
  rateUsed,
}: Conversion): string[] {
  return [
    convertedMinor === null
      ? ''
      : toDecimalText(convertedMinor, displayCurrency),
    displayCurrency,
    rateUsed ?? '',
  ];
}

export function toLineCells(line: DatedLine, categoryName: string): string[] {
  return [
    line.date,
    line.kind,
    categoryName,
    line.label,
    toDecimalText(line.amountMinor, line.currency),
    line.currency,
    ...toConversionCells(line),
    line.note ?? '',
  ];
}

export function toTransactionCells(
  transaction: Transaction,
  categoryName: string,
): string[] {
  return [
    transaction.date,
    transaction.type,
    toDecimalText(transaction.amountMinor, transaction.currency),
    transaction.currency,
    categoryName,
    transaction.note,
    ...toConversionCells(transaction),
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
