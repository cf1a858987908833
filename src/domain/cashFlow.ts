import { getChangeRatio, getShare, sumAmounts } from './money';
import type { Period } from './period';
import type { TransactionType } from './transaction';

export interface CashFlowTotals {
  incomeMinor: number;
  expenseMinor: number;
  netMinor: number;
  /** Includes the transactions that are left out. */
  transactionCount: number;
  excludedCount: number;
}

export interface CategoryCashFlow {
  categoryId: string;
  type: TransactionType;
  totalMinor: number;
  transactionCount: number;
  excludedCount: number;
}

export interface CategoryTotal extends CategoryCashFlow {
  /** The fraction of all income, or of all expenses. */
  share: number;
}

/** Categories are sorted largest first. */
export interface PeriodTotals extends CashFlowTotals {
  incomeCategories: CategoryTotal[];
  expenseCategories: CategoryTotal[];
}

export interface PeriodCashFlow extends CashFlowTotals {
  period: Period;
}

/** Sorts `items` largest first, and gives each its share of their total. */
export function rankByTotal<Item extends { totalMinor: number }>(
  items: Item[],
): { totalMinor: number; categories: (Item & { share: number })[] } {
  const totalMinor = sumAmounts(items.map(item => item.totalMinor));
  const categories = items
    .map(item => ({ ...item, share: getShare(item.totalMinor, totalMinor) }))
    .sort((first, second) => second.totalMinor - first.totalMinor);
  return { totalMinor, categories };
}

export function buildPeriodTotals(cashFlows: CategoryCashFlow[]): PeriodTotals {
  const income = rankByTotal(cashFlows.filter(({ type }) => type === 'income'));
  const expenses = rankByTotal(
    cashFlows.filter(({ type }) => type === 'expense'),
  );
  return {
    incomeMinor: income.totalMinor,
    expenseMinor: expenses.totalMinor,
    netMinor: income.totalMinor - expenses.totalMinor,
    transactionCount: cashFlows.reduce(
      (count, row) => count + row.transactionCount,
      0,
    ),
    excludedCount: cashFlows.reduce(
      (count, row) => count + row.excludedCount,
      0,
    ),
    incomeCategories: income.categories,
    expenseCategories: expenses.categories,
  };
}

/** `null` when `previous` has no expenses, or either total leaves out a transaction. */
export function getExpenseChangeRatio(
  previous: CashFlowTotals,
  current: CashFlowTotals,
): number | null {
  return previous.excludedCount + current.excludedCount > 0
    ? null
    : getChangeRatio(previous.expenseMinor, current.expenseMinor);
}
