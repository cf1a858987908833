import type { OperationContext } from '../../../src/operations/context';
import { seedSmallLedger } from '../../demo/smallLedger';

/** Transactions, but no snapshot yet. */
export function seedScenario(context: OperationContext): Promise<void> {
  return seedSmallLedger(context, {
    transactions: [
      { ageInDays: 3, categoryId: 'income-salary', amount: 2400 },
      { ageInDays: 1, categoryId: 'expense-transport', amount: 58 },
      { ageInDays: 0, categoryId: 'expense-groceries', amount: 42.8 },
    ],
  });
}
