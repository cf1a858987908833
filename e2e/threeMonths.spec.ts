import { AppDriver } from './support/AppDriver';
import {
  downloadBackup,
  openBackupScreen,
  pickBackupFile,
} from './support/backup';
import { startEntry } from './support/entries';
import {
  DAY_MS,
  openInsights,
  openSmartEntry,
  recordSpeech,
} from './support/premium';
import { expect, test } from './support/test';

test.use({ locale: 'en-US', timezoneId: 'America/New_York' });

async function installApp(app, now) {
  await app.launch({ now });
  await app.pressButton('Get started');
  await app.pressButton('Continue');
  await app.pressButton('Turn on app lock');
}

async function typeBalance(app, name, keys) {
  await expect(app.getField(`Amount for ${name}`)).toBeFocused();
  await app.page.keyboard.type(keys);
  await app.page.keyboard.press('Enter');
}

async function expectNetWorth(app, expectedAmount) {
  await app.selectTab('Home');
  await expect(app.getButton(/^Net worth/)).toContainText(expectedAmount);
}

// The ECB's dollars per euro in 2025: 1.0411 on 1 March, 1.1082 on 10 April and 1.1373 on 30 April.
test('net worth stays exact from a fresh install through three months to a new phone', async ({
  app,
  browser,
}) => {
  test.slow();

  await test.step('1 March: a snapshot in two currencies', async () => {
    await installApp(app, '2025-03-01T15:00:00Z');
    await app.pressButton('Add your first snapshot');
    await app.pressButton('Add Cash');
    await typeBalance(app, 'Cash', '4250.75');
    await app.pressButton('Add Savings');
    await typeBalance(app, 'Savings', '10000');
    await app.pressButton('Currency for Savings: USD');
    await app.pickCurrency('EUR');
    await app.pressButton('Save snapshot');
    await expectNetWorth(app, '$14,661.75');
  });

  await test.step('3 March: monthly rent', async () => {
    await app.suspendApp(2 * DAY_MS);
    await startEntry(app, '1800', 'Housing');
    await app.pressButton(/^Repeat/);
    await app.selectOption(/^Monthly/);
    await app.pressButton('Save expense');
    await expectNetWorth(app, '$12,861.75');
  });

  await test.step('10 April: rent, and €340 offline at the cached rate', async () => {
    await app.setSwitches({ network: 'offline' });
    await app.suspendApp(38 * DAY_MS);
    await startEntry(app, '340', 'Eating out');
    await app.pressButton('Currency: USD');
    await app.pickCurrency('EUR');
    await app.pressButton('Save expense');
    await expectNetWorth(app, '$10,707.78');
  });

  await test.step('back online, the entry takes its own day’s rate', async () => {
    await app.setSwitches({ network: 'online' });
    await expectNetWorth(app, '$10,684.96');
  });

  await test.step('the €340 is corrected to €34', async () => {
    await app.pressButton(/^Eating out/);
    await app.getField('Amount').fill('34');
    await app.pressButton('Save changes');
    await expectNetWorth(app, '$11,024.07');
  });

  await test.step('30 April: new balances, one in a custom category', async () => {
    await app.suspendApp(20 * DAY_MS);
    await app.pressButton('Update balances');
    await typeBalance(app, 'Cash', '620.10');
    await typeBalance(app, 'Savings', '9620');
    await app.pressButton('Add asset');
    await app.pressButton('New category');
    await app.getField('Name').fill('Car');
    await app.pressButton('Add category');
    await typeBalance(app, 'Car', '9000');
    await app.pressButton('Save snapshot');
    await expectNetWorth(app, '$20,560.93');
  });

  await test.step('31 May: rent, Premium and three spoken entries', async () => {
    await app.suspendApp(31 * DAY_MS);
    await openSmartEntry(app);
    await app.pressButton('Record by voice');
    await app.pressButton(/^Subscribe/);
    await app.pressButton('Continue');
    await app.pressButton('Record by voice');
    await app.pressButton('Allow');
    await recordSpeech(app);
    await app.pressButton('Save all');
    await expectNetWorth(app, '$22,708.43');
  });

  await test.step('a summary of May', async () => {
    await openInsights(app);
    await app.pressButton('Generate');
    await expect(
      app.getText(/^You earned \$4,000\.00 and spent \$1,852\.50/),
    ).toBeVisible();
  });

  await test.step('4 June: a new phone restores the backup and adds the rent', async () => {
    await app.selectTab('Home');
    await openBackupScreen(app);
    const backup = await downloadBackup(app);

    const newApp = new AppDriver(await browser.newPage());
    await installApp(newApp, '2025-06-04T15:00:00Z');
    await newApp.pressButton('Moving from another phone?');
    await pickBackupFile(newApp, backup);
    await newApp.pressButton('Restore');
    await newApp.pressButton('Done');
    await newApp.pressButton('Back');
    await expectNetWorth(newApp, '$20,908.43');
    await newApp.page.close();
  });
});
