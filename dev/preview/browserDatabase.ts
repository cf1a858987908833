import initSqlJs, { type Database } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { DatabaseService, SqlValue } from '../../src/services/database';
import { createSqlJsDatabaseService } from '../services/sqlJsDatabase';
import type { BrowserStorage } from './browserStorage';
import type { Switches } from './switches';
import { waitFor, waitUntil } from './waitFor';

const SLOW_READ_DELAY_MS = 3000;

export async function loadSqlJsDatabase(
  bytes: Uint8Array | undefined,
): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  return new sqlJs.Database(bytes);
}

/** Faults apply to the user's records, so that the app still starts. */
async function injectFault(sql: string, switches: Switches): Promise<void> {
  const fault = switches.database;
  if (fault === 'normal') {
    return;
  }
  const readsRecords =
    /^\s*(SELECT|WITH)\b[^]*\b(snapshots|transactions|summaries)\b/.test(sql);
  if (fault === 'slowReads' && readsRecords) {
    await waitFor(SLOW_READ_DELAY_MS);
  }
  if (fault === 'pausedReads' && readsRecords) {
    await waitUntil(() => switches.database !== 'pausedReads');
  }
  if (
    (fault === 'failingReads' && readsRecords) ||
    (fault === 'failingWrites' && sql === 'COMMIT')
  ) {
    throw new Error('Simulated disk I/O error');
  }
}

/** As on a phone, a commit completes only when it is stored. Unlike on a phone, that copies the whole file. */
export function createBrowserDatabaseService(
  database: Database,
  storage: BrowserStorage,
  switches: Switches,
): DatabaseService {
  return {
    async open() {
      const connection = await createSqlJsDatabaseService(database).open();
      return {
        async execute<Row>(
          sql: string,
          parameters?: SqlValue[],
        ): Promise<Row[]> {
          await injectFault(sql, switches);
          const rows = await connection.execute<Row>(sql, parameters);
          if (sql === 'COMMIT' && switches.persistence === 'on') {
            await storage.writeDatabaseFile(database.export());
          }
          return rows;
        },
      };
    },
  };
}
