import { getYear, type CalendarDate } from '../calendarDate';
import { parseNumberWithSeparator } from '../numberText';
import { getAmountSign } from './amountText';
import { isDateText, parseDateText, type DateConventions } from './dateText';
import { isDebitKind, parseKind } from './kinds';
import type { SourceEntry } from './sourceEntries';

/** How a file writes what could be read in more than one way. */
export interface Conventions extends DateConventions {
  decimalSeparator: 'point' | 'comma';
  blankBalance: 'unchanged' | 'zero';
  /** The sign of an ordinary liability or expense. An amount with the other sign is a credit or a refund. */
  debitSign: 'negative' | 'positive' | 'either';
}

type ConventionName = keyof Conventions;

export type ConventionValue = Conventions[ConventionName];

/** A convention that the file itself does not settle. */
export interface Question {
  name: ConventionName;
  /** The line and text of the first cell that depends on the answer; for a blank, its column's label. */
  lineNumber: number;
  exampleText: string;
  /** `reading` is the example's date or decimal under that value. */
  options: { value: ConventionValue; reading?: string }[];
  /** False when the inferred value is safe enough to preview with. */
  needsAnswer: boolean;
}

export interface Inference<Value> {
  value: Value;
  question?: Question;
}

/** One cell, read under each value of a convention in turn; `null` where that value does not fit. */
export interface CellReadings {
  entry: SourceEntry;
  text: string;
  readings: (string | null)[];
}

const CANDIDATES = {
  dateOrder: ['DMY', 'MDY', 'YMD'],
  monthDay: ['first', 'last'],
  decimalSeparator: ['point', 'comma'],
} as const;

type CellConventionName = keyof typeof CANDIDATES;

export function readDateOrders(
  entry: SourceEntry,
  today: CalendarDate,
): CellReadings {
  const [dayFirst, monthFirst, yearFirst] = CANDIDATES.dateOrder.map(
    dateOrder =>
      parseDateText(entry.dateText, { dateOrder, monthDay: 'first' }),
  );
  // Otherwise the typo 31/02/24, which is real only as a date in 2031, would decide the whole file.
  const isYearFirstPlausible =
    yearFirst === dayFirst ||
    (yearFirst !== null && getYear(yearFirst) <= getYear(today) + 1);
  return {
    entry,
    text: entry.dateText,
    readings: [dayFirst, monthFirst, isYearFirstPlausible ? yearFirst : null],
  };
}

export function readMonthDays(entry: SourceEntry): CellReadings {
  const readings = CANDIDATES.monthDay.map(monthDay =>
    parseDateText(entry.dateText, { dateOrder: 'DMY', monthDay }),
  );
  return { entry, text: entry.dateText, readings };
}

export function readDecimalSeparators(entry: SourceEntry): CellReadings {
  const readings = ['.', ','].map(separator => {
    const number = parseNumberWithSeparator(entry.amountText, separator);
    return (
      number &&
      [number.integerDigits || '0', number.fractionDigits]
        .filter(Boolean)
        .join('.')
    );
  });
  return { entry, text: entry.amountText, readings };
}

/**
 * The unambiguous cells decide. When they leave several values open, or contradict each other,
 * and a cell reads differently under those values, the result carries a question.
 */
export function inferFromCells<Name extends CellConventionName>(
  name: Name,
  cells: CellReadings[],
): Inference<(typeof CANDIDATES)[Name][number]> {
  const values = CANDIDATES[name];
  const readableCells = cells.filter(({ readings }) => readings.some(Boolean));
  const allIndexes = values.map((_, index) => index);
  const fittingIndexes = allIndexes.filter(index =>
    readableCells.every(({ readings }) => readings[index]),
  );
  const indexes = fittingIndexes.length > 0 ? fittingIndexes : allIndexes;
  const value = values[indexes[0]];
  if (indexes.length === 1) {
    return { value };
  }
  for (const { entry, text, readings } of readableCells) {
    const options = indexes.flatMap(index =>
      readings[index]
        ? [{ value: values[index], reading: readings[index] }]
        : [],
    );
    if (options.some(option => option.reading !== options[0].reading)) {
      return {
        value,
        question: {
          name,
          lineNumber: entry.lineNumber,
          exampleText: text,
          options,
          needsAnswer: true,
        },
      };
    }
  }
  return { value };
}

export function inferBlankBalance(
  spreadsheetEntries: SourceEntry[],
): Inference<Conventions['blankBalance']> {
  const example = spreadsheetEntries.find(
    entry =>
      entry.amountText === '' && !entry.rowFault && isDateText(entry.dateText),
  );
  return {
    value: 'unchanged',
    question: example && {
      name: 'blankBalance',
      lineNumber: example.lineNumber,
      exampleText: example.label,
      options: [{ value: 'unchanged' }, { value: 'zero' }],
      needsAnswer: true,
    },
  };
}

/** The sign of a liability or an expense; `null` for any other entry. */
export function getDebitSign({
  kindText,
  amountText,
}: SourceEntry): number | null {
  return isDebitKind(parseKind(kindText)) ? getAmountSign(amountText) : null;
}

/** `signs` holds the `getDebitSign` of each of `entries`. */
export function inferDebitSign(
  entries: SourceEntry[],
  signs: (number | null)[],
): Inference<Conventions['debitSign']> {
  if (!signs.includes(-1)) {
    return { value: 'positive' };
  }
  const example = entries[signs.indexOf(-1)];
  return {
    value: 'negative',
    question: {
      name: 'debitSign',
      lineNumber: example.lineNumber,
      exampleText: example.amountText,
      options: [
        { value: 'negative' },
        { value: 'positive' },
        { value: 'either' },
      ],
      needsAnswer: signs.includes(1),
    },
  };
}
