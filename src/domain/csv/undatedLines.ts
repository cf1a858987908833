import type { CalendarDate } from '../calendarDate';
import { parseKind } from './kinds';
import type { SourceEntry } from './sourceEntries';

/** A line whose date is unreadable may belong to the snapshot above or below it, so both count as incomplete. */
export function listDatesAroundUndatedLines(
  entries: SourceEntry[],
  datesByText: Map<string, CalendarDate | null>,
): CalendarDate[] {
  const lineDates = entries
    .filter(entry => parseKind(entry.kindText))
    .map(entry => datesByText.get(entry.dateText) ?? null);
  return lineDates.filter(
    (date, index): date is CalendarDate =>
      date !== null &&
      (lineDates[index - 1] === null || lineDates[index + 1] === null),
  );
}
