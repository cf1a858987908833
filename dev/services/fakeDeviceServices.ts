import { version } from '../../package.json';
import type { DeviceLocale } from '../../src/domain/settings';
import type {
  BackButtonService,
  DeviceInfoService,
  PrivacyScreenService,
  ScreenReaderService,
} from '../../src/services/device';
import { createEmitter } from './emitter';

export interface FakeBackButtonService extends BackButtonService {
  /** Returns whether a handler consumed the press. */
  press(): boolean;
}

export function createFakeBackButtonService(): FakeBackButtonService {
  let handlers: (() => boolean)[] = [];
  return {
    subscribe(handler) {
      handlers = [handler, ...handlers];
      return () => {
        handlers = handlers.filter(candidate => candidate !== handler);
      };
    },
    press: () => handlers.some(handler => handler()),
  };
}

export interface FakeDeviceInfoService extends DeviceInfoService {
  setAppVersion(appVersion: string): void;
  setLocale(locale: DeviceLocale): void;
}

export function createFakeDeviceInfoService(): FakeDeviceInfoService {
  let currentAppVersion = version;
  let currentLocale: DeviceLocale = {
    languageCodes: ['en'],
    countryCode: 'IE',
    currencies: ['EUR'],
    decimalSeparator: '.',
    groupingSeparator: ',',
  };
  return {
    getAppVersion: () => currentAppVersion,
    getLocale: () => currentLocale,
    getStoreUrl: () => 'about:blank#store',
    getSubscriptionsUrl: () => 'about:blank#subscriptions',
    setAppVersion(appVersion) {
      currentAppVersion = appVersion;
    },
    setLocale(locale) {
      currentLocale = locale;
    },
  };
}

export interface FakePrivacyScreenService extends PrivacyScreenService {
  isEnabled(): boolean;
}

export function createFakePrivacyScreenService(): FakePrivacyScreenService {
  let isPrivacyScreenEnabled = false;
  return {
    setEnabled(isEnabled) {
      isPrivacyScreenEnabled = isEnabled;
    },
    isEnabled: () => isPrivacyScreenEnabled,
  };
}

export interface FakeScreenReaderService extends ScreenReaderService {
  setEnabled(isEnabled: boolean): void;
}

export function createFakeScreenReaderService(): FakeScreenReaderService {
  const emitter = createEmitter<boolean>();
  let isScreenReaderEnabled = false;
  return {
    isEnabled: async () => isScreenReaderEnabled,
    subscribe: emitter.subscribe,
    setEnabled(isEnabled) {
      isScreenReaderEnabled = isEnabled;
      emitter.emit(isEnabled);
    },
  };
}
