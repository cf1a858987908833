import {
  extractCurrencySymbol,
  isAmountText,
  normalizeAmountText,
} from './amountText';
import { getCell, type CsvRow } from './csvRows';

/** A spreadsheet's balance. One without a symbol takes that of the row's currency column, where there is one. */
export function getBalanceText(
  row: CsvRow,
  columnIndex: number,
  currencyColumnIndex: number,
): string {
  const text = normalizeAmountText(getCell(row, columnIndex));
  const currencyText = getCell(row, currencyColumnIndex);
  return currencyText && isAmountText(text) && !extractCurrencySymbol(text)
    ? `${text} ${currencyText}`
    : text;
}
