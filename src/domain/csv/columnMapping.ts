import { groupBy } from '../collections';
import { isCurrencyCode } from '../currency';
import {
  extractCurrencySymbol,
  getAmountSign,
  isAmountText,
  listSymbolCurrencies,
} from './amountText';
import { getBalanceText } from './balanceText';
import type { CategoryMatcher } from './categoryMatcher';
import { getCell } from './csvRows';
import { isDateText } from './dateText';
import type { CsvTable } from './layout';
import {
  CATEGORY_PATTERNS,
  NON_MONETARY_PATTERN,
  normalizeWords,
  TOTAL_PATTERN,
} from './vocabulary';

/** What one column of a net-worth spreadsheet holds. */
export interface ColumnMapping {
  columnIndex: number;
  /** The header without a currency in brackets; it becomes the label of the column's lines. */
  label: string;
  /** The column's last value, as written. */
  sampleText: string;
  categoryId: string;
  currency: string;
  isSkipped: boolean;
  isTotal: boolean;
}

export const DEFAULT_CATEGORY_IDS = {
  asset: 'asset-cash',
  liability: 'liability-loans',
} as const;

const SAMPLE_CELL_COUNT = 200;
const BRACKETED_SUFFIX = /\s*[([](?:in |en )?([^)\]]+)[)\]]$/i;

/** Codes that are also words or first names. They count only in capitals and in brackets. */
const WORD_LIKE_CODE = /^(all|amd|bob|cup|gel|mad|mop|pen|ron|sos|top|try)$/i;

/** Abbreviations such as `R` or `Fr` count beside an amount, but in a header they could be anything. */
function isCurrencyToken(token: string): boolean {
  return /^[a-z]+$/i.test(token)
    ? isCurrencyCode(token.toUpperCase()) && !WORD_LIKE_CODE.test(token)
    : listSymbolCurrencies(token).length > 0;
}

function splitHeader(header: string): { label: string; symbol?: string } {
  const bracketedText = BRACKETED_SUFFIX.exec(header)?.[1] ?? '';
  if (isCurrencyCode(bracketedText) || isCurrencyToken(bracketedText)) {
    return {
      label: header.replace(BRACKETED_SUFFIX, ''),
      symbol: bracketedText,
    };
  }
  return {
    label: header,
    symbol: header.split(/[\s_,/()[\]-]+/).find(isCurrencyToken),
  };
}

/** The header outranks the cells, which only narrow a symbol that several currencies share. */
function suggestCurrency(
  headerSymbol: string | undefined,
  amountTexts: string[],
  displayCurrency: string,
): string {
  const cellSymbols = groupBy(
    amountTexts.map(extractCurrencySymbol).filter(Boolean),
    symbol => symbol,
  );
  const [commonSymbols = ['']] = [...cellSymbols.values()].sort(
    (first, second) => second.length - first.length,
  );
  const cellCurrencies = listSymbolCurrencies(commonSymbols[0]);
  const headerCurrencies = listSymbolCurrencies(headerSymbol ?? '');
  const sharedCurrencies = headerCurrencies.filter(currency =>
    cellCurrencies.includes(currency),
  );
  const currencies = [sharedCurrencies, headerCurrencies, cellCurrencies].find(
    list => list.length > 0,
  );
  return !currencies || currencies.includes(displayCurrency)
    ? displayCurrency
    : currencies[0];
}

function suggestCategoryId(
  label: string,
  amountTexts: string[],
  matcher: CategoryMatcher,
): string {
  const words = normalizeWords(label);
  const signSum = amountTexts.reduce(
    (sum, text) => sum + (getAmountSign(text) ?? 0),
    0,
  );
  return (
    matcher.findByName('asset', label)?.id ??
    matcher.findByName('liability', label)?.id ??
    CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ??
    DEFAULT_CATEGORY_IDS[signSum < 0 ? 'liability' : 'asset']
  );
}

/** A column of these, such as `1.2E+05`, is not skipped: its rows must be reported as bad. */
function isMalformedAmount(cell: string): boolean {
  return /^\W*\d[^%]*$/.test(cell) && !isDateText(cell);
}

/** Suggests a mapping for each column that has a value, other than the date, the currency and the note. */
export function suggestColumnMappings(
  { header, rows, columnIndexes }: CsvTable,
  matcher: CategoryMatcher,
  displayCurrency: string,
): ColumnMapping[] {
  return header.cells.flatMap((headerText, columnIndex) => {
    const sampleRows = rows
      .filter(row => getCell(row, columnIndex))
      .slice(-SAMPLE_CELL_COUNT);
    const cells = sampleRows.map(row => getCell(row, columnIndex));
    if (
      columnIndex === columnIndexes.date ||
      columnIndex === columnIndexes.currency ||
      columnIndex === columnIndexes.note ||
      cells.length === 0
    ) {
      return [];
    }
    const amountTexts = sampleRows
      .map(row => getBalanceText(row, columnIndex, columnIndexes.currency))
      .filter(isAmountText);
    const { label, symbol } = splitHeader(
      headerText.normalize('NFKC').replace(/\s+/g, ' '),
    );
    const isTotal = TOTAL_PATTERN.test(normalizeWords(label));
    return {
      columnIndex,
      label,
      sampleText: cells[cells.length - 1],
      categoryId: suggestCategoryId(label, amountTexts, matcher),
      currency: suggestCurrency(symbol, amountTexts, displayCurrency),
      isSkipped:
        isTotal ||
        (amountTexts.length === 0 && !cells.some(isMalformedAmount)) ||
        NON_MONETARY_PATTERN.test(normalizeWords(label)),
      isTotal,
    };
  });
}

/** The headers of the columns whose cells are not imported. */
export function listIgnoredColumnNames(
  { format, header, columnIndexes }: CsvTable,
  mappings: ColumnMapping[],
): string[] {
  const names =
    format === 'spreadsheet'
      ? mappings
          .filter(mapping => mapping.isSkipped)
          .map(mapping => mapping.label)
      : header.cells.filter(
          (_, index) => !Object.values(columnIndexes).includes(index),
        );
  return names.filter(Boolean);
}
