import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard, Text } from 'react-native';
import {
  createOnboardedContext,
  flushUpdates,
  pressButton,
  pressControl,
  renderApp,
  suspendApp,
} from '../../dev/testing/renderApp';
import { SCHEMA_VERSION } from '../database/migrations';

let services;

function queryLockScreen() {
  return screen.queryByText('Dotworth is locked');
}

async function lockApp() {
  services.biometrics.setMode('cancelled');
  await suspendApp(services, 60_000);
}

async function unlockApp() {
  services.biometrics.setMode('success');
  await pressButton('Unlock with Face ID');
}

beforeEach(async () => {
  ({ services } = await createOnboardedContext({ lockEnabled: true }));
});

describe('at launch', () => {
  test('an accepted prompt opens the app without a tap', async () => {
    await renderApp(services);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('a cancelled prompt, which makes the app inactive and active, is not repeated', async () => {
    services.biometrics.setMode('cancelled');

    await renderApp(services);

    expect(services.biometrics.getPromptCount()).toBe(1);
  });

  test('a cancelled prompt is not reported as a failure', async () => {
    services.biometrics.setMode('cancelled');

    await renderApp(services);

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryByText(/^That didn’t work/)).toBeNull();
  });

  test('a failed prompt says how to go on', async () => {
    services.biometrics.setMode('failed');

    await renderApp(services);

    expect(screen.getByText(/^That didn’t work/)).toBeOnTheScreen();
  });

  test('content is covered before the phone has answered anything', async () => {
    services.biometrics.getAvailability = () => new Promise(() => {});

    await renderApp(services);

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('the button works while the automatic prompt never settles', async () => {
    jest
      .spyOn(services.biometrics, 'authenticate')
      .mockReturnValueOnce(new Promise(() => {}));
    await renderApp(services);

    await unlockApp();

    expect(queryLockScreen()).toBeNull();
  });

  test('a phone whose biometrics were removed asks for the passcode', async () => {
    services.biometrics.setMode('passcodeOnly');

    await renderApp(services);

    expect(services.biometrics.getPromptCount()).toBe(1);
    expect(queryLockScreen()).toBeNull();
  });

  test('a phone without a screen lock opens the app', async () => {
    services.biometrics.setMode('noScreenLock');

    await renderApp(services);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('the export of a newer schema is behind the lock', async () => {
    services.sqlJsDatabase.run(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
    services.biometrics.setMode('cancelled');

    await renderApp(services);
    expect(screen.queryByText('Export as CSV')).toBeNull();

    await unlockApp();
    expect(screen.getByText('Export as CSV')).toBeOnTheScreen();
  });
});

describe('after unlocking', () => {
  beforeEach(async () => {
    services.datePicker = {
      presentation: 'dialog',
      Picker: () => <Text>Native date dialog</Text>,
    };
    await renderApp(services);
    services.biometrics.setMode('cancelled');
  });

  test('59 seconds in the background return to the content', async () => {
    await suspendApp(services, 59_000);

    expect(queryLockScreen()).toBeNull();
    expect(screen.queryByRole('img', { name: 'Dotworth' })).toBeNull();
  });

  test('the launch screen hides the content in the background', async () => {
    await act(() => services.appState.emit('background'));

    expect(screen.getByRole('img', { name: 'Dotworth' })).toBeOnTheScreen();
  });

  test('setting the clock back does not avoid the lock', async () => {
    const departureTime = services.clock.getNow();

    await act(() => services.appState.emit('background'));
    services.clock.advanceBy(120_000);
    services.clock.setNow(departureTime);
    await act(() => services.appState.emit('active'));

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test('an open sheet is hidden by the lock and keeps its text', async () => {
    await pressButton('New entry');
    await fireEvent.changeText(screen.getByLabelText('Note'), 'Flowers');

    await lockApp();
    expect(screen.queryByLabelText('Note')).toBeNull();

    await unlockApp();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Flowers');
  });

  test('Back does not close a sheet under the lock', async () => {
    await pressButton('New entry');
    await lockApp();

    await act(() => services.backButton.press());

    await unlockApp();
    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
  });

  test('Back is consumed before it reaches the navigator', async () => {
    await lockApp();

    expect(services.backButton.press()).toBe(true);
  });

  test('locking dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await lockApp();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('locking closes the native date dialog', async () => {
    await pressButton('New entry');
    await pressButton(/^Date/);
    const dialog = screen.getByText('Native date dialog');

    await lockApp();

    expect(dialog).not.toBeOnTheScreen();
  });

  test('a snackbar that appears under the lock is not announced', async () => {
    let rejectSave;
    services.settingsStorage.setItem = () =>
      new Promise((_resolve, reject) => (rejectSave = reject));
    services.biometrics.setMode('success');
    await pressButton('Settings');
    await pressControl('switch', 'App lock');
    await lockApp();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    rejectSave(new Error('Disk full'));
    await flushUpdates();

    expect(
      screen.getByText(/nothing was changed/, { includeHiddenElements: true }),
    ).not.toBeVisible();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  });

  test('a 426 under the lock does not reveal the export', async () => {
    await lockApp();
    services.api.setFailure('unsupportedClient');

    await act(() => expect(services.api.getRates({})).rejects.toThrow());

    expect(
      screen.getByText('Export as CSV', { includeHiddenElements: true }),
    ).not.toBeVisible();
  });

  test('the privacy screen is on until the lock is turned off', async () => {
    services.biometrics.setMode('success');
    await pressButton('Settings');
    expect(services.privacyScreen.isEnabled()).toBe(true);

    await pressControl('switch', 'App lock');

    expect(services.privacyScreen.isEnabled()).toBe(false);
  });

  test('a cancelled prompt leaves the setting on', async () => {
    await pressButton('Settings');

    await pressControl('switch', 'App lock');

    expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  });
});
