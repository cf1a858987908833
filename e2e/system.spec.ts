import { readFile } from 'node:fs/promises';
import { expect, test } from './support/test';

const NEWER_SCHEMA_TITLE = 'Your data needs a newer Dotworth';
const UNSUPPORTED_TITLE = 'Time to update';

async function exportSnapshots(app) {
  await app.pressButton('Export as CSV');
  const downloadEvent = app.page.waitForEvent('download');
  await app.pressButton(/^Snapshots/);
  return readFile(await (await downloadEvent).path(), 'utf8');
}

function readDatabaseDigest(app) {
  return app.page.evaluate(async () => {
    const bytes = await window.preview.readDatabaseFile();
    return new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).join();
  });
}

test.describe('a newer schema', () => {
  test.beforeEach(({ app }) => app.launch({ scenario: 'newerSchema' }));

  test('opens the incompatible version screen instead of the tabs', async ({
    app,
    page,
  }) => {
    await expect(app.getText(NEWER_SCHEMA_TITLE)).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  });

  test('links to the store', async ({ app, context }) => {
    const pageEvent = context.waitForEvent('page');

    await app.pressButton('Update Dotworth');

    await expect(await pageEvent).toHaveURL('about:blank#store');
  });

  test('can be exported', async ({ app }) => {
    expect(await exportSnapshots(app)).toContain(',Savings,');
  });

  test('is byte for byte unchanged by a launch with repeats due', async ({
    app,
  }) => {
    const digest = await readDatabaseDigest(app);

    await app.launch({ scenario: 'newerSchema', now: '2027-06-01T10:00:00Z' });
    await exportSnapshots(app);

    expect(await readDatabaseDigest(app)).toBe(digest);
  });
});

test.describe('a 426 in the middle of an entry', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ scenario: 'demo' });
    await app.pressButton('New entry');
    await app.getField('Note').fill('Night train');
    await app.pressButton('Currency: EUR');
    await app.waitForAnimations();
    await app.setSwitches({ api: '426' });
    await app.pickCurrency('NOK');
    await app.getText(UNSUPPORTED_TITLE).waitFor();
  });

  test('keeps the input for when the server accepts the app again', async ({
    app,
  }) => {
    await app.setSwitches({ api: 'normal' });

    await app.pressButton('Check again');

    await expect(app.getField('Note')).toHaveValue('Night train');
  });

  test('still blocks the app after an offline relaunch', async ({ app }) => {
    await app.launch({ scenario: 'demo', network: 'offline' });

    await app.pressButton('Check again');

    await expect(app.getText(/^No connection/)).toBeVisible();
    await expect(app.getButton('New entry')).toHaveCount(0);
  });

  test('says so when the server still rejects the app', async ({ app }) => {
    await app.pressButton('Check again');

    await expect(
      app.getText('This version still needs the update.'),
    ).toBeVisible();
  });

  test('still offers export', async ({ app }) => {
    expect(await exportSnapshots(app)).toContain(',Savings,');
  });
});

test('Retry never replaces a damaged database', async ({ app }) => {
  await app.launch({ scenario: 'damagedDatabase' });
  const digest = await readDatabaseDigest(app);

  await app.pressButton('Retry');

  await expect(app.getText('Your records still don’t open.')).toBeVisible();
  expect(await readDatabaseDigest(app)).toBe(digest);
});
