import type { OperationContext } from '../../../src/operations/context';

/** A database without the table that a launch reads first. */
export async function seedScenario({
  database,
}: OperationContext): Promise<void> {
  await database.write(connection => connection.execute('DROP TABLE ledger'));
}
