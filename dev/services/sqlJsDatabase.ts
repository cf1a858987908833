import type { Database } from 'sql.js';
import type {
  DatabaseService,
  SqlConnection,
  SqlValue,
} from '../../src/services/database';

const CONNECTION_PRAGMA = /^PRAGMA (foreign_keys|query_only) =/;

function validateParameters(parameters: unknown[]): void {
  parameters.forEach((value, index) => {
    if (
      value !== null &&
      typeof value !== 'string' &&
      !Number.isFinite(value)
    ) {
      throw new TypeError(
        `parameters[${index}] is not a string, a finite number or null`,
      );
    }
  });
}

/** As on a phone, only the first statement of `sql` runs, and integers come back as doubles. */
function executeStatement<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  validateParameters(parameters);
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows: Row[] = [];
    let columnNames: string[] | undefined;
    while (statement.step()) {
      // `getAsObject` would decode the column names again for every row.
      columnNames ??= statement.getColumnNames();
      const values = statement.get();
      rows.push(
        Object.fromEntries(
          columnNames.map((name, index) => [name, values[index]]),
        ) as Row,
      );
    }
    return rows;
  } finally {
    statement.free();
  }
}

export function createSqlJsDatabaseService(
  database: Database,
): DatabaseService {
  const pragmas = new Map<string, string>();
  const connection: SqlConnection = {
    async execute<Row>(
      sql: string,
      parameters: SqlValue[] = [],
    ): Promise<Row[]> {
      const pragmaName = CONNECTION_PRAGMA.exec(sql)?.[1];
      if (pragmaName) {
        pragmas.set(pragmaName, sql);
      }
      if (sql.startsWith('BEGIN')) {
        // `export()` reopens the database, which resets its pragmas.
        pragmas.forEach(pragma => database.run(pragma));
      }
      return executeStatement<Row>(database, sql, parameters);
    },
  };
  return { open: async () => connection };
}
