import { addDays } from '../../src/domain/calendarDate';
import type { PresetCategoryId } from '../../src/domain/category';
import {
  getCurrentDate,
  type OperationContext,
} from '../../src/operations/context';
import { seedSampleLedger } from './sampleLedger';

/** Amounts are in major units. */
interface SmallLedger {
  /** Each has one line: savings, or a loan when `netWorth` is negative. */
  snapshots?: { ageInDays: number; netWorth: number }[];
  transactions?: {
    ageInDays: number;
    categoryId: PresetCategoryId;
    amount: number;
  }[];
}

/** Fills an empty database with a few records in euros, dated back from today. */
export function seedSmallLedger(
  context: OperationContext,
  { snapshots = [], transactions = [] }: SmallLedger,
): Promise<void> {
  const today = getCurrentDate(context);
  return seedSampleLedger(context, {
    rates: [],
    snapshots: snapshots.map(({ ageInDays, netWorth }) => ({
      date: addDays(today, -ageInDays),
      lines: [
        {
          categoryId: netWorth < 0 ? 'liability-loans' : 'asset-savings',
          amountMinor: Math.round(Math.abs(netWorth) * 100),
          currency: 'EUR',
        },
      ],
    })),
    transactions: transactions.map(({ ageInDays, categoryId, amount }) => ({
      type: categoryId.startsWith('income') ? 'income' : 'expense',
      amountMinor: Math.round(amount * 100),
      currency: 'EUR',
      categoryId,
      date: addDays(today, -ageInDays),
    })),
  });
}
