import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** Implemented by DeviceSecurityModule.kt and RCTDeviceSecurity.mm. */
export interface Spec extends TurboModule {
  /** Milliseconds since boot, including time spent asleep. */
  getUptimeMs(): number;
  /** Resolves `false` only when the system reports that no passcode is set. */
  hasScreenLock(): Promise<boolean>;
  setPrivacyScreenEnabled(isEnabled: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('DeviceSecurity');
