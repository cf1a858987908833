import { test } from '../support/screenshotTest';

test('settings', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'demo', premium: true });
  await app.pressButton(t('settings.title'));
  await captureScreen('settings', { height: 1000 });
  await app.pressButton(new RegExp(t('settings.dateFormat')));
  await captureScreen('settings-date-format');
  await app.pressBack();
  await app.pressButton(t('settings.about.title'));
  await captureScreen('about', { height: 1200 });
});

for (const network of ['online', 'offline']) {
  test(`display currency change ${network}`, async ({
    app,
    t,
    captureScreen,
  }) => {
    await app.launch({ scenario: 'demo', network });
    await app.pressButton(t('settings.title'));
    await app.pressButton(new RegExp(t('common.currency')));
    await app.pickCurrency('CHF');
    await app
      .getButton(t('settings.currencyChange.confirm', { currency: 'CHF' }))
      .click({ trial: true });
    await captureScreen(`settings-currency-${network}`);
  });
}
