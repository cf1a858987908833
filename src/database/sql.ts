import { splitIntoBatches } from '../domain/collections';
import type { SqlConnection, SqlValue } from '../services/database';

/** Keeps the widest table's statements well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 500;

/** Maps each column name to the function that reads its value from a record. */
export type ColumnValues<Item> = Record<string, (item: Item) => SqlValue>;

/** One page of a keyset query: at most `limit` rows after `cursor`, the last row of the previous page. */
export interface PageQuery<Row> {
  cursor: Row | null;
  limit: number;
}

export function createPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

/** Runs the statement that `buildSql` makes around a `VALUES` list, once per batch of `items`. */
export async function executeWithValues<Item>(
  connection: SqlConnection,
  columns: ColumnValues<Item>,
  items: readonly Item[],
  buildSql: (valuesSql: string) => string,
): Promise<void> {
  const getters = Object.values(columns);
  const rowSql = `(${createPlaceholders(getters.length)})`;
  for (const batch of splitIntoBatches(items, ROWS_PER_STATEMENT)) {
    const parameters: SqlValue[] = [];
    for (const item of batch) {
      getters.forEach(getValue => parameters.push(getValue(item)));
    }
    await connection.execute(
      buildSql(`VALUES ${Array(batch.length).fill(rowSql).join(', ')}`),
      parameters,
    );
  }
}

export function insertRows<Item>(
  connection: SqlConnection,
  table: string,
  columns: ColumnValues<Item>,
  items: readonly Item[],
  conflictSql = '',
): Promise<void> {
  const columnNames = Object.keys(columns).join(', ');
  return executeWithValues(
    connection,
    columns,
    items,
    valuesSql =>
      `INSERT INTO ${table} (${columnNames}) ${valuesSql} ${conflictSql}`,
  );
}

/** `a = source.a, b = source.b` */
export function buildAssignments(
  columnNames: string[],
  source: string,
): string {
  return columnNames.map(name => `${name} = ${source}.${name}`).join(', ');
}

/** Inserts `items`, and updates those whose `id` is already in `table`. */
export function upsertRows<Item>(
  connection: SqlConnection,
  table: string,
  columns: ColumnValues<Item>,
  items: readonly Item[],
): Promise<void> {
  const assignments = buildAssignments(
    Object.keys(columns).filter(name => name !== 'id'),
    'excluded',
  );
  return insertRows(
    connection,
    table,
    columns,
    items,
    `ON CONFLICT (id) DO UPDATE SET ${assignments}`,
  );
}
