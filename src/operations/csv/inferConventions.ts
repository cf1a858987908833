import type { CalendarDate } from '../../domain/calendarDate';
import { groupBy } from '../../domain/collections';
import {
  getDebitSign,
  inferBlankBalance,
  inferDebitSign,
  inferFromCells,
  readDateOrders,
  readDecimalSeparators,
  readMonthDays,
  type Conventions,
  type Question,
} from '../../domain/csv/conventions';
import { hasExportHeader, type CsvLayout } from '../../domain/csv/layout';
import type { SourceEntry } from '../../domain/csv/sourceEntries';
import type { ProgressListener } from '../progress';
import { mapInBatches, scaleProgress } from '../batches';

const EXPORTED_AMOUNT = /^\d+(\.\d+)?$/;

/** The first entry with each text. */
function listDistinctEntries(
  entries: SourceEntry[],
  field: 'dateText' | 'amountText',
): SourceEntry[] {
  return [...groupBy(entries, entry => entry[field]).values()].map(
    ([firstEntry]) => firstEntry,
  );
}

/** Works out how a file is written, and lists what only its owner can say. */
export async function inferConventions(
  layout: CsvLayout,
  entries: SourceEntry[],
  today: CalendarDate,
  onProgress: ProgressListener,
): Promise<{ conventions: Conventions; questions: Question[] }> {
  const dateEntries = listDistinctEntries(entries, 'dateText');
  // An export always has decimal points and no signs, so its 7.125 dinars raise no question.
  const isExport =
    hasExportHeader(layout) &&
    entries.every(entry => EXPORTED_AMOUNT.test(entry.amountText));
  const amountEntries = isExport ? [] : entries;

  const dateOrder = inferFromCells(
    'dateOrder',
    await mapInBatches(dateEntries, entry => readDateOrders(entry, today)),
  );
  const monthDay = inferFromCells(
    'monthDay',
    await mapInBatches(dateEntries, readMonthDays),
  );
  const decimalSeparator = inferFromCells(
    'decimalSeparator',
    await mapInBatches(
      listDistinctEntries(amountEntries, 'amountText'),
      readDecimalSeparators,
      scaleProgress(onProgress, 0, 0.7),
    ),
  );
  const debitSign = inferDebitSign(
    amountEntries,
    await mapInBatches(
      amountEntries,
      getDebitSign,
      scaleProgress(onProgress, 0.7, 1),
    ),
  );
  const blankBalance = inferBlankBalance(
    layout.format === 'spreadsheet' ? entries : [],
  );

  return {
    conventions: {
      dateOrder: dateOrder.value,
      monthDay: monthDay.value,
      decimalSeparator: decimalSeparator.value,
      debitSign: debitSign.value,
      blankBalance: blankBalance.value,
    },
    questions: [
      dateOrder,
      monthDay,
      decimalSeparator,
      blankBalance,
      debitSign,
    ].flatMap(({ question }) => question ?? []),
  };
}
