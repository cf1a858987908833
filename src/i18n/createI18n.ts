// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { formatCount } from '../domain/amountFormat';
import type { Language } from '../domain/language';
import type { NumberFormat } from '../domain/numberFormat';
import { TRANSLATIONS } from './translations';

/** In a translation, `{{count, integer}}` writes a whole number in `numberFormat`. */
export function createI18n(
  language: Language,
  numberFormat: NumberFormat,
): I18n {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('integer', value =>
    formatCount(value, numberFormat),
  );
  return i18n;
}
