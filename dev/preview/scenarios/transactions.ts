import { addDays, addMonths } from '../../../src/domain/calendarDate';
import { setCategoryArchived } from '../../../src/operations/categories';
import {
  getCurrentDate,
  type OperationContext,
} from '../../../src/operations/context';
import { createEntry } from '../../demo/createEntry';
import { generateSampleRates, seedSampleLedger } from '../../demo/sampleLedger';

/** A ledger small enough to total by hand: two series, a snapshot yesterday, an archived category, and USD at 0.9 today. */
export async function seedScenario(context: OperationContext): Promise<void> {
  const today = getCurrentDate(context);
  const payday = addDays(today, -3);
  await seedSampleLedger(context, {
    rates: generateSampleRates({ startDate: payday, endDate: today }),
    snapshots: [
      {
        date: addDays(today, -1),
        lines: [
          {
            categoryId: 'asset-savings',
            label: '',
            amountMinor: 800_000,
            currency: 'EUR',
          },
        ],
      },
    ],
    transactions: [
      createEntry('Gym', 'expense-health', 4900, addMonths(payday, -2), {
        recurrence: 'monthly',
      }),
      createEntry('Salary', 'income-salary', 400_000, payday, {
        recurrence: 'monthly',
      }),
      createEntry(
        'Pottery class',
        'expense-education',
        8600,
        addDays(today, -4),
      ),
      createEntry('Film rental', 'expense-entertainment', 1000, today, {
        currency: 'USD',
      }),
      createEntry('Coffee', 'expense-eating-out', 350, today),
      createEntry('Farmers market', 'expense-groceries', 4280, today),
    ],
  });
  await setCategoryArchived(context, {
    id: 'expense-education',
    archived: true,
  });
}
