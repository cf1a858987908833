import {
  selectTransaction,
  selectTransactions,
} from '../../src/database/transactionRepository';
import type { SnapshotLineInput } from '../../src/domain/snapshot';
import type { OperationContext } from '../../src/operations/context';
import { saveSnapshot } from '../../src/operations/snapshots';
import {
  addTransaction,
  type NewTransaction,
} from '../../src/operations/transactions';

export function buildExpense(
  fields: Partial<NewTransaction> = {},
): NewTransaction {
  return {
    type: 'expense',
    amountMinor: 1000,
    currency: 'EUR',
    categoryId: 'expense-other',
    date: '2026-12-25',
    ...fields,
  };
}

export function addExpense(
  context: OperationContext,
  fields?: Partial<NewTransaction>,
) {
  return addTransaction(context, buildExpense(fields));
}

export function addIncome(
  context: OperationContext,
  fields?: Partial<NewTransaction>,
) {
  return addExpense(context, {
    type: 'income',
    categoryId: 'income-salary',
    ...fields,
  });
}

export function buildLine(
  fields: Partial<SnapshotLineInput> = {},
): SnapshotLineInput {
  return {
    categoryId: 'asset-savings',
    amountMinor: 100_000,
    currency: 'EUR',
    ...fields,
  };
}

export function addSnapshot(
  context: OperationContext,
  date: string,
  lines: Partial<SnapshotLineInput>[] = [{}],
) {
  return saveSnapshot(context, { date, lines: lines.map(buildLine) });
}

export function getTransaction({ database }: OperationContext, id: string) {
  return database.read(connection => selectTransaction(connection, id));
}

/** Oldest first, upcoming ones included. */
export async function listAllTransactions({ database }: OperationContext) {
  return (
    await database.read(connection => selectTransactions(connection, {}))
  ).reverse();
}
