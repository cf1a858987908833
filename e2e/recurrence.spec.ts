import {
  LONG_SNACKBAR_TIMEOUT,
  openTransactions,
  readRows,
  startEntry,
  swipeRow,
} from './support/entries';
import { expect, test } from './support/test';

const MONTH_MS = 31 * 24 * 60 * 60 * 1000;

function expectGymRows(app, expectedEndings) {
  return expect
    .poll(() => readRows(app.getButton(/^Gym/)))
    .toEqual(expectedEndings.map(ending => `Gym Health ${ending}`));
}

/** Opens the second of the three monthly gym payments. */
async function openNovemberPayment(app) {
  await openTransactions(app, LONG_SNACKBAR_TIMEOUT);
  await app.getButton(/^Gym/).nth(1).click();
}

test('a back-dated series on the 31st fills month ends up to its end date', async ({
  app,
  page,
}) => {
  await openTransactions(app, { scenario: 'empty' });
  await startEntry(app, '900', 'Housing');
  await app.pressButton(/^Date/);
  await app.pickDate('2026-01-31');
  await app.pressButton(/^Repeat/);
  await app.selectOption(/^Monthly/);
  await app.pressButton(/^Ends/);
  await app.pickDate('2026-04-15');
  await expect(
    app.getText('Saving also adds 2 repeats that are already due.'),
  ).toBeVisible();
  await app.pressButton('Save expense');
  await expect
    .poll(() => readRows(page.getByRole('heading')))
    .toEqual(['Transactions', 'Tue 31 Mar', 'Sat 28 Feb', 'Sat 31 Jan']);
});

for (const [scope, expectedRows] of [
  ['Only this one', ['Monthly −€49.00', 'Monthly −€55.00', 'Monthly −€49.00']],
  [
    'This and future',
    ['Monthly −€55.00', 'Monthly −€55.00', 'Monthly −€49.00'],
  ],
]) {
  test(`"${scope}" limits which occurrences an edit changes`, async ({
    app,
  }) => {
    await openNovemberPayment(app);
    await app.getField('Amount').fill('55');
    await app.pressButton('Save changes');
    await app.pressButton(scope);
    await expectGymRows(app, expectedRows);
  });
}

test('deleting one occurrence leaves the series running', async ({ app }) => {
  await openNovemberPayment(app);
  await app.pressButton('Delete entry');
  await app.pressButton('Only this one');
  await expect(app.getButton(/^Gym/)).toHaveCount(2);
  await app.suspendApp(MONTH_MS);
  await expect(app.getButton(/^Gym/)).toHaveCount(3);
});

test('deleting the whole series can be undone', async ({ app }) => {
  await openNovemberPayment(app);
  await app.pressButton('Delete entry');
  await app.pressButton('The whole series');
  await expect(app.getButton(/^Salary/)).toBeVisible();
  await expect(app.getButton(/^Gym/)).toHaveCount(0);
  await app.pressButton('Undo');
  await expect(app.getButton(/^Gym/)).toHaveCount(3);
});

test('cancelling the deletion of a swiped occurrence brings its row back', async ({
  app,
}) => {
  await openTransactions(app);
  await swipeRow(app.getButton(/^Salary/));
  await app.pressButton('Cancel');
  await expect(app.getButton(/^Salary/)).toBeInViewport({ ratio: 0.99 });
});

test('a stopped series keeps its history and adds nothing', async ({ app }) => {
  await openNovemberPayment(app);
  await app.pressButton('Stop repeating');
  await expect(app.getText('Stop repeating?')).toBeVisible();
  await app.pressButton('Stop repeating');
  await expect(app.getText('Series stopped')).toBeVisible();
  await app.suspendApp(MONTH_MS);
  await expect(app.getButton(/^Salary/)).toHaveCount(2);
  await expectGymRows(app, ['Ended −€49.00', 'Ended −€49.00', 'Ended −€49.00']);
});
