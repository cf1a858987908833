import type { DeviceLocale } from '../domain/settings';

export type Unsubscribe = () => void;

export interface Clock {
  getNow(): Date;
  /** The device's IANA time zone, such as `Europe/Berlin`. */
  getTimeZone(): string;
  /**
   * Monotonic milliseconds from an arbitrary origin, for measuring durations.
   * Advances while the device sleeps, and ignores changes to its date and time.
   */
  getUptimeMs(): number;
}

export type AppStateStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  subscribe(listener: (status: AppStateStatus) => void): Unsubscribe;
}

export interface BackButtonService {
  /** The newest handler runs first; returning `true` consumes the press. */
  subscribe(handler: () => boolean): Unsubscribe;
}

export interface NetworkStatusService {
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceInfoService {
  getAppVersion(): string;
  getLocale(): DeviceLocale;
  /** The app's page in the platform's store. */
  getStoreUrl(): string;
  /** The store page on which subscriptions are changed or cancelled. */
  getSubscriptionsUrl(): string;
}

export type HapticEffect = 'selection' | 'success' | 'warning';

export interface HapticsService {
  trigger(effect: HapticEffect): void;
}

export interface PrivacyScreenService {
  /** While enabled, the system's app switcher shows none of the app's content. */
  setEnabled(isEnabled: boolean): void;
}

export interface ScreenReaderService {
  isEnabled(): Promise<boolean>;
  subscribe(listener: (isEnabled: boolean) => void): Unsubscribe;
}
