import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  await app.launch({ scenario: 'customCategories' });
  await app.pressButton('Settings');
  await app.pressButton('Categories');
});

async function addCategory(app, name) {
  await app.pressButton('New category');
  await app.getField('Name').fill(name);
  await app.pressButton('Add category');
}

async function openRemovalDialog(app, name) {
  await app.pressButton(new RegExp(`^${name}`));
  await app.pressButton('Edit category');
  await app.pressButton('Archive or delete');
}

test('a category with transactions offers only Archive', async ({
  app,
  page,
}) => {
  await app.selectTab('Expenses');
  await app.pressButton(/^Pets/);

  await app.pressButton('Archive or delete');

  await expect(page.getByRole('alertdialog').getByRole('button')).toHaveText([
    'Archive',
    'Cancel',
  ]);
});

test('an unused preset offers only Archive', async ({ app, page }) => {
  await openRemovalDialog(app, 'Pension');

  await expect(page.getByRole('alertdialog').getByRole('button')).toHaveText([
    'Archive',
    'Cancel',
  ]);
});

test('a new category is listed', async ({ app }) => {
  await addCategory(app, 'Vehicles');

  await expect(app.getButton('Vehicles Not used yet')).toBeVisible();
});

test('an unused custom category can be deleted', async ({ app }) => {
  await addCategory(app, 'Vehicles');
  await openRemovalDialog(app, 'Vehicles');

  await app.pressButton('Delete');

  await expect(app.getText('Yours')).toBeVisible();
  await expect(app.getButton(/^Vehicles/)).toBeHidden();
});

test('the name of a preset is refused in any letter case', async ({
  app,
  page,
}) => {
  await addCategory(app, 'SAVINGS');

  await expect(page.getByRole('alert')).toContainText('This name is taken');
  await expect(app.getField('Name')).toHaveValue('SAVINGS');
});

test('a failed save keeps the form', async ({ app, page }) => {
  await app.setSwitches({ database: 'failingWrites' });

  await addCategory(app, 'Vehicles');

  await expect(page.getByRole('alert')).toContainText('nothing was changed');
  await expect(app.getField('Name')).toHaveValue('Vehicles');
});

test('archiving a category leaves net worth unchanged', async ({
  app,
  page,
}) => {
  await openRemovalDialog(app, 'Bonds');

  await app.pressButton('Archive');
  await app.getText('Bonds archived').waitFor();
  await page.reload();

  await expect(app.getButton(/^Net worth/)).toContainText('€7,000.00');
});

test('an archived category can be restored', async ({ app }) => {
  await openRemovalDialog(app, 'Bonds');
  await app.pressButton('Archive');
  await app.pressButton('Back');

  await app.pressButton('Archived 1');
  await app.pressButton('Restore Bonds');

  await expect(app.getText('Yours')).toBeVisible();
  await expect(app.getText('Archived')).toBeHidden();
});

async function openGermanIncomeCategories(app) {
  await app.pressButton('Back');
  await app.pressButton(/^Language/);
  await app.selectOption('Deutsch');
  await app.pressButton('Kategorien');
  await app.selectTab('Einnahmen');
}

test('a renamed preset keeps its name in another language', async ({ app }) => {
  await app.selectTab('Income');
  await app.pressButton(/^Salary/);
  await app.getField('Name').fill('Wages');
  await app.pressButton('Save');

  await openGermanIncomeCategories(app);

  await expect(app.getText('Wages')).toBeVisible();
});

test('a preset with a new color still follows the language', async ({
  app,
}) => {
  await app.selectTab('Income');
  await app.pressButton(/^Gifts/);
  await app.selectOption('Blue');
  await app.pressButton('Save');

  await openGermanIncomeCategories(app);

  await expect(app.getText('Geschenke')).toBeVisible();
});

test('an asset category lists its current holdings', async ({ app }) => {
  await app.pressButton(/^Bonds/);

  await expect(app.getText('Treasury')).toBeVisible();
  await expect(app.getText('€6,000.00').first()).toBeVisible();
});
