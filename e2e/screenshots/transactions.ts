import { dragRow, openTransactions } from '../support/entries';
import { expect, test } from '../support/screenshotTest';

function openList(app, t, options) {
  return openTransactions(app, options, t('common.tabs.Transactions'));
}

test('transactions list', async ({ app, page, t, captureScreen }) => {
  await openList(app, t, { scenario: 'transactions' });
  await expect(app.getButton(/^Coffee/)).toBeVisible();
  await captureScreen('transactions');
  await dragRow(app.getButton(/^Farmers market/), 150);
  await captureScreen('transactions-swipe');
  await page.mouse.up();
  await expect(app.getButton(t('common.undo'))).toBeVisible();
  await captureScreen('transactions-deleted');
});

test('transactions filters', async ({ app, page, t, captureScreen }) => {
  await openList(app, t, { scenario: 'demo' });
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
  await openList(app, t, { scenario: 'empty', database: 'failingReads' });
  await captureScreen('transactions-failure');
  await app.setSwitches({ database: 'slowReads' });
  await app.pressButton(t('common.retry'));
  await captureScreen('transactions-loading');
  await app.setSwitches({ database: 'normal' });
  await expect(app.getText(t('transactions.empty.title'))).toBeVisible();
  await captureScreen('transactions-empty');
});

test('transactions with extreme content', async ({ app, t, captureScreen }) => {
  await openList(app, t, {
    scenario: 'transactionsExtreme',
    network: 'offline',
    fontScale: 1.3,
  });
  await expect(app.getButton(/^Concert/)).toBeVisible();
  await captureScreen('transactions-extreme', { height: 1000 });
  await app.pressButton(/^Final instalment/);
  await captureScreen('entry-extreme', { height: 1000 });
});

test('entry in a series', async ({ app, t, captureScreen }) => {
  await openList(app, t, { scenario: 'transactions' });
  await app.getButton(/^Gym/).first().click();
  await captureScreen('entry-edit');
  await app.getField(t('entry.amount')).fill('55');
  await app.pressButton(t('entry.save.changes'));
  await captureScreen('entry-edit-scope');
  await app.pressBack();
  await app.pressButton(t('entry.deletion.label'));
  await captureScreen('entry-delete-scope');
});

test('new entry', async ({ app, page, t, viewport, captureScreen }) => {
  await app.launch({ scenario: 'transactions', network: 'offline' });
  await app.pressButton(t('common.tabs.newEntry'));
  await captureScreen('entry-new');
  await app.pressButton(t('entry.save.expense'));
  await captureScreen('entry-invalid');
  await app.getField(t('entry.amount')).pressSequentially('24.50');
  await page
    .getByRole('radiogroup', { name: t('common.category') })
    .getByRole('radio')
    .nth(2)
    .click();
  await app.pressButton(t('entry.currencyLabel', { currency: 'EUR' }));
  await app.pickCurrency('USD');
  await captureScreen('entry-converted');
  // A decimal pad covers about a third of the display.
  await captureScreen('entry-above-keypad', {
    height: Math.round(viewport.height * 0.65),
  });
  await app.pressButton(t('entry.currencyLabel', { currency: 'USD' }));
  await app.pickCurrency('CHF');
  await app.setSwitches({ database: 'failingWrites' });
  await app.pressButton(t('entry.save.expense'));
  await captureScreen('entry-failure');
});

test('new repeating entry', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'transactions' });
  await app.pressButton(t('common.tabs.newEntry'));
  await app.getField(t('entry.amount')).pressSequentially('1250');
  await app.selectOption(t('entry.types.income'));
  await app.pressButton(new RegExp(`^${t('common.date')}`));
  await app.pickDate('2026-12-24');
  await app.pressButton(new RegExp(`^${t('entry.repeat')}`));
  await captureScreen('entry-repeat-options');
  await app.selectOption(new RegExp(`^${t('entry.recurrences.monthly')}`));
  await captureScreen('entry-repeating');
});
