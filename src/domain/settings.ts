import { z } from 'zod';
import { currencyCodeSchema, isCurrencyCode } from './currency';
import { isLanguage, LANGUAGES } from './language';
import { NUMBER_FORMATS, type NumberFormat } from './numberFormat';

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

export interface DeviceLocale {
  /** ISO 639-1 codes in the user's order of preference. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2 code. */
  countryCode: string;
  /** ISO 4217 codes in the user's order of preference. */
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
}: DeviceLocale): NumberFormat {
  if (decimalSeparator !== ',') {
    return '1,234.56';
  }
  return groupingSeparator === '.' ? '1.234,56' : '1 234,56';
}

function getDefaultDateFormat({ countryCode }: DeviceLocale): DateFormat {
  if (MONTH_FIRST_COUNTRIES.includes(countryCode)) {
    return 'MDY';
  }
  return YEAR_FIRST_COUNTRIES.includes(countryCode) ? 'YMD' : 'DMY';
}

export function getDefaultSettings(locale: DeviceLocale): Settings {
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
