import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getTimeZone } from 'react-native-localize';
import {
  createAppStateService,
  createBackButtonService,
  createClock,
  createHapticsService,
  createPrivacyScreenService,
  createScreenReaderService,
} from './device';
import NativeDeviceSecurity from './specs/NativeDeviceSecurity';

jest.mock('react-native', () => {
  const { EventEmitter } = require('node:events');
  class NativeEventSource extends EventEmitter {
    addEventListener(eventName, listener) {
      this.on(eventName, listener);
      return { remove: () => this.off(eventName, listener) };
    }
  }
  return {
    AccessibilityInfo: new NativeEventSource(),
    AppState: new NativeEventSource(),
    BackHandler: new NativeEventSource(),
  };
});
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));
jest.mock('./specs/NativeDeviceSecurity', () => ({
  getUptimeMs: () => 86_400_000,
  setPrivacyScreenEnabled: jest.fn(),
}));

describe.each([
  ['appState', createAppStateService, AppState, 'change', ['background']],
  ['backButton', createBackButtonService, BackHandler, 'hardwareBackPress', []],
  [
    'screenReader',
    createScreenReaderService,
    AccessibilityInfo,
    'screenReaderChanged',
    [true],
  ],
])('%s', (_name, createService, eventSource, eventName, eventArguments) => {
  test('forwards the native event', () => {
    const listener = jest.fn();
    createService().subscribe(listener);
    eventSource.emit(eventName, ...eventArguments);
    expect(listener.mock.calls).toEqual([eventArguments]);
  });

  test('forwards nothing after unsubscribing', () => {
    const listener = jest.fn();
    const unsubscribe = createService().subscribe(listener);
    unsubscribe();
    eventSource.emit(eventName, ...eventArguments);
    expect(listener).not.toHaveBeenCalled();
  });
});

test('appState ignores the unknown status', () => {
  const listener = jest.fn();
  createAppStateService().subscribe(listener);
  AppState.emit('change', 'unknown');
  expect(listener).not.toHaveBeenCalled();
});

test('the clock follows a change of time zone', () => {
  jest
    .mocked(getTimeZone)
    .mockReturnValueOnce('Asia/Tokyo')
    .mockReturnValueOnce('America/Denver');
  const clock = createClock();
  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'Asia/Tokyo',
    'America/Denver',
  ]);
});

test('the clock reads its uptime from the native module', () => {
  expect(createClock().getUptimeMs()).toBe(86_400_000);
});

test.each([
  ['selection', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('haptics map the %s effect to %s', (effect, expected) => {
  createHapticsService().trigger(effect);
  expect(trigger).toHaveBeenLastCalledWith(expected);
});

test.each([true, false])(
  'privacyScreen passes %s to the native module',
  isEnabled => {
    createPrivacyScreenService().setEnabled(isEnabled);
    expect(
      NativeDeviceSecurity.setPrivacyScreenEnabled,
    ).toHaveBeenLastCalledWith(isEnabled);
  },
);
