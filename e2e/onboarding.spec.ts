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
