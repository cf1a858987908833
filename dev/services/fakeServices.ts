import type { AppStateStatus } from '../../src/services/device';
import type { Services } from '../../src/services/services';
import type { KeyValueStorage } from '../../src/services/storage';
import { createEmitter, type Emitter } from './emitter';
import {
  createFakeBillingService,
  type FakeBillingService,
} from './fakeBillingService';
import {
  createFakeBiometricsService,
  type FakeBiometricsService,
} from './fakeBiometricsService';
import { createFakeClock, type FakeClock } from './fakeClock';
import {
  createFakeBackButtonService,
  createFakeDeviceInfoService,
  createFakePrivacyScreenService,
  createFakeScreenReaderService,
  type FakeBackButtonService,
  type FakeDeviceInfoService,
  type FakePrivacyScreenService,
  type FakeScreenReaderService,
} from './fakeDeviceServices';
import {
  createFakeFileSystemService,
  type FakeFileSystemService,
} from './fakeFileSystemService';
import {
  createFakePermissionsService,
  createFakeRecorderService,
  type FakePermissionsService,
  type FakeRecorderService,
} from './fakeRecorderService';
import { createFakeStorage } from './fakeStorage';

/** Stand-ins for the phone's services, each with the methods that control it. */
export interface FakeDevice extends Omit<
  Services,
  'api' | 'database' | 'datePicker'
> {
  appState: Emitter<AppStateStatus>;
  backButton: FakeBackButtonService;
  billing: FakeBillingService;
  biometrics: FakeBiometricsService;
  clock: FakeClock;
  deviceInfo: FakeDeviceInfoService;
  fileSystem: FakeFileSystemService;
  networkStatus: Emitter<boolean>;
  permissions: FakePermissionsService;
  privacyScreen: FakePrivacyScreenService;
  recorder: FakeRecorderService;
  screenReader: FakeScreenReaderService;
}

interface FakeDeviceOptions {
  clock?: FakeClock;
  recorder?: FakeRecorderService;
  createStorage?(name: string): KeyValueStorage;
}

export function createFakeDevice({
  clock = createFakeClock(),
  recorder = createFakeRecorderService(),
  createStorage = createFakeStorage,
}: FakeDeviceOptions = {}): FakeDevice {
  const appState = createEmitter<AppStateStatus>();
  return {
    appState,
    backButton: createFakeBackButtonService(),
    billing: createFakeBillingService(clock, createStorage('billing')),
    biometrics: createFakeBiometricsService(appState),
    clock,
    deviceInfo: createFakeDeviceInfoService(),
    fileSystem: createFakeFileSystemService(),
    haptics: { trigger() {} },
    networkStatus: createEmitter<boolean>(),
    permissions: createFakePermissionsService(),
    privacyScreen: createFakePrivacyScreenService(),
    recorder,
    screenReader: createFakeScreenReaderService(),
    secureStorage: createStorage('secure'),
    settingsStorage: createStorage('settings'),
  };
}
