import { getCurrencyExponent } from './currency';
import { parseAmount, toDecimalText, type AmountResult } from './money';
import {
  formatDecimal,
  MINUS_SIGN,
  SEPARATORS,
  type NumberFormat,
} from './numberFormat';
import { parseNumber } from './numberText';

interface TextEdit {
  prefix: string;
  removedText: string;
  insertedText: string;
  suffix: string;
}

function findTextEdit(previousText: string, nextText: string): TextEdit {
  const maxLength = Math.min(previousText.length, nextText.length);
  let prefixLength = 0;
  while (
    prefixLength < maxLength &&
    previousText[prefixLength] === nextText[prefixLength]
  ) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previousText.at(-1 - suffixLength) === nextText.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return {
    prefix: nextText.slice(0, prefixLength),
    removedText: previousText.slice(
      prefixLength,
      previousText.length - suffixLength,
    ),
    insertedText: nextText.slice(prefixLength, nextText.length - suffixLength),
    suffix: nextText.slice(nextText.length - suffixLength),
  };
}

/** Field text without its grouping, and with `.` and `-` as separator and sign. */
function toPlainText(fieldText: string, numberFormat: NumberFormat): string {
  const { grouping, decimal } = SEPARATORS[numberFormat];
  return fieldText
    .replaceAll(grouping, '')
    .replaceAll(decimal, '.')
    .replace(MINUS_SIGN, '-');
}

/** `null` when `plainText` is not a number or the beginning of one. */
function toFieldText(
  plainText: string,
  numberFormat: NumberFormat,
): string | null {
  const match = /^(-?)(\d*\.?\d*)$/.exec(plainText);
  if (!match) {
    return null;
  }
  const [, sign, digits] = match;
  // Zeros left by deleting the first digit of 1,000 stay, ungrouped, until a new first digit is typed.
  const formattedDigits = /^0\d/.test(digits)
    ? digits.replace('.', SEPARATORS[numberFormat].decimal)
    : formatDecimal(digits.replace(/^\./, '0.'), numberFormat);
  return (sign ? MINUS_SIGN : '') + formattedDigits;
}

function readPastedText(
  text: string,
  currency: string,
  numberFormat: NumberFormat,
): string | null {
  const parsedNumber = parseNumber(text, numberFormat);
  if (!parsedNumber) {
    return null;
  }
  const { isNegative, integerDigits, fractionDigits } = parsedNumber;
  const exponent = getCurrencyExponent(currency);
  const fraction =
    fractionDigits.slice(0, exponent) +
    fractionDigits.slice(exponent).replace(/0+$/, '');
  // A final separator stays: fast keystrokes arrive like pasted text, and the decimals follow.
  const separator = fraction || /\d[.,]$/.test(text) ? '.' : '';
  return `${isNegative ? '-' : ''}${integerDigits || '0'}${separator}${fraction}`;
}

/** Whether `text` is `fieldText` with outdated grouping or with its separator as typed: `1,2345,6` for `12,345.6`. */
function isStaleText(
  text: string,
  fieldText: string,
  numberFormat: NumberFormat,
): boolean {
  const plainText = toPlainText(fieldText, numberFormat);
  const fractionLength = plainText.replace(/^[^.]*/, '').length;
  const integerText = text.slice(0, text.length - fractionLength);
  const fractionText = text.slice(integerText.length).replace(',', '.');
  return (
    /^\d+$|\d{3}$/.test(integerText) &&
    toPlainText(integerText, numberFormat) + fractionText === plainText
  );
}

/**
 * On a busy phone a key can edit the field before it shows `previousText`.
 * Returns the text that the key would have made of `previousText`; any other `nextText` is unchanged.
 */
