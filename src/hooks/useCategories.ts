import { useMemo } from 'react';
import type { Category } from '../domain/category';
import { useListCategoriesQuery } from '../store/categoriesApi';
import { useFormatter } from './useFormatter';

export interface NamedCategory extends Category {
  displayName: string;
}

/** What a row needs to show a category. */
export type CategoryAppearance = Pick<
  NamedCategory,
  'displayName' | 'icon' | 'color'
>;

interface Categories {
  /** All kinds, archived ones included. Empty while loading. */
  categories: NamedCategory[];
  getCategory(id: string): CategoryAppearance;
}

const LOADING_APPEARANCE: CategoryAppearance = {
  displayName: '',
  icon: 'ellipsis',
  color: 'gray',
};

export function useCategories(): Categories {
  const { data } = useListCategoriesQuery();
  const { getCategoryName } = useFormatter();
  return useMemo(() => {
    const categories = (data ?? []).map(category => ({
      ...category,
      displayName: getCategoryName(category),
    }));
    return {
      categories,
      getCategory: id =>
        categories.find(category => category.id === id) ?? LOADING_APPEARANCE,
    };
  }, [data, getCategoryName]);
}
