import type { OperationContext } from '../../../src/operations/context';
import { saveSettings } from '../../../src/operations/settings';
import { seedScenario as seedTwelveBalances } from './twelveBalances';

export async function seedScenario(context: OperationContext): Promise<void> {
  await seedTwelveBalances(context);
  await saveSettings(context, { areAmountsHidden: true });
}
