import { open } from 'react-native-nitro-sqlite';
import type { DatabaseService, SqlConnection, SqlValue } from '../database';

export const DATABASE_NAME = 'dotworth.sqlite';

/**
 * nitro-sqlite runs these statements in call order on one SQLite handle, so BEGIN and COMMIT
 * work as ordinary statements. Its own `transaction` does not roll back a failed COMMIT.
 */
function openConnection(): SqlConnection {
  const database = open({ name: DATABASE_NAME });
  return {
    async execute<Row>(sql: string, parameters?: SqlValue[]) {
      const { rows } = await database.executeAsync(sql, parameters);
      // Reading `results` instead would copy every row out of C++ a second time.
      return rows._array as Row[];
    },
  };
}

export function createDatabaseService(): DatabaseService {
  let connection: SqlConnection | undefined;
  return {
    async open() {
      // nitro-sqlite throws when a database is opened twice, as on a retry after a failed migration.
      connection ??= openConnection();
      return connection;
    },
  };
}
