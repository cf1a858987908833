import {
  getCurrentTimestamp,
  type OperationContext,
} from '../../src/operations/context';
import { purchasePlan } from '../../src/operations/entitlement';
import { saveSettings } from '../../src/operations/settings';

/** Buys the sandbox's yearly plan and records consent. */
export async function grantAiAccess(context: OperationContext): Promise<void> {
  await purchasePlan(context, 'yearly');
  await saveSettings(context, { aiConsentAt: getCurrentTimestamp(context) });
}
