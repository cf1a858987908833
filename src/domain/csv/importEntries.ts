import type { CalendarDate } from '../calendarDate';
import {
  MAX_CATEGORY_NAME_LENGTH,
  type CategoryKind,
  type PresetCategoryId,
} from '../category';
import { isCurrencyCode } from '../currency';
import { parseSignedAmount, type AmountError } from '../money';
import { extractCurrencySymbol, listSymbolCurrencies } from './amountText';
import type { CategoryMatcher, CsvCategory } from './categoryMatcher';
import type { Conventions } from './conventions';
import type { RecordType } from './exportFormat';
import type { RowProblem, RowProblemCause } from './importProblems';
import { isDebitKind, parseKind, RECORD_TYPE_BY_KIND } from './kinds';
import type { SourceEntry } from './sourceEntries';

/** A valid transaction or snapshot line of a file. */
export interface ImportEntry {
  lineNumber: number;
  date: CalendarDate;
  category: CsvCategory;
  label: string;
  note: string;
  amountMinor: number;
  currency: string;
  /** The amount as written, when its sign moved the entry to the opposite kind. */
  reversedAmountText: string | null;
}

export interface EntryRules {
  recordType: RecordType;
  conventions: Conventions;
  /** The parsed form of every `dateText`. */
  datesByText: Map<string, CalendarDate | null>;
  matcher: CategoryMatcher;
  today: CalendarDate;
}

/** Where an entry goes when its sign contradicts its kind: an overdraft, a card in credit, a repayment, a refund. */
const OPPOSITE_CATEGORY_IDS: Record<CategoryKind, PresetCategoryId> = {
  asset: 'liability-loans',
  liability: 'asset-cash',
  income: 'expense-other',
  expense: 'income-refunds',
};

const AMOUNT_CAUSES: Record<AmountError, RowProblemCause> = {
  empty: 'emptyAmount',
  invalid: 'invalidAmount',
  negative: 'invalidAmount',
  zero: 'zeroAmount',
  tooManyDecimals: 'tooManyDecimals',
  tooManyDigits: 'tooManyDigits',
};

const NUMBER_FORMATS = { point: '1,234.56', comma: '1.234,56' } as const;

/** A line's label or a transaction's note. */
export function getEntryDescription({
  category,
  label,
  note,
}: Pick<ImportEntry, 'category' | 'label' | 'note'>): string {
  return RECORD_TYPE_BY_KIND[category.kind] === 'snapshots' ? label : note;
}

function isSignReversed(
  kind: CategoryKind,
  amountMinor: number,
  { debitSign }: Conventions,
): boolean {
  if (!isDebitKind(kind) || debitSign === 'positive') {
    return amountMinor < 0;
  }
  return debitSign === 'negative' && amountMinor > 0;
}

export function parseEntry(
  source: SourceEntry,
  { recordType, conventions, datesByText, matcher, today }: EntryRules,
): ImportEntry | RowProblem {
  const {
    lineNumber,
    dateText,
    kindText,
    amountText,
    currencyText,
    categoryName,
    label,
    note,
  } = source;
  const isSnapshotLine = recordType === 'snapshots';
  const date = datesByText.get(dateText) ?? null;
  const currency = currencyText.toUpperCase();
  const reportProblem = (
    cause: RowProblemCause,
    value: string,
  ): RowProblem => ({ cause, lineNumber, value, date, currency });

  if (source.rowFault) {
    return reportProblem(source.rowFault, dateText);
  }
  if (!date) {
    return reportProblem(dateText ? 'invalidDate' : 'emptyDate', dateText);
  }
  if (isSnapshotLine && date > today) {
    return reportProblem('futureDate', dateText);
  }
  const kind = parseKind(kindText);
  if (!kind || RECORD_TYPE_BY_KIND[kind] !== recordType) {
    return reportProblem(
      isSnapshotLine ? 'invalidKind' : 'invalidType',
      kindText,
    );
  }
  if (!isCurrencyCode(currency)) {
    return reportProblem(
      currency ? 'invalidCurrency' : 'emptyCurrency',
      currencyText,
    );
  }
  const symbol = extractCurrencySymbol(amountText);
  const amount = parseSignedAmount(
    amountText,
    currency,
    NUMBER_FORMATS[conventions.decimalSeparator],
  );
  if ('error' in amount) {
    return reportProblem(AMOUNT_CAUSES[amount.error], amountText);
  }
  if (symbol && !listSymbolCurrencies(symbol).includes(currency)) {
    return reportProblem('currencyMismatch', amountText);
  }
  if (!isSnapshotLine && amount.amountMinor === 0) {
    return reportProblem('zeroAmount', amountText);
  }
  if (isSnapshotLine && !categoryName) {
    return reportProblem('emptyCategory', categoryName);
  }
  if (categoryName.length > MAX_CATEGORY_NAME_LENGTH) {
    return reportProblem('categoryTooLong', categoryName);
  }

  const entry: ImportEntry = {
    lineNumber,
    date,
    category: categoryName
      ? matcher.resolveName(kind, categoryName)
      : matcher.getById(`${kind}-other`),
    label,
    note,
    amountMinor: Math.abs(amount.amountMinor),
    currency,
    reversedAmountText: null,
  };
  return isSignReversed(kind, amount.amountMinor, conventions)
    ? {
        ...entry,
        category: matcher.getById(OPPOSITE_CATEGORY_IDS[kind]),
        reversedAmountText: amountText,
      }
    : entry;
}
