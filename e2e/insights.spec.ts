import {
  DAY_MS,
  openInsights,
  openSmartEntry,
  parseText,
  recordAiRequests,
} from './support/premium';
import { expect, test } from './support/test';

async function addEntries(app, text) {
  await openSmartEntry(app);
  await parseText(app, text);
  await app.pressButton('Save all');
}

async function openMonthWithEntries(app) {
  await app.launch({ scenario: 'subscriber' });
  await addEntries(app, 'Rent 1000, salary 4000');
  await openInsights(app);
}

const SUMMARY_TEXT = /^You earned €4,000.00 and spent €1,000.00/;

test('Generate asks for consent and makes no request until it is given', async ({
  app,
  page,
}) => {
  const requests = recordAiRequests(page);
  await app.launch({ scenario: 'demo', premium: true });
  await openInsights(app);

  await app.pressButton('Generate');
  await expect(app.getText('Allow AI processing?')).toBeVisible();
  await app.waitForAnimations();
  expect(requests).toEqual([]);

  await app.pressButton('Allow');
  await expect(app.getText(/^You earned/)).toBeVisible();
  expect(requests).toHaveLength(1);
});

test.describe('Generate for a month without transactions', () => {
  const EMPTY_TITLE = 'Nothing recorded in this period';

  test('says that nothing is recorded, without a request', async ({
    app,
    page,
  }) => {
    const requests = recordAiRequests(page);
    await app.launch({ scenario: 'subscriber' });
    await openInsights(app);

    await app.pressButton('Generate');

    await expect(app.getText(EMPTY_TITLE)).toBeVisible();
    expect(requests).toEqual([]);
  });

  test('does not ask for consent', async ({ app, page }) => {
    await app.launch({ scenario: 'empty', premium: true });
    await openInsights(app);

    await app.pressButton('Generate');

    await expect(app.getText(EMPTY_TITLE)).toBeVisible();
    await expect(page.getByRole('alertdialog')).toHaveCount(0);
  });

  test('is offered again once the month has one', async ({ app }) => {
    await app.launch({ scenario: 'subscriber' });
    await openInsights(app);
    await app.pressButton('Generate');

    await addEntries(app, 'Rent 1000, salary 4000');
    await app.pressButton('Generate');

    await expect(app.getText(SUMMARY_TEXT)).toBeVisible();
  });
});

test('generating an unchanged period again makes no request', async ({
  app,
  page,
}) => {
  await openMonthWithEntries(app);
  const requests = recordAiRequests(page);

  await app.pressButton('Generate');
  await app.pressButton('Generate again');

  await expect(app.getText(/this summary is up to date/)).toBeVisible();
  expect(requests).toHaveLength(1);
});

test('a summary says that its period has changed until it is generated again', async ({
  app,
}) => {
  await openMonthWithEntries(app);
  await app.pressButton('Generate');
  await expect(app.getText(SUMMARY_TEXT)).toBeVisible();

  await addEntries(app, 'Dinner 50');
  await expect(app.getText(/This period has changed/)).toBeVisible();
  await app.pressButton('Generate again');

  await expect(app.getText(/spent €1,050.00/)).toBeVisible();
  await expect(app.getText(/This period has changed/)).toBeHidden();
});

test('Retry generates the summary after a network failure', async ({ app }) => {
  await openMonthWithEntries(app);
  await app.setSwitches({ network: 'offline' });
  await app.pressButton('Generate');
  await expect(app.getText(/^No connection/)).toBeVisible();

  await app.setSwitches({ network: 'online' });
  await app.pressButton('Retry');

  await expect(app.getText(SUMMARY_TEXT)).toBeVisible();
});

test('hiding amounts hides a summary without changing what it says', async ({
  app,
}) => {
  await app.launch({ scenario: 'summaries' });
  await app.pressButton('Hide amounts');
  await openInsights(app);

  await app.pressButton('Generate');
  await expect(app.getText(/The summary is hidden/)).toBeVisible();
  await expect(app.getText(/€/)).toHaveCount(0);
  await app.pressButton('Show');

  await expect(app.getText(/^You earned €4,000.00/).first()).toBeVisible();
  await expect(app.getText(/••••|This period has changed/)).toHaveCount(0);
});

test('an earlier summary stays readable after the subscription lapses', async ({
  app,
}) => {
  await app.launch({ scenario: 'summaries' });
  await app.suspendApp(400 * DAY_MS);
  await openInsights(app);
  await expect(app.getButton('Unlock with Premium')).toBeVisible();

  await app.pressButton('Q3 2026');

  await expect(app.getText('Written by AI · 25 Dec 2026')).toBeInViewport();
});

test('each of the six period types gets a summary', async ({ app }) => {
  await openMonthWithEntries(app);

  for (const periodType of [
    /^Day/,
    /^Week/,
    /^Month/,
    /^Quarter/,
    /^Half-year/,
    /^Year/,
  ]) {
    await app.pressButton(/^Period:/);
    await app.selectOption(periodType);
    await app.pressButton('Generate');
    await expect(app.getText('Written by AI · Today')).toBeVisible();
  }
});
