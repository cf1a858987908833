import {
  addDays,
  addMonths,
  getMonthStart,
  listDates,
  type CalendarDate,
} from '../../src/domain/calendarDate';
import type { PresetCategoryId } from '../../src/domain/category';
import type { TransactionInput } from '../../src/domain/transaction';
import {
  saveCategory,
  setCategoryArchived,
} from '../../src/operations/categories';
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

const SEED = 20_261_225;
const MONTH_COUNT = 36;

interface FixedEntry extends Partial<TransactionInput> {
  dayOffset: number;
  categoryId: PresetCategoryId;
  amountMinor: number;
}

/** Offsets count from the first snapshot, which is on the 1st of a month. */
const SERIES: FixedEntry[] = [
  {
    dayOffset: 21,
    note: 'Salary',
    type: 'income',
    categoryId: 'income-salary',
    amountMinor: 400_000,
    recurrence: 'monthly',
  },
  {
    dayOffset: 1,
    note: 'Rent',
    categoryId: 'expense-housing',
    amountMinor: 114_000,
    recurrence: 'monthly',
  },
  {
    dayOffset: 21,
    note: 'Gym',
    categoryId: 'expense-health',
    amountMinor: 4900,
    recurrence: 'monthly',
  },
  {
    dayOffset: 5,
    note: 'Electricity',
    categoryId: 'expense-utilities',
    amountMinor: 7800,
    recurrence: 'monthly',
  },
  {
    dayOffset: 13,
    note: 'Music',
    categoryId: 'expense-subscriptions',
    amountMinor: 1099,
    currency: 'USD',
    recurrence: 'monthly',
  },
  {
    dayOffset: 105,
    note: 'Dividends',
    type: 'income',
    categoryId: 'income-investment-income',
    amountMinor: 68_000,
    currency: 'USD',
    recurrence: 'yearly',
  },
];

/** Offsets count from today. */
const RECENT_ENTRIES: FixedEntry[] = [
  {
    dayOffset: -128,
    note: 'Summer holiday',
    categoryId: 'expense-travel',
    amountMinor: 162_000,
  },
  {
    dayOffset: -98,
    note: 'Logo design',
    type: 'income',
    categoryId: 'income-freelance',
    amountMinor: 60_000,
  },
  {
    dayOffset: -3,
    note: 'Film rental',
    categoryId: 'expense-entertainment',
    amountMinor: 1000,
    currency: 'USD',
  },
  {
    dayOffset: -1,
    note: 'Airport train',
    categoryId: 'expense-transport',
    amountMinor: 1840,
    currency: 'GBP',
  },
  {
    dayOffset: 0,
    note: 'Coffee',
    categoryId: 'expense-eating-out',
    amountMinor: 350,
  },
  {
    dayOffset: 0,
    note: 'Farmers market',
    categoryId: 'expense-groceries',
    amountMinor: 4280,
  },
];

function toTransaction(
  { dayOffset, ...entry }: FixedEntry,
  baseDate: CalendarDate,
): TransactionInput {
  return {
    type: 'expense',
    currency: 'EUR',
    date: addDays(baseDate, dayOffset),
    ...entry,
  };
}

function generateDemoLedger(today: CalendarDate): SampleLedger {
  const random = createRandom(SEED);
  const yesterday = addDays(today, -1);
  const latestSnapshotDate = getMonthStart(yesterday);
  const startDate = addMonths(latestSnapshotDate, -MONTH_COUNT);
  const snapshots = generateSnapshots(random, latestSnapshotDate, MONTH_COUNT);
  const purchases = listDates(startDate, yesterday).flatMap(date =>
    PURCHASE_PATTERNS.filter(pattern =>
      random.getBoolean(pattern.dailyProbability),
    ).map(pattern => generatePurchase(random, pattern, date)),
  );
  return {
    rates: generateSampleRates({ startDate, endDate: today }),
    snapshots,
    transactions: [
      ...purchases,
      ...SERIES.map(entry => toTransaction(entry, startDate)),
      ...RECENT_ENTRIES.map(entry => toTransaction(entry, today)),
    ],
  };
}

/** Fills an empty database with three years in euros, dollars and pounds that end today. Settings are untouched. */
export async function seedDemoLedger(context: OperationContext): Promise<void> {
  await seedSampleLedger(context, generateDemoLedger(getCurrentDate(context)));
  await saveCategory(context, {
    kind: 'asset',
    name: 'Collectibles',
    icon: 'gem',
    color: 'coral',
  });
  await saveCategory(context, {
    kind: 'asset',
    name: 'Company shares',
    icon: 'briefcase',
    color: 'lime',
  });
  const { id } = await saveCategory(context, {
    kind: 'asset',
    name: 'Crypto',
    icon: 'bitcoin',
    color: 'amber',
  });
  await setCategoryArchived(context, { id, archived: true });
}
