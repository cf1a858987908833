import {
  expireGracePeriod,
  openInsights,
  openSmartEntry,
  parseText,
  recordAiRequests,
} from './support/premium';
import { expect, test } from './support/test';

const SUBSCRIBE_YEARLY = 'Subscribe for €39.99 a year';

async function openPaywall(app, billing = 'success') {
  await app.launch({ scenario: 'empty', billing });
  await openInsights(app);
  await app.pressButton('Unlock with Premium');
}

test('the microphone, the text box and Parse each open the Paywall for a free user', async ({
  app,
  page,
}) => {
  const requests = recordAiRequests(page);
  await app.launch({ scenario: 'empty' });
  await openSmartEntry(app);

  for (const name of [
    'Record by voice',
    'Describe your transactions',
    'Parse',
  ]) {
    await app.pressButton(name);
    await expect(app.getButton(SUBSCRIBE_YEARLY)).toBeVisible();
    await app.pressButton('Close');
  }

  expect(requests).toEqual([]);
});

test('a purchase confirms the plan and returns to an unlocked sheet with its input', async ({
  app,
}) => {
  await app.launch({ scenario: 'empty' });
  await app.pressButton('New entry');
  await app.getField('Amount').fill('12.50');
  await app.selectTab('Smart');
  await app.pressButton('Record by voice');

  await app.selectOption(/^Monthly/);
  await app.pressButton('Subscribe for €4.99 a month');

  await expect(app.getText('You’re on Premium')).toBeVisible();
  await expect(app.getText('Monthly')).toBeVisible();
  await expect(app.getText('25 Jan 2027')).toBeVisible();
  await app.pressButton('Continue');
  await parseText(app, 'Coffee 3.50');
  await app.pressButton('Allow');
  await expect(app.getText('1 draft')).toBeVisible();
  await app.selectTab('Manual');
  await expect(app.getField('Amount')).toHaveValue('12.50');
});

test('a cancelled purchase stays on the Paywall', async ({ app }) => {
  await openPaywall(app, 'cancelled');
  await app.pressButton(SUBSCRIBE_YEARLY);

  await expect(
    app.getText('Purchase cancelled. You weren’t charged.'),
  ).toBeVisible();
  await expect(app.getButton(SUBSCRIBE_YEARLY)).toBeEnabled();
});

test('a pending purchase unlocks Premium on the resume after its approval', async ({
  app,
  page,
}) => {
  await openPaywall(app, 'pending');
  await app.pressButton(SUBSCRIBE_YEARLY);
  await expect(app.getText(/waiting for approval/)).toBeVisible();

  await app.setSwitches({ billing: 'success' });
  await page.evaluate(() => window.preview.device.billing.purchase('yearly'));
  await app.suspendApp(1000);

  await expect(app.getText('You’re on Premium')).toBeVisible();
});

test('Retry loads the prices once the store is available', async ({ app }) => {
  await openPaywall(app, 'unavailable');
  await expect(app.getText(/The store isn’t available/)).toBeVisible();

  await app.setSwitches({ billing: 'success' });
  await app.pressButton('Retry');

  await expect(app.getButton(SUBSCRIBE_YEARLY)).toBeVisible();
});

test('Restore says when there is nothing to restore', async ({ app }) => {
  await openPaywall(app);
  await app.pressButton('Restore purchase');

  await expect(app.getText(/no active subscription to restore/)).toBeVisible();
});

test('an unverified subscription blocks parsing until Retry reaches the store', async ({
  app,
  page,
}) => {
  const requests = recordAiRequests(page);
  await app.launch({ scenario: 'subscriber' });
  await expireGracePeriod(app);
  await openSmartEntry(app);

  await parseText(app, 'Coffee 3.50');
  await expect(
    page.getByRole('alertdialog', { name: 'Can’t verify subscription' }),
  ).toBeVisible();
  expect(requests).toEqual([]);

  await app.setSwitches({ billing: 'success' });
  await app.pressButton('Retry');
  await expect(app.getText('1 draft')).toBeVisible();
});

test('revoking consent keeps summaries and blocks new requests', async ({
  app,
  page,
}) => {
  const requests = recordAiRequests(page);
  await app.launch({ scenario: 'summaries' });
  await app.pressButton('Settings');
  await page.getByRole('switch', { name: 'Allow AI processing' }).click();
  await app.pressButton('Back');
  await openInsights(app);

  await app.pressButton('Generate');
  await app.pressButton('Not now');
  await app.pressButton('Previous period');

  await expect(app.getText('Written by AI · Today')).toBeVisible();
  expect(requests).toEqual([]);
});
