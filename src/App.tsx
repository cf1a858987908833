import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ServicesContext } from './hooks/useServices';
import { ReadyApp } from './navigation/ReadyApp';
import { startApp, type StartResult } from './operations/startApp';
import type { Services } from './services/services';
import { useTheme } from './styles/useTheme';

export interface AppProps {
  services: Services;
}

/** The entry point supplies the safe area. */
export function App({ services }: AppProps): ReactElement {
  const { colors, isDark } = useTheme();
  const [startResult, setStartResult] = useState<StartResult | null>(null);

  useEffect(() => {
    startApp(services).then(setStartResult);
  }, [services]);

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ServicesContext value={services}>
        {startResult?.status === 'ready' && <ReadyApp {...startResult} />}
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
