import type { CalendarDate } from './calendarDate';
import { addPeriods } from './period';

export const RECURRENCES = ['none', 'weekly', 'monthly', 'yearly'] as const;

export type Recurrence = (typeof RECURRENCES)[number];

export type SeriesRecurrence = Exclude<Recurrence, 'none'>;

const PERIOD_TYPE_BY_RECURRENCE = {
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
} as const;

/** Counts from the anchor and not from the previous occurrence, so that the 31st survives February. */
export function getOccurrenceDate(
  anchorDate: CalendarDate,
  recurrence: SeriesRecurrence,
  index: number,
): CalendarDate {
  return addPeriods(anchorDate, PERIOD_TYPE_BY_RECURRENCE[recurrence], index);
}

/** `startDate` and `endDate` are both included. */
export function listOccurrenceDates(
  startDate: CalendarDate,
  recurrence: SeriesRecurrence,
  endDate: CalendarDate,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  let date = startDate;
  while (date <= endDate) {
    dates.push(date);
    date = getOccurrenceDate(startDate, recurrence, dates.length);
  }
  return dates;
}