function rebaseKeystroke(
  previousText: string,
  nextText: string,
  numberFormat: NumberFormat,
): string {
  if (isStaleText(nextText.slice(0, -1), previousText, numberFormat)) {
    return previousText + nextText.slice(-1);
  }
  const shortenedText = previousText.slice(0, -1);
  const isBackspace =
    /\d$/.test(nextText) &&
    toPlainText(nextText, numberFormat) ===
      toPlainText(shortenedText, numberFormat);
  return isBackspace ? shortenedText : nextText;
}

/**
 * The text that a controlled amount field shows after an edit turned `previousText` into `nextText`.
 * A typed comma or point is the decimal separator; pasted text may carry grouping and a symbol.
 * Excess digits, a sign and unreadable pasted text are kept, so that `parseAmountInput` reports them.
 */
export function applyAmountEdit(
  previousText: string,
  nextText: string,
  currency: string,
  numberFormat: NumberFormat,
): string {
  const { prefix, removedText, insertedText, suffix } = findTextEdit(
    previousText,
    rebaseKeystroke(previousText, nextText, numberFormat),
  );

  function insertPlainText(plainText: string): string | null {
    return toFieldText(
      toPlainText(prefix, numberFormat) +
        plainText +
        toPlainText(suffix, numberFormat),
      numberFormat,
    );
  }

  function replaceWholeText(): string | null {
    const plainText = readPastedText(nextText, currency, numberFormat);
    return plainText === null ? null : toFieldText(plainText, numberFormat);
  }

  const wasReadable =
    toFieldText(toPlainText(previousText, numberFormat), numberFormat) ===
    previousText;
  if (
    !wasReadable &&
    nextText.length > 1 &&
    !parseNumber(previousText, numberFormat)
  ) {
    return replaceWholeText() ?? nextText;
  }
  // Fast keystrokes can arrive as one edit.
  const isTypedFraction =
    prefix !== '' &&
    removedText + suffix === '' &&
    /^\d*[.,]\d*$/.test(insertedText);
  if (insertedText === ',' || insertedText === '.' || isTypedFraction) {
    return insertPlainText(insertedText.replace(',', '.')) ?? previousText;
  }
  if (removedText.length + insertedText.length <= 1) {
    const isDigitAfterZero =
      previousText === '0' && prefix === '0' && /\d/.test(insertedText);
    return isDigitAfterZero
      ? insertedText
      : (insertPlainText(insertedText) ?? previousText);
  }
  const digitInsertion = /^-?\d*$/.test(insertedText)
    ? insertPlainText(insertedText)
    : null;
  const isTyped = removedText === '' || insertedText.length <= 1;
  if (isTyped && digitInsertion !== null) {
    return digitInsertion;
  }
  // Text pasted over a selection can start or end as the selection did, so it is first read as a whole.
  return replaceWholeText() ?? digitInsertion ?? nextText;
}

export function formatAmountInput(
  amountMinor: number,
  currency: string,
  numberFormat: NumberFormat,
): string {
  const sign = amountMinor < 0 ? MINUS_SIGN : '';
  return (
    sign +
    formatDecimal(toDecimalText(Math.abs(amountMinor), currency), numberFormat)
  );
}

/**
 * Reads the text of an amount field; zero is accepted. Trailing zeros count as decimals,
 * because someone who types `285,000` does not mean 285.
 */
export function parseAmountInput(
  text: string,
  currency: string,
  numberFormat: NumberFormat,
): AmountResult {
  const result = parseAmount(text, currency, numberFormat);
  const decimalCount =
    parseNumber(text, numberFormat)?.fractionDigits.length ?? 0;
  return 'amountMinor' in result && decimalCount > getCurrencyExponent(currency)
    ? { error: 'tooManyDecimals' }
    : result;
}

/** As `parseAmountInput`, for a transaction, which may not be zero. */
export function parsePositiveAmountInput(
  text: string,
  currency: string,
  numberFormat: NumberFormat,
): AmountResult {
  const result = parseAmountInput(text, currency, numberFormat);
  return 'amountMinor' in result && result.amountMinor === 0
    ? { error: 'zero' }
    : result;
}
