import {
  getEarlierDate,
  getLaterDate,
  MAX_DATE,
  MIN_DATE,
  type CalendarDate,
  type DateRange,
} from '../calendarDate';
import {
  CATEGORY_COLORS,
  DEFAULT_CATEGORY_ICONS,
  type Category,
} from '../category';
import { groupBy, removeDuplicates } from '../collections';
import type { CsvCategory } from './categoryMatcher';
import { createDuplicateIndex, type ComparableEntry } from './duplicates';
import type { RecordType } from './exportFormat';
import type { ImportEntry } from './importEntries';
import type { RowProblem } from './importProblems';

/** A file's valid entries, compared with what is stored. */
export interface Comparison {
  /** The entries to add. */
  entries: ImportEntry[];
  /** The transactions or snapshots that are already stored. */
  duplicateCount: number;
  /** The dates whose stored snapshot differs from the file's, and is kept. */
  conflictCount: number;
  /** The dates that are left out because one of their rows is bad. */
  incompleteCount: number;
}

export interface ImportPlan extends Comparison {
  recordType: RecordType;
  /** The transactions or snapshots that `entries` make up. */
  recordCount: number;
  dateRange: DateRange;
  newCategories: CsvCategory[];
  reversedEntries: ImportEntry[];
  /** The first problem of each bad row, in the file's order. */
  problems: RowProblem[];
}

/** The color depends only on the name, so that the preview shows the one that is saved. */
export function getNewCategoryAppearance({
  kind,
  name,
}: CsvCategory): Pick<Category, 'icon' | 'color'> {
  const colorIndex =
    (name.charCodeAt(0) + name.length) % CATEGORY_COLORS.length;
  return {
    icon: DEFAULT_CATEGORY_ICONS[kind],
    color: CATEGORY_COLORS[colorIndex],
  };
}

/** Without entries, the range is empty. */
export function getDateRange(entries: ImportEntry[]): DateRange {
  const dates = entries.map(entry => entry.date);
  return {
    startDate: dates.reduce(getEarlierDate, MAX_DATE),
    endDate: dates.reduce(getLaterDate, MIN_DATE),
  };
}

function containsLines(
  storedLines: ComparableEntry[],
  entries: ImportEntry[],
): boolean {
  const index = createDuplicateIndex();
  storedLines.forEach(index.addRecord);
  return entries.every(index.claimRecord);
}

/** A snapshot is imported whole or not at all: one that lacked a line would state a wrong net worth. */
export function compareSnapshots(
  entries: ImportEntry[],
  incompleteDates: Set<CalendarDate>,
  storedLines: ComparableEntry[],
): Comparison {
  const storedLinesByDate = groupBy(storedLines, line => line.date);
  const comparison: Comparison = {
    entries: [],
    duplicateCount: 0,
    conflictCount: 0,
    incompleteCount: 0,
  };
  for (const [date, dateEntries] of groupBy(entries, entry => entry.date)) {
    const dateLines = storedLinesByDate.get(date);
    if (dateLines && containsLines(dateLines, dateEntries)) {
      comparison.duplicateCount += 1;
    } else if (dateLines) {
      comparison.conflictCount += 1;
    } else if (incompleteDates.has(date)) {
      comparison.incompleteCount += 1;
    } else {
      dateEntries.forEach(entry => comparison.entries.push(entry));
    }
  }
  return comparison;
}

export function buildImportPlan(
  recordType: RecordType,
  comparison: Comparison,
  problems: RowProblem[],
): ImportPlan {
  const { entries } = comparison;
  return {
    ...comparison,
    recordType,
    recordCount:
      recordType === 'snapshots'
        ? new Set(entries.map(entry => entry.date)).size
        : entries.length,
    dateRange: getDateRange(entries),
    newCategories: removeDuplicates(
      entries.map(entry => entry.category),
    ).filter(({ id }) => id === null),
    reversedEntries: entries.filter(entry => entry.reversedAmountText !== null),
    problems: [...groupBy(problems, problem => problem.lineNumber).values()]
      .map(([firstProblem]) => firstProblem)
      .sort((first, second) => first.lineNumber - second.lineNumber),
  };
}
