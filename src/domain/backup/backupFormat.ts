import { z } from 'zod';
import { calendarDateSchema } from '../calendarDate';
import { CATEGORY_COLORS, CATEGORY_ICONS, CATEGORY_KINDS } from '../category';
import { currencyCodeSchema } from '../currency';
import { RATE_STATUSES, rateSchema } from '../exchangeRate';
import { RECURRENCES } from '../recurrence';
import { settingsSchema, type Settings } from '../settings';
import { summarySchema } from '../summary';
import { TRANSACTION_SOURCES, TRANSACTION_TYPES } from '../transaction';

export const BACKUP_FORMAT = 'dotworth-backup';

/** Raise it when a schema in this file gains a field or value; see docs/backup.md. */
export const BACKUP_VERSION = 1;

/** In file order: a record refers only to the tables before its own. */
export const BACKUP_TABLES = [
  'categories',
  'rates',
  'snapshots',
  'snapshotLines',
  'series',
  'transactions',
  'summaries',
] as const;

export type BackupTable = (typeof BACKUP_TABLES)[number];

const idSchema = z.string().min(1);
const timestampSchema = z.iso.datetime();

/** Shifting a series can take its dates outside the range that `calendarDateSchema` accepts. */
const scheduledDateSchema = z.iso.date();

const templateShape = {
  type: z.enum(TRANSACTION_TYPES),
  amountMinor: z.int().positive(),
  currency: currencyCodeSchema,
  categoryId: idSchema,
  note: z.string(),
  source: z.enum(TRANSACTION_SOURCES),
};

const conversionShape = {
  convertedMinor: z.int().nullable(),
  rateUsed: rateSchema.nullable(),
  rateDate: z.iso.date().nullable(),
  rateStatus: z.enum(RATE_STATUSES),
};

export const RECORD_SCHEMAS = {
  categories: z.object({
    id: idSchema,
    name: z.string().min(1).nullable(),
    kind: z.enum(CATEGORY_KINDS),
    icon: z.enum(CATEGORY_ICONS),
    color: z.enum(CATEGORY_COLORS),
    isPreset: z.boolean(),
    archived: z.boolean(),
    createdAt: timestampSchema,
  }),
  rates: z.object({
    base: currencyCodeSchema,
    quote: currencyCodeSchema,
    date: scheduledDateSchema,
    rate: rateSchema,
    rateDate: z.iso.date(),
    isProvisional: z.boolean(),
    isManual: z.boolean(),
    fetchedAt: timestampSchema,
  }),
  snapshots: z.object({
    id: idSchema,
    date: calendarDateSchema,
    note: z.string().nullable(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  snapshotLines: z.object({
    id: idSchema,
    snapshotId: idSchema,
    holdingId: idSchema,
    categoryId: idSchema,
    label: z.string(),
    amountMinor: z.int().nonnegative(),
    currency: currencyCodeSchema,
    ...conversionShape,
  }),
  series: z.object({
    id: idSchema,
    ...templateShape,
    recurrence: z.enum(RECURRENCES).exclude(['none']),
    anchorDate: calendarDateSchema,
    endDate: scheduledDateSchema.nullable(),
    lastGeneratedDate: scheduledDateSchema,
  }),
  transactions: z.object({
    id: idSchema,
    date: scheduledDateSchema,
    ...templateShape,
    ...conversionShape,
    seriesId: idSchema.nullable(),
    occurrenceDate: scheduledDateSchema.nullable(),
    createdAt: timestampSchema,
  }),
  summaries: summarySchema,
};

export type BackupRecord<Table extends BackupTable> = z.infer<
  (typeof RECORD_SCHEMAS)[Table]
>;

export type BackupRecords = { [Table in BackupTable]: BackupRecord<Table>[] };

export type TableCounts = Record<BackupTable, number>;

/** Parsing drops every other setting, so the lock and the AI consent neither leave nor enter through a backup. */
const displaySettingsSchema = settingsSchema.pick({
  displayCurrency: true,
  numberFormat: true,
  dateFormat: true,
  language: true,
  areAmountsHidden: true,
});

/** The part of the file header that no later version may change. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const fileHeaderSchema = signatureSchema.extend({
  createdAt: timestampSchema,
  settings: displaySettingsSchema,
});

export type FileHeader = z.infer<typeof fileHeaderSchema>;

export const tableHeaderSchema = z.object({
  table: z.enum(BACKUP_TABLES),
  count: z.int().nonnegative(),
  fields: z.array(z.string()),
});

type TableHeader = z.infer<typeof tableHeaderSchema>;

export interface Backup extends FileHeader {
  records: BackupRecords;
}

function serializeLines(values: unknown[]): string {
  return values.map(value => `${JSON.stringify(value)}\n`).join('');
}

function listFields(table: BackupTable): string[] {
  return Object.keys(RECORD_SCHEMAS[table].shape);
}

export function serializeFileHeader(
  createdAt: string,
  settings: Settings,
): string {
  const header: FileHeader = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    settings: displaySettingsSchema.parse(settings),
  };
  return serializeLines([header]);
}

export function serializeTableHeader(
  table: BackupTable,
  count: number,
): string {
  const header: TableHeader = { table, count, fields: listFields(table) };
  return serializeLines([header]);
}

/** One line per record: an array of its values in the order of the table header's `fields`. */
export function serializeRecords<Table extends BackupTable>(
  table: Table,
  records: BackupRecord<Table>[],
): string {
  const fields = listFields(table) as (keyof BackupRecord<Table>)[];
  return serializeLines(
    records.map(record => fields.map(field => record[field])),
  );
}
