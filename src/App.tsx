import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from './hooks/useServices';
import { LocaleProvider } from './i18n/LocaleProvider';
import { NewerSchemaApp } from './navigation/NewerSchemaApp';
import { ReadyApp } from './navigation/ReadyApp';
import { getCurrentDate } from './operations/context';
import { logFailure } from './operations/logFailure';
import { startApp, type StartResult } from './operations/startApp';
import { DatabaseFailureScreen } from './screens/system/DatabaseFailureScreen';
import { LaunchScreen } from './screens/system/LaunchScreen';
import type { Services } from './services/services';
import { useTheme } from './styles/useTheme';

export interface AppProps {
  services: Services;
}

/** The entry point supplies the safe area. */
export function App({ services }: AppProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [startResult, setStartResult] = useState<StartResult | null>(null);

  const launchApp = useCallback(async () => {
    const result = await startApp(services);
    if (result.status === 'databaseFailure') {
      logFailure('startApp', result.error);
    }
    setStartResult(result);
  }, [services]);

  useEffect(() => {
    launchApp();
  }, [launchApp]);

  function renderContent(): ReactElement {
    if (!startResult) {
      return <LaunchScreen />;
    }
    switch (startResult.status) {
      case 'ready':
        return <ReadyApp {...startResult} />;
      case 'newerSchema':
        return <NewerSchemaApp {...startResult} />;
      case 'databaseFailure':
        return (
          <LocaleProvider
            settings={startResult.settings}
            today={getCurrentDate({ services })}
          >
            <DatabaseFailureScreen onRetry={launchApp} />
          </LocaleProvider>
        );
    }
  }

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ServicesContext value={services}>{renderContent()}</ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
