import type { OperationContext } from '../../../src/operations/context';
import { seedSmallLedger } from '../../demo/smallLedger';

/** A first snapshot, dated today. */
export function seedScenario(context: OperationContext): Promise<void> {
  return seedSmallLedger(context, {
    snapshots: [{ ageInDays: 0, netWorth: 8000 }],
  });
}
