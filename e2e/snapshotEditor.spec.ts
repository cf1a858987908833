import { expect, test } from './support/test';

/** On this day the server's table has 1 EUR = 1.0788 USD = 0.83665 GBP. */
const NOW = '2025-04-01T10:00:00Z';

async function openEditor(app, scenario, options = {}) {
  await app.launch({ scenario, now: NOW, ...options });
  await app.selectTab('Snapshots');
  await app.pressButton('New snapshot');
}

async function addStarter(app, name, amount) {
  await app.pressButton(`Add ${name}`);
  await app.getField(`Amount for ${name}`).fill(amount);
}

async function addDollarSavings(app, amount) {
  await addStarter(app, 'Savings', amount);
  await app.pressButton('Currency for Savings: EUR');
  await app.pickCurrency('USD');
}

async function changeDate(app, date) {
  await app.pressButton(/^Date/);
  await app.pickDate(date);
}

async function expectSelected(field) {
  await expect(field).toBeFocused();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await expect(field).toHaveJSProperty(
    'selectionEnd',
    (await field.inputValue()).length,
  );
  await expect(field).toBeInViewport({ ratio: 1 });
}

test('savings of 10,000 and a loan of 2,000 give a net worth of 8,000', async ({
  app,
}) => {
  await app.launch({ scenario: 'empty' });
  await app.pressButton('Add your first snapshot');

  await addStarter(app, 'Savings', '10000');
  await addStarter(app, 'Loans', '2000');
  await app.pressButton('Save snapshot');

  await expect(app.getButton('Dec 25 €8,000.00 2 balances')).toBeVisible();
});

test('twelve balances take one tap to open, Next between amounts and one tap to save', async ({
  app,
  page,
}) => {
  const amountsByLabel = {
    Everyday: '3200.50',
    'London account': '750',
    'Rainy day': '15500',
    'Holiday fund': '6100',
    'Index funds': '58000',
    'Company shares': '9400',
    Flat: '286000',
    'Work pension': '38400',
    'UK pension': '12050',
    Visa: '900',
    'Student loan': '6800',
    Mortgage: '217400',
  };
  await openEditor(app, 'twelveBalances');

  for (const [label, amount] of Object.entries(amountsByLabel)) {
    await expectSelected(app.getField(`Amount for ${label}`));
    await page.keyboard.type(amount);
    await page.keyboard.press('Enter');
  }
  await app.pressButton('Save snapshot');

  await expect(app.getButton(/^Apr 1 €203,564\.12 12 balances/)).toBeVisible();
});

test('typing shows the previous amount and the difference', async ({ app }) => {
  await openEditor(app, 'twelveBalances');

  await app.getField('Amount for Index funds').fill('61400');

  await expect(app.getText('was $60,000.00')).toBeVisible();
  await expect(app.getText('+$1,400.00')).toBeVisible();
});

test('a foreign line is converted at the rate from the server', async ({
  app,
}) => {
  await openEditor(app, 'empty');

  await addDollarSavings(app, '10788');
  await expect(app.getText('≈ €10,000.00')).toBeVisible();
  await app.pressButton('Save snapshot');

  await expect(app.getButton('Apr 1 €10,000.00 1 balance')).toBeVisible();
});

test('offline, a foreign line is left out until its rate is entered', async ({
  app,
  page,
}) => {
  await openEditor(app, 'empty', { network: 'offline' });
  await addDollarSavings(app, '1000');
  await expect(
    app.getText('No rate for USD. Totals leave out 1 balance.'),
  ).toBeVisible();

  await app.pressButton('Enter rate');
  await page.getByRole('dialog').getByRole('textbox').fill('0.9');
  await app.pressButton('Use this rate');

  await expect(app.getText('≈ €900.00')).toBeVisible();
});

test('a relabelled line in another category stays the same holding', async ({
  app,
}) => {
  await openEditor(app, 'twelveBalances');

  await app.pressButton('Edit Everyday');
  await app.getField('Label').fill('Joint account');
  await app.pressButton(/^Category/);
  await app.selectOption('Savings');
  await app.pressButton('Done');
  await app.pressButton('Save snapshot');
  await app.pressButton('What changed');

  await expect(
    app.getButton('Joint account Savings €3,000.00 No change'),
  ).toBeVisible();
});

test('a category created in place gets a focused line', async ({ app }) => {
  await openEditor(app, 'twelveBalances');

  await app.pressButton('Add asset');
  await app.pressButton('New category');
  await app.getField('Name').fill('Vehicles');
  await app.pressButton('Add category');

  await expectSelected(app.getField('Amount for Vehicles'));
});

