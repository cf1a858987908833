import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getTimeZone } from 'react-native-localize';
import type {
  AppStateService,
  BackButtonService,
  Clock,
  HapticsService,
  PrivacyScreenService,
  ScreenReaderService,
} from '../device';
import NativeDeviceSecurity from './specs/NativeDeviceSecurity';

const HAPTIC_FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createAppStateService(): AppStateService {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', status => {
        if (status !== 'unknown' && status !== 'extension') {
          listener(status);
        }
      });
      return () => subscription.remove();
    },
  };
}

export function createBackButtonService(): BackButtonService {
  return {
    subscribe(handler) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        handler,
      );
      return () => subscription.remove();
    },
  };
}

export function createClock(): Clock {
  return {
    getNow: () => new Date(),
    getTimeZone,
    getUptimeMs: () => NativeDeviceSecurity.getUptimeMs(),
  };
}

export function createHapticsService(): HapticsService {
  return { trigger: effect => trigger(HAPTIC_FEEDBACK_TYPES[effect]) };
}

export function createPrivacyScreenService(): PrivacyScreenService {
  return {
    setEnabled: isEnabled =>
      NativeDeviceSecurity.setPrivacyScreenEnabled(isEnabled),
  };
}

export function createScreenReaderService(): ScreenReaderService {
  return {
    isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
    subscribe(listener) {
      const subscription = AccessibilityInfo.addEventListener(
        'screenReaderChanged',
        listener,
      );
      return () => subscription.remove();
    },
  };
}
