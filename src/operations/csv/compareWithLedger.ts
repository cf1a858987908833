import {
  selectLineRows,
  selectTransactionRows,
  type LineRow,
  type TransactionRow,
} from '../../database/csvRepository';
import type { CalendarDate } from '../../domain/calendarDate';
import type { CategoryMatcher } from '../../domain/csv/categoryMatcher';
import {
  createDuplicateIndex,
  type ComparableEntry,
} from '../../domain/csv/duplicates';
import type { RecordType } from '../../domain/csv/exportFormat';
import type { ImportEntry } from '../../domain/csv/importEntries';
import {
  buildImportPlan,
  compareSnapshots,
  getDateRange,
  type Comparison,
  type ImportPlan,
} from '../../domain/csv/importPlan';
import type { RowProblem } from '../../domain/csv/importProblems';
import type { SqlConnection } from '../../services/database';
import { mapInBatches, readPages } from '../batches';

interface ParsedFile {
  recordType: RecordType;
  entries: ImportEntry[];
  problems: RowProblem[];
  /** The dates whose snapshots lack a line. */
  incompleteDates?: CalendarDate[];
}

function toComparableEntry(
  row: LineRow | TransactionRow,
  matcher: CategoryMatcher,
): ComparableEntry {
  return {
    date: row.date,
    category: matcher.getById(row.categoryId),
    label: 'label' in row ? row.label : '',
    note: row.note ?? '',
    amountMinor: row.amountMinor,
    currency: row.currency,
  };
}

async function compareTransactions(
  connection: SqlConnection,
  matcher: CategoryMatcher,
  entries: ImportEntry[],
): Promise<Comparison> {
  const index = createDuplicateIndex();
  const dateRange = getDateRange(entries);
  await readPages<TransactionRow>(
    page => selectTransactionRows(connection, page, dateRange),
    rows =>
      rows.forEach(row => index.addRecord(toComparableEntry(row, matcher))),
  );
  const duplicateFlags = await mapInBatches(entries, index.claimRecord);
  const newEntries = entries.filter(
    (_, entryIndex) => !duplicateFlags[entryIndex],
  );
  return {
    entries: newEntries,
    duplicateCount: entries.length - newEntries.length,
    conflictCount: 0,
    incompleteCount: 0,
  };
}

async function loadStoredLines(
  connection: SqlConnection,
  matcher: CategoryMatcher,
): Promise<ComparableEntry[]> {
  const storedLines: ComparableEntry[] = [];
  await readPages<LineRow>(
    page => selectLineRows(connection, page),
    rows => {
      storedLines.push(...rows.map(row => toComparableEntry(row, matcher)));
    },
  );
  return storedLines;
}

/** Plans the import of those entries that the ledger does not hold yet. */
export async function compareWithLedger(
  connection: SqlConnection,
  matcher: CategoryMatcher,
  { recordType, entries, problems, incompleteDates }: ParsedFile,
): Promise<ImportPlan> {
  const comparison =
    recordType === 'snapshots'
      ? compareSnapshots(
          entries,
          new Set(incompleteDates),
          await loadStoredLines(connection, matcher),
        )
      : await compareTransactions(connection, matcher, entries);
  return buildImportPlan(recordType, comparison, problems);
}
