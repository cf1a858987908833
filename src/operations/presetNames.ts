import {
  selectCategories,
  upsertCategories,
} from '../database/categoryRepository';
import { hasStoredName } from '../domain/category';
import type { Language } from '../domain/language';
import { getCategoryName } from '../i18n/names';
import type { OperationContext } from './context';
import { loadSettings } from './settings';

/**
 * Keeps names unique across a switch to `language`: a preset whose translation
 * is another category's name is renamed to the name that it shows now.
 */
export async function pinConflictingPresetNames(
  { database, services }: OperationContext,
  language: Language,
): Promise<{ hasChanges: boolean }> {
  const { language: currentLanguage } = await loadSettings(services);
  const categories = await database.read(selectCategories);
  const pinnedPresets = categories
    .filter(
      category =>
        category.name === null &&
        hasStoredName(
          categories,
          category.kind,
          getCategoryName(category, language),
        ),
    )
    .map(preset => ({
      ...preset,
      name: getCategoryName(preset, currentLanguage),
    }));
  const hasChanges = pinnedPresets.length > 0;
  if (hasChanges) {
    await database.write(connection =>
      upsertCategories(connection, pinnedPresets),
    );
  }
  return { hasChanges };
}
