import { expect, test } from './support/test';

// The ECB's rate on this day is 0.835 GBP per euro.
test.beforeEach(async ({ app }) => {
  await app.launch({
    scenario: 'customCategories',
    now: '2025-03-05T10:00:00Z',
  });
  await app.pressButton('Settings');
});

async function changeCurrency(app, currency) {
  await app.pressButton(/^Currency/);
  await app.pickCurrency(currency);
  await app.pressButton(`Switch to ${currency}`);
}

test('a number format applies at once', async ({ app }) => {
  await app.pressButton(/^Number format/);
  await app.selectOption('1.234,56');
  await app.pressButton('Back');

  await expect(app.getButton(/^Net worth/)).toContainText('7.000,00 €');
});

test('a date format applies at once', async ({ app }) => {
  await app.pressButton(/^Date format/);
  await app.selectOption(/Month, day, year/);
  await app.pressButton('Back');

  await expect(app.getText('Assets on Mar 5')).toBeVisible();
});

test('a language is kept after a relaunch', async ({ app, page }) => {
  await app.pressButton(/^Language/);
  await app.selectOption('Français');
  await app.getText('Réglages').waitFor();

  await page.reload();

  await expect(app.getText('Accueil')).toBeVisible();
});

test('a new display currency converts at the rate of the record’s date', async ({
  app,
}) => {
  await changeCurrency(app, 'GBP');
  await app.pressButton('Back');

  await expect(app.getButton(/^Net worth/)).toContainText('£5,845.00');
});

test('switching the display currency back restores the original amounts', async ({
  app,
}) => {
  await changeCurrency(app, 'JPY');

  await changeCurrency(app, 'EUR');
  await app.pressButton('Back');

  await expect(app.getButton(/^Net worth/)).toContainText('€7,000.00');
});

test('offline, a currency change first says how many entries would be left out', async ({
  app,
  page,
}) => {
  await app.setSwitches({ network: 'offline' });

  await app.pressButton(/^Currency/);
  await app.pickCurrency('GBP');

  await expect(page.getByRole('alertdialog')).toContainText(
    '3 entries would be left out',
  );
});
