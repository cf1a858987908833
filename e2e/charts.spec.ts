import { expect, test } from './support/test';

async function openCharts(app, options = {}) {
  await app.launch({ scenario: 'snapshotEarlier', ...options });
  await app.selectTab('Analytics');
}

test('categories are listed largest first, with their shares', async ({
  app,
}) => {
  await openCharts(app);

  await expect(app.getButton(/%/)).toHaveText([
    'Housing70%€700.00',
    'Entertainment20%€200.00',
    'Groceries10%€100.00',
  ]);
});

test('a month in progress names the days that it is compared with', async ({
  app,
}) => {
  await openCharts(app);

  await expect(app.getText('20% less than 1 – 25 Nov')).toBeVisible();
});

test('a category opens its transactions for the period', async ({ app }) => {
  await openCharts(app);
  await app.pressButton('Previous period');

  await app.pressButton('Housing 76% €1,250.00');

  await expect(app.getButton(/−€/)).toHaveText(['Housing−€1,250.00']);
});

test('tapping a pair of bars shows its exact figures', async ({
  app,
  page,
}) => {
  await openCharts(app);

  await app.selectOption(/^November 2026/);

  await expect(page.getByRole('group')).toHaveText([
    'Income€0.00',
    'Expenses€1,650.00',
    'Net−€1,650.00',
  ]);
});

test('each period type totals its own days', async ({ app, page }) => {
  await openCharts(app);

  for (const [periodType, expected] of [
    ['Day', 'Fri 25 Dec: income €0.00, expenses €0.00'],
    ['Week', '21 – 27 Dec: income €0.00, expenses €100.00'],
    ['Month', 'December 2026: income €3,000.00, expenses €1,000.00'],
    ['Quarter', 'Q4 2026: income €3,000.00, expenses €2,650.00'],
    ['Half-year', 'H2 2026: income €3,000.00, expenses €2,650.00'],
    ['Year', '2026: income €3,000.00, expenses €2,650.00'],
  ]) {
    await app.pressButton(/^Period:/);
    await app.selectOption(new RegExp(`^${periodType}`));
    await expect(
      page.getByRole('radio', { checked: true }),
    ).toHaveAccessibleName(expected);
  }
});

test('Next stops at the period that contains today', async ({ app }) => {
  await openCharts(app);
  await app.pressButton('Previous period');

  await app.pressButton('Next period');

  await expect(app.getButton('December 2026')).toBeVisible();
  await expect(app.getButton('Next period')).toBeDisabled();
});

test('the title picks the period of any date', async ({ app }) => {
  await openCharts(app);

  await app.pressButton('December 2026');
  await app.pickDate('2024-02-29');

  await expect(app.getButton('February 2024')).toBeVisible();
});

test('Charts and Insights share the period', async ({ app }) => {
  await openCharts(app);
  await app.pressButton('Previous period');

  await app.selectTab('Insights');

  await expect(app.getButton('November 2026')).toBeVisible();
});

test('a period without transactions says so', async ({ app }) => {
  await openCharts(app, { scenario: 'empty' });

  await expect(app.getText('Nothing recorded in this period')).toBeVisible();
});

test('a banner names what the charts leave out', async ({ app }) => {
  await openCharts(app, { scenario: 'incompleteTotals', network: 'offline' });

  await expect(app.getText(/^1 entry in KRW is left out/)).toBeVisible();
});
