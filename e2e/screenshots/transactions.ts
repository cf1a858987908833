import { dragRow, openTransactions } from '../support/entries';
import { expect, test } from '../support/screenshotTest';

test('transactions list', async ({ app, page, t, captureScreen }) => {
  await openTransactions(app, { scenario: 'transactions' }, t);
  await expect(app.getButton(/^Coffee/)).toBeVisible();
  await captureScreen('transactions');
  await dragRow(app.getButton(/^Farmers market/), 150);
  await captureScreen('transactions-swipe');
  await page.mouse.up();
  await expect(app.getButton(t('common.undo'))).toBeVisible();
  await captureScreen('transactions-deleted');
});

test('transactions filters', async ({ app, page, t, captureScreen }) => {
  await openTransactions(app, { scenario: 'demo' }, t);
  await app.pressButton(t('common.category'));
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(12).click();
  await captureScreen('transactions-filter-categories');
  await app.pressButton(t('transactions.filters.showCategories', { count: 2 }));
  await app.pressButton(t('transactions.filters.datePlaceholder'));
  await captureScreen('transactions-filter-dates');
  await app.selectOption(t('transactions.dates.custom'));
  await captureScreen('transactions-filter-range');
  await app.pressButton(t('transactions.dates.apply'));
  await captureScreen('transactions-filtered');
  await app.pressButton(t('transactions.search'));
  await page.keyboard.type('zeppelin');
  await expect(app.getText(t('transactions.noMatch.title'))).toBeVisible();
  await captureScreen('transactions-no-match');
});

test('transactions without data', async ({ app, t, captureScreen }) => {
  await openTransactions(
    app,
    { scenario: 'empty', database: 'failingReads' },
    t,
  );
  await captureScreen('transactions-failure');
  await app.setSwitches({ database: 'pausedReads' });
  await app.pressButton(t('common.retry'));
  await captureScreen('transactions-loading');
  await app.setSwitches({ database: 'normal' });
  await expect(app.getText(t('transactions.empty.title'))).toBeVisible();
  await captureScreen('transactions-empty');
});

test('transactions with extreme content', async ({ app, t, captureScreen }) => {
  await openTransactions(
    app,
    {
      scenario: 'transactionsExtreme',
      network: 'offline',
      fontScale: 1.3,
    },
    t,
  );
  await expect(app.getButton(/^Concert/)).toBeVisible();
  await captureScreen('transactions-extreme', { height: 1000 });
  await app.pressButton(/^Final instalment/);
  await captureScreen('entry-extreme', { height: 1000 });
});

test('transactions without a rate', async ({ app, t, captureScreen }) => {
  await openTransactions(
    app,
    { scenario: 'incompleteTotals', network: 'offline' },
    t,
  );
  await app.getText(t('common.ratePending')).waitFor();
  await captureScreen('transactions-rate-pending');
});
