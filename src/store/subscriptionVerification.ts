import type { OperationContext } from '../operations/context';
import type { Unsubscribe } from '../services/device';
import type { AppStore } from './createStore';
import { loadSubscription, verifySubscription } from './premiumSlice';

/** Applies the cached entitlement, and verifies it now, on resume and on reconnect. */
export function startSubscriptionVerification(
  { dispatch }: AppStore,
  { services: { appState, networkStatus } }: OperationContext,
): Unsubscribe {
  function requestVerification(): void {
    dispatch(verifySubscription());
  }

  const listeners = [
    appState.subscribe(status => status === 'active' && requestVerification()),
    networkStatus.subscribe(isOnline => isOnline && requestVerification()),
  ];
  dispatch(loadSubscription()).then(requestVerification);
  return () => listeners.forEach(unsubscribe => unsubscribe());
}
