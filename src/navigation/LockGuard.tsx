import {
  useEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createLockState, reduceLockState } from '../domain/lock';
import { useServices } from '../hooks/useServices';
import { LockScreen } from '../screens/lock/LockScreen';
import { useAuthentication } from '../screens/lock/useAuthentication';
import { LaunchScreen } from '../screens/system/LaunchScreen';
import type { AuthenticationResult } from '../services/biometrics';
import { useAppSelector } from '../store/hooks';
import { selectSettings } from '../store/settingsSlice';
import { CoverHost } from './CoverHost';

export interface LockGuardProps {
  children: ReactNode;
}

export function LockGuard({ children }: LockGuardProps): ReactElement {
  const { appState, clock, privacyScreen } = useServices();
  const authenticateOwner = useAuthentication();
  const isEnabled = useAppSelector(state => selectSettings(state).lockEnabled);
  const [{ isLocked, promptRequestCount, backgroundStartMs }, dispatch] =
    useReducer(reduceLockState, isEnabled, createLockState);

  useEffect(() => {
    privacyScreen.setEnabled(isEnabled);
    dispatch({ type: 'settingChanged', isEnabled });
  }, [privacyScreen, isEnabled]);

  useEffect(
    () =>
      appState.subscribe(status =>
        dispatch({ type: status, uptimeMs: clock.getUptimeMs() }),
      ),
    [appState, clock],
  );

  async function requestUnlock(): Promise<AuthenticationResult> {
    dispatch({ type: 'promptOpened' });
    const result = await authenticateOwner('unlock');
    dispatch({
      type: 'promptClosed',
      isAuthenticated: result === 'success',
      uptimeMs: clock.getUptimeMs(),
    });
    return result;
  }

  // A resumed app is drawn before JavaScript learns of it, so the content must already be hidden by then.
  const shouldHideContent =
    isEnabled && !isLocked && backgroundStartMs !== null;
  return (
    <CoverHost
      cover={
        isLocked ? (
          <LockScreen
            promptRequestCount={promptRequestCount}
            onRequestUnlock={requestUnlock}
          />
        ) : null
      }
    >
      {children}
      {shouldHideContent && <LaunchScreen />}
    </CoverHost>
  );
}
