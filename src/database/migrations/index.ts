import type { SqlConnection } from '../../services/database';
import { CREATE_LEDGER } from './createLedger';

/** The statements at index `n` take the schema from version `n` to `n + 1`. */
const MIGRATIONS = [CREATE_LEDGER];

export const SCHEMA_VERSION = MIGRATIONS.length;

export async function selectSchemaVersion(
  connection: SqlConnection,
): Promise<number> {
  const [row] = await connection.execute<{ user_version: number }>(
    'PRAGMA user_version',
  );
  return row.user_version;
}

/** Must run inside a transaction, so that the schema and its version change together. */
export async function applyMigrations(
  connection: SqlConnection,
  storedVersion: number,
): Promise<void> {
  for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
    await connection.execute(statement);
  }
  await connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION}`);
}
