import { saveCategory } from '../../../src/operations/categories';
import {
  getCurrentDate,
  type OperationContext,
} from '../../../src/operations/context';
import { saveSnapshot } from '../../../src/operations/snapshots';
import { addTransaction } from '../../../src/operations/transactions';

/** Two custom categories in use: Bonds in a snapshot, and Pets in a transaction. */
export async function seedScenario(context: OperationContext): Promise<void> {
  const date = getCurrentDate(context);
  const bonds = await saveCategory(context, {
    kind: 'asset',
    name: 'Bonds',
    icon: 'landmark',
    color: 'blue',
  });
  const pets = await saveCategory(context, {
    kind: 'expense',
    name: 'Pets',
    icon: 'paw-print',
    color: 'amber',
  });
  await saveSnapshot(context, {
    date,
    lines: [
      { categoryId: 'asset-cash', amountMinor: 100_000, currency: 'EUR' },
      {
        categoryId: bonds.id,
        label: 'Treasury',
        amountMinor: 600_000,
        currency: 'EUR',
      },
    ],
  });
  await addTransaction(context, {
    type: 'expense',
    amountMinor: 2500,
    currency: 'EUR',
    categoryId: pets.id,
    date,
  });
}
