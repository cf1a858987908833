import { test } from '../support/screenshotTest';

/** Resolves with the dialog's confirm button once that is enabled. */
async function openCurrencyDialog(app, t) {
  await app.pressButton(t('settings.title'));
  await app.pressButton(new RegExp(t('common.currency')));
  await app.pickCurrency('CHF');
  const confirmButton = app.getButton(
    t('settings.currencyChange.confirm', { currency: 'CHF' }),
  );
  await confirmButton.click({ trial: true });
  return confirmButton;
}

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

test('settings with large text', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty', fontScale: 1.3 });
  await app.pressButton(t('settings.title'));
  await captureScreen('settings-large-text', { height: 1200 });
});

test('display currency change in progress', async ({
  app,
  page,
  t,
  captureScreen,
}) => {
  await app.launch({ scenario: 'snapshotEarlier' });
  const confirmButton = await openCurrencyDialog(app, t);
  await app.setSwitches({ database: 'slowReads' });
  await confirmButton.click();
  await page.getByRole('progressbar').waitFor();
  await captureScreen('settings-currency-progress');
});

for (const network of ['online', 'offline']) {
  test(`display currency change ${network}`, async ({
    app,
    t,
    captureScreen,
  }) => {
    await app.launch({ scenario: 'demo', network });
    await openCurrencyDialog(app, t);
    await captureScreen(`settings-currency-${network}`);
  });
}
