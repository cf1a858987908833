import { openTransactions, startEntry } from './support/entries';
import { expect, test } from './support/test';

const EXCLUSION_MESSAGE =
  '1 entry in GBP is left out of totals until its exchange rate arrives.';

function getQuickCategories(page) {
  return page.getByRole('radiogroup', { name: 'Category' }).getByRole('radio');
}

async function startForeignEntry(app, keys, currency) {
  await startEntry(app, keys);
  await app.pressButton('Currency: EUR');
  await app.pickCurrency(currency);
}

test('an expense takes three taps and its digits', async ({ app, page }) => {
  await openTransactions(app, { scenario: 'empty' });
  await app.pressButton('New entry');
  await expect(app.getField('Amount')).toBeFocused();
  await page.keyboard.type('4.35');
  await app.selectOption('Groceries');
  await app.pressButton('Save expense');
  await expect(app.getButton('Groceries −€4.35')).toBeVisible();
});

test('a typed comma is the decimal separator, so 285,000 is refused', async ({
  app,
  page,
}) => {
  await openTransactions(app, { scenario: 'empty' });
  await startEntry(app, '285,000');
  await app.pressButton('Save expense');
  await expect(page.getByRole('alert')).toHaveText(
    'EUR has 2 decimals. Type thousands without a separator.',
  );
  await expect(app.getField('Amount')).toHaveValue('285.000');
});

test('a pasted amount may carry grouping and a symbol', async ({
  app,
  page,
}) => {
  await openTransactions(app, { scenario: 'empty' });
  await app.pressButton('Add a transaction');
  await expect(app.getField('Amount')).toBeFocused();
  await page.keyboard.insertText('2.150,75 €');
  await expect(app.getField('Amount')).toHaveValue('2,150.75');
});

test('USD 10 at a cached rate of 0.9 is previewed and saved as €9.00', async ({
  app,
}) => {
  await openTransactions(app, { network: 'offline' });
  await startForeignEntry(app, '10', 'USD');
  await expect(app.getText('≈ €9.00 · 1 USD = 0.9 EUR')).toBeVisible();
  await app.pressButton('Save expense');
  await expect(app.getButton('Groceries −€9.00 $10.00')).toBeVisible();
});

test('an entry at a much older cached rate is pending and names that rate’s date', async ({
  app,
}) => {
  await openTransactions(app, {
    scenario: 'transactionsExtreme',
    network: 'offline',
  });
  await startForeignEntry(app, '10', 'USD');
  await expect(
    app.getButton('≈ €9.00 · 1 USD = 0.9 EUR (from 5 Dec) Rate pending'),
  ).toBeVisible();
});

test.describe('a GBP expense saved offline with no cached rate', () => {
  test.beforeEach(async ({ app }) => {
    await openTransactions(app, {
      scenario: 'empty',
      network: 'offline',
      now: '2025-03-05T10:00:00Z',
    });
    await startForeignEntry(app, '18.40', 'GBP');
    await app.pressButton('Save expense');
    await expect(app.getButton('Groceries Rate pending −£18.40')).toBeVisible();
  });

  test('is left out of totals, with a banner', async ({ app }) => {
    await expect(app.getText(EXCLUSION_MESSAGE)).toBeVisible();
    await expect(app.getText('€0.00')).toBeVisible();
  });

  test('is converted at the server’s rate on reconnect', async ({ app }) => {
    await app.setSwitches({ network: 'online' });
    // The ECB's rate for that day is 0.835 pounds to the euro.
    await expect(app.getButton('Groceries −€22.04 £18.40')).toBeVisible();
    await expect(app.getText(EXCLUSION_MESSAGE)).toBeHidden();
  });
});

test('a failed save keeps the input for another attempt', async ({
  app,
  page,
}) => {
  await openTransactions(app, { scenario: 'empty' });
  await startEntry(app, '12');
  await app.setSwitches({ database: 'failingWrites' });
  await app.pressButton('Save expense');
  await expect(page.getByRole('alert')).toContainText('nothing was changed');
  await app.setSwitches({ database: 'normal' });
  await app.pressButton('Save expense');
  await expect(app.getButton('Groceries −€12.00')).toHaveCount(1);
});

test('a double tap on Save makes one entry', async ({ app }) => {
  await openTransactions(app, { scenario: 'empty' });
  await startEntry(app, '12');
  await app.getButton('Save expense').dblclick();
  await app.waitForAnimations();
  await expect(app.getButton('Groceries −€12.00')).toHaveCount(1);
});

test('Save stays in view when the window becomes shorter than the sheet', async ({
  app,
  page,
}) => {
  await openTransactions(app, { scenario: 'empty' });
  await startEntry(app, '12');
  await page.setViewportSize({ width: 390, height: 550 });
  await app.waitForAnimations();
  await expect(app.getButton('Save expense')).toBeInViewport({ ratio: 0.99 });
});

test('Back asks before discarding what was typed', async ({ app }) => {
  await openTransactions(app, { scenario: 'empty' });
  await startEntry(app, '12');
  await app.pressBack();
  await app.pressButton('Keep editing');
  await expect(app.getField('Amount')).toHaveValue('12');
});

test('the most used categories come first', async ({ app, page }) => {
  await openTransactions(app);
  await app.pressButton('New entry');
  await expect(getQuickCategories(page)).toHaveText([
    'Health',
    'Groceries',
    'Eating out',
    'Entertainment',
    'Transport',
    'Housing',
    'Utilities',
  ]);
});

test('a category chosen under More replaces the last tile', async ({
  app,
  page,
}) => {
  await openTransactions(app);
  await app.pressButton('New entry');
  await app.pressButton('More categories');
  await app.selectOption('Travel');
  await expect(getQuickCategories(page).last()).toHaveText('Travel');
});

test('an edited entry keeps its archived category', async ({ app }) => {
  await openTransactions(app);
  await app.pressButton(/^Pottery class/);
  await app.getField('Note').fill('Glazing class');
  await app.pressButton('Save changes');
  await expect(app.getButton('Glazing class Education −€86.00')).toBeVisible();
});

test('the form says when a snapshot already includes the entry', async ({
  app,
}) => {
  await openTransactions(app);
  await startEntry(app, '12');
  await app.pressButton(/^Date/);
  await app.pickDate('2026-12-24');
  await expect(
    app.getText(/snapshot already includes this entry/),
  ).toBeVisible();
});

test('a future entry is upcoming until its date', async ({ app }) => {
  await openTransactions(app, { scenario: 'empty' });
  await startEntry(app, '12');
  await app.pressButton(/^Date/);
  await app.pickDate('2026-12-26');
  await expect(
    app.getText(/It counts in your totals from 26 Dec/),
  ).toBeVisible();
  await app.pressButton('Save expense');
  await expect(app.getButton('Groceries −€12.00 Tomorrow')).toBeVisible();
  await app.suspendApp(24 * 60 * 60 * 1000);
  await expect(app.getButton('Groceries −€12.00')).toBeVisible();
  await expect(app.getText('Upcoming')).toBeHidden();
});
