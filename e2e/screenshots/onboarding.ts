import { test } from '../support/screenshotTest';

test('onboarding', async ({ app, t, captureScreen }) => {
  await app.launch();
  await captureScreen('onboarding-welcome');
  await app.pressButton(t('onboarding.welcome.start'));
  await captureScreen('onboarding-formats');
  await app.pressButton(new RegExp(t('common.language')));
  await captureScreen('picker-language');
  await app.pressBack();
  await app.pressButton(new RegExp(t('common.currency')));
  await captureScreen('picker-currency');
  await app.getField(t('common.currencyPicker.search')).fill('doubloon');
  await captureScreen('picker-currency-no-match');
  await app.pickCurrency('JPY');
  await app.pressButton(t('common.continue'));
  await captureScreen('onboarding-lock');
  await app.pressButton(t('lock.onboarding.skip'));
  await captureScreen('dashboard-empty');
});

test('onboarding with large text', async ({ app, t, captureScreen }) => {
  await app.launch({ fontScale: 1.3 });
  await captureScreen('onboarding-welcome-large-text');
  await app.pressButton(t('onboarding.welcome.start'));
  await captureScreen('onboarding-formats-large-text');
});

test('the lock step when biometrics do not work', async ({
  app,
  t,
  captureScreen,
}) => {
  await app.launch({ biometrics: 'passcodeOnly' });
  await app.pressButton(t('onboarding.welcome.start'));
  await app.pressButton(t('common.continue'));
  await captureScreen('onboarding-lock-unavailable');
  await app.setSwitches({ biometrics: 'failed' });
  await app.suspendApp(10_000);
  await app.pressButton(t('lock.onboarding.enable'));
  await captureScreen('onboarding-lock-failed');
});
