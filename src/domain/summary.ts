import { z } from 'zod';
import { calendarDateSchema, countDaysBetween } from './calendarDate';
import type { CashFlowTotals } from './cashFlow';
import { groupBy } from './collections';
import { LANGUAGES } from './language';
import { PERIOD_TYPES, type Period } from './period';
import type { Transaction } from './transaction';

export const TOP_TRANSACTION_COUNT = 10;
export const MAX_SUMMARY_NOTE_LENGTH = 40;

export const summarySchema = z.object({
  id: z.string().min(1),
  periodType: z.enum(PERIOD_TYPES),
  periodStart: calendarDateSchema,
  periodEnd: calendarDateSchema,
  language: z.enum(LANGUAGES),
  text: z.string(),
  /** Identifies the request that `text` was written from. */
  inputHash: z.string(),
  createdAt: z.iso.datetime(),
});

export type Summary = z.infer<typeof summarySchema>;

export interface TopTransaction extends Pick<
  Transaction,
  'type' | 'categoryId' | 'date' | 'note'
> {
  convertedMinor: number;
}

export function getSummaryPeriod(summary: Summary): Period {
  return {
    periodType: summary.periodType,
    startDate: summary.periodStart,
    endDate: summary.periodEnd,
  };
}

/** Counts code points, as the server does, so that no surrogate pair is split. */
export function truncateNote(note: string): string {
  return [...note].slice(0, MAX_SUMMARY_NOTE_LENGTH).join('').trimEnd();
}

export function isSummaryOfPeriod(summary: Summary, period: Period): boolean {
  return (
    summary.periodType === period.periodType &&
    summary.periodStart === period.startDate
  );
}

/** `summaries` are sorted newest first. Keeps each period's newest, and sorts the latest period first. */
export function listLatestSummaries(summaries: Summary[]): Summary[] {
  const groups = groupBy(
    summaries,
    summary => summary.periodType + summary.periodStart,
  );
  return [...groups.values()]
    .map(([newest]) => newest)
    .sort((first, second) =>
      countDaysBetween(first.periodEnd, second.periodEnd),
    );
}

/** The fraction of income that was not spent; `null` unless that is positive. */
export function getSavingsRate({
  incomeMinor,
  netMinor,
}: CashFlowTotals): number | null {
  return netMinor > 0 ? netMinor / incomeMinor : null;
}
