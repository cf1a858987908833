import type { OperationContext } from '../../../src/operations/context';
import { seedSmallLedger } from '../../demo/smallLedger';

/** Two snapshots four years apart, the later one overdue. */
export function seedScenario(context: OperationContext): Promise<void> {
  return seedSmallLedger(context, {
    snapshots: [
      { ageInDays: 1520, netWorth: 12_400 },
      { ageInDays: 60, netWorth: 58_900 },
    ],
  });
}
