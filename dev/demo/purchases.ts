import type { CalendarDate } from '../../src/domain/calendarDate';
import type { PresetCategoryId } from '../../src/domain/category';
import type { TransactionInput } from '../../src/domain/transaction';
import type { Random } from './random';

export interface PurchasePattern {
  categoryId: PresetCategoryId;
  dailyProbability: number;
  currency?: string;
  /** Each note with the lowest and highest amount of its purchase, in minor units. */
  amountRanges: Record<string, [number, number]>;
}

export const PURCHASE_PATTERNS: PurchasePattern[] = [
  {
    categoryId: 'expense-groceries',
    dailyProbability: 0.5,
    amountRanges: {
      'Farmers market': [1800, 5200],
      Supermarket: [2400, 7800],
      Bakery: [320, 1100],
      'Corner shop': [600, 2200],
      'Weekly shop': [4200, 8600],
    },
  },
  {
    categoryId: 'expense-eating-out',
    dailyProbability: 0.6,
    amountRanges: {
      Coffee: [280, 480],
      Lunch: [950, 1800],
      'Dinner with friends': [2800, 6400],
      'Pizza night': [1600, 3200],
      'Café Örtchen': [650, 1400],
    },
  },
  {
    categoryId: 'expense-transport',
    dailyProbability: 0.3,
    amountRanges: {
      'Tram ticket': [280, 380],
      Taxi: [1200, 2800],
      'Train to the coast': [1900, 4200],
      'Bike repair': [900, 3000],
    },
  },
  {
    categoryId: 'expense-shopping',
    dailyProbability: 0.16,
    amountRanges: {
      'Running shoes': [6500, 12000],
      'Birthday present': [2000, 6000],
      Kitchenware: [1200, 5500],
      Clothes: [2500, 9500],
    },
  },
  {
    categoryId: 'expense-entertainment',
    dailyProbability: 0.08,
    amountRanges: {
      Cinema: [1100, 2600],
      'Concert tickets': [3500, 8500],
      Museum: [800, 1800],
    },
  },
  {
    categoryId: 'expense-entertainment',
    dailyProbability: 0.04,
    currency: 'USD',
    amountRanges: { 'Film rental': [400, 1000], 'Video game': [1000, 4000] },
  },
  {
    categoryId: 'expense-health',
    dailyProbability: 0.04,
    amountRanges: { Pharmacy: [600, 2800], Dentist: [5500, 9500] },
  },
  {
    categoryId: 'expense-travel',
    dailyProbability: 0.025,
    currency: 'GBP',
    amountRanges: {
      'Hotel in London': [14000, 32000],
      'Flight to Edinburgh': [6000, 16000],
    },
  },
  {
    categoryId: 'expense-education',
    dailyProbability: 0.02,
    amountRanges: { Books: [1200, 4500], 'Spanish class': [3000, 6000] },
  },
];

export function generatePurchase(
  random: Random,
  pattern: PurchasePattern,
  date: CalendarDate,
): TransactionInput {
  const { categoryId, currency = 'EUR', amountRanges } = pattern;
  const [note, amountRange] = random.pickItem(Object.entries(amountRanges));
  return {
    type: 'expense',
    amountMinor: random.getInteger(...amountRange),
    currency,
    categoryId,
    date,
    note,
  };
}
