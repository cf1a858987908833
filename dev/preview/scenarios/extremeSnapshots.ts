import { saveCategory } from '../../../src/operations/categories';
import type { OperationContext } from '../../../src/operations/context';
import { saveSnapshot } from '../../../src/operations/snapshots';

/** Two snapshots with 12-digit amounts and long names. The second adds one balance and removes another. */
export async function seedScenario(context: OperationContext): Promise<void> {
  const category = await saveCategory(context, {
    kind: 'asset',
    name: 'Unlisted shares in the family’s business',
    icon: 'briefcase',
    color: 'lime',
  });
  const shares = {
    holdingId: 'shares',
    categoryId: category.id,
    label: 'Grandmother’s preference shares, held in trust',
    currency: 'EUR',
  };
  const loan = {
    holdingId: 'loan',
    categoryId: 'liability-loans',
    label: 'Syndicated acquisition loan',
    currency: 'USD',
  };
  await saveSnapshot(context, {
    date: '2025-03-03',
    lines: [
      { ...shares, amountMinor: 999_999_999_999 },
      { ...loan, amountMinor: 55_555_555_555_500 },
      {
        categoryId: 'asset-cash',
        amountMinor: 123_456_789_012,
        currency: 'EUR',
      },
    ],
  });
  await saveSnapshot(context, {
    date: '2025-09-30',
    note: 'Revalued after the merger with the holding company, as agreed with the auditors at the annual meeting',
    lines: [
      { ...shares, amountMinor: 99_999_999_999_900 },
      { ...loan, amountMinor: 44_444_444_444_400 },
      {
        categoryId: 'asset-savings',
        amountMinor: 999_999_999_999,
        currency: 'IDR',
      },
    ],
  });
}
