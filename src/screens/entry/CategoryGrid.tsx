import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CategoryTile,
  CategoryTileGroup,
  CategoryTileSkeleton,
  MoreCategoriesTile,
} from '../../components/categories/CategoryTile';
import { useCategoryPicker } from '../../components/categories/useCategoryPicker';
import { sortByUsage } from '../../domain/category';
import {
  listQuickCategories,
  QUICK_CATEGORY_COUNT,
} from '../../domain/quickCategories';
import type { TransactionType } from '../../domain/transaction';
import { useCategories } from '../../hooks/useCategories';
import { useFormatter } from '../../hooks/useFormatter';
import { useListCategoriesWithUsageQuery } from '../../store/categoriesApi';
import type { UpdateEntryValues } from './useEntryForm';

export interface CategoryGridProps {
  type: TransactionType;
  categoryId: string | null;
  /** Stays on offer even when it is archived. */
  initialCategoryId: string | null;
  onChange: UpdateEntryValues;
}

/** The most used categories, and More for the others. */
export const CategoryGrid = memo(function CategoryGridView({
  type,
  categoryId,
  initialCategoryId,
  onChange,
}: CategoryGridProps): ReactElement {
  const { t } = useTranslation();
  const { getCategoryName } = useFormatter();
  const pickCategory = useCategoryPicker();
  const { categories } = useCategories();
  const usage = useListCategoriesWithUsageQuery();
  const quickCategories = listQuickCategories(
    usage.data ? sortByUsage(usage.data) : categories,
    type,
    [categoryId, initialCategoryId],
  );

  async function pickOtherCategory(): Promise<void> {
    const pickedId = await pickCategory({
      kind: type,
      selectedCategoryId: categoryId ?? undefined,
    });
    if (pickedId) {
      onChange({ categoryId: pickedId });
    }
  }

  return (
    <CategoryTileGroup role="radiogroup" aria-label={t('common.category')}>
      {usage.isLoading
        ? Array.from({ length: QUICK_CATEGORY_COUNT }, (_, index) => (
            <CategoryTileSkeleton key={index} />
          ))
        : quickCategories.map(category => (
            <CategoryTile
              key={category.id}
              role="radio"
              category={category}
              label={getCategoryName(category)}
              isSelected={category.id === categoryId}
              onPress={() => onChange({ categoryId: category.id })}
            />
          ))}
      <MoreCategoriesTile onPress={pickOtherCategory} />
    </CategoryTileGroup>
  );
});
