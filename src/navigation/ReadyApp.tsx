import { useEffect, useState, type ReactElement } from 'react';
import { SnackbarHost } from '../components/overlays/SnackbarHost';
import type { OperationContext } from '../operations/context';
import { createStore, type InitialState } from '../store/createStore';
import { startSubscriptionVerification } from '../store/subscriptionVerification';
import { startSynchronization } from '../store/synchronization';
import { AppNavigator } from './AppNavigator';
import { AppShell } from './AppShell';
import { VersionGuard } from './VersionGuard';

export interface ReadyAppProps extends InitialState {
  context: OperationContext;
}

/** The app once its database is open. */
export function ReadyApp({
  context,
  ...initialState
}: ReadyAppProps): ReactElement {
  const [store] = useState(() => createStore(context, initialState));
  useEffect(() => startSynchronization(store, context), [store, context]);
  useEffect(
    () => startSubscriptionVerification(store, context),
    [store, context],
  );
  return (
    <AppShell store={store}>
      <VersionGuard>
        <SnackbarHost>
          <AppNavigator />
        </SnackbarHost>
      </VersionGuard>
    </AppShell>
  );
}
