import { openTransactions } from '../support/entries';
import { test } from '../support/screenshotTest';

test('entry in a series', async ({ app, t, captureScreen }) => {
  await openTransactions(app, {}, t);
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

test('upcoming entry', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'transactions' });
  await app.pressButton(t('common.tabs.newEntry'));
  await app.getField(t('entry.amount')).pressSequentially('64');
  await app.pressButton(new RegExp(`^${t('common.date')}`));
  await app.pickDate('2026-12-31');
  await captureScreen('entry-upcoming');
  await app.pressBack();
  await captureScreen('entry-discard');
});
