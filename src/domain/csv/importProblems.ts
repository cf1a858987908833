import type { CalendarDate } from '../calendarDate';

export const MAX_FILE_MEGABYTES = 20;

/** Why nothing in a file can be imported. */
export interface FileProblem {
  cause:
    | 'duplicateColumn'
    | 'empty'
    | 'missingColumns'
    | 'noHeader'
    | 'noRows'
    | 'notUtf8'
    | 'secondHeader'
    | 'tooLarge'
    | 'unmatchedQuote'
    | 'workbook';
  lineNumber?: number;
  columnNames?: string[];
}

export type RowProblemCause =
  | 'categoryTooLong'
  | 'currencyMismatch'
  | 'duplicateDate'
  | 'emptyAmount'
  | 'emptyCategory'
  | 'emptyCurrency'
  | 'emptyDate'
  | 'extraCells'
  | 'futureDate'
  | 'invalidAmount'
  | 'invalidCurrency'
  | 'invalidDate'
  | 'invalidKind'
  | 'invalidType'
  | 'tooManyDecimals'
  | 'tooManyDigits'
  | 'zeroAmount';

/** Why one row is left out. */
export interface RowProblem {
  cause: RowProblemCause;
  lineNumber: number;
  /** The text of the cell at fault. */
  value: string;
  /** `null` when the row's date is unreadable. */
  date: CalendarDate | null;
  currency: string;
}
