import {
  addDays,
  getEarlierDate,
  getLaterDate,
  MAX_DATE,
  type CalendarDate,
} from './calendarDate';
import { getOccurrenceDate, listOccurrenceDates } from './recurrence';
import {
  buildTransactionRecords,
  getScheduledDate,
  type Series,
  type TransactionRecords,
} from './series';
import type {
  TransactionFields,
  TransactionRecord,
  TransactionTemplate,
} from './transaction';

/** Drops the later occurrences that are scheduled after the end date, and lets them return if it is extended. */
function applyEndDate(
  series: Series,
  occurrences: TransactionRecord[],
): TransactionRecords {
  const lastDate = getLaterDate(
    getEarlierDate(series.endDate ?? MAX_DATE, series.lastGeneratedDate),
    getScheduledDate(occurrences[0]),
  );
  const dates = listOccurrenceDates(
    series.anchorDate,
    series.recurrence,
    lastDate,
  );
  return {
    series: [{ ...series, lastGeneratedDate: dates[dates.length - 1] }],
    transactions: occurrences.filter(
      occurrence => getScheduledDate(occurrence) <= lastDate,
    ),
  };
}

/** The end date that leaves a schedule from `anchorDate` as many occurrences as `series` has from `startDate` on. */
function shiftEndDate(
  series: Series,
  startDate: CalendarDate,
  anchorDate: CalendarDate,
): CalendarDate | null {
  const { recurrence, endDate } = series;
  if (endDate === null) {
    return null;
  }
  const laterCount = listOccurrenceDates(
    series.anchorDate,
    recurrence,
    endDate,
  ).filter(date => date > startDate).length;
  const lastDate = getOccurrenceDate(anchorDate, recurrence, laterCount);
  const nextDate = getOccurrenceDate(anchorDate, recurrence, laterCount + 1);
  return lastDate <= endDate && endDate < nextDate ? endDate : lastDate;
}

/**
 * Moves `occurrences` to a new series anchored on `anchorDate`. Each keeps its index in the schedule,
 * so a deleted one stays deleted, and one that the user moved keeps its date.
 */
function shiftSchedule(
  series: Series,
  occurrences: TransactionRecord[],
  anchorDate: CalendarDate,
): TransactionRecords {
  const [parent] = occurrences;
  const previousDates = listOccurrenceDates(
    series.anchorDate,
    series.recurrence,
    series.lastGeneratedDate,
  ).filter(date => date >= getScheduledDate(parent));

  function shiftDate(date: CalendarDate): CalendarDate {
    return getOccurrenceDate(
      anchorDate,
      series.recurrence,
      previousDates.indexOf(date),
    );
  }

  const transactions = occurrences.map(occurrence => {
    const occurrenceDate = shiftDate(getScheduledDate(occurrence));
    const keepsDate =
      occurrence !== parent && occurrence.date !== occurrence.occurrenceDate;
    return {
      ...occurrence,
      seriesId: parent.id,
      occurrenceDate,
      date: keepsDate ? occurrence.date : occurrenceDate,
    };
  });
  const lastGeneratedDate = shiftDate(series.lastGeneratedDate);
  return applyEndDate(
    { ...series, id: parent.id, anchorDate, lastGeneratedDate },
    transactions,
  );
}

/** The fields that differ from `saved`. An amount goes with its currency, and a category with its type. */
function getTemplateChanges(
  saved: TransactionTemplate,
  { amountMinor, currency, categoryId, type, note }: TransactionTemplate,
): Partial<TransactionTemplate> {
  const isAmountChanged =
    amountMinor !== saved.amountMinor || currency !== saved.currency;
  return {
    ...(isAmountChanged && { amountMinor, currency }),
    ...(categoryId !== saved.categoryId && { categoryId, type }),
    ...(note !== saved.note && { note }),
  };
}

/**
 * The records that replace `series` and `occurrences` (the edited one, then the later ones) after an edit of
 * "this and future". Only the changed fields are applied, so a new note keeps a later price rise.
 * A new date or recurrence ends the series before the edited occurrence and starts another.
 */
export function editFutureOccurrences(
  series: Series,
  occurrences: TransactionRecord[],
  fields: TransactionFields,
): TransactionRecords {
  const [edited] = occurrences;
  const changes = getTemplateChanges(edited, fields);
  const updatedSeries = {
    ...series,
    ...changes,
    endDate: fields.recurrenceEnd,
  };
  const updatedOccurrences = occurrences.map(occurrence => ({
    ...occurrence,
    ...changes,
  }));
  const hasSameRecurrence = fields.recurrence === series.recurrence;
  if (hasSameRecurrence && fields.date === edited.date) {
    return applyEndDate(updatedSeries, updatedOccurrences);
  }

  const endDate =
    fields.recurrenceEnd === series.endDate
      ? shiftEndDate(series, getScheduledDate(edited), fields.date)
      : fields.recurrenceEnd;
  const records = hasSameRecurrence
    ? shiftSchedule(
        { ...updatedSeries, endDate },
        updatedOccurrences,
        fields.date,
      )
    : buildTransactionRecords(edited.id, edited.createdAt, fields);
  const isSeriesReplaced = records.series.some(({ id }) => id === series.id);
  const endedSeries = {
    ...series,
    endDate: addDays(getScheduledDate(edited), -1),
  };
  return isSeriesReplaced
    ? records
    : { ...records, series: [endedSeries, ...records.series] };
}
