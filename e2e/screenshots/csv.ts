import { TRANSACTION_HEADER } from '../../dev/testing/csvFiles';
import {
  buildTransactionLines,
  chooseCsvFile,
  openCsvExport,
  openCsvImport,
} from '../support/csv';
import { test } from '../support/screenshotTest';

const SPREADSHEET = [
  'Our net worth',
  'Date,Checking,Rainy day,Brokerage (USD),Flat,Mortgage,Total',
  '01/09/2026,"3,093.63",8000,"$25,719.00",285000,-215119.90,106692.73',
  '01/10/2026,-120.40,8250,"$26,100.50",,-214500.00,104730.10',
  '01/11/2026,"2,950.00",8500,"$27,010.25",,-213880.10,109580.15',
  '01/12/2026,"4,100.10",9000,"£26,555.00",,-213260.00,111395.10',
];

test('CSV export', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'demo' });
  await app.pressButton(t('settings.title'));
  await app.setSwitches({ database: 'pausedReads' });
  await app.pressButton(t('csvExport.title'));
  await captureScreen('csv-export-loading');
  await app.setSwitches({ database: 'normal' });
  await app.getText(t('csvExport.description')).waitFor();
  await captureScreen('csv-export');
  await app.setSwitches({ database: 'failingReads' });
  await app.pressButton(new RegExp(`^${t('common.tabs.Snapshots')}`));
  await app.getText(t('csvExport.failure')).waitFor();
  await captureScreen('csv-export-failure');
  await app.setSwitches({ database: 'pausedReads' });
  await app.pressButton(t('common.retry'));
  await captureScreen('csv-export-progress');
});

test('CSV export without records', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty' });
  await app.setSwitches({ database: 'failingReads' });
  await openCsvExport(app, t);
  await captureScreen('csv-export-load-failure');
  await app.setSwitches({ database: 'normal' });
  await app.pressButton(t('common.retry'));
  await app.getText(t('csvExport.empty.title')).waitFor();
  await captureScreen('csv-export-empty');
});

test('CSV import of a spreadsheet', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty' });
  await openCsvImport(app, t);
  await captureScreen('csv-import-introduction');
  await chooseCsvFile(app, ['PK'], { name: 'Net worth.xlsx', t });
  await app.getText(t('csvImport.introduction.refusal')).waitFor();
  await app.selectTab(t('csvImport.formats.transactions.name'));
  await captureScreen('csv-import-refused');
  await chooseCsvFile(app, SPREADSHEET, { name: 'Net worth.csv', t });
  await captureScreen('csv-import-columns');
  await app.pressButton(/^Brokerage/);
  await captureScreen('csv-import-column');
  await app.pressButton(t('common.done'));
  await app.pressButton(t('common.continue'));
  await app.selectOption(new RegExp(t('csvImport.answers.DMY')));
  await captureScreen('csv-import-questions');
  await app.selectOption(new RegExp(t('csvImport.answers.unchanged')));
  await app.pressButton(t('common.continue'));
  await captureScreen('csv-import-preview', { height: 1500 });
  const confirmLabel = t('csvImport.preview.confirm.snapshots', { count: 3 });
  await app.setSwitches({ database: 'failingWrites' });
  await app.pressButton(confirmLabel);
  await captureScreen('csv-import-failure');
  await app.setSwitches({ database: 'normal' });
  await app.pressButton(confirmLabel);
  await captureScreen('csv-import-result');
});

test('CSV import of many transactions', async ({ app, t, captureScreen }) => {
  const lines = buildTransactionLines(50_000);
  await app.launch({ scenario: 'empty' });
  await openCsvImport(app, t);
  await chooseCsvFile(app, lines, { t });
  await app.pressButton(
    t('csvImport.preview.confirm.transactions', { count: 50_000 }),
  );
  await app.getText(t('csvImport.progress.saving')).waitFor();
  await captureScreen('csv-import-progress');
  await app.pressButton(t('csvImport.result.importAnother'));
  await chooseCsvFile(app, lines.slice(0, 100), { t });
  await app.getText(t('csvImport.preview.nothingNew')).waitFor();
  await captureScreen('csv-import-nothing-new');
});

test('CSV import with extreme content', async ({ app, t, captureScreen }) => {
  await app.launch({ scenario: 'empty', fontScale: 1.3 });
  await openCsvImport(app, t);
  await chooseCsvFile(
    app,
    [
      TRANSACTION_HEADER,
      '2026-01-05,expense,9999999999.99,CHF,Restoration of the boathouse by the lake,Final instalment for the roof and the jetty',
      '2026-01-06,expense,"-1,250",KWD,Travel,Cancelled flight',
      '2026-01-07,expense,"8,40",EUR,Travel,Tram',
      '2026-02-30,expense,12.50,EUR,Travel,',
      '2026-03-01,transfer,12.50,EUR,Travel,',
      '2026-03-02,expense,#DIV/0!,EUR,Travel,',
      '2026-03-03,expense,12.50,BTC,Travel,',
      '2026-03-04,expense,12,50,EUR,Travel,Taxi',
    ],
    { name: 'Household spending, all accounts, final version.csv', t },
  );
  await app.selectOption(new RegExp(t('csvImport.answers.point')));
  await app.selectOption(
    new RegExp(t('csvImport.debitSign.transactions.positive')),
  );
  await captureScreen('csv-import-questions-extreme', { height: 1100 });
  await app.pressButton(t('common.continue'));
  await captureScreen('csv-import-preview-extreme', { height: 1900 });
  await app.pressButton(new RegExp(t('csvImport.preview.showAll')));
  await captureScreen('csv-import-bad-rows');
});
