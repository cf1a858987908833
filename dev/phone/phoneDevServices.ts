import { Platform } from 'react-native';
import { isEmulatorSync } from 'react-native-device-info';
import { NitroSQLite } from 'react-native-nitro-sqlite';
import { getApiBaseUrl } from '../../src/services/native/buildConfig';
import { DATABASE_NAME } from '../../src/services/native/database';
import { createNativeServices } from '../../src/services/native/nativeServices';
import type { Services } from '../../src/services/services';
import { createFakeBillingService } from '../services/fakeBillingService';

const DEV_SERVER_PORT = 8080;
/** The Android emulator's alias for the development machine's loopback interface. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

function getDevServerUrl(): string {
  const isAndroidEmulator = Platform.OS === 'android' && isEmulatorSync();
  const host = isAndroidEmulator ? ANDROID_EMULATOR_HOST : 'localhost';
  return `http://${host}:${DEV_SERVER_PORT}`;
}

/** The native connection outlives a JavaScript reload, after which opening the database would throw. */
function closeStaleConnection(): void {
  try {
    NitroSQLite.native.close(DATABASE_NAME);
  } catch {
    // There is no connection on a cold start.
  }
}

/** The native services, with sandbox billing and the development server as the default. */
export function createPhoneDevServices(): Services {
  closeStaleConnection();
  const services = createNativeServices(getApiBaseUrl() || getDevServerUrl());
  return {
    ...services,
    billing: createFakeBillingService(services.clock, services.settingsStorage),
  };
}
