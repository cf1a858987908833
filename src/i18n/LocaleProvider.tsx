import {
  createContext,
  useMemo,
  type ReactElement,
  type ReactNode,
} from 'react';
import { I18nextProvider } from 'react-i18next';
import type { CalendarDate } from '../domain/calendarDate';
import type { Category } from '../domain/category';
import type { Settings } from '../domain/settings';
import { createI18n } from './createI18n';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { getCategoryName, getCurrencyName } from './names';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export interface Formatter extends DateFormatter, NumberFormatter {
  getCategoryName(category: Pick<Category, 'id' | 'name'>): string;
  getCurrencyName(currency: string): string;
}

export interface LocaleProviderProps {
  settings: Settings;
  today: CalendarDate;
  children: ReactNode;
}

export const FormatterContext = createContext<Formatter | null>(null);

/** Provides translations and formatters for `settings`. It needs no store, so startup failures can use it. */
export function LocaleProvider({
  settings,
  today,
  children,
}: LocaleProviderProps): ReactElement {
  // A new formatter re-renders every mounted screen, so it depends on no other setting.
  const {
    language,
    numberFormat,
    dateFormat,
    displayCurrency,
    areAmountsHidden,
  } = settings;
  const i18n = useMemo(
    () => createI18n(language, numberFormat),
    [language, numberFormat],
  );
  const formatter = useMemo<Formatter>(
    () => ({
      ...createDateFormatter(dateFormat, language, today, i18n.t),
      ...createNumberFormatter(
        { displayCurrency, numberFormat, areAmountsHidden },
        i18n.t,
      ),
      getCategoryName: category => getCategoryName(category, language),
      getCurrencyName: currency => getCurrencyName(currency, language),
    }),
    [
      language,
      numberFormat,
      dateFormat,
      displayCurrency,
      areAmountsHidden,
      today,
      i18n,
    ],
  );
  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}
