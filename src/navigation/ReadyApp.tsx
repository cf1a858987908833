import { useEffect, useState, type ReactElement } from 'react';
import { Provider } from 'react-redux';
import { SnackbarHost } from '../components/overlays/SnackbarHost';
import { LocaleProvider } from '../i18n/LocaleProvider';
import type { OperationContext } from '../operations/context';
import { createStore, type InitialState } from '../store/createStore';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/sessionSlice';
import { selectSettings } from '../store/settingsSlice';
import { startSubscriptionVerification } from '../store/subscriptionVerification';
import { startSynchronization } from '../store/synchronization';
import { AppNavigator } from './AppNavigator';

export interface ReadyAppProps extends InitialState {
  context: OperationContext;
}

function LocalizedApp(): ReactElement {
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  return (
    <LocaleProvider settings={settings} today={today}>
      <SnackbarHost>
        <AppNavigator />
      </SnackbarHost>
    </LocaleProvider>
  );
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
    <Provider store={store}>
      <LocalizedApp />
    </Provider>
  );
}
