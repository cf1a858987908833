import { addMonths, type CalendarDate } from '../../src/domain/calendarDate';
import type { PresetCategoryId } from '../../src/domain/category';
import type { SnapshotInput } from '../../src/domain/snapshot';
import type { Random } from './random';

/** Amounts are in major units. */
interface Holding {
  label: string;
  categoryId: PresetCategoryId;
  currency?: string;
  latestAmount: number;
  monthlyChange?: number;
  yearlyChange?: number;
  maxDeviation?: number;
}

const HOLDINGS: Holding[] = [
  {
    label: 'Everyday',
    categoryId: 'asset-cash',
    latestAmount: 3150,
    maxDeviation: 350,
  },
  {
    label: 'Rainy day',
    categoryId: 'asset-savings',
    latestAmount: 15_000,
    monthlyChange: 200,
    maxDeviation: 100,
  },
  {
    label: 'Index funds',
    categoryId: 'asset-investments',
    currency: 'USD',
    latestAmount: 60_222,
    monthlyChange: 850,
    maxDeviation: 1900,
  },
  {
    label: 'Work pension',
    categoryId: 'asset-pension',
    latestAmount: 38_100,
    monthlyChange: 420,
    maxDeviation: 120,
  },
  {
    label: 'Flat',
    categoryId: 'asset-real-estate',
    latestAmount: 285_000,
    yearlyChange: 3000,
  },
  {
    label: 'Holiday fund',
    categoryId: 'asset-savings',
    currency: 'GBP',
    latestAmount: 6000,
    monthlyChange: 80,
    maxDeviation: 300,
  },
  {
    label: 'Mortgage',
    categoryId: 'liability-mortgages',
    latestAmount: 218_400,
    monthlyChange: -640,
  },
  {
    label: 'Visa',
    categoryId: 'liability-credit-cards',
    latestAmount: 1200,
    maxDeviation: 300,
  },
  // A holding has a line only while its amount is positive, so this one ends two months before the latest snapshot.
  {
    label: 'Car loan',
    categoryId: 'liability-loans',
    latestAmount: -360,
    monthlyChange: -180,
  },
];

const NOTES_BY_AGE_IN_MONTHS: Record<number, string> = {
  2: 'Car loan paid off',
  3: 'After the holiday',
  11: 'Flat revalued',
};

function getAmount(
  random: Random,
  holding: Holding,
  ageInMonths: number,
): number {
  const {
    latestAmount,
    monthlyChange = 0,
    yearlyChange = 0,
    maxDeviation = 0,
  } = holding;
  const deviation =
    ageInMonths === 0 ? 0 : random.getInteger(-maxDeviation, maxDeviation);
  return (
    latestAmount -
    monthlyChange * ageInMonths -
    yearlyChange * Math.floor(ageInMonths / 12) +
    deviation
  );
}

/** One snapshot a month, oldest first, from `monthCount` months before `latestDate`. */
export function generateSnapshots(
  random: Random,
  latestDate: CalendarDate,
  monthCount: number,
): SnapshotInput[] {
  return Array.from({ length: monthCount + 1 }, (_, ageInMonths) => ({
    date: addMonths(latestDate, -ageInMonths),
    note: NOTES_BY_AGE_IN_MONTHS[ageInMonths],
    lines: HOLDINGS.map((holding, index) => ({
      holdingId: `sample-holding-${index}`,
      categoryId: holding.categoryId,
      label: holding.label,
      amountMinor: getAmount(random, holding, ageInMonths) * 100,
      currency: holding.currency ?? 'EUR',
    })).filter(line => line.amountMinor > 0),
  })).reverse();
}
