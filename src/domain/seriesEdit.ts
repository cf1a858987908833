import { MAX_DATE, type CalendarDate } from './calendarDate';
import { isRecurrenceEndValid, type Transaction } from './transaction';

export type Schedule = Pick<
  Transaction,
  'date' | 'recurrence' | 'recurrenceEnd'
>;

export type EditScope = 'single' | 'future';

export type SeriesEditKind =
  | 'details'
  | 'movedPastEnd'
  | 'recurrenceChanged'
  | 'recurrenceRemoved'
  | 'shortened'
  | 'extended';

/** The scopes to which each kind of edit can apply, and whether it can delete later occurrences. */
export const SERIES_EDIT_RULES: Record<
  SeriesEditKind,
  { scopes: EditScope[]; isDestructive: boolean }
> = {
  details: { scopes: ['single', 'future'], isDestructive: false },
  movedPastEnd: { scopes: ['single'], isDestructive: false },
  recurrenceChanged: { scopes: ['future'], isDestructive: true },
  recurrenceRemoved: { scopes: ['future'], isDestructive: true },
  shortened: { scopes: ['future'], isDestructive: true },
  extended: { scopes: ['future'], isDestructive: false },
};

export function classifySeriesEdit(
  saved: Schedule,
  edited: Schedule,
): SeriesEditKind {
  if (edited.recurrence !== saved.recurrence) {
    return edited.recurrence === 'none'
      ? 'recurrenceRemoved'
      : 'recurrenceChanged';
  }
  const savedEnd = saved.recurrenceEnd ?? MAX_DATE;
  const editedEnd = edited.recurrenceEnd ?? MAX_DATE;
  if (editedEnd !== savedEnd) {
    return editedEnd < savedEnd ? 'shortened' : 'extended';
  }
  return isRecurrenceEndValid(edited) ? 'details' : 'movedPastEnd';
}

/** A series that was stopped before it began ends on its first date, which is after `today`. */
export function hasSeriesEnded(
  { date, recurrenceEnd }: Omit<Schedule, 'recurrence'>,
  today: CalendarDate,
): boolean {
  return (
    recurrenceEnd !== null && (recurrenceEnd <= today || recurrenceEnd === date)
  );
}
