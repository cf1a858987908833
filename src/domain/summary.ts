import { z } from 'zod';
import { calendarDateSchema } from './calendarDate';
import { LANGUAGES } from './language';
import { PERIOD_TYPES, type Period } from './period';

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

export function getSummaryPeriod(summary: Summary): Period {
  return {
    periodType: summary.periodType,
    startDate: summary.periodStart,
    endDate: summary.periodEnd,
  };
}
