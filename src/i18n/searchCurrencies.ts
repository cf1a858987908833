import { CURRENCY_CODES } from '../domain/currency';
import type { Language } from '../domain/language';
import { foldCase } from '../domain/text';
import { getCurrencyName } from './names';

function toSearchText(text: string): string {
  return foldCase(text.trim())
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Currencies whose code or name matches `query`, ignoring case and accents: code matches first, each group by name. */
export function searchCurrencies(query: string, language: Language): string[] {
  const searchText = toSearchText(query);
  const collator = new Intl.Collator(language);
  const currencies = [...CURRENCY_CODES].sort((first, second) =>
    collator.compare(
      getCurrencyName(first, language),
      getCurrencyName(second, language),
    ),
  );
  const matchesCode = (currency: string): boolean =>
    toSearchText(currency).startsWith(searchText);
  const matchesName = (currency: string): boolean =>
    toSearchText(getCurrencyName(currency, language)).includes(searchText);
  return [
    ...currencies.filter(matchesCode),
    ...currencies.filter(
      currency => !matchesCode(currency) && matchesName(currency),
    ),
  ];
}
