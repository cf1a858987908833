import { SCHEMA_VERSION } from '../../../src/database/migrations';
import type { OperationContext } from '../../../src/operations/context';
import { seedDemoLedger } from '../../demo/demoLedger';

/** The demo ledger as a later release of the app would leave it. */
export async function seedScenario(context: OperationContext): Promise<void> {
  await seedDemoLedger(context);
  await context.database.write(connection =>
    connection.execute(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`),
  );
}
