import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { name as appName } from '../app.json';
import { App } from './App';
import type { Services } from './services/services';

/** Registers the root component that the native projects start. */
export function registerApp(services: Services): void {
  function Root(): ReactElement {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} />
      </SafeAreaProvider>
    );
  }

  AppRegistry.registerComponent(appName, () => Root);
}
