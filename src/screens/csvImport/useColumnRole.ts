import type { ColumnMapping } from '../../domain/csv/columnMapping';
import { useCategories } from '../../hooks/useCategories';

export const COLUMN_ROLES = ['asset', 'liability', 'skip'] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

export function useColumnRole(): (mapping: ColumnMapping) => ColumnRole {
  const { categories } = useCategories();
  return ({ isSkipped, categoryId }) => {
    if (isSkipped) {
      return 'skip';
    }
    return categories.find(({ id }) => id === categoryId)?.kind === 'liability'
      ? 'liability'
      : 'asset';
  };
}
