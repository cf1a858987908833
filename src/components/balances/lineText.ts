import type { SnapshotLine } from '../../domain/snapshot';
import type { CategoryAppearance } from '../../hooks/useCategories';

export const KIND_TITLE_KEYS = {
  asset: 'common.assets',
  liability: 'common.liabilities',
} as const;

/** A line without a label goes by the name of its category. */
export function getLineName(
  { label }: Pick<SnapshotLine, 'label'>,
  category: CategoryAppearance,
): string {
  return label.trim() || category.displayName;
}
