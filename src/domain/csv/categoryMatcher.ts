import type { CategoryKind } from '../category';
import { requireRecord } from '../ledgerError';
import { foldCase } from '../text';

export interface KnownCategory {
  id: string;
  kind: CategoryKind;
  /** As the app shows it now. */
  name: string;
  /** A preset's name in each of the app's languages. */
  presetNames: string[];
}

/** Equal categories are the same object, so they can be compared and counted by identity. */
export interface CsvCategory {
  /** `null` for a category that the import creates. */
  id: string | null;
  kind: CategoryKind;
  name: string;
}

export interface CategoryMatcher {
  getById(id: string): CsvCategory;
  findByName(kind: CategoryKind, name: string): CsvCategory | undefined;
  /** As `findByName`, but an unknown name becomes a category to create. */
  resolveName(kind: CategoryKind, name: string): CsvCategory;
}

function toNameKey(kind: CategoryKind, name: string): string {
  return `${kind}:${foldCase(name)}`;
}

export function createCategoryMatcher(
  categories: KnownCategory[],
): CategoryMatcher {
  const categoriesById = new Map(
    categories.map(category => [category.id, category]),
  );
  const categoriesByName = new Map<string, CsvCategory>();
  for (const category of categories) {
    category.presetNames.forEach(name =>
      categoriesByName.set(toNameKey(category.kind, name), category),
    );
  }
  // A name that the app shows outranks a preset's name in another language.
  for (const category of categories) {
    categoriesByName.set(toNameKey(category.kind, category.name), category);
  }
  return {
    getById: id => requireRecord(categoriesById.get(id), id),
    findByName: (kind, name) => categoriesByName.get(toNameKey(kind, name)),
    resolveName(kind, name) {
      const key = toNameKey(kind, name);
      const category = categoriesByName.get(key) ?? { id: null, kind, name };
      categoriesByName.set(key, category);
      return category;
    },
  };
}
