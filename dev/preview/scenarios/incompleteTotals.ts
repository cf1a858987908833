import { addDays } from '../../../src/domain/calendarDate';
import {
  getCurrentDate,
  type OperationContext,
} from '../../../src/operations/context';
import { saveSnapshot } from '../../../src/operations/snapshots';
import { addTransaction } from '../../../src/operations/transactions';
import { seedScenario as seedSnapshotEarlier } from './snapshotEarlier';

/** A snapshot line and an expense in won, which the totals leave out while the network is off. */
export async function seedScenario(context: OperationContext): Promise<void> {
  const today = getCurrentDate(context);
  await seedSnapshotEarlier(context);
  await saveSnapshot(context, {
    date: addDays(today, -10),
    lines: [
      { categoryId: 'asset-savings', amountMinor: 950_000, currency: 'EUR' },
      { categoryId: 'asset-cash', amountMinor: 1_500_000, currency: 'KRW' },
    ],
  });
  await addTransaction(context, {
    type: 'expense',
    amountMinor: 45_000,
    currency: 'KRW',
    categoryId: 'expense-eating-out',
    date: today,
  });
}
