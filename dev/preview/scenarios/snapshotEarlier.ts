import type { OperationContext } from '../../../src/operations/context';
import { seedSmallLedger } from '../../demo/smallLedger';

/** One snapshot from 24 days ago, and transactions before and after it. */
export function seedScenario(context: OperationContext): Promise<void> {
  return seedSmallLedger(context, {
    snapshots: [{ ageInDays: 24, netWorth: 8000 }],
    transactions: [
      { ageInDays: 45, categoryId: 'expense-housing', amount: 1250 },
      { ageInDays: 27, categoryId: 'expense-travel', amount: 400 },
      { ageInDays: 20, categoryId: 'income-salary', amount: 3000 },
      { ageInDays: 14, categoryId: 'expense-housing', amount: 700 },
      { ageInDays: 8, categoryId: 'expense-entertainment', amount: 200 },
      { ageInDays: 3, categoryId: 'expense-groceries', amount: 100 },
    ],
  });
}
