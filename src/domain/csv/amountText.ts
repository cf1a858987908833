import { CURRENCY_CODES, getCurrencySymbol, isCurrencyCode } from '../currency';
import { parseNumber } from '../numberText';

/** Symbols that several currencies share, or that the currency table lacks. The most common currency is first. */
const CURRENCIES_BY_SYMBOL = new Map(
  Object.entries({
    $: 'USD CAD AUD NZD SGD HKD MXN TWD ARS BBD BMD BND BRL BSD BZD CLP COP CUP DOP FJD GYD JMD KYD LRD NAD SBD SRD TTD UYU XCD',
    US$: 'USD',
    $US: 'USD',
    C$: 'CAD',
    $CA: 'CAD',
    AU$: 'AUD',
    $AU: 'AUD',
    S$: 'SGD',
    '£': 'GBP EGP FKP GIP SHP',
    '¥': 'JPY CNY',
    'JP¥': 'JPY',
    円: 'JPY',
    元: 'CNY TWD',
    '₪': 'ILS',
    '₺': 'TRY',
    '₽': 'RUB',
    '₴': 'UAH',
    '₦': 'NGN',
    '₸': 'KZT',
    '฿': 'THB',
    FR: 'CHF',
    SFR: 'CHF',
    KR: 'SEK NOK DKK ISK',
    ZŁ: 'PLN',
    KČ: 'CZK',
    FT: 'HUF',
    LEI: 'RON MDL',
    РУБ: 'RUB',
    ГРН: 'UAH',
    R: 'ZAR',
    RS: 'INR PKR LKR NPR MUR',
    RP: 'IDR',
    RM: 'MYR',
    TL: 'TRY',
  }).map(([symbol, codes]) => [symbol, codes.split(' ')]),
);

/** The currencies that a code or symbol can stand for; empty when it is neither. */
export function listSymbolCurrencies(symbol: string): string[] {
  const upperCaseSymbol = symbol.toUpperCase();
  if (isCurrencyCode(upperCaseSymbol)) {
    return [upperCaseSymbol];
  }
  return (
    CURRENCIES_BY_SYMBOL.get(upperCaseSymbol) ??
    CURRENCY_CODES.filter(code => getCurrencySymbol(code) === upperCaseSymbol)
  );
}

/** The code or symbol around a valid amount; empty when it has none. */
export function extractCurrencySymbol(amountText: string): string {
  return amountText.replace(/[\d\s.,'’()\u2212\u2013-]/g, '');
}

/** Drops a plus sign. A lone dash is a blank, but beside a currency symbol it is the accounting format's zero. */
export function normalizeAmountText(cell: string): string {
  if (/\d/.test(cell)) {
    return cell.replace(/^\+(?!\s*-)/, '');
  }
  const zeroText = cell.replace(/[-\u2013\u2014]/, '0');
  if (zeroText === '0') {
    return '';
  }
  return isAmountText(zeroText) ? zeroText : cell;
}

/** -1, 0 or 1, whichever the decimal separator; `null` when `text` is not an amount. */
export function getAmountSign(text: string): number | null {
  const number = parseNumber(text, '1,234.56');
  if (!number) {
    return null;
  }
  if (!/[1-9]/.test(text)) {
    return 0;
  }
  return number.isNegative ? -1 : 1;
}

export function isAmountText(text: string): boolean {
  return getAmountSign(text) !== null;
}
