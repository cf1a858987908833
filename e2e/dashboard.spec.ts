import { expect, test } from './support/test';

test('an empty Dashboard offers both first steps and has no chart', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'empty' });

  await expect(app.getButton('Add your first snapshot')).toBeVisible();
  await expect(app.getButton('Add a transaction')).toBeVisible();
  await expect(page.getByRole('slider')).toHaveCount(0);
});

test('transactions without a snapshot show the month’s totals', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'transactionsOnly' });

  await expect(page.getByRole('group')).toHaveText([
    'Income€2,400.00',
    'Expenses€100.80',
    'Net+€2,299.20',
  ]);
});

test('transactions without a snapshot ask for one', async ({ app }) => {
  await app.launch({ scenario: 'transactionsOnly' });

  await expect(app.getButton('Add your first snapshot')).toBeVisible();
});

test('a snapshot dated today is marked actual', async ({ app }) => {
  await app.launch({ scenario: 'snapshotToday' });

  await expect(app.getButton('Net worth · actual €8,000.00')).toBeVisible();
});

test('Update edits today’s snapshot instead of starting a second one', async ({
  app,
}) => {
  await app.launch({ scenario: 'snapshotToday' });

  await app.pressButton('Update');

  await expect(app.getText('Edit snapshot')).toBeVisible();
});

test('tapping the estimate shows the sum behind it', async ({ app, page }) => {
  await app.launch({ scenario: 'snapshotEarlier' });

  await app.pressButton('Net worth · estimated €10,000.00');

  await expect(page.getByRole('dialog').getByText('€')).toHaveText([
    '€8,000.00',
    '+€3,000.00',
    '−€1,000.00',
    '€10,000.00',
  ]);
});

test('the change follows the chosen range', async ({ app, page }) => {
  await app.launch({ scenario: 'crossingZero' });
  const change = page.getByTestId('range-change');
  await expect(change).toHaveText('+€12,000 · 150%since 13 Jul');

  await app.selectTab('past month');

  await expect(change).toHaveText('+€3,400 · 566.7%past month');
});

test('the prompt to update appears when the last snapshot turns 36 days old', async ({
  app,
  page,
}) => {
  const DAY_MS = 86_400_000;
  await app.launch({ scenario: 'flatNetWorth' });
  await app.suspendApp(5 * DAY_MS);
  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^30 Dec/,
  );
  await expect(app.getButton('Update balances')).toHaveCount(0);

  await app.suspendApp(DAY_MS);

  await expect(app.getText(/^Your last one is 36 days old/)).toBeVisible();
});

test('hiding amounts leaves none on the Dashboard, its axis or its pointer', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'snapshotEarlier' });
  await page.getByRole('slider').click();

  await app.pressButton('Hide amounts');

  await expect(page.getByRole('main')).not.toContainText('€');
});

test('no change is stated while a rate is missing', async ({ app, page }) => {
  await app.launch({ scenario: 'incompleteTotals', network: 'offline' });

  await expect(page.getByTestId('range-change')).toHaveText('Incomplete');
});

test('a banner names what the totals leave out', async ({ app }) => {
  await app.launch({ scenario: 'incompleteTotals', network: 'offline' });

  await expect(app.getText(/^2 entries in KRW are left out/)).toBeVisible();
});

test('a category row opens that category', async ({ app, page }) => {
  await app.launch({ scenario: 'distantSnapshots' });

  await app.pressButton('Savings 100% €58,900 +€46,500');

  await expect(page.getByRole('heading', { name: 'Savings' })).toBeVisible();
});

test('a recent transaction opens for editing', async ({ app }) => {
  await app.launch({ scenario: 'transactionsOnly' });

  await app.pressButton(/^Groceries/);

  await expect(app.getField('Amount')).toHaveValue('42.80');
});

test('the teaser opens Insights on this month, whichever period was last shown', async ({
  app,
  page,
}) => {
  await app.launch({ scenario: 'snapshotEarlier' });
  await app.pressButton('Charts');
  await app.pressButton('Previous period');
  await app.selectTab('Home');

  await app.pressButton(/^December in a few words/);

  await expect(
    page.getByRole('tab', { name: 'Insights', selected: true }),
  ).toBeVisible();
  await expect(app.getButton('December 2026')).toBeVisible();
});
