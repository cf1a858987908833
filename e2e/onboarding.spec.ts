import { expect, test } from './support/test';

test('the example follows the chosen currency and number format', async ({
  app,
}) => {
  await app.launch();
  await app.pressButton('Get started');

  await app.pressButton(/^Currency/);
  await app.pickCurrency('GBP');
  await app.selectTab('1.234,56');

  await expect(app.getText('12.345,67 £')).toBeVisible();
});

test.describe('the last step', () => {
  async function openLockStep(app, options = {}) {
    await app.launch(options);
    await app.pressButton('Get started');
    await app.pressButton('Continue');
  }

  test('leads to an empty dashboard without a chart', async ({ app }) => {
    await openLockStep(app);

    await app.pressButton('Not now');

    await expect(app.getButton('Add your first snapshot')).toBeVisible();
    await expect(app.getButton('Add a transaction')).toBeVisible();
    await expect(app.getText('Trajectory')).toHaveCount(0);
  });

  test('turns on the lock for the next launch', async ({ app }) => {
    await openLockStep(app);

    await app.pressButton('Turn on app lock');
    await app.getButton('Add your first snapshot').waitFor();
    await app.launch({ biometrics: 'cancelled' });

    await expect(app.getText('Dotworth is locked')).toBeVisible();
  });

  test('stays open when the scan fails', async ({ app }) => {
    await openLockStep(app, { biometrics: 'failed' });

    await app.pressButton('Turn on app lock');

    await expect(app.getText(/couldn’t confirm it’s you/)).toBeVisible();
    await expect(app.getButton('Turn on app lock')).toBeEnabled();
  });

  test('says why a phone without biometrics gets no lock', async ({ app }) => {
    await openLockStep(app, { biometrics: 'passcodeOnly' });

    await expect(app.getText(/set up face or fingerprint/)).toBeVisible();
    await expect(app.getButton('Turn on app lock')).toHaveCount(0);
    await expect(app.getButton('Continue without the lock')).toBeEnabled();
  });
});

test.describe('on a German phone', () => {
  test.use({ locale: 'de-DE' });

  test('onboarding starts from the device locale', async ({ app }) => {
    await app.launch();

    await app.pressButton('Los geht’s');

    await expect(
      app.getText('Beispiel: Nettovermögen am 25.12.2026'),
    ).toBeVisible();
    await expect(app.getText('12.345,67 €')).toBeVisible();
  });
});
