import {
  LONG_SNACKBAR_TIMEOUT,
  openTransactions,
  swipeRow,
} from './support/entries';
import { expect, test } from './support/test';

function getSummary(page) {
  return page.getByRole('group', { name: 'Total of matching entries' });
}

test('each day shows its total in the display currency', async ({ app }) => {
  await openTransactions(app);
  await expect(app.getText('−€55.30')).toBeVisible();
  await expect(app.getText('+€3,951.00')).toBeVisible();
});

test('a swipe deletes an entry', async ({ app }) => {
  await openTransactions(app);
  await swipeRow(app.getButton(/^Coffee/));
  await expect(app.getText('−€51.80')).toBeVisible();
  await expect(app.getButton(/^Coffee/)).toBeHidden();
});

test('Undo restores a swiped entry', async ({ app }) => {
  await openTransactions(app, LONG_SNACKBAR_TIMEOUT);
  await swipeRow(app.getButton(/^Coffee/));
  await expect(app.getButton(/^Coffee/)).toBeHidden();
  await app.pressButton('Undo');
  await expect(app.getButton(/^Coffee/)).toBeInViewport({ ratio: 0.99 });
});

test('a failed deletion brings the swiped row back', async ({ app }) => {
  await openTransactions(app);
  await app.setSwitches({ database: 'failingWrites' });
  await swipeRow(app.getButton(/^Coffee/));
  await expect(app.getText(/nothing was changed/)).toBeVisible();
  await expect(app.getButton(/^Coffee/)).toBeInViewport({ ratio: 0.99 });
});

test('the type and date filters combine', async ({ app, page }) => {
  await openTransactions(app);
  await app.pressButton('All types');
  await app.selectOption('Expenses');
  await app.pressButton('Any date');
  await app.selectOption(/^This month/);
  await expect(getSummary(page)).toHaveText(/^5 entries.*−€190\.30$/);
});

test('several categories can be chosen, an archived one included', async ({
  app,
  page,
}) => {
  await openTransactions(app);
  await app.pressButton('Category');
  await page.getByRole('checkbox', { name: 'Health' }).click();
  await page.getByRole('checkbox', { name: 'Education Archived' }).click();
  await app.pressButton('Show 2 categories');
  await expect(getSummary(page)).toHaveText(/^4 entries.*−€233\.00$/);
});

test('a custom range includes both of its ends', async ({ app, page }) => {
  await openTransactions(app);
  await app.pressButton('Any date');
  await app.selectOption('Custom range');
  await app.pressButton(/^From/);
  await app.pickDate('2026-11-22');
  await app.pressButton(/^To/);
  await app.pickDate('2026-12-21');
  await app.pressButton('Show this range');
  await expect(getSummary(page)).toHaveText(/^2 entries.*−€135\.00$/);
});

test('search finds part of a note in any letter case', async ({
  app,
  page,
}) => {
  await openTransactions(app);
  await app.pressButton('Search notes');
  await app.getField('Search notes').fill('MARK');
  await expect(getSummary(page)).toHaveText(/^1 entry.*−€42\.80$/);
});

test('a search without a match offers to clear the filters', async ({
  app,
}) => {
  await openTransactions(app);
  await app.pressButton('Search notes');
  await app.getField('Search notes').fill('%');
  await expect(app.getText('No entries match')).toBeVisible();
  await app.pressButton('Clear filters');
  await expect(app.getButton(/^Coffee/)).toBeVisible();
});

test.describe('filters opened from a chart', () => {
  async function openChartCategory(app, name) {
    await app.selectTab('Analytics');
    await app
      .getButton(new RegExp(`^${name}`))
      .last()
      .click();
  }

  test.beforeEach(async ({ app, page }) => {
    await app.launch({ scenario: 'transactions' });
    await openChartCategory(app, 'Health');
    await expect(getSummary(page)).toHaveText(/^1 entry.*−€49\.00$/);
    await app.pressButton('Clear filters');
  });

  test('apply again when the same category is opened again', async ({
    app,
    page,
  }) => {
    await openChartCategory(app, 'Health');
    await expect(getSummary(page)).toHaveText(/^1 entry.*−€49\.00$/);
  });

  test('stay cleared after a visit to another tab', async ({ app }) => {
    await app.selectTab('Snapshots');
    await app.selectTab('Transactions');
    await expect(app.getButton('Any date')).toBeVisible();
    await expect(app.getButton(/^Coffee/)).toBeVisible();
  });
});

test('a ledger of 50,000 entries is loaded and rendered a page at a time', async ({
  app,
  page,
}) => {
  await openTransactions(app, { scenario: 'large' });
  const rows = app.getButton(/[−+]€/);
  const list = await rows.first().evaluateHandle(row => {
    let element = row;
    while (getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element;
  });
  // A page of 50 rows is about 3,400 points high.
  expect(await list.evaluate(element => element.scrollHeight)).toBeLessThan(
    8000,
  );

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await list.evaluate(element => element.scrollTop)).toBeGreaterThan(
      15_000,
    );
  }).toPass({ intervals: [200] });
  expect(await rows.count()).toBeLessThan(50);
});
