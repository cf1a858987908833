import { CURRENCY_CODES } from '../../src/domain/currency';
import type { DeviceLocale } from '../../src/domain/settings';

export function getBrowserLocale(): DeviceLocale {
  const { language, region = 'US' } = new Intl.Locale(
    navigator.language,
  ).maximize();
  const numberParts = new Intl.NumberFormat(navigator.language).formatToParts(
    12345.6,
  );
  return {
    languageCodes: [language],
    countryCode: region,
    // A national currency's code starts with its country's code.
    currencies: [CURRENCY_CODES.find(code => code.startsWith(region)) ?? 'EUR'],
    decimalSeparator:
      numberParts.find(part => part.type === 'decimal')?.value ?? '.',
    groupingSeparator:
      numberParts.find(part => part.type === 'group')?.value ?? ',',
  };
}
