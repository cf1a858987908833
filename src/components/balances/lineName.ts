import type { SnapshotLine } from '../../domain/snapshot';
import type { CategoryAppearance } from '../../hooks/useCategories';

/** A line without a label goes by the name of its category. */
export function getLineName(
  { label }: Pick<SnapshotLine, 'label'>,
  category: CategoryAppearance,
): string {
  return label.trim() || category.displayName;
}
