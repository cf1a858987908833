import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.launch({ scenario: 'distantSnapshots' });
  await app.pressButton(/^Savings/);
});

test('the change is measured from the last snapshot before the range', async ({
  app,
}) => {
  await expect(app.getText('+€46,500 · 375%')).toBeVisible();
  await expect(app.getText('since 27 Oct 2022')).toBeVisible();
});

test('the pointer stops on the nearest snapshot', async ({ page }) => {
  const chart = page.getByRole('slider', { name: 'History' });

  await chart.click({ position: { x: 90, y: 80 } });

  await expect(chart).toHaveText('€12,400.0027 Oct 2022 · Snapshot');
});
