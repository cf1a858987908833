import {
  useCategories,
  type CategoryAppearance,
} from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';
import { listSegmentFills } from '../../styles/segmentFills';
import { useTheme } from '../../styles/useTheme';

export interface CategorySegment {
  category: CategoryAppearance;
  fill: string;
  shareText: string;
  /** False when every amount of the category is left out, since its total is then unknown, not zero. */
  hasTotal: boolean;
}

/** A share this close to none or all of the total gets a decimal, so that it does not read as 0% or 100%. */
const EXTREME_SHARE = 0.01;

/** Adds to each of `totals` what a chart of shares needs to show it. */
export function useCategorySegments<
  Total extends { categoryId: string; share: number; excludedCount: number },
>(totals: Total[]): (Total & CategorySegment)[] {
  const { formatPercent } = useFormatter();
  const { getCategory } = useCategories();
  const categories = totals.map(total => getCategory(total.categoryId));
  const fills = listSegmentFills(
    categories.map(category => category.color),
    useTheme(),
  );
  return totals.map((total, index) => ({
    ...total,
    category: categories[index],
    fill: fills[index],
    shareText: formatPercent(total.share, {
      fractionDigits:
        Math.min(total.share, 1 - total.share) < EXTREME_SHARE ? 1 : 0,
    }),
    hasTotal: total.share > 0 || total.excludedCount === 0,
  }));
}
