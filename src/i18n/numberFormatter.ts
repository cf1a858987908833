import type { TFunction } from 'i18next';
import {
  formatAmountParts,
  formatCompactAmount,
  formatCount,
  formatPercent,
  formatRate,
  formatShare,
  joinAmountParts,
  type AmountFormatOptions,
  type AmountParts,
  type PercentFormatOptions,
} from '../domain/amountFormat';
import { formatAmountInput } from '../domain/amountInput';
import { getCurrencyExponent } from '../domain/currency';
import { MAX_AMOUNT_DIGITS, type AmountError } from '../domain/money';
import type { Settings } from '../domain/settings';

export interface AmountOptions extends AmountFormatOptions {
  /** The display currency by default. */
  currency?: string;
  /** Exempts an amount from "hide amounts": a price, or what the user is entering. */
  isAlwaysVisible?: boolean;
}

export interface NumberFormatter {
  formatAmount(amountMinor: number, options?: AmountOptions): string;
  formatAmountParts(amountMinor: number, options?: AmountOptions): AmountParts;
  formatAmountError(error: AmountError, currency: string): string;
  formatCompactAmount(amountMinor: number): string;
  formatCount(count: number): string;
  formatPercent(ratio: number, options?: PercentFormatOptions): string;
  formatRate(rate: string): string;
  formatShare(share: number): string;
}

export const HIDDEN_AMOUNT = '••••';

const EXAMPLE_AMOUNT_MINOR = 1250;

export function createNumberFormatter(
  {
    displayCurrency,
    numberFormat,
    areAmountsHidden,
  }: Pick<Settings, 'displayCurrency' | 'numberFormat' | 'areAmountsHidden'>,
  t: TFunction,
): NumberFormatter {
  function getAmountParts(
    amountMinor: number,
    options: AmountOptions = {},
  ): AmountParts {
    return areAmountsHidden && !options.isAlwaysVisible
      ? { major: HIDDEN_AMOUNT, fraction: '', suffix: '' }
      : formatAmountParts(
          amountMinor,
          options.currency ?? displayCurrency,
          numberFormat,
          options,
        );
  }

  return {
    formatAmountParts: getAmountParts,
    formatAmount: (amountMinor, options) =>
      joinAmountParts(getAmountParts(amountMinor, options)),
    formatAmountError(error, currency) {
      const decimalCount = getCurrencyExponent(currency);
      const key =
        error === 'tooManyDecimals' && decimalCount === 0
          ? 'noDecimals'
          : error;
      return t(`common.amountErrors.${key}`, {
        currency,
        decimalCount,
        digitCount: MAX_AMOUNT_DIGITS,
        example: formatAmountInput(
          EXAMPLE_AMOUNT_MINOR,
          currency,
          numberFormat,
        ),
      });
    },
    formatCompactAmount: amountMinor =>
      areAmountsHidden
        ? HIDDEN_AMOUNT
        : formatCompactAmount(
            amountMinor,
            displayCurrency,
            numberFormat,
            t('common.compactUnits', { returnObjects: true }),
          ),
    formatCount: count => formatCount(count, numberFormat),
    formatPercent: (ratio, options) =>
      formatPercent(ratio, numberFormat, options),
    formatRate: rate => formatRate(rate, numberFormat),
    formatShare: share => formatShare(share, numberFormat),
  };
}
