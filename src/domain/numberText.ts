import { isCurrencyCode } from './currency';
import { SEPARATORS, type NumberFormat } from './numberFormat';

export interface ParsedNumber {
  isNegative: boolean;
  /** Without leading zeros, so empty for a value below 1. */
  integerDigits: string;
  /** As written, trailing zeros included. */
  fractionDigits: string;
}

/** Prefix, number and suffix. A point that follows a letter, as in `Fr.20`, belongs to the prefix. */
const NUMBER_WITH_AFFIXES =
  /^((?:[a-z]\.|[^\d.,])*)([.,]?\d(?:[\d.,'’ ]*\d)?[.,]?)(\D*)$/i;
const NEGATIVE_MARK = /[-\u2212\u2013]/;
const CURRENCY_SIGN = /^[a-z]{0,3}[$£¥฿元円\u20a0-\u20c0]$|^\$(us|ca|au)$/i;
const CURRENCY_ABBREVIATION =
  /^(s?fr|kr|zł|kč|ft|lei|лв|руб|грн|r|rs|rp|rm|tl)\.?$/i;
/** Groups of three, or the Indian groups of two before the last three, with one kind of separator. */
const GROUPED_INTEGER =
  /^[1-9]\d{0,2}([.,'’ ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function isCurrencyAffix(affix: string): boolean {
  const symbol = affix.replace(NEGATIVE_MARK, '').trim();
  return (
    symbol === '' ||
    CURRENCY_SIGN.test(symbol) ||
    CURRENCY_ABBREVIATION.test(symbol) ||
    isCurrencyCode(symbol.toUpperCase())
  );
}

/** Reads `text` with `decimalSeparator` as its only possible decimal separator; `null` when it does not fit. */
export function parseNumberWithSeparator(
  text: string,
  decimalSeparator: string,
): ParsedNumber | null {
  // Accounting formats write a negative amount in parentheses.
  const signedText = text.replace(/\s+/g, ' ').replace(/\((.*\d.*)\)/, '-$1');
  const match = NUMBER_WITH_AFFIXES.exec(signedText);
  if (!match) {
    return null;
  }
  const [, prefix, digits, suffix] = match;
  const negativeMarkCount = [prefix, suffix].filter(affix =>
    NEGATIVE_MARK.test(affix),
  ).length;
  const [integerText, fractionDigits = '', ...extraParts] =
    digits.split(decimalSeparator);
  // In `12,-` the dash stands for the decimals, and is not a sign.
  const hasDashForDecimals =
    /[.,]$/.test(digits) && suffix.search(NEGATIVE_MARK) === 0;
  const signCount = negativeMarkCount - (hasDashForDecimals ? 1 : 0);
  const isValid =
    isCurrencyAffix(prefix) &&
    isCurrencyAffix(suffix) &&
    signCount <= 1 &&
    extraParts.length === 0 &&
    /^\d*$/.test(fractionDigits) &&
    (/^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText));
  if (!isValid) {
    return null;
  }
  return {
    isNegative: signCount === 1,
    integerDigits: integerText.replace(/\D/g, '').replace(/^0+/, ''),
    fractionDigits,
  };
}

/**
 * Reads a number that may carry grouping, a sign and a currency symbol.
 * `numberFormat` decides only text that is valid with either decimal separator, such as `1,234`.
 */
export function parseNumber(
  text: string,
  numberFormat: NumberFormat,
): ParsedNumber | null {
  const { decimal } = SEPARATORS[numberFormat];
  return (
    parseNumberWithSeparator(text, decimal) ??
    parseNumberWithSeparator(text, decimal === '.' ? ',' : '.')
  );
}
