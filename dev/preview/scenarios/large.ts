import type { OperationContext } from '../../../src/operations/context';
import { seedLargeLedger } from '../../demo/largeLedger';

export function seedScenario(context: OperationContext): Promise<void> {
  return seedLargeLedger(context, 50_000);
}
