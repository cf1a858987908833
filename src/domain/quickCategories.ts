import type { Category, CategoryKind } from './category';

export const QUICK_CATEGORY_COUNT = 7;

/**
 * The first active categories of `kind`, in the order of `categories`.
 * Those in `pinnedIds` are always among them, even when archived, and displace the last ones.
 */
export function listQuickCategories(
  categories: Category[],
  kind: CategoryKind,
  pinnedIds: (string | null)[],
): Category[] {
  const candidates = categories.filter(category => category.kind === kind);
  const pinned = candidates.filter(({ id }) => pinnedIds.includes(id));
  const unpinned = candidates
    .filter(category => !category.archived && !pinned.includes(category))
    .slice(0, QUICK_CATEGORY_COUNT - pinned.length);
  return candidates.filter(
    category => pinned.includes(category) || unpinned.includes(category),
  );
}
