import { normalizeAmountText } from './amountText';
import { getBalanceText } from './balanceText';
import type { CategoryMatcher } from './categoryMatcher';
import type { ColumnMapping } from './columnMapping';
import { getCell, type CsvRow } from './csvRows';
import { unescapeFormula } from './formulaEscape';
import type { CsvTable } from './layout';

/** One amount of a file, with the still unparsed cells that describe it. Every format is reduced to these. */
export interface SourceEntry {
  lineNumber: number;
  /** The column of the amount. */
  columnIndex: number;
  dateText: string;
  kindText: string;
  amountText: string;
  currencyText: string;
  categoryName: string;
  label: string;
  note: string;
  /** A fault of the whole row. */
  rowFault: 'extraCells' | 'duplicateDate' | null;
}

type RowReader = (row: CsvRow) => SourceEntry[];

function createRecordReader({ header, columnIndexes }: CsvTable): RowReader {
  const namedColumnCount = header.cells.map(Boolean).lastIndexOf(true) + 1;
  return row => [
    {
      lineNumber: row.lineNumber,
      columnIndex: columnIndexes.amount,
      dateText: getCell(row, columnIndexes.date),
      kindText: getCell(row, columnIndexes.kind),
      amountText: normalizeAmountText(getCell(row, columnIndexes.amount)),
      currencyText: getCell(row, columnIndexes.currency),
      categoryName: unescapeFormula(getCell(row, columnIndexes.category)),
      label: unescapeFormula(getCell(row, columnIndexes.label)),
      note: unescapeFormula(getCell(row, columnIndexes.note)),
      rowFault: row.cells.slice(namedColumnCount).some(Boolean)
        ? 'extraCells'
        : null,
    },
  ];
}

function createSpreadsheetReader(
  { header, rows, columnIndexes }: CsvTable,
  mappings: ColumnMapping[],
  matcher: CategoryMatcher,
): RowReader {
  const headerWidth = header.cells.length;
  const hasTrailingDelimiters = rows.every(
    row => row.cells.length > headerWidth,
  );
  const importedMappings = mappings.filter(mapping => !mapping.isSkipped);
  return row => {
    // An unquoted `1,234` shifts the balances after it, even when it only pushes a blank past the header.
    const hasExtraCells = row.cells
      .slice(headerWidth)
      .some(cell => cell !== '' || !hasTrailingDelimiters);
    const entries = importedMappings.map(
      ({ columnIndex, categoryId, currency, label }): SourceEntry => {
        const category = matcher.getById(categoryId);
        return {
          lineNumber: row.lineNumber,
          columnIndex,
          dateText: getCell(row, columnIndexes.date),
          kindText: category.kind,
          amountText: getBalanceText(row, columnIndex, columnIndexes.currency),
          currencyText: currency,
          categoryName: category.name,
          label,
          note: getCell(row, columnIndexes.note),
          rowFault: hasExtraCells ? 'extraCells' : null,
        };
      },
    );
    // Templates list months in advance; a row without any balance is not a snapshot.
    return entries.some(entry => entry.amountText !== '') ? entries : [];
  };
}

export function createRowReader(
  table: CsvTable,
  mappings: ColumnMapping[],
  matcher: CategoryMatcher,
): RowReader {
  return table.format === 'spreadsheet'
    ? createSpreadsheetReader(table, mappings, matcher)
    : createRecordReader(table);
}
