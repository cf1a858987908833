import { formatAmountInput, parsePositiveAmountInput } from './amountInput';
import { getEarlierDate, type CalendarDate } from './calendarDate';
import type { AmountError } from './money';
import type { NumberFormat } from './numberFormat';
import { listOccurrenceDates } from './recurrence';
import { classifySeriesEdit, type Schedule } from './seriesEdit';
import { isRecurrenceEndValid, type TransactionFields } from './transaction';

/** What a valid entry form submits. */
export type EntryInput = Omit<TransactionFields, 'source'>;

export interface EntryValues extends Omit<
  EntryInput,
  'amountMinor' | 'categoryId'
> {
  amountText: string;
  categoryId: string | null;
}

export interface EntryErrors {
  amount?: AmountError;
  category?: 'missing';
  recurrenceEnd?: 'beforeDate';
}

export interface EntryValidation {
  /** `null` when any field has an error. */
  input: EntryInput | null;
  errors: EntryErrors;
}

export function createEntryValues(
  currency: string,
  date: CalendarDate,
): EntryValues {
  return {
    type: 'expense',
    amountText: '',
    currency,
    categoryId: null,
    date,
    note: '',
    recurrence: 'none',
    recurrenceEnd: null,
  };
}

export function toEntryValues(
  input: EntryInput,
  numberFormat: NumberFormat,
): EntryValues {
  return {
    type: input.type,
    amountText: formatAmountInput(
      input.amountMinor,
      input.currency,
      numberFormat,
    ),
    currency: input.currency,
    categoryId: input.categoryId,
    date: input.date,
    note: input.note,
    recurrence: input.recurrence,
    recurrenceEnd: input.recurrenceEnd,
  };
}

/** `savedOccurrence` is given when editing an occurrence of a series, which may be moved past the series' end. */
export function validateEntry(
  { amountText, categoryId, ...fields }: EntryValues,
  numberFormat: NumberFormat,
  savedOccurrence?: Schedule,
): EntryValidation {
  const amount = parsePositiveAmountInput(
    amountText,
    fields.currency,
    numberFormat,
  );
  const isEndValid =
    isRecurrenceEndValid(fields) ||
    (savedOccurrence !== undefined &&
      classifySeriesEdit(savedOccurrence, fields) === 'movedPastEnd');

  if ('error' in amount || categoryId === null || !isEndValid) {
    return {
      input: null,
      errors: {
        amount: 'error' in amount ? amount.error : undefined,
        category: categoryId === null ? 'missing' : undefined,
        recurrenceEnd: isEndValid ? undefined : 'beforeDate',
      },
    };
  }
  return {
    input: {
      ...fields,
      amountMinor: amount.amountMinor,
      categoryId,
      note: fields.note.trim(),
      recurrenceEnd: fields.recurrence === 'none' ? null : fields.recurrenceEnd,
    },
    errors: {},
  };
}

/** How many occurrences after the first one a new series has through `today`. */
export function countDueOccurrences(
  { date, recurrence, recurrenceEnd }: Schedule,
  today: CalendarDate,
): number {
  if (recurrence === 'none') {
    return 0;
  }
  const endDate = getEarlierDate(recurrenceEnd ?? today, today);
  return listOccurrenceDates(date, recurrence, endDate).slice(1).length;
}
