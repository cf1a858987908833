import {
  selectAllSeries,
  selectSeries,
  upsertSeries,
} from '../database/seriesRepository';
import { insertTransactions } from '../database/transactionRepository';
import { getEarlierDate, getLaterDate } from '../domain/calendarDate';
import { requireRecord } from '../domain/ledgerError';
import {
  listDueDates,
  type Series,
  type TransactionRecords,
} from '../domain/series';
import { getTemplate } from '../domain/transaction';
import type { SqlConnection } from '../services/database';
import {
  getCurrentDate,
  getCurrentTimestamp,
  type OperationContext,
} from './context';
import { convertRecords } from './conversion';
import { createId } from './createId';

function buildDueOccurrences(
  context: OperationContext,
  series: Series,
): TransactionRecords {
  const dates = listDueDates(series, getCurrentDate(context));
  const createdAt = getCurrentTimestamp(context);
  return {
    series: [
      {
        ...series,
        lastGeneratedDate: dates.at(-1) ?? series.lastGeneratedDate,
      },
    ],
    transactions: dates.map(date => ({
      ...getTemplate(series),
      id: createId(),
      date,
      seriesId: series.id,
      occurrenceDate: date,
      createdAt,
    })),
  };
}

/** Stores `records` and the occurrences that their series have due, each converted at its own date's rate. */
export async function writeTransactionRecords(
  context: OperationContext,
  connection: SqlConnection,
  records: TransactionRecords,
): Promise<void> {
  const dueRecords = records.series.map(series =>
    buildDueOccurrences(context, series),
  );
  const transactions = [records, ...dueRecords].flatMap(
    group => group.transactions,
  );
  await upsertSeries(
    connection,
    dueRecords.flatMap(group => group.series),
  );
  await insertTransactions(
    connection,
    await convertRecords(connection, transactions),
  );
}

/** Adds every series' occurrences through today. It writes nothing when none is due. */
export async function generateOccurrences(
  context: OperationContext,
): Promise<{ hasChanges: boolean }> {
  const today = getCurrentDate(context);
  const allSeries = await context.database.read(selectAllSeries);
  const hasChanges = allSeries.some(
    series => listDueDates(series, today).length > 0,
  );
  if (hasChanges) {
    // The series are read again, since another run may have generated their occurrences meanwhile.
    await context.database.write(async connection =>
      writeTransactionRecords(context, connection, {
        series: await selectAllSeries(connection),
        transactions: [],
      }),
    );
  }
  return { hasChanges };
}

/** Ends the series today, or on its first date if that is still to come, and keeps its occurrences. */
export function stopSeries(
  context: OperationContext,
  seriesId: string,
): Promise<void> {
  return context.database.write(async connection => {
    const series = requireRecord(
      await selectSeries(connection, seriesId),
      seriesId,
    );
    const stopDate = getLaterDate(
      getCurrentDate(context),
      series.lastGeneratedDate,
    );
    const endDate = getEarlierDate(series.endDate ?? stopDate, stopDate);
    await writeTransactionRecords(context, connection, {
      series: [{ ...series, endDate }],
      transactions: [],
    });
  });
}
