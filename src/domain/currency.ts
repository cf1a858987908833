import { z } from 'zod';
import currencyTable from './currencies.generated.json';

interface Currency {
  exponent: number;
  symbol: string;
}

const currencies = new Map<string, Currency>(Object.entries(currencyTable));

export const CURRENCY_CODES: readonly string[] = Object.keys(currencyTable);

export function isCurrencyCode(code: string): boolean {
  return currencies.has(code);
}

export const currencyCodeSchema = z
  .string()
  .refine(isCurrencyCode, { abort: true });

function getCurrency(code: string): Currency {
  const currency = currencies.get(code);
  if (!currency) {
    throw new RangeError(`code "${code}" is not a supported ISO 4217 currency`);
  }
  return currency;
}

/** The number of decimal digits in one major unit: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getCurrencyExponent(code: string): number {
  return getCurrency(code).exponent;
}

/** A symbol that no other currency shares, such as `€` or `CA$`; otherwise the code. */
export function getCurrencySymbol(code: string): string {
  return getCurrency(code).symbol;
}
