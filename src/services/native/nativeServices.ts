import { createApiClient } from '../api/apiClient';
import type { Services } from '../services';
import { createUnavailableBillingService } from './billing';
import { createBiometricsService } from './biometrics';
import { getApiBaseUrl } from './buildConfig';
import { createDatabaseService } from './database';
import { createDatePickerService } from './datePicker';
import {
  createAppStateService,
  createBackButtonService,
  createClock,
  createHapticsService,
  createPrivacyScreenService,
  createScreenReaderService,
} from './device';
import { createDeviceInfoService } from './deviceInfo';
import { createFileSystemService } from './fileSystem';
import { createNetworkStatusService } from './networkStatus';
import { createPermissionsService } from './permissions';
import { createRecorderService } from './recorder';
import { createSecureStorage, createSettingsStorage } from './storage';

export function createNativeServices(
  apiBaseUrl: string = getApiBaseUrl(),
): Services {
  const deviceInfo = createDeviceInfoService();
  return {
    api: createApiClient({
      baseUrl: apiBaseUrl,
      appVersion: deviceInfo.getAppVersion(),
    }),
    appState: createAppStateService(),
    backButton: createBackButtonService(),
    billing: createUnavailableBillingService(),
    biometrics: createBiometricsService(),
    clock: createClock(),
    database: createDatabaseService(),
    datePicker: createDatePickerService(),
    deviceInfo,
    fileSystem: createFileSystemService(),
    haptics: createHapticsService(),
    networkStatus: createNetworkStatusService(),
    permissions: createPermissionsService(),
    privacyScreen: createPrivacyScreenService(),
    recorder: createRecorderService(),
    screenReader: createScreenReaderService(),
    secureStorage: createSecureStorage(),
    settingsStorage: createSettingsStorage(),
  };
}
