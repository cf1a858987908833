import { readFileSync } from 'node:fs';
import { TRANSACTION_HEADER } from '../dev/testing/csvFiles';
import {
  buildTransactionLines,
  chooseCsvFile,
  openCsvExport,
  openCsvImport,
} from './support/csv';
import { expect, test } from './support/test';

const COFFEE_LINES = [
  TRANSACTION_HEADER,
  '2026-12-02,expense,3.50,EUR,Eating out,Coffee',
];

async function downloadExport(app, rowName) {
  const download = app.page.waitForEvent('download');
  await app.pressButton(rowName);
  return readFileSync(await (await download).path());
}

/** Returns a handle to the list of every percentage that the progress bar named `label` shows from now on. */
function recordProgress(page, label) {
  return page.evaluateHandle(expectedLabel => {
    const percentages = [];
    new MutationObserver(records => {
      for (const { target } of records) {
        if (target.ariaLabel === expectedLabel) {
          percentages.push(Number(target.ariaValueNow));
        }
      }
    }).observe(document.body, {
      subtree: true,
      attributeFilter: ['aria-valuenow'],
    });
    return percentages;
  }, label);
}

test('the imported reference ledger shows its exact net worth', async ({
  app,
}) => {
  await app.launch({ scenario: 'empty', now: '2025-12-31T10:00:00Z' });
  await openCsvImport(app);

  await chooseCsvFile(
    app,
    readFileSync('dev/fixtures/reference-ledger/snapshots.csv'),
  );
  await app.pressButton('Import 60 snapshots');
  await app.pressButton('Import another file');
  await chooseCsvFile(
    app,
    readFileSync('dev/fixtures/reference-ledger/transactions.csv'),
  );
  await app.pressButton(/^Import [\d,]+ transactions$/);
  await app.pressButton('View transactions');
  await app.selectTab('Home');

  await expect(app.getText('€170,039.32')).toBeVisible();
});

test('every record of an export is already there when it is imported', async ({
  app,
}) => {
  await app.launch({ scenario: 'demo' });
  await openCsvExport(app);
  const content = await downloadExport(app, /^Transactions/);
  await app.pressButton('Close');

  await app.pressButton('Import from CSV');
  await chooseCsvFile(app, content);

  await expect(app.getText('Nothing to add')).toBeVisible();
  await expect(app.getText(/transactions are already there/)).toBeVisible();
});

test('Retry repeats a failed export', async ({ app }) => {
  await app.launch({ scenario: 'demo' });
  await openCsvExport(app);
  await app.getButton(/^Snapshots/).waitFor();
  await app.setSwitches({ database: 'failingReads' });
  await app.pressButton(/^Snapshots/);
  await expect(app.getText(/^The file could not be shared/)).toBeVisible();

  await app.setSwitches({ database: 'normal' });

  expect(String(await downloadExport(app, 'Retry'))).toContain(
    'date,kind,category,label,amount,currency',
  );
});

test.describe('on an empty ledger', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ scenario: 'empty' });
    await openCsvImport(app);
  });

  test("a spreadsheet's total is not counted twice", async ({ app }) => {
    await chooseCsvFile(app, [
      'Datum;Girokonto;Depot;Kredit;Gesamt',
      '30.11.2026;1.500,25 €;8.000 €;-2.000 €;7.500,25 €',
    ]);
    await app.pressButton('Continue');
    await app.pressButton('Import 1 snapshot');
    await app.pressButton('View snapshots');

    await expect(app.getText('€7,500.25')).toBeVisible();
  });

  test('a column takes the category and currency that the user gives it', async ({
    app,
  }) => {
    await chooseCsvFile(app, ['Date,Halifax', '2026-11-30,900']);

    await app.pressButton(/^Halifax/);
    await app.waitForAnimations();
    await app.selectTab('Liability');
    await app.pressButton(/^Category/);
    await app.waitForAnimations();
    await app.selectOption('Mortgages');
    await app.pressButton(/^Currency/);
    await app.pickCurrency('GBP');
    await app.pressButton('Done');
    await app.pressButton('Continue');

    await expect(app.getText('Mortgages')).toBeVisible();
    await expect(app.getText('−£900.00')).toBeVisible();
  });

  test('an ambiguous date must be answered before the preview', async ({
    app,
  }) => {
    await chooseCsvFile(app, [
      TRANSACTION_HEADER,
      '01/02/2026,expense,4,EUR,Travel,Tram',
    ]);
    await expect(app.getButton('1 question to answer')).toBeDisabled();

    await app.selectOption(/^Month first/);
    await app.pressButton('Continue');

    await expect(app.getText('2 Jan 2026')).toBeVisible();
  });

  test('the preview names the line and cause of a bad row', async ({ app }) => {
    await chooseCsvFile(app, [
      ...COFFEE_LINES,
      '2026-12-03,expense,$4,EUR,Travel,',
    ]);

    await expect(app.getText('Line3')).toBeVisible();
    await expect(
      app.getText('“$4” should be in EUR, but shows another currency.'),
    ).toBeVisible();
  });

  test('the preview shows an overdraft with the sign that it had', async ({
    app,
  }) => {
    await chooseCsvFile(app, ['Date,Checking', '2026-11-30,-120.40']);
    await app.pressButton('Continue');

    await expect(app.getText('1 amount has the opposite sign')).toBeVisible();
    await expect(app.getText('Line 2: -120.40').first()).toBeVisible();
  });

  test('a file that is not UTF-8 is refused with that cause', async ({
    app,
  }) => {
    await chooseCsvFile(
      app,
      Buffer.from('Datum;Möbel\n31.01.2024;900', 'latin1'),
    );

    await expect(app.page.getByRole('alert')).toContainText(
      'The file isn’t UTF-8 text.',
    );
  });

  test('Back returns from the preview to the columns', async ({ app }) => {
    await chooseCsvFile(app, ['Date,Checking', '2026-11-30,900']);
    await app.pressButton('Continue');
    await app.getButton('Import 1 snapshot').waitFor();

    await app.pressButton('Back');

    await expect(app.getButton(/^Checking/)).toBeVisible();
  });

  test('a failed import can be repeated', async ({ app }) => {
    await chooseCsvFile(app, COFFEE_LINES);
    await app.setSwitches({ database: 'failingWrites' });
    await app.pressButton('Import 1 transaction');
    await expect(app.page.getByRole('alert')).toContainText(
      'nothing was changed',
    );

    await app.setSwitches({ database: 'normal' });
    await app.pressButton('Import 1 transaction');

    await expect(app.getText('1 transaction imported')).toBeVisible();
  });

  test('an import does not wait for a server that never answers', async ({
    app,
  }) => {
    await app.setSwitches({ api: 'timeout' });
    await chooseCsvFile(app, [
      TRANSACTION_HEADER,
      '2026-12-02,expense,10,USD,Travel,',
    ]);

    await app.pressButton('Import 1 transaction');

    await expect(app.getText('1 transaction imported')).toBeVisible();
  });

  test('importing 50,000 transactions shows progress', async ({
    app,
    page,
  }) => {
    test.slow();
    const progress = await recordProgress(page, 'Saving…');
    await chooseCsvFile(app, buildTransactionLines(50_000));

    await app.getButton('Import 50,000 transactions').click({ timeout: 0 });
    await app.getText('50,000 transactions imported').waitFor({ timeout: 0 });

    const percentages = await progress.jsonValue();
    expect(
      percentages.filter(percent => percent > 0 && percent < 100),
    ).not.toEqual([]);
  });
});
