import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  fileHeaderSchema,
  RECORD_SCHEMAS,
  signatureSchema,
  tableHeaderSchema,
  type Backup,
  type BackupRecord,
  type BackupRecords,
  type BackupTable,
  type FileHeader,
} from './backupFormat';
import { BackupError } from './backupProblem';
import { createLineReader, type LineReader } from './lineReader';
import { createRecordValidators, hasRequiredRecords } from './recordValidators';

const RECORDS_PER_BATCH = 2000;

/** Matched as text, so that a backup with a damaged first line is not taken for a foreign file. */
const FILE_START = new RegExp(`^\\s*\\{\\s*"format":\\s*"${BACKUP_FORMAT}"`);

function readFileHeader(reader: LineReader): FileHeader {
  const value = reader.readJson();
  if (reader.parseValue(signatureSchema, value).version > BACKUP_VERSION) {
    throw new BackupError({ cause: 'newerVersion' });
  }
  return reader.parseValue(fileHeaderSchema, value);
}

function readRecord<Table extends BackupTable>(
  reader: LineReader,
  table: Table,
  fields: string[],
): BackupRecord<Table> {
  const values = reader.readJson();
  if (!Array.isArray(values) || values.length !== fields.length) {
    throw reader.createError('invalidLine');
  }
  const record: Record<string, unknown> = {};
  fields.forEach((field, index) => {
    record[field] = values[index];
  });
  return reader.parseValue<unknown>(
    RECORD_SCHEMAS[table],
    record,
  ) as BackupRecord<Table>;
}

/**
 * Parses and validates the whole of `text`, or throws a `BackupError` for its first problem.
 * It awaits `onBatch` between batches of records, with the fraction read.
 */
export async function parseBackup(
  text: string,
  onBatch?: (progress: number) => Promise<void>,
): Promise<Backup> {
  if (!FILE_START.test(text)) {
    throw new BackupError({ cause: 'notBackup' });
  }
  const reader = createLineReader(text);
  const header = readFileHeader(reader);
  const validators = createRecordValidators(header.settings.displayCurrency);

  async function readTable<Table extends BackupTable>(
    table: Table,
  ): Promise<BackupRecord<Table>[]> {
    const tableHeader = reader.parseValue(tableHeaderSchema, reader.readJson());
    if (tableHeader.table !== table) {
      throw new BackupError({ cause: 'incomplete' });
    }
    const tableRecords: BackupRecord<Table>[] = [];
    while (tableRecords.length < tableHeader.count) {
      const record = readRecord(reader, table, tableHeader.fields);
      const cause = validators[table](record);
      if (cause) {
        throw reader.createError(cause);
      }
      tableRecords.push(record);
      if (tableRecords.length % RECORDS_PER_BATCH === 0) {
        await onBatch?.(reader.getProgress());
      }
    }
    return tableRecords;
  }

  const records: BackupRecords = {
    categories: await readTable('categories'),
    rates: await readTable('rates'),
    snapshots: await readTable('snapshots'),
    snapshotLines: await readTable('snapshotLines'),
    series: await readTable('series'),
    transactions: await readTable('transactions'),
    summaries: await readTable('summaries'),
  };
  if (!reader.isAtEnd()) {
    reader.readJson();
    throw reader.createError('invalidLine');
  }
  if (!hasRequiredRecords(records)) {
    throw new BackupError({ cause: 'incomplete' });
  }
  return { ...header, records };
}
