import { z } from 'zod';
import { currencyCodeSchema, isCurrencyCode } from './currency';
import { isLanguage, LANGUAGES, type Language } from './language';
import { NUMBER_FORMATS, type NumberFormat } from './numberFormat';

export { LANGUAGES, NUMBER_FORMATS };
export type { Language, NumberFormat };

export const DATE_FORMATS = ['DMY', 'MDY', 'YMD'] as const;

export type DateFormat = (typeof DATE_FORMATS)[number];

export const settingsSchema = z.object({
  displayCurrency: currencyCodeSchema,
  numberFormat: z.enum(NUMBER_FORMATS),
  dateFormat: z.enum(DATE_FORMATS),
  language: z.enum(LANGUAGES),
  lockEnabled: z.boolean(),
  aiConsentAt: z.iso.datetime().nullable(),
  isOnboarded: z.boolean(),
  areAmountsHidden: z.boolean(),
  lastBackupAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

interface Locale {
  languageCodes: string[];
  countryCode: string;
  currencies: string[];
  decimalSeparator: string;
  groupingSeparator: string;
}

const MONTH_FIRST_COUNTRIES = [
  'AS',
  'FM',
  'GU',
  'MH',
  'MP',
  'PH',
  'PR',
  'US',
  'VI',
];
const YEAR_FIRST_COUNTRIES = [
  'CA',
  'CN',
  'HU',
  'JP',
  'KR',
  'LT',
  'MN',
  'SE',
  'TW',
  'ZA',
];

function getDefaultNumberFormat({
  decimalSeparator,
  groupingSeparator,
}: Locale): NumberFormat {
  if (decimalSeparator !== ',') {
    return '1,234.56';
  }
  return groupingSeparator === '.' ? '1.234,56' : '1 234,56';
}

function getDefaultDateFormat({ countryCode }: Locale): DateFormat {
  if (MONTH_FIRST_COUNTRIES.includes(countryCode)) {
    return 'MDY';
  }
  return YEAR_FIRST_COUNTRIES.includes(countryCode) ? 'YMD' : 'DMY';
}

export function getDefaultSettings(locale: Locale): Settings {
  return {
    displayCurrency: locale.currencies.find(isCurrencyCode) ?? 'USD',
    numberFormat: getDefaultNumberFormat(locale),
    dateFormat: getDefaultDateFormat(locale),
    language: locale.languageCodes.find(isLanguage) ?? 'en',
    lockEnabled: false,
    aiConsentAt: null,
    isOnboarded: false,
    areAmountsHidden: false,
    lastBackupAt: null,
  };
}
