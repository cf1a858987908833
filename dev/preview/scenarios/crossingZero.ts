import type { OperationContext } from '../../../src/operations/context';
import { seedSmallLedger } from '../../demo/smallLedger';

/** A debt that is paid off, after which savings grow. */
export function seedScenario(context: OperationContext): Promise<void> {
  return seedSmallLedger(context, {
    snapshots: [-8000, -6000, -4700, -1900, 600, 2800].map(
      (netWorth, index) => ({ ageInDays: 165 - 30 * index, netWorth }),
    ),
    transactions: [{ ageInDays: 6, categoryId: 'income-salary', amount: 1200 }],
  });
}
