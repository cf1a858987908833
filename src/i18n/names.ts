import { isPresetCategoryId, type Category } from '../domain/category';
import type { Language } from '../domain/language';
import currencyNames from './currencyNames.generated.json';
import { TRANSLATIONS } from './translations';

const CURRENCY_NAMES: Record<Language, Record<string, string>> = currencyNames;

export function getCurrencyName(currency: string, language: Language): string {
  return CURRENCY_NAMES[language][currency];
}

/** A preset follows `language` until the user renames it. */
export function getCategoryName(
  { id, name }: Pick<Category, 'id' | 'name'>,
  language: Language,
): string {
  return (
    name ?? (isPresetCategoryId(id) ? TRANSLATIONS[language].presets[id] : id)
  );
}
