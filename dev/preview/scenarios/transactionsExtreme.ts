import { addDays } from '../../../src/domain/calendarDate';
import { saveCategory } from '../../../src/operations/categories';
import {
  getCurrentDate,
  type OperationContext,
} from '../../../src/operations/context';
import { createEntry } from '../../demo/createEntry';
import { generateSampleRates, seedSampleLedger } from '../../demo/sampleLedger';

/** 12-digit amounts, long names and upcoming entries. Offline, the USD rate is pending and the KRW rate is missing. */
export async function seedScenario(context: OperationContext): Promise<void> {
  const today = getCurrentDate(context);
  const rateDate = addDays(today, -20);
  const { id: categoryId } = await saveCategory(context, {
    kind: 'expense',
    name: 'Renovation of the old lakeside boathouse',
    icon: 'gem',
    color: 'blue',
  });
  await seedSampleLedger(context, {
    rates: generateSampleRates({ startDate: rateDate, endDate: rateDate }),
    snapshots: [],
    transactions: [
      createEntry(
        'Company sale',
        'income-other',
        99_999_999_999_900,
        addDays(today, -1),
      ),
      createEntry('Night market', 'expense-eating-out', 45_000, today, {
        currency: 'KRW',
      }),
      createEntry(
        'Final instalment for the roof, the jetty and the hand-carved shutters',
        categoryId,
        999_999_999_999,
        today,
        { currency: 'USD', recurrence: 'weekly' },
      ),
      createEntry('Concert', 'expense-entertainment', 6400, addDays(today, 1)),
      createEntry('Insurance', 'expense-housing', 31_200, addDays(today, 7), {
        recurrence: 'yearly',
      }),
      createEntry('Ski trip', 'expense-travel', 89_000, addDays(today, 40)),
    ],
  });
}
