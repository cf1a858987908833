import { getEarlierDate, type CalendarDate } from './calendarDate';
import { listOccurrenceDates, type SeriesRecurrence } from './recurrence';
import {
  getTemplate,
  type TransactionFields,
  type TransactionRecord,
  type TransactionTemplate,
} from './transaction';

export interface Series extends TransactionTemplate {
  /** The id of its first transaction, which may since have been deleted. */
  id: string;
  recurrence: SeriesRecurrence;
  anchorDate: CalendarDate;
  endDate: CalendarDate | null;
  /** No occurrence on or before this date is generated again, whatever became of it. */
  lastGeneratedDate: CalendarDate;
}

export interface TransactionRecords {
  series: Series[];
  transactions: TransactionRecord[];
}

/** One transaction and, when it recurs, the series that it starts. */
export function buildTransactionRecords(
  id: string,
  createdAt: string,
  fields: TransactionFields,
): TransactionRecords {
  const { date, recurrence, recurrenceEnd } = fields;
  const template = getTemplate(fields);
  if (recurrence === 'none') {
    return {
      series: [],
      transactions: [
        {
          id,
          createdAt,
          date,
          seriesId: null,
          occurrenceDate: null,
          ...template,
        },
      ],
    };
  }
  return {
    series: [
      {
        id,
        recurrence,
        anchorDate: date,
        endDate: recurrenceEnd,
        lastGeneratedDate: date,
        ...template,
      },
    ],
    transactions: [
      { id, createdAt, date, seriesId: id, occurrenceDate: date, ...template },
    ],
  };
}

export function listDueDates(
  series: Series,
  today: CalendarDate,
): CalendarDate[] {
  const endDate = getEarlierDate(series.endDate ?? today, today);
  return listOccurrenceDates(
    series.anchorDate,
    series.recurrence,
    endDate,
  ).filter(date => date > series.lastGeneratedDate);
}

export function getScheduledDate(occurrence: TransactionRecord): CalendarDate {
  return occurrence.occurrenceDate ?? occurrence.date;
}
