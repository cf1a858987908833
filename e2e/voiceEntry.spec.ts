import {
  openSmartEntry,
  parseText,
  pressMicrophone,
  recordAiRequests,
  recordSpeech,
  waitForSpeech,
} from './support/premium';
import { expect, test } from './support/test';

const TEXT_BOX = 'Describe your transactions';
const TRANSCRIPT = 'Coffee 3.50, gym 49 a month, salary 4000';

function expectFileCount(page, expectedCount) {
  return expect
    .poll(() =>
      page.evaluate(() => window.preview.device.recorder.getFileCount()),
    )
    .toBe(expectedCount);
}

test.beforeEach(async ({ app }) => {
  await app.launch({ scenario: 'subscriber' });
  await openSmartEntry(app);
});

test('holding the microphone fills the text box and parses it', async ({
  app,
  page,
}) => {
  await recordSpeech(app);

  await expect(app.getField(TEXT_BOX)).toHaveValue(TRANSCRIPT);
  await expect(app.getText('3 drafts')).toBeVisible();
  await expectFileCount(page, 0);
});

test('sliding away cancels without a request', async ({ app, page }) => {
  const requests = recordAiRequests(page);
  await pressMicrophone(app);
  await waitForSpeech(app);

  await page.mouse.move(340, 830, { steps: 8 });
  await expect(app.getText('Let go to cancel')).toBeVisible();
  await page.mouse.up();

  await expect(app.getField(TEXT_BOX)).toBeInViewport();
  await expectFileCount(page, 0);
  expect(requests).toEqual([]);
});

test('following the microphone to its new position does not cancel', async ({
  app,
  page,
}) => {
  await pressMicrophone(app);
  await waitForSpeech(app);
  const { x, y, width, height } = await app
    .getButton('Stop recording')
    .boundingBox();

  await page.mouse.move(x + width / 2, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(app.getText('3 drafts')).toBeVisible();
});

test.describe('a hold that reaches 60 seconds', () => {
  test.beforeEach(async ({ app, page }) => {
    await pressMicrophone(app);
    await waitForSpeech(app);
    await page.clock.setSystemTime(Date.now() + 60_000);
  });

  test('sends the recording before the release', async ({ app }) => {
    await expect(app.getText('3 drafts')).toBeVisible();
  });

  test('leaves the microphone ready for another recording', async ({
    app,
    page,
  }) => {
    await app.getText('3 drafts').waitFor();
    await page.mouse.up();

    await recordSpeech(app);

    await expect(app.getText('6 drafts')).toBeVisible();
  });
});

test('closing the sheet during a recording sends nothing', async ({
  app,
  page,
}) => {
  const requests = recordAiRequests(page);
  await pressMicrophone(app);
  await waitForSpeech(app);

  await app.pressBack();
  await page
    .getByRole('dialog', { includeHidden: true })
    .waitFor({ state: 'detached' });
  await page.mouse.up();

  await expectFileCount(page, 0);
  expect(requests).toEqual([]);
});

test('a screen-reader user taps to start and to stop', async ({ app }) => {
  await app.setSwitches({ screenReader: 'on' });

  await app.pressButton('Record by voice');
  await waitForSpeech(app);
  await app.pressButton('Stop recording');

  await expect(app.getText('3 drafts')).toBeVisible();
});

test.describe('a denied microphone', () => {
  test.beforeEach(async ({ app }) => {
    await app.setSwitches({ microphone: 'denied' });
    await app.pressButton('Record by voice');
    await app.getText(/isn’t allowed to use the microphone/).waitFor();
  });

  test('links to the system settings', async ({ app, page }) => {
    await app.pressButton('Open Settings');

    await expect
      .poll(() =>
        page.evaluate(() =>
          window.preview.device.permissions.getSettingsOpenCount(),
        ),
      )
      .toBe(1);
  });

  test('leaves the text box usable', async ({ app }) => {
    await parseText(app, 'Coffee 3.50');

    await expect(app.getText('1 draft')).toBeVisible();
  });
});

test('text that a transcript takes over 500 characters stays whole and unparsed', async ({
  app,
  page,
}) => {
  const requests = recordAiRequests(page);
  await app.getField(TEXT_BOX).fill('a'.repeat(480));

  await recordSpeech(app);

  await expect(app.getText('521 / 500')).toBeVisible();
  await expect(app.getButton('Parse')).toBeDisabled();
  expect(requests).toHaveLength(1);
});

test.describe('a recording that could not be sent', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.setSwitches({ network: 'offline' });
    await recordSpeech(app);
    await expect(app.getText(/^No connection/)).toBeVisible();
    await expectFileCount(page, 1);
  });

  test('is transcribed by Retry', async ({ app, page }) => {
    await app.setSwitches({ network: 'online' });
    await app.pressButton('Retry');

    await expect(app.getText('3 drafts')).toBeVisible();
    await expectFileCount(page, 0);
  });

  test('is deleted when the sheet is discarded', async ({ app, page }) => {
    await app.pressButton('Close');
    await app.pressButton('Discard');

    await expectFileCount(page, 0);
  });
});
