import { openSmartEntry, parseText } from './support/premium';
import { expect, test } from './support/test';

const TEXT_BOX = 'Describe your transactions';
const THREE_ENTRIES = 'Coffee 3.50, gym 49 a month, salary 4000';

test.beforeEach(async ({ app }) => {
  await app.launch({ scenario: 'subscriber' });
  await openSmartEntry(app);
});

test('one sentence gives three drafts, of which the gym repeats monthly', async ({
  app,
}) => {
  await parseText(app, THREE_ENTRIES);

  await expect(app.getText('3 drafts')).toBeVisible();
  await expect(app.getButton(/^Coffee.*Eating out.*−€3.50/)).toBeVisible();
  await expect(app.getButton(/^Gym.*Monthly.*−€49.00/)).toBeVisible();
  await expect(app.getButton(/^Salary.*\+€4,000.00/)).toBeVisible();
});

test('Save all stores edited drafts and not removed ones', async ({ app }) => {
  await parseText(app, THREE_ENTRIES);
  await app.pressButton(/^Coffee.*−€3.50/);
  await app.getField('Amount').fill('4.20');
  await app.pressButton('Update draft');
  await app.pressButton('Remove Gym');

  await app.pressButton('Save all');

  await app.selectTab('Transactions');
  await expect(app.getButton(/^Coffee.*−€4.20/)).toBeVisible();
  await expect(app.getText('Gym')).toBeHidden();
});

test('a failed save keeps the drafts', async ({ app }) => {
  await parseText(app, THREE_ENTRIES);
  await app.setSwitches({ database: 'failingWrites' });

  await app.pressButton('Save all');

  await expect(app.getText(/nothing was changed/)).toBeVisible();
  await expect(app.getText('3 drafts')).toBeVisible();
});

test('a draft in another currency shows its converted amount', async ({
  app,
}) => {
  await parseText(app, 'Taxi 195.58 BAM');

  await expect(app.getButton(/^Taxi.*−€100.00/)).toBeVisible();
});

test('text without entries says so', async ({ app }) => {
  await parseText(app, 'What a lovely day');

  await expect(app.getText(/^No transactions found/)).toBeVisible();
});

test('saving a manual entry keeps the sheet open for unsaved drafts', async ({
  app,
}) => {
  await parseText(app, THREE_ENTRIES);
  await expect(app.getText('3 drafts')).toBeVisible();
  await app.selectTab('Manual');
  await app.getField('Amount').fill('12');
  await app.selectOption('Groceries');

  await app.pressButton('Save expense');

  await expect(app.getText('3 drafts')).toBeVisible();
  await expect(app.getField(TEXT_BOX)).toHaveValue(THREE_ENTRIES);
});

for (const [failure, switches, message] of [
  ['timeout', { api: 'timeout' }, /^That took too long/],
  ['network failure', { network: 'offline' }, /^No connection/],
  ['server error', { api: '500' }, /server has a problem/],
]) {
  test(`a ${failure} keeps the text and offers Retry`, async ({ app }) => {
    await app.setSwitches(switches);
    await parseText(app, THREE_ENTRIES);
    await expect(app.getText(message)).toBeVisible();
    await expect(app.getField(TEXT_BOX)).toHaveValue(THREE_ENTRIES);

    await app.setSwitches({ api: 'normal', network: 'online' });
    await app.pressButton('Retry');

    await expect(app.getText('3 drafts')).toBeVisible();
  });
}

test('21 entries show the refusal of the server', async ({ app }) => {
  await parseText(app, 'Tea 2, '.repeat(21));

  await expect(
    app.getText(
      'The text has more than 20 transactions. Enter fewer at a time.',
    ),
  ).toBeVisible();
  await expect(app.getButton('Retry')).toBeHidden();
});
