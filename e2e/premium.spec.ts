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

for (const buttonName of [
  'Record by voice',
  'Describe your transactions',
  'Parse',
]) {
  test(`"${buttonName}" opens the Paywall for a free user, without a request`, async ({
    app,
    page,
  }) => {
    const requests = recordAiRequests(page);
    await app.launch({ scenario: 'empty' });
    await openSmartEntry(app);

    await app.pressButton(buttonName);

    await expect(app.getButton(SUBSCRIBE_YEARLY)).toBeVisible();
    expect(requests).toEqual([]);
  });
}

test.describe('a purchase from the entry sheet', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ scenario: 'empty' });
    await app.pressButton('New entry');
    await app.getField('Amount').fill('12.50');
    await app.selectTab('Smart');
    await app.pressButton('Unlock with Premium');
    await app.selectOption(/^Monthly/);
    await app.pressButton('Subscribe for €4.99 a month');
  });

  test('confirms the plan with its renewal date', async ({ app }) => {
    await expect(app.getText('You’re on Premium')).toBeVisible();
    await expect(app.getText('Monthly')).toBeVisible();
    await expect(app.getText('25 Jan 2027')).toBeVisible();
  });

  test('unlocks smart entry', async ({ app }) => {
    await app.pressButton('Continue');
    await parseText(app, 'Coffee 3.50');
    await app.pressButton('Allow');

    await expect(app.getText('1 draft')).toBeVisible();
  });

  test('keeps the input of the sheet', async ({ app }) => {
    await app.pressButton('Continue');
    await app.selectTab('Manual');

    await expect(app.getField('Amount')).toHaveValue('12.50');
  });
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

test.describe('revoking consent', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launch({ scenario: 'summaries' });
    await app.pressButton('Settings');
    const consentSwitch = page.getByRole('switch', {
      name: 'Allow AI processing',
    });
    await consentSwitch.click();
    await expect(consentSwitch).not.toBeChecked();
    await app.pressButton('Back');
    await openInsights(app);
  });

  test('blocks new requests', async ({ app, page }) => {
    const requests = recordAiRequests(page);

    await app.pressButton('Generate');
    await app.pressButton('Not now');

    await expect(app.getButton('Generate')).toBeEnabled();
    expect(requests).toEqual([]);
  });

  test('keeps earlier summaries', async ({ app }) => {
    await app.pressButton('Previous period');

    await expect(app.getText('Written by AI · Today')).toBeVisible();
  });
});
