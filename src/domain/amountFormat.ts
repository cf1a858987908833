import Big from 'big.js';
import { getCurrencyExponent, getCurrencySymbol } from './currency';
import { toMajorUnits } from './money';
import {
  formatDecimal,
  MINUS_SIGN,
  NO_BREAK_SPACE,
  SEPARATORS,
  type NumberFormat,
} from './numberFormat';

export type AmountPrecision = 'exact' | 'whole' | 'compact';

/** `always` also marks a positive value. Zero never has a sign. */
export type SignDisplay = 'negative' | 'always';

export interface AmountFormatOptions {
  precision?: AmountPrecision;
  sign?: SignDisplay;
  /** For `compact`; 3 by default. More digits keep close values, such as axis labels, distinct. */
  significantDigits?: number;
}

/** The parts concatenate to the formatted amount: `€184,269`, `.50` and an empty suffix. */
export interface AmountParts {
  major: string;
  fraction: string;
  suffix: string;
}

export interface PercentFormatOptions {
  /** The most decimals shown; 1 by default. */
  fractionDigits?: number;
  sign?: SignDisplay;
}

const COMPACT_UNITS = [
  { unit: 'T', size: 1e12 },
  { unit: 'B', size: 1e9 },
  { unit: 'M', size: 1e6 },
  { unit: 'k', size: 1e3 },
];

const RATE_SIGNIFICANT_DIGITS = 6;

function formatSign(
  value: number,
  roundedText: string,
  sign: SignDisplay,
): string {
  if (Number(roundedText) === 0) {
    return '';
  }
  if (value < 0) {
    return MINUS_SIGN;
  }
  return sign === 'always' ? '+' : '';
}

function roundMagnitude(
  amountMinor: number,
  currency: string,
  { precision = 'exact', significantDigits = 3 }: AmountFormatOptions,
): { decimalText: string; unit: string } {
  const magnitude = toMajorUnits(amountMinor, currency).abs();
  if (precision !== 'compact') {
    const decimalCount =
      precision === 'exact' ? getCurrencyExponent(currency) : 0;
    return { decimalText: magnitude.toFixed(decimalCount), unit: '' };
  }
  const rounded = magnitude.prec(significantDigits);
  const { unit, size } = COMPACT_UNITS.find(compactUnit =>
    rounded.gte(compactUnit.size),
  ) ?? { unit: '', size: 1 };
  return { decimalText: rounded.div(size).toFixed(), unit };
}

export function formatAmountParts(
  amountMinor: number,
  currency: string,
  numberFormat: NumberFormat,
  options: AmountFormatOptions = {},
): AmountParts {
  const { decimalText, unit } = roundMagnitude(amountMinor, currency, options);
  const [integerDigits, fractionDigits] = decimalText.split('.');
  const sign = formatSign(amountMinor, decimalText, options.sign ?? 'negative');
  const integer = formatDecimal(integerDigits, numberFormat);
  const fraction = fractionDigits
    ? SEPARATORS[numberFormat].decimal + fractionDigits
    : '';
  const symbol = getCurrencySymbol(currency);
  if (numberFormat !== '1,234.56') {
    return {
      major: sign + integer,
      fraction,
      suffix: unit + NO_BREAK_SPACE + symbol,
    };
  }
  const prefix = symbol === currency ? symbol + NO_BREAK_SPACE : symbol;
  return { major: sign + prefix + integer, fraction, suffix: unit };
}

export function formatAmount(
  amountMinor: number,
  currency: string,
  numberFormat: NumberFormat,
  options?: AmountFormatOptions,
): string {
  const { major, fraction, suffix } = formatAmountParts(
    amountMinor,
    currency,
    numberFormat,
    options,
  );
  return major + fraction + suffix;
}

/** `ratio` is a fraction: 0.086 gives `8.6%`, and 0.25 gives `25%`. */
export function formatPercent(
  ratio: number,
  numberFormat: NumberFormat,
  { fractionDigits = 1, sign = 'negative' }: PercentFormatOptions = {},
): string {
  const decimalText = new Big(ratio)
    .abs()
    .times(100)
    .round(fractionDigits)
    .toFixed();
  const suffix = numberFormat === '1,234.56' ? '%' : `${NO_BREAK_SPACE}%`;
  return (
    formatSign(ratio, decimalText, sign) +
    formatDecimal(decimalText, numberFormat) +
    suffix
  );
}

export function formatRate(rate: string, numberFormat: NumberFormat): string {
  return formatDecimal(
    new Big(rate).prec(RATE_SIGNIFICANT_DIGITS).toFixed(),
    numberFormat,
  );
}

export function formatCount(count: number, numberFormat: NumberFormat): string {
  return formatDecimal(String(count), numberFormat);
}