test('Undo restores a removed line', async ({ app }) => {
  await openEditor(app, 'twelveBalances');
  await app.pressButton('Edit Rainy day');
  await app.pressButton('Remove from this snapshot');
  await expect(app.getField(/^Amount for/)).toHaveCount(11);

  await app.pressButton('Undo');

  await expect(app.getField('Amount for Rainy day')).toHaveValue('15,000.00');
});

test('changing the date keeps an edited line and replaces the others', async ({
  app,
}) => {
  await openEditor(app, 'demo', { now: '2026-12-25T10:00:00Z' });
  await app.getField('Amount for Everyday').fill('1234');

  await changeDate(app, '2025-06-15');

  await expect(app.getField('Amount for Flat')).toHaveValue('282,000.00');
  await expect(app.getField('Amount for Everyday')).toHaveValue('1,234.00');
});

test('the calendar ends today', async ({ app, page }) => {
  await openEditor(app, 'empty');

  await app.pressButton(/^Date/);

  await expect(page.getByLabel('Calendar date')).toHaveAttribute(
    'max',
    '2025-04-01',
  );
});

test('a date that has a snapshot offers to open it', async ({ app }) => {
  await openEditor(app, 'twelveBalances');

  await changeDate(app, '2025-03-03');
  await app.pressButton('Open');

  await expect(app.getText('Edit snapshot')).toBeVisible();
  await expect(app.getButton('Date 3 Mar 2025')).toBeVisible();
});

test('balances typed for a date that is taken can replace its snapshot', async ({
  app,
}) => {
  await openEditor(app, 'twelveBalances');
  await app.getField('Amount for Everyday').fill('4321');
  await changeDate(app, '2025-03-03');

  await app.pressButton('Save snapshot');
  await app.pressButton('Replace it');
  await app.pressButton(/12 balances/);

  await expect(app.getButton('Everyday Cash €4,321.00')).toBeVisible();
});

test('a negative asset can be moved to the liabilities', async ({ app }) => {
  await openEditor(app, 'empty');
  await addStarter(app, 'Cash', '-250');
  await expect(app.getText(/^An overdrawn account/)).toBeVisible();

  await app.pressButton('Move to liabilities');
  await app.selectOption('Loans');
  await app.pressButton('Save snapshot');

  await expect(app.getButton('Apr 1 −€250.00 1 balance')).toBeVisible();
});

test('Save scrolls to the first invalid amount', async ({ app }) => {
  await openEditor(app, 'twelveBalances');
  await app.getField('Amount for London account').fill('');
  await app.getField('Amount for Mortgage').fill('');

  await app.pressButton('Save snapshot');

  await expectSelected(app.getField('Amount for London account'));
  await expect(app.getText('Enter an amount.').first()).toBeInViewport();
});

test('a snapshot needs one line', async ({ app }) => {
  await openEditor(app, 'empty');

  await app.pressButton('Save snapshot');

  await expect(
    app.getText('Add at least one asset or liability.'),
  ).toBeVisible();
});

test('a failed save keeps the input for another attempt', async ({ app }) => {
  await openEditor(app, 'empty');
  await addStarter(app, 'Cash', '75');
  await app.getField('Note').fill('Before the move');
  await app.setSwitches({ database: 'failingWrites' });
  await app.pressButton('Save snapshot');
  await expect(app.getText(/^That didn’t work/)).toBeVisible();

  await app.setSwitches({ database: 'normal' });
  await app.pressButton('Save snapshot');

  await expect(app.getButton('Apr 1 €75.00 Before the move')).toBeVisible();
});

test('Keep editing returns to an edited snapshot with its input', async ({
  app,
}) => {
  await openEditor(app, 'empty');
  await addStarter(app, 'Cash', '75');

  await app.pressButton('Close');
  await app.pressButton('Keep editing');

  await expect(app.getField('Amount for Cash')).toHaveValue('75.00');
});

test('Discard closes an edited snapshot without saving it', async ({ app }) => {
  await openEditor(app, 'empty');
  await addStarter(app, 'Cash', '75');

  await app.pressButton('Close');
  await app.pressButton('Discard');

  await expect(app.getText('No snapshots yet')).toBeVisible();
});

test('with amounts hidden, the editor shows only the amount that is tapped', async ({
  app,
}) => {
  await openEditor(app, 'hiddenBalances');

  await app.pressButton('Show and edit the amount for Rainy day');

  await expect(app.getField(/^Amount for/)).toHaveValue('15,000.00');
  await expect(app.getText(/[€$£]\d/)).toHaveCount(0);
});
