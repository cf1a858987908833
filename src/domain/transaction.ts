import { z } from 'zod';
import {
  calendarDateSchema,
  type CalendarDate,
  type DateRange,
} from './calendarDate';
import { groupBy } from './collections';
import { currencyCodeSchema } from './currency';
import type { Conversion } from './exchangeRate';
import { isWithinDigitLimit } from './money';
import { RECURRENCES, type Recurrence } from './recurrence';

export const TRANSACTION_TYPES = ['expense', 'income'] as const;

export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_SOURCES = ['manual', 'text', 'voice'] as const;

type TransactionSource = (typeof TRANSACTION_SOURCES)[number];

/** The fields that a series gives to each of its occurrences. */
export interface TransactionTemplate {
  type: TransactionType;
  amountMinor: number;
  currency: string;
  categoryId: string;
  note: string;
  source: TransactionSource;
}

/** A transaction without what is derived from the rates and from its series. */
export interface TransactionRecord extends TransactionTemplate {
  id: string;
  date: CalendarDate;
  /** Set on every occurrence of a series, the first included. */
  seriesId: string | null;
  /** The day for which the series scheduled it; differs from `date` once the occurrence is moved. */
  occurrenceDate: CalendarDate | null;
  createdAt: string;
}

export interface Transaction extends TransactionRecord, Conversion {
  /** The id of the series' first transaction; `null` on that one, and outside a series. */
  parentId: string | null;
  recurrence: Recurrence;
  recurrenceEnd: CalendarDate | null;
}

export const transactionInputSchema = z
  .object({
    type: z.enum(TRANSACTION_TYPES),
    amountMinor: z.int().positive(),
    currency: currencyCodeSchema,
    categoryId: z.string(),
    date: calendarDateSchema,
    note: z.string().trim().default(''),
    source: z.enum(TRANSACTION_SOURCES).default('manual'),
    recurrence: z.enum(RECURRENCES).default('none'),
    recurrenceEnd: calendarDateSchema.nullable().default(null),
  })
  .refine(
    ({ amountMinor, currency }) => isWithinDigitLimit(amountMinor, currency),
    { path: ['amountMinor'] },
  )
  .refine(isRecurrenceEndValid, { path: ['recurrenceEnd'] });

export type TransactionInput = z.input<typeof transactionInputSchema>;

export type TransactionFields = z.output<typeof transactionInputSchema>;

export function isRecurrenceEndValid({
  date,
  recurrence,
  recurrenceEnd,
}: Pick<Transaction, 'date' | 'recurrence' | 'recurrenceEnd'>): boolean {
  return (
    recurrence === 'none' || recurrenceEnd === null || recurrenceEnd >= date
  );
}

export function getTemplate({
  type,
  amountMinor,
  currency,
  categoryId,
  note,
  source,
}: TransactionTemplate): TransactionTemplate {
  return { type, amountMinor, currency, categoryId, note, source };
}

/** An absent or empty field matches every transaction. */
export interface TransactionFilter extends Partial<DateRange> {
  type?: TransactionType;
  categoryIds?: string[];
  searchText?: string;
}

export type TransactionCursor = Pick<Transaction, 'date' | 'createdAt' | 'id'>;

export interface DayTotal {
  date: CalendarDate;
  /** Income minus expenses; `null` when that is beyond a safe integer. */
  netMinor: number | null;
  excludedCount: number;
}

export interface TransactionPage {
  transactions: Transaction[];
  /** Each total covers all of the day's matching transactions, those on other pages included. */
  dayTotals: DayTotal[];
  nextCursor: TransactionCursor | null;
}

export interface TransactionDay extends DayTotal {
  transactions: Transaction[];
}

/** Joins consecutive pages into days, newest first. */
export function groupPagesByDay(pages: TransactionPage[]): TransactionDay[] {
  const transactionsByDate = groupBy(
    pages.flatMap(page => page.transactions),
    transaction => transaction.date,
  );
  const totalsByDate = new Map(
    pages.flatMap(page => page.dayTotals).map(total => [total.date, total]),
  );
  return [...totalsByDate.values()].map(total => ({
    ...total,
    transactions: transactionsByDate.get(total.date) ?? [],
  }));
}
