import {
  addDays,
  addMonths,
  getMonthStart,
  listDates,
  type CalendarDate,
} from '../../src/domain/calendarDate';
import type { TransactionInput } from '../../src/domain/transaction';
import {
  getCurrentDate,
  type OperationContext,
} from '../../src/operations/context';
import { generatePurchase, PURCHASE_PATTERNS } from './purchases';
import { createRandom } from './random';
import {
  generateSampleRates,
  seedSampleLedger,
  type SampleLedger,
} from './sampleLedger';
import { generateSnapshots } from './sampleSnapshots';

const SEED = 20_170_101;
const MONTH_COUNT = 120;
const INCOME_PROBABILITY = 0.03;

/** Ten years through `endDate`: monthly snapshots and evenly spread transactions, a fifth of them in dollars or pounds. */
export function generateLargeLedger(
  transactionCount: number,
  endDate: CalendarDate,
): SampleLedger {
  const random = createRandom(SEED);
  const snapshots = generateSnapshots(
    random,
    getMonthStart(endDate),
    MONTH_COUNT,
  );
  const startDate = addMonths(getMonthStart(endDate), -MONTH_COUNT);
  const dates = listDates(addDays(startDate, 1), endDate);
  const transactions = Array.from(
    { length: transactionCount },
    (_, index): TransactionInput => {
      const date = dates[Math.floor((index * dates.length) / transactionCount)];
      return random.getBoolean(INCOME_PROBABILITY)
        ? {
            type: 'income',
            amountMinor: random.getInteger(80_000, 240_000),
            currency: 'EUR',
            categoryId: 'income-freelance',
            date,
            note: `Invoice ${index}`,
          }
        : generatePurchase(random, random.pickItem(PURCHASE_PATTERNS), date);
    },
  );
  return {
    rates: generateSampleRates({ startDate, endDate }),
    snapshots,
    transactions,
  };
}

/** Fills an empty database with `generateLargeLedger`, ending today. */
export function seedLargeLedger(
  context: OperationContext,
  transactionCount: number,
): Promise<void> {
  return seedSampleLedger(
    context,
    generateLargeLedger(transactionCount, getCurrentDate(context)),
  );
}
