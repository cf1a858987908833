import { expect, test } from './support/test';

async function openList(app, scenario, options = {}) {
  await app.launch({ scenario, ...options });
  await app.selectTab('Snapshots');
}

/** The amount beside `label`, in minor units. */
async function readAmountMinor(label) {
  const text = await label.locator('..').getByText(/€/).innerText();
  return Number(text.replace('−', '-').replace(/[^\d-]/g, ''));
}

test('the list renders an old year only once it is scrolled to', async ({
  app,
  page,
}) => {
  await openList(app, 'demo');
  await app.getButton(/Car loan paid off/).hover();
  await expect(app.getText('2023')).toHaveCount(0);

  await page.mouse.wheel(0, 5000);

  await expect(app.getText('2023')).toBeVisible();
});

test('the parts that are shown sum to the change that is shown', async ({
  app,
}) => {
  await openList(app, 'demo');
  await app.pressButton(/Car loan paid off/);

  const cashFlowMinor = await readAmountMinor(
    app.getText('Income minus spending'),
  );
  const residualMinor = await readAmountMinor(
    app.getText('Markets and everything else'),
  );
  const fxEffectMinor = await readAmountMinor(app.getText('Exchange rates'));

  expect(cashFlowMinor + residualMinor + fxEffectMinor).toBe(
    await readAmountMinor(app.getText('What changed since 1 Sep')),
  );
});

test('the change leads to the transactions between the two snapshots', async ({
  app,
}) => {
  await openList(app, 'demo');
  await app.pressButton(/Car loan paid off/);

  await app.pressButton('Transactions');

  await expect(app.getText('2 Sep – 1 Oct').first()).toBeVisible();
});

test('the first snapshot has nothing to compare with', async ({ app }) => {
  await openList(app, 'twelveBalances');

  await app.pressButton(/12 balances/);

  await expect(app.getText('Your starting point')).toBeVisible();
  await expect(app.getText('New')).toHaveCount(0);
});

test('a balance that the previous snapshot lacks is marked new', async ({
  app,
}) => {
  await openList(app, 'extremeSnapshots');

  await app.pressButton(/^Sep 30/);

  await expect(app.getButton(/^Savings .* New$/)).toBeVisible();
});

test('a removed balance is listed with its last amount', async ({ app }) => {
  await openList(app, 'extremeSnapshots');

  await app.pressButton(/^Sep 30/);

  await expect(
    app.getButton('Cash Removed was €1,234,567,890.12'),
  ).toBeVisible();
});

test('a foreign line shows its original amount and its rate', async ({
  app,
}) => {
  await openList(app, 'twelveBalances');

  await app.pressButton(/12 balances/);

  await expect(
    app.getButton('Index funds Investments $60,000.00 €57,333.97'),
  ).toBeVisible();
  await expect(app.getButton('1 USD = 0.955566 EUR')).toHaveCount(3);
});

test('a snapshot saved offline is incomplete until the connection returns', async ({
  app,
}) => {
  await openList(app, 'twelveBalances', { network: 'offline' });
  await expect(
    app.getButton('Mar 3 €121,800.00 12 balances Incomplete'),
  ).toBeVisible();

  await app.setSwitches({ network: 'online' });

  await expect(app.getButton('Mar 3 €203,824.70 12 balances')).toBeVisible();
});

test('rates entered by hand complete the explanation of a change', async ({
  app,
  page,
}) => {
  await openList(app, 'extremeSnapshots', { network: 'offline' });
  await app.pressButton(/^Sep 30/);

  for (const [currency, rate] of [
    ['USD', '0.9'],
    ['IDR', '0.00005'],
  ]) {
    await app.pressButton(`Enter ${currency} rate`);
    await page.getByRole('dialog').getByRole('textbox').fill(rate);
    await app.pressButton('Use this rate');
  }

  await expect(app.getText('Markets and everything else')).toBeVisible();
});

test('saving an edit returns to the updated detail', async ({ app }) => {
  await openList(app, 'twelveBalances');
  await app.pressButton(/12 balances/);
  await app.pressButton('Edit snapshot');

  await app.getField('Amount for Everyday').fill('3500');
  await app.pressButton('Save snapshot');

  await expect(app.getButton('Everyday Cash €3,500.00')).toBeVisible();
});

test('a snapshot is deleted after confirmation', async ({ app }) => {
  await openList(app, 'twelveBalances');
  await app.pressButton(/12 balances/);
  await app.pressButton('Edit snapshot');

  await app.pressButton('Delete snapshot');
  await app.pressButton('Delete');

  await expect(app.getText('No snapshots yet')).toBeVisible();
});

test('hidden amounts stay hidden in the list and the detail', async ({
  app,
}) => {
  await openList(app, 'hiddenBalances');

  await app.pressButton('Mar 3 Amount hidden 12 balances');

  await expect(app.getText('Index funds')).toBeVisible();
  await expect(app.getText(/[€$£]\d/)).toHaveCount(0);
});
