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

/** Adds to each of `totals` what a chart of shares needs to show it. */
export function useCategorySegments<
  Total extends { categoryId: string; share: number; excludedCount: number },
>(totals: Total[]): (Total & CategorySegment)[] {
  const { formatShare } = useFormatter();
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
    shareText: formatShare(total.share),
    hasTotal: total.share > 0 || total.excludedCount === 0,
  }));
}
