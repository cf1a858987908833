import type { OperationContext } from '../../../src/operations/context';
import { saveSettings } from '../../../src/operations/settings';
import { seedDemoLedger } from '../../demo/demoLedger';

/** The demo ledger with the lock on. The lock screen stays while the `biometrics` switch is `cancelled` or `failed`. */
export async function seedScenario(context: OperationContext): Promise<void> {
  await seedDemoLedger(context);
  await saveSettings(context, { lockEnabled: true });
}
