import type { CalendarDate } from '../calendarDate';
import { groupBy } from '../collections';
import type { Conventions } from './conventions';
import type { SourceEntry } from './sourceEntries';

/**
 * Marks the second row of a date, and fills blank balances in date order.
 * A blank before a column's first balance is dropped: the account did not exist yet.
 */
export function completeSpreadsheetEntries(
  entries: SourceEntry[],
  datesByText: Map<string, CalendarDate | null>,
  blankBalance: Conventions['blankBalance'],
): SourceEntry[] {
  const entriesByDate = groupBy(
    entries,
    entry => datesByText.get(entry.dateText) ?? '',
  );
  const previousTexts = new Map<number, string>();

  function fillBlank(entry: SourceEntry): SourceEntry[] {
    if (entry.rowFault) {
      return [entry];
    }
    if (entry.amountText !== '') {
      previousTexts.set(entry.columnIndex, entry.amountText);
      return [entry];
    }
    const previousText = previousTexts.get(entry.columnIndex);
    return previousText === undefined
      ? []
      : [
          {
            ...entry,
            amountText: blankBalance === 'zero' ? '0' : previousText,
          },
        ];
  }

  return [...entriesByDate]
    .sort(([firstDate], [secondDate]) => (firstDate < secondDate ? -1 : 1))
    .flatMap(([date, dateEntries]) =>
      date === ''
        ? dateEntries
        : dateEntries.flatMap(entry =>
            entry.lineNumber === dateEntries[0].lineNumber
              ? fillBlank(entry)
              : { ...entry, rowFault: 'duplicateDate' },
          ),
    );
}
