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

type AmountPrecision = 'exact' | 'whole';

/** `always` also marks a positive value. Zero never has a sign. */
export type SignDisplay = 'negative' | 'always';

export interface AmountFormatOptions {
  precision?: AmountPrecision;
  sign?: SignDisplay;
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

/** What follows an abbreviated number in one language, including any space. */
export interface CompactUnits {
  thousand: string;
  million: string;
  billion: string;
  trillion: string;
}

const COMPACT_SCALES = [
  { name: 'trillion', divisor: 1e12 },
  { name: 'billion', divisor: 1e9 },
  { name: 'million', divisor: 1e6 },
  { name: 'thousand', divisor: 1e3 },
] as const;

const MIN_SHARE = 0.001;
const MIN_WHOLE_PERCENT_SHARE = 0.01;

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

function buildAmountParts(
  {
    sign,
    decimalText,
    unit,
  }: { sign: string; decimalText: string; unit: string },
  currency: string,
  numberFormat: NumberFormat,
): AmountParts {
  const [integerDigits, fractionDigits] = decimalText.split('.');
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

export function joinAmountParts({
  major,
  fraction,
  suffix,
}: AmountParts): string {
  return major + fraction + suffix;
}

export function formatAmountParts(
  amountMinor: number,
  currency: string,
  numberFormat: NumberFormat,
  { precision = 'exact', sign = 'negative' }: AmountFormatOptions = {},
): AmountParts {
  const decimalText = toMajorUnits(amountMinor, currency)
    .abs()
    .toFixed(precision === 'exact' ? getCurrencyExponent(currency) : 0);
  return buildAmountParts(
    { sign: formatSign(amountMinor, decimalText, sign), decimalText, unit: '' },
    currency,
    numberFormat,
  );
}

export function formatAmount(
  amountMinor: number,
  currency: string,
  numberFormat: NumberFormat,
  options?: AmountFormatOptions,
): string {
  return joinAmountParts(
    formatAmountParts(amountMinor, currency, numberFormat, options),
  );
}

/** Abbreviates without rounding, so it is short only for a round amount such as an axis tick: `€182.5k`. */
export function formatCompactAmount(
  amountMinor: number,
  currency: string,
  numberFormat: NumberFormat,
  units: CompactUnits,
): string {
  const magnitude = toMajorUnits(amountMinor, currency).abs();
  const scale = COMPACT_SCALES.find(({ divisor }) => magnitude.gte(divisor));
  const decimalText = magnitude.div(scale?.divisor ?? 1).toFixed();
  const sign = formatSign(amountMinor, decimalText, 'negative');
  const unit = scale ? units[scale.name] : '';
  return joinAmountParts(
    buildAmountParts({ sign, decimalText, unit }, currency, numberFormat),
  );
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

/** A part of a total, from 0 to 1. It reads as `0%` or `100%` only when it is exactly that. */
export function formatShare(share: number, numberFormat: NumberFormat): string {
  const margin = Math.min(share, 1 - share);
  if (margin > 0 && margin < MIN_SHARE) {
    return share < MIN_SHARE
      ? `<${formatPercent(MIN_SHARE, numberFormat)}`
      : `>${formatPercent(1 - MIN_SHARE, numberFormat)}`;
  }
  return formatPercent(share, numberFormat, {
    fractionDigits: margin < MIN_WHOLE_PERCENT_SHARE ? 1 : 0,
  });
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
