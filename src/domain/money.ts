import Big from 'big.js';
import { getCurrencyExponent } from './currency';
import { LedgerError } from './ledgerError';
import type { NumberFormat } from './numberFormat';
import { parseNumber } from './numberText';

export const MAX_AMOUNT_DIGITS = 12;

export type AmountError =
  | 'empty'
  | 'invalid'
  | 'negative'
  | 'zero'
  | 'tooManyDecimals'
  | 'tooManyDigits';

export type AmountResult = { amountMinor: number } | { error: AmountError };

/** Reads pasted or imported text. Zero and negative amounts are accepted. */
export function parseSignedAmount(
  text: string,
  currency: string,
  numberFormat: NumberFormat,
): AmountResult {
  if (text.trim() === '') {
    return { error: 'empty' };
  }
  const parsedNumber = parseNumber(text, numberFormat);
  if (!parsedNumber) {
    return { error: 'invalid' };
  }
  const { isNegative, integerDigits } = parsedNumber;
  const fractionDigits = parsedNumber.fractionDigits.replace(/0+$/, '');
  const exponent = getCurrencyExponent(currency);
  if (fractionDigits.length > exponent) {
    return { error: 'tooManyDecimals' };
  }
  if (integerDigits.length + fractionDigits.length > MAX_AMOUNT_DIGITS) {
    return { error: 'tooManyDigits' };
  }
  const magnitude = Number(
    integerDigits + fractionDigits.padEnd(exponent, '0'),
  );
  return { amountMinor: isNegative && magnitude > 0 ? -magnitude : magnitude };
}

/** Reads pasted or imported text. Zero is accepted, since a snapshot line may be zero. */
export function parseAmount(
  text: string,
  currency: string,
  numberFormat: NumberFormat,
): AmountResult {
  const result = parseSignedAmount(text, currency, numberFormat);
  return 'amountMinor' in result && result.amountMinor < 0
    ? { error: 'negative' }
    : result;
}

export function toMajorUnits(amountMinor: number, currency: string): Big {
  return new Big(amountMinor).times(`1e-${getCurrencyExponent(currency)}`);
}

/** The amount with a decimal point, all of the currency's decimals and no grouping: `1234.50`. */
export function toDecimalText(amountMinor: number, currency: string): string {
  return toMajorUnits(amountMinor, currency).toFixed(
    getCurrencyExponent(currency),
  );
}

export function isWithinDigitLimit(
  amountMinor: number,
  currency: string,
): boolean {
  return (
    amountMinor < 10 ** MAX_AMOUNT_DIGITS ||
    toMajorUnits(amountMinor, currency).toFixed().replace('.', '').length <=
      MAX_AMOUNT_DIGITS
  );
}

/** As `convertAmount`, but `null` when the result is beyond a safe integer. */
export function tryConvertAmount(
  amountMinor: number,
  baseCurrency: string,
  quoteCurrency: string,
  rate: string,
): number | null {
  const exponentShift =
    getCurrencyExponent(quoteCurrency) - getCurrencyExponent(baseCurrency);
  const convertedMinor = Number(
    new Big(`${amountMinor}e${exponentShift}`)
      .times(rate)
      .round(0, Big.roundHalfUp)
      .toString(),
  );
  return Number.isSafeInteger(convertedMinor) ? convertedMinor : null;
}

/** Converts at `rate` units of `quoteCurrency` per unit of `baseCurrency`, rounding half away from zero. */
export function convertAmount(
  amountMinor: number,
  baseCurrency: string,
  quoteCurrency: string,
  rate: string,
): number {
  const convertedMinor = tryConvertAmount(
    amountMinor,
    baseCurrency,
    quoteCurrency,
    rate,
  );
  if (convertedMinor === null) {
    throw new RangeError(
      `amountMinor converted from ${baseCurrency} to ${quoteCurrency} is not a safe integer`,
    );
  }
  return convertedMinor;
}

/** Returns `totalMinor`, or throws `totalOutOfRange` when a double cannot hold it exactly. */
export function requireSafeTotal(totalMinor: number): number {
  if (!Number.isSafeInteger(totalMinor)) {
    throw new LedgerError(
      'totalOutOfRange',
      'totalMinor is not a safe integer',
    );
  }
  return totalMinor;
}

export function sumAmounts(amountsMinor: number[]): number {
  return amountsMinor.reduce(
    (totalMinor, amountMinor) => requireSafeTotal(totalMinor + amountMinor),
    0,
  );
}

/** The change as a fraction of the absolute starting value (0.25 is +25%); `null` when that is zero. */
export function getChangeRatio(
  startMinor: number,
  endMinor: number,
): number | null {
  return startMinor === 0
    ? null
    : (endMinor - startMinor) / Math.abs(startMinor);
}

/** `partMinor` as a fraction of `totalMinor`; 0 when the total is zero. */
export function getShare(partMinor: number, totalMinor: number): number {
  return totalMinor === 0 ? 0 : partMinor / totalMinor;
}
