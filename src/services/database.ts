export type SqlValue = string | number | null;

/** One SQLite connection. Transactions and queueing are implemented above it, once for every driver. */
export interface SqlConnection {
  /** Runs exactly one statement and returns its rows. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseService {
  open(): Promise<SqlConnection>;
}
