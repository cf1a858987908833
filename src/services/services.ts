import type { ApiClient } from './api/apiClient';
import type { BillingService } from './billing';
import type { BiometricsService } from './biometrics';
import type { DatabaseService } from './database';
import type { DatePickerService } from './datePicker';
import type {
  AppStateService,
  BackButtonService,
  Clock,
  DeviceInfoService,
  HapticsService,
  NetworkStatusService,
  PrivacyScreenService,
  ScreenReaderService,
} from './device';
import type { FileSystemService } from './fileSystem';
import type { PermissionsService, RecorderService } from './recorder';
import type { KeyValueStorage } from './storage';

/** Everything outside the JavaScript runtime. Each entry point builds one and passes it to `App`. */
export interface Services {
  api: ApiClient;
  appState: AppStateService;
  backButton: BackButtonService;
  billing: BillingService;
  biometrics: BiometricsService;
  clock: Clock;
  database: DatabaseService;
  datePicker: DatePickerService;
  deviceInfo: DeviceInfoService;
  fileSystem: FileSystemService;
  haptics: HapticsService;
  networkStatus: NetworkStatusService;
  permissions: PermissionsService;
  privacyScreen: PrivacyScreenService;
  recorder: RecorderService;
  screenReader: ScreenReaderService;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
}
