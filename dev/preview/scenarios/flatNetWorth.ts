import type { OperationContext } from '../../../src/operations/context';
import { seedSmallLedger } from '../../demo/smallLedger';

/** A net worth that never changes. */
export function seedScenario(context: OperationContext): Promise<void> {
  return seedSmallLedger(context, {
    snapshots: [120, 90, 60, 30].map(ageInDays => ({
      ageInDays,
      netWorth: 25_000,
    })),
  });
}
