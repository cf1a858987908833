import type { SqlConnection } from '../services/database';

export async function selectDisplayCurrency(
  connection: SqlConnection,
): Promise<string> {
  const [row] = await connection.execute<{ currency: string }>(
    'SELECT display_currency AS currency FROM ledger',
  );
  return row.currency;
}

/** The same transaction must reconvert every stored amount. */
export async function upsertDisplayCurrency(
  connection: SqlConnection,
  currency: string,
): Promise<void> {
  await connection.execute(
    'REPLACE INTO ledger (id, display_currency) VALUES (1, ?)',
    [currency],
  );
}
