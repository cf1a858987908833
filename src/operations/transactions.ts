import { deleteSeriesRow, selectSeries } from '../database/seriesRepository';
import {
  deleteTransactionRows,
  selectOccurrences,
  selectTransaction,
} from '../database/transactionRepository';
import type { CategoryKind } from '../domain/category';
import { splitIntoBatches } from '../domain/collections';
import { editFutureOccurrences } from '../domain/futureOccurrences';
import { LedgerError, parseInput, requireRecord } from '../domain/ledgerError';
import {
  buildTransactionRecords,
  getScheduledDate,
  type TransactionRecords,
} from '../domain/series';
import type { EditScope } from '../domain/seriesEdit';
import {
  getTemplate,
  transactionInputSchema,
  type Transaction,
  type TransactionFields,
  type TransactionInput,
} from '../domain/transaction';
import type { SqlConnection } from '../services/database';
import { loadCategoryKinds } from './categories';
import { getCurrentTimestamp, type OperationContext } from './context';
import { createId } from './createId';
import {
  BATCH_SIZE,
  yieldToEventLoop,
  type ProgressListener,
} from './progress';
import { writeTransactionRecords } from './series';

export interface NewTransaction extends TransactionInput {
  /** From `createId`. A form that keeps one id adds one transaction, however often Save is pressed. */
  id?: string;
}

export interface TransactionUpdate extends Omit<TransactionInput, 'source'> {
  id: string;
  /** For an occurrence of a series. `single`, the default, ignores `recurrence` and `recurrenceEnd`. */
  scope?: EditScope;
}

function parseFields(
  input: TransactionInput,
  categoryKinds: Map<string, CategoryKind>,
): TransactionFields {
  const fields = parseInput(transactionInputSchema, input);
  if (categoryKinds.get(fields.categoryId) !== fields.type) {
    throw new LedgerError(
      'invalidInput',
      `categoryId "${fields.categoryId}" is not of kind "${fields.type}"`,
    );
  }
  return fields;
}

/** `addTransactions` within the caller's transaction. */
export async function writeTransactions(
  context: OperationContext,
  connection: SqlConnection,
  inputs: NewTransaction[],
  onProgress?: ProgressListener,
): Promise<void> {
  const categoryKinds = await loadCategoryKinds(connection);
  const createdAt = getCurrentTimestamp(context);
  let completedCount = 0;
  for (const batch of splitIntoBatches(inputs, BATCH_SIZE)) {
    if (completedCount > 0) {
      await yieldToEventLoop();
    }
    const records = batch.map(input =>
      buildTransactionRecords(
        input.id ?? createId(),
        createdAt,
        parseFields(input, categoryKinds),
      ),
    );
    await writeTransactionRecords(context, connection, {
      series: records.flatMap(group => group.series),
      transactions: records.flatMap(group => group.transactions),
    });
    completedCount += batch.length;
    onProgress?.(completedCount / inputs.length);
  }
}

/** Adds all of `inputs` or none. */
export function addTransactions(
  context: OperationContext,
  inputs: TransactionInput[],
): Promise<void> {
  return context.database.write(connection =>
    writeTransactions(context, connection, inputs),
  );
}

export function addTransaction(
  context: OperationContext,
  { id = createId(), ...input }: NewTransaction,
): Promise<Transaction> {
  return context.database.write(async connection => {
    const existing = await selectTransaction(connection, id);
    if (existing) {
      return existing;
    }
    await writeTransactions(context, connection, [{ ...input, id }]);
    return requireRecord(await selectTransaction(connection, id), id);
  });
}

async function planUpdate(
  connection: SqlConnection,
  existing: Transaction,
  { scope = 'single', ...input }: TransactionUpdate,
): Promise<{ replaced: Transaction[]; records: TransactionRecords }> {
  const { id, createdAt, source, seriesId, recurrence, recurrenceEnd } =
    existing;
  const categoryKinds = await loadCategoryKinds(connection);
  if (seriesId !== null && scope === 'single') {
    const fields = parseFields(
      { ...input, source, recurrence: 'none' },
      categoryKinds,
    );
    const transaction = {
      ...existing,
      ...getTemplate(fields),
      date: fields.date,
    };
    return {
      replaced: [existing],
      records: { series: [], transactions: [transaction] },
    };
  }
  const fields = parseFields(
    { recurrence, recurrenceEnd, ...input, source },
    categoryKinds,
  );
  if (seriesId === null) {
    return {
      replaced: [existing],
      records: buildTransactionRecords(id, createdAt, fields),
    };
  }
  const series = requireRecord(
    await selectSeries(connection, seriesId),
    seriesId,
  );
  const replaced = await selectOccurrences(
    connection,
    seriesId,
    getScheduledDate(existing),
  );
  return { replaced, records: editFutureOccurrences(series, replaced, fields) };
}

export function updateTransaction(
  context: OperationContext,
  update: TransactionUpdate,
): Promise<Transaction> {
  const { id } = update;
  return context.database.write(async connection => {
    const existing = requireRecord(await selectTransaction(connection, id), id);
    const { replaced, records } = await planUpdate(
      connection,
      existing,
      update,
    );
    await deleteTransactionRows(
      connection,
      replaced.map(transaction => transaction.id),
    );
    await writeTransactionRecords(context, connection, records);
    return requireRecord(await selectTransaction(connection, id), id);
  });
}

/** Deletes one transaction and leaves its series running. `restoreTransactions` takes the result. */
export function deleteTransaction(
  { database }: OperationContext,
  id: string,
): Promise<TransactionRecords> {
  return database.write(async connection => {
    const transaction = requireRecord(
      await selectTransaction(connection, id),
      id,
    );
    await deleteTransactionRows(connection, [id]);
    return { series: [], transactions: [transaction] };
  });
}

/** Deletes a series with all of its occurrences. `restoreTransactions` takes the result. */
export function deleteSeries(
  { database }: OperationContext,
  seriesId: string,
): Promise<TransactionRecords> {
  return database.write(async connection => {
    const series = requireRecord(
      await selectSeries(connection, seriesId),
      seriesId,
    );
    const transactions = await selectOccurrences(connection, seriesId);
    await deleteSeriesRow(connection, seriesId);
    return { series: [series], transactions };
  });
}

/** Undoes a deletion. The amounts are converted again, since rates may have changed meanwhile. */
export function restoreTransactions(
  context: OperationContext,
  deleted: TransactionRecords,
): Promise<void> {
  return context.database.write(connection =>
    writeTransactionRecords(context, connection, deleted),
  );
}
