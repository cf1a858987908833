import { isAiAllowed } from '../domain/entitlement';
import { LedgerError } from '../domain/ledgerError';
import type { OperationContext } from './context';
import { loadCachedEntitlement, verifyEntitlement } from './entitlement';
import { loadSettings } from './settings';

/** Every operation that calls an `/ai` endpoint awaits this first. Rejects with `aiNotAllowed`. */
export async function requireAiAccess(
  context: OperationContext,
): Promise<void> {
  const cached = await loadCachedEntitlement(context);
  const { status } =
    cached.status === 'premium' ? cached : await verifyEntitlement(context);
  const { aiConsentAt } = await loadSettings(context.services);
  if (!isAiAllowed(status, aiConsentAt)) {
    throw new LedgerError(
      'aiNotAllowed',
      `AI calls are not allowed with status "${status}" and aiConsentAt ${aiConsentAt}`,
    );
  }
}
