// Each overview queues all of its reads at once, so no write can commit between two of them.
import type { Allocation } from '../domain/allocation';
import {
  getExpenseChangeRatio,
  type CashFlowTotals,
  type PeriodCashFlow,
  type PeriodTotals,
} from '../domain/cashFlow';
import type { NetWorth, Trajectory } from '../domain/netWorth';
import { getComparisonPeriod, getPeriod, type Period } from '../domain/period';
import type { Transaction } from '../domain/transaction';
import { getCurrentDate, type OperationContext } from './context';
import { getCurrentNetWorth, getTrajectory } from './netWorth';
import { getAllocation } from './snapshotQueries';
import {
  getPeriodTotals,
  getTransactionTotals,
  listPeriodCashFlows,
  listRecentTransactions,
} from './transactionQueries';

export interface DashboardOverview {
  /** `null`, like `allocation`, when there is no snapshot. */
  netWorth: NetWorth | null;
  allocation: Allocation | null;
  trajectory: Trajectory;
  month: Period;
  monthTotals: CashFlowTotals;
  recentTransactions: Transaction[];
}

export interface PeriodOverview {
  period: Period;
  totals: PeriodTotals;
  comparisonPeriod: Period;
  expenseChangeRatio: number | null;
  /** Oldest first, ending with `period`. */
  cashFlows: PeriodCashFlow[];
}

const RECENT_TRANSACTION_COUNT = 4;

const CASH_FLOW_PERIOD_COUNTS = {
  day: 7,
  week: 6,
  month: 6,
  quarter: 5,
  half: 5,
  year: 5,
};

export async function getDashboardOverview(
  context: OperationContext,
): Promise<DashboardOverview> {
  const month = getPeriod('month', getCurrentDate(context));
  const [netWorth, allocation, trajectory, monthTotals, recentTransactions] =
    await Promise.all([
      getCurrentNetWorth(context),
      getAllocation(context),
      getTrajectory(context),
      getTransactionTotals(context, month),
      listRecentTransactions(context, RECENT_TRANSACTION_COUNT),
    ]);
  return {
    netWorth,
    allocation,
    trajectory,
    month,
    monthTotals,
    recentTransactions,
  };
}

export async function getPeriodOverview(
  context: OperationContext,
  period: Period,
): Promise<PeriodOverview> {
  const comparisonPeriod = getComparisonPeriod(period, getCurrentDate(context));
  const [totals, comparisonTotals, cashFlows] = await Promise.all([
    getPeriodTotals(context, period),
    getTransactionTotals(context, comparisonPeriod),
    listPeriodCashFlows(context, {
      lastPeriod: period,
      periodCount: CASH_FLOW_PERIOD_COUNTS[period.periodType],
    }),
  ]);
  return {
    period,
    totals,
    comparisonPeriod,
    expenseChangeRatio: getExpenseChangeRatio(comparisonTotals, totals),
    cashFlows,
  };
}
