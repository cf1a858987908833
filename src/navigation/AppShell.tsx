import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';
import { LocaleProvider } from '../i18n/LocaleProvider';
import type { AppStore } from '../store/createStore';
import { useAppSelector } from '../store/hooks';
import { selectToday } from '../store/sessionSlice';
import { selectSettings } from '../store/settingsSlice';
import { ErrorBoundary } from './ErrorBoundary';
import { LockGuard } from './LockGuard';

export interface AppShellProps {
  store: AppStore;
  children: ReactNode;
}

function StoreLocaleProvider({ children }: PropsWithChildren): ReactElement {
  const settings = useAppSelector(selectSettings);
  const today = useAppSelector(selectToday);
  return (
    <LocaleProvider settings={settings} today={today}>
      {children}
    </LocaleProvider>
  );
}

/** Surrounds every screen that can show or export records, and puts it behind the lock. */
export function AppShell({ store, children }: AppShellProps): ReactElement {
  return (
    <Provider store={store}>
      <StoreLocaleProvider>
        <LockGuard>
          <ErrorBoundary>{children}</ErrorBoundary>
        </LockGuard>
      </StoreLocaleProvider>
    </Provider>
  );
}
