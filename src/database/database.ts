import { LedgerError } from '../domain/ledgerError';
import type { SqlConnection } from '../services/database';
import { createTaskQueue } from './taskQueue';

type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

/**
 * Tasks share one connection and run one at a time, so a read never sees part of a write.
 * A task that awaits another `read` or `write` deadlocks, and one that awaits the network blocks all others.
 */
export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in one transaction. Rejects with `writesBlocked` while writes are blocked. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
  setWritesBlocked(isBlocked: boolean): void;
  getCommitCount(): number;
}

export async function createDatabase(
  connection: SqlConnection,
  { isReadOnly }: { isReadOnly: boolean },
): Promise<Database> {
  const enqueueTask = createTaskQueue();
  let areWritesBlocked = false;
  let commitCount = 0;

  async function runTransaction<Result>(
    task: DatabaseTask<Result>,
  ): Promise<Result> {
    if (isReadOnly || areWritesBlocked) {
      throw new LedgerError(
        'writesBlocked',
        'This app version may not write to the database',
      );
    }
    await connection.execute('BEGIN IMMEDIATE');
    try {
      const result = await task(connection);
      await connection.execute('COMMIT');
      commitCount += 1;
      return result;
    } catch (error) {
      // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  await connection.execute('PRAGMA foreign_keys = ON');
  // In KiB. The default of 2 MB is smaller than the indexes that a search or a bulk insert touches.
  await connection.execute('PRAGMA cache_size = -16384');
  // Sorts, and the journal of each multi-row statement, would otherwise go through temporary files.
  await connection.execute('PRAGMA temp_store = MEMORY');
  await connection.execute(`PRAGMA query_only = ${isReadOnly ? 'ON' : 'OFF'}`);
  if (!isReadOnly) {
    // With a write-ahead log a commit syncs one file, and with FULL it survives a power loss.
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA synchronous = FULL');
  }
  return {
    read: task => enqueueTask(() => task(connection)),
    write: task => enqueueTask(() => runTransaction(task)),
    setWritesBlocked(isBlocked) {
      areWritesBlocked = isBlocked;
    },
    getCommitCount: () => commitCount,
  };
}
