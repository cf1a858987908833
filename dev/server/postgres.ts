import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@localhost/dotworth_dev';

const UNKNOWN_DATABASE_CODE = '3D000';

/** The address of another database on the PostgreSQL server that `DATABASE_URL` names. */
export function getDatabaseUrl(databaseName: string): string {
  return Object.assign(new URL(DATABASE_URL), { pathname: databaseName }).href;
}

async function runStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl: string): string {
  return escapeIdentifier(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    if (code !== UNKNOWN_DATABASE_CODE) {
      throw new Error(
        `Cannot connect to PostgreSQL (${message || code}). Start it, or set DATABASE_URL to its address.`,
      );
    }
    await runStatement(
      getDatabaseUrl('postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)}`,
    );
  }
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`,
  );
}
