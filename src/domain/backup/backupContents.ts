import { PRESET_CATEGORIES } from '../category';
import {
  BACKUP_TABLES,
  type BackupRecords,
  type TableCounts,
} from './backupFormat';

export function countRecords(records: BackupRecords): TableCounts {
  return Object.fromEntries(
    BACKUP_TABLES.map(table => [table, records[table].length]),
  ) as TableCounts;
}

export function sumCounts(counts: TableCounts): number {
  return BACKUP_TABLES.reduce((total, table) => total + counts[table], 0);
}

/** The counts without the preset categories, which every ledger has. */
export function excludePresets(counts: TableCounts): TableCounts {
  return {
    ...counts,
    categories: counts.categories - PRESET_CATEGORIES.length,
  };
}

export function isLedgerEmpty(counts: TableCounts): boolean {
  return sumCounts(excludePresets(counts)) === 0;
}
