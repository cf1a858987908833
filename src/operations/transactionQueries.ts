import {
  selectExcludedLineGroups,
  type LineFilter,
} from '../database/snapshotLineRepository';
import { selectTransactions } from '../database/transactionRepository';
import {
  selectCashFlowTotals,
  selectCategoryCashFlows,
  selectDayTotals,
  selectExcludedTransactionGroups,
} from '../database/transactionTotalsRepository';
import {
  addDays,
  getEarlierDate,
  getLaterDate,
  MIN_DATE,
  type DateRange,
} from '../domain/calendarDate';
import {
  buildPeriodTotals,
  type CashFlowTotals,
  type PeriodCashFlow,
  type PeriodTotals,
} from '../domain/cashFlow';
import { removeDuplicates } from '../domain/collections';
import { summarizeExclusions, type Exclusions } from '../domain/exclusions';
import { listPeriods, type Period } from '../domain/period';
import type {
  Transaction,
  TransactionCursor,
  TransactionFilter,
  TransactionPage,
} from '../domain/transaction';
import { getCurrentDate, type OperationContext } from './context';

export const PAGE_SIZE = 50;

export interface TransactionPageQuery {
  filter?: TransactionFilter;
  cursor?: TransactionCursor | null;
}

export interface PeriodCashFlowsQuery {
  lastPeriod: Period;
  periodCount: number;
}

/** What a screen totals. `{}` selects all of a kind, and an absent kind is not counted. */
export interface ExclusionScope {
  transactions?: TransactionFilter;
  snapshots?: LineFilter;
}

/** A transaction enters the list and the totals on its date. */
function limitToToday(
  context: OperationContext,
  filter: TransactionFilter,
): TransactionFilter & DateRange {
  const today = getCurrentDate(context);
  return {
    ...filter,
    startDate: filter.startDate ?? MIN_DATE,
    endDate: getEarlierDate(filter.endDate ?? today, today),
  };
}

/** The matching transactions through today, newest first. */
export function getTransactionPage(
  context: OperationContext,
  { filter = {}, cursor }: TransactionPageQuery = {},
): Promise<TransactionPage> {
  return context.database.read(async connection => {
    const rows = await selectTransactions(
      connection,
      limitToToday(context, filter),
      { cursor, limit: PAGE_SIZE + 1 },
    );
    const transactions = rows.slice(0, PAGE_SIZE);
    const dates = removeDuplicates(transactions.map(({ date }) => date));
    const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : null;
    return {
      transactions,
      dayTotals: await selectDayTotals(connection, filter, dates),
      nextCursor: last && {
        date: last.date,
        createdAt: last.createdAt,
        id: last.id,
      },
    };
  });
}

/** The matching transactions dated after today, soonest first. */
export function listUpcomingTransactions(
  context: OperationContext,
  filter: TransactionFilter,
): Promise<Transaction[]> {
  const tomorrow = addDays(getCurrentDate(context), 1);
  const startDate = getLaterDate(filter.startDate ?? tomorrow, tomorrow);
  return context.database.read(async connection =>
    (await selectTransactions(connection, { ...filter, startDate })).reverse(),
  );
}

export function listRecentTransactions(
  context: OperationContext,
  limit: number,
): Promise<Transaction[]> {
  return context.database.read(connection =>
    selectTransactions(connection, limitToToday(context, {}), { limit }),
  );
}

export function getTransactionTotals(
  context: OperationContext,
  filter: TransactionFilter,
): Promise<CashFlowTotals> {
  return context.database.read(connection =>
    selectCashFlowTotals(connection, limitToToday(context, filter)),
  );
}

export function getPeriodTotals(
  context: OperationContext,
  range: DateRange,
): Promise<PeriodTotals> {
  return context.database.read(async connection =>
    buildPeriodTotals(
      await selectCategoryCashFlows(connection, limitToToday(context, range)),
    ),
  );
}

/** Income against expenses for consecutive periods, oldest first. */
export function listPeriodCashFlows(
  context: OperationContext,
  { lastPeriod, periodCount }: PeriodCashFlowsQuery,
): Promise<PeriodCashFlow[]> {
  return context.database.read(async connection => {
    const cashFlows: PeriodCashFlow[] = [];
    for (const period of listPeriods(lastPeriod, periodCount)) {
      cashFlows.push({
        period,
        ...(await selectCashFlowTotals(
          connection,
          limitToToday(context, period),
        )),
      });
    }
    return cashFlows;
  });
}

export function getExclusions(
  context: OperationContext,
  { transactions, snapshots }: ExclusionScope,
): Promise<Exclusions> {
  return context.database.read(async connection => {
    const transactionGroups = transactions
      ? await selectExcludedTransactionGroups(
          connection,
          limitToToday(context, transactions),
        )
      : [];
    const lineGroups = snapshots
      ? await selectExcludedLineGroups(connection, snapshots)
      : [];
    return summarizeExclusions([...transactionGroups, ...lineGroups]);
  });
}
