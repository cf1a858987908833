import { formatAmountInput, parseAmountInput } from './amountInput';
import { parseAmount, tryConvertAmount, type AmountResult } from './money';
import { MINUS_SIGN, type NumberFormat } from './numberFormat';
import type { BalanceKind } from './snapshot';

export interface DraftLine {
  holdingId: string;
  kind: BalanceKind;
  categoryId: string;
  label: string;
  currency: string;
  /** The text of the amount field, which may be invalid. */
  amountText: string;
  /** Whether the user has added or changed the line. */
  isEdited: boolean;
  isRemoved: boolean;
}

export type LineAmount = Pick<DraftLine, 'amountText' | 'currency'>;

export function parseLineAmount(
  { amountText, currency }: LineAmount,
  numberFormat: NumberFormat,
): AmountResult {
  return parseAmountInput(amountText, currency, numberFormat);
}

/** The line's number with the decimals of `currency`. Text that is invalid, or would lose a digit, is returned as typed. */
export function reformatAmountText(
  line: LineAmount,
  currency: string,
  numberFormat: NumberFormat,
): string {
  const amount = parseAmount(line.amountText, currency, numberFormat);
  return 'error' in amount || 'error' in parseLineAmount(line, numberFormat)
    ? line.amountText
    : formatAmountInput(amount.amountMinor, currency, numberFormat);
}

/** Keeps the number and does not convert it. */
export function changeLineCurrency(
  line: LineAmount,
  currency: string,
  numberFormat: NumberFormat,
): LineAmount {
  return {
    currency,
    amountText: reformatAmountText(line, currency, numberFormat),
  };
}

export function getOppositeKind(kind: BalanceKind): BalanceKind {
  return kind === 'asset' ? 'liability' : 'asset';
}

/** Moves a line to `categoryId` on the other side, which then carries the sign of a negative amount. */
export function moveLineToOppositeKind(
  { kind, amountText }: Pick<DraftLine, 'kind' | 'amountText'>,
  categoryId: string,
): Pick<DraftLine, 'kind' | 'categoryId' | 'amountText'> {
  return {
    kind: getOppositeKind(kind),
    categoryId,
    amountText: amountText.replace(MINUS_SIGN, ''),
  };
}

/** The line in the display currency; `null` when its amount is invalid or cannot be converted. */
export function convertLineAmount(
  line: LineAmount,
  numberFormat: NumberFormat,
  displayCurrency: string,
  rate: string | null | undefined,
): number | null {
  const amount = parseLineAmount(line, numberFormat);
  if ('error' in amount) {
    return null;
  }
  if (line.currency === displayCurrency) {
    return amount.amountMinor;
  }
  return rate
    ? tryConvertAmount(amount.amountMinor, line.currency, displayCurrency, rate)
    : null;
}
