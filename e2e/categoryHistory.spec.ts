import { expect, test } from './support/test';

async function openSavings(app, options = {}) {
  await app.launch({ scenario: 'distantSnapshots', ...options });
  await app.pressButton(/^Savings/);
}

test('the change is measured from the last snapshot before the range', async ({
  app,
  page,
}) => {
  await openSavings(app);

  await expect(page.getByTestId('range-change').last()).toHaveText(
    '+€46,500 · 375%since 27 Oct 2022',
  );
});

test('the pointer stops on the nearest snapshot', async ({ app, page }) => {
  await openSavings(app);
  const chart = page.getByRole('slider', { name: 'History' });

  await chart.click({ position: { x: 90, y: 80 } });

  await expect(chart).toHaveText('€12,400.0027 Oct 2022 · Snapshot');
});

test('the banner counts only the balances of the category', async ({ app }) => {
  await openSavings(app, { scenario: 'twelveBalances', network: 'offline' });

  await expect(app.getText(/^1 entry in GBP is left out/)).toBeVisible();
});

test('Retry shows the history after a failed read', async ({ app }) => {
  await app.launch({ scenario: 'distantSnapshots' });
  await app.getButton(/^Savings/).waitFor();
  await app.setSwitches({ database: 'failingReads' });
  await app.pressButton(/^Savings/);
  await app.getButton('Retry').waitFor();
  await app.setSwitches({ database: 'normal' });

  await app.pressButton('Retry');

  await expect(app.getText('History')).toBeVisible();
});
