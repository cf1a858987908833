import { test } from '../support/screenshotTest';

test('lock screen', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'locked', biometrics: 'cancelled' });
  await captureScreen('lock');
  await app.setSwitches({ biometrics: 'failed' });
  await app.pressButton(t('lock.unlock.faceId'));
  await captureScreen('lock-failed');
  await app.launch({ scenario: 'locked', biometrics: 'cancelled' });
  await app.setSwitches({ biometrics: 'passcodeOnly' });
  await app.suspendApp(10_000);
  await captureScreen('lock-passcode');
  await app.launch({
    scenario: 'locked',
    biometrics: 'failed',
    fontScale: 1.3,
  });
  await captureScreen('lock-large-text');
});

test('lock setting', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'locked', biometrics: 'passcodeOnly' });
  await app.pressButton(t('settings.title'));
  await captureScreen('lock-setting-passcode-only');
  await app.setSwitches({ biometrics: 'noScreenLock' });
  await app.suspendApp(10_000);
  await captureScreen('lock-setting-no-screen-lock');
  await app.page.getByRole('switch', { name: t('lock.setting.label') }).click();
  await captureScreen('lock-setting-unavailable');
});
