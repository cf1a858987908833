import { selectCategories } from '../../database/categoryRepository';
import {
  createCategoryMatcher,
  type CategoryMatcher,
} from '../../domain/csv/categoryMatcher';
import { LANGUAGES, type Language } from '../../domain/language';
import { getCategoryName } from '../../i18n/names';
import type { SqlConnection } from '../../services/database';

export async function loadCategoryMatcher(
  connection: SqlConnection,
  language: Language,
): Promise<CategoryMatcher> {
  const categories = await selectCategories(connection);
  return createCategoryMatcher(
    categories.map(({ id, kind, name, isPreset }) => ({
      id,
      kind,
      name: getCategoryName({ id, name }, language),
      presetNames: isPreset
        ? LANGUAGES.map(presetLanguage =>
            getCategoryName({ id, name: null }, presetLanguage),
          )
        : [],
    })),
  );
}
