import type { PresetCategoryId } from '../../../src/domain/category';
import type { OperationContext } from '../../../src/operations/context';
import { saveSnapshot } from '../../../src/operations/snapshots';

const BALANCES: [
  label: string,
  categoryId: PresetCategoryId,
  amountMinor: number,
  currency: string,
][] = [
  ['Everyday', 'asset-cash', 300_000, 'EUR'],
  ['London account', 'asset-cash', 80_000, 'GBP'],
  ['Rainy day', 'asset-savings', 1_500_000, 'EUR'],
  ['Holiday fund', 'asset-savings', 600_000, 'GBP'],
  ['Index funds', 'asset-investments', 6_000_000, 'USD'],
  ['Company shares', 'asset-investments', 900_000, 'USD'],
  ['Flat', 'asset-real-estate', 28_500_000, 'EUR'],
  ['Work pension', 'asset-pension', 3_800_000, 'EUR'],
  ['UK pension', 'asset-pension', 1_200_000, 'GBP'],
  ['Visa', 'liability-credit-cards', 120_000, 'EUR'],
  ['Student loan', 'liability-loans', 700_000, 'USD'],
  ['Mortgage', 'liability-mortgages', 21_800_000, 'EUR'],
];

/** One snapshot, on 3 March 2025, in three currencies. Its rates are requested at launch. */
export async function seedScenario(context: OperationContext): Promise<void> {
  await saveSnapshot(context, {
    date: '2025-03-03',
    lines: BALANCES.map(([label, categoryId, amountMinor, currency]) => ({
      label,
      categoryId,
      amountMinor,
      currency,
    })),
  });
}
