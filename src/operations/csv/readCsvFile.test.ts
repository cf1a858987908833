import { toPickedFile } from '../../../dev/services/fakeFileSystemService';
import { createTestContext } from '../../../dev/testing/createTestContext';
import { readLines, TRANSACTION_HEADER } from '../../../dev/testing/csvFiles';
import { saveCategory } from '../categories';
import { changeDisplayCurrency } from '../displayCurrency';
import { readCsvFile } from './readCsvFile';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

function readFile(file) {
  return readCsvFile(context, { file, language: 'en' });
}

async function suggestMapping(header, cell = '100') {
  const { mappings } = await readLines(context, [
    `Date;${header}`,
    `2024-01-31;${cell}`,
  ]);
  return mappings[0];
}

describe('a refused file', () => {
  test('over 20 MB is not read', async () => {
    const readText = jest.fn();

    expect(
      await readFile({ name: 'a.csv', byteCount: 20_971_521, readText }),
    ).toEqual({ cause: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('that is a workbook is named as one', async () => {
    expect(
      await readFile(toPickedFile(new File(['PK'], 'Net worth.XLSX'))),
    ).toEqual({ cause: 'workbook' });
  });

  test.each([
    ['Windows-1252', Buffer.from('Datum;Möbel', 'latin1')],
    ['UTF-16', Buffer.from('\ufeffDate\tCash', 'utf16le')],
    ['UTF-16 without a byte-order mark', Buffer.from('Date\tCash', 'utf16le')],
  ])('in %s is named as not UTF-8', async (_, bytes) => {
    expect(await readFile(toPickedFile(new File([bytes], 'a.csv')))).toEqual({
      cause: 'notUtf8',
    });
  });

  test.each([
    ['nothing but a byte-order mark', ['\ufeff', ''], { cause: 'empty' }],
    ['only a header', [TRANSACTION_HEADER], { cause: 'noRows' }],
    [
      'no header',
      ['2024-01-31,100,200', '2024-02-29,110,210'],
      { cause: 'noHeader' },
    ],
    [
      'dates across the top',
      ['Account,2024-01-31,2024-02-29', 'Cash,100,110'],
      { cause: 'noHeader' },
    ],
    [
      'the columns of a bank statement',
      ['Date,Description,Amount', '2024-01-31,Bakery,-4.20'],
      {
        cause: 'missingColumns',
        columnNames: ['type', 'currency', 'category'],
      },
    ],
    [
      'the debit and credit columns of a bank statement',
      ['Date,Description,Debit,Credit,Balance', '2024-01-31,Bakery,4.20,,100'],
      {
        cause: 'missingColumns',
        columnNames: ['type', 'amount', 'currency', 'category'],
      },
    ],
    [
      'a second table with other columns',
      [
        'Date,Cash,Loans',
        '2023-12-31,1,2',
        'Date,Loans,Cash',
        '2024-01-31,2,1',
      ],
      { cause: 'secondHeader', lineNumber: 3 },
    ],
    [
      'two amount columns',
      [`${TRANSACTION_HEADER},Amount`, '2024-01-31,expense,4,EUR,Travel,,5'],
      { cause: 'duplicateColumn', columnNames: ['amount'] },
    ],
  ])('with %s gets that cause', async (_, lines, expected) => {
    expect(await readLines(context, lines)).toEqual(expected);
  });
});

describe('the suggestion for a spreadsheet column', () => {
  test.each([
    ['Checking', 'asset-cash'],
    ['Debit card', 'asset-cash'],
    ['Sparkasse', 'asset-cash'],
    ['Tagesgeld', 'asset-savings'],
    ['Emergency fund', 'asset-savings'],
    ['Index funds', 'asset-investments'],
    ['401(k)', 'asset-pension'],
    ['Inmuebles', 'asset-real-estate'],
    ['Visa', 'liability-credit-cards'],
    ['Car loan', 'liability-loans'],
    ['Home loan', 'liability-mortgages'],
    ['Prêt immobilier', 'liability-mortgages'],
  ])('puts %j in %s', async (header, categoryId) => {
    expect(await suggestMapping(header)).toMatchObject({
      categoryId,
      isSkipped: false,
    });
  });

  test('uses a custom category of the same name', async () => {
    const { id } = await saveCategory(context, {
      kind: 'asset',
      name: 'Art',
      icon: 'palette',
      color: 'blue',
    });

    expect(await suggestMapping('ART')).toMatchObject({ categoryId: id });
  });

  test('makes an unknown negative column a liability', async () => {
    expect(await suggestMapping('Parents', '-500')).toMatchObject({
      categoryId: 'liability-loans',
    });
  });

  test.each([
    ['Wise', '100', 'EUR'],
    ['Wise (USD)', '100', 'USD'],
    ['Wise CHF', '100', 'CHF'],
    ['wise_gbp', '100', 'GBP'],
    ['Wise £', '100', 'GBP'],
    ['Wise', '100 zł', 'PLN'],
    ['Wise ($)', 'CA$100', 'CAD'],
    ['VANGUARD ALL WORLD', '100', 'EUR'],
    ['Pension (Bob)', '100', 'EUR'],
    ['Pension (Ron)', '100', 'EUR'],
    ['Banca (RON)', '100', 'RON'],
  ])(
    'reads the header %j with the cell %j as %s',
    async (header, cell, currency) => {
      expect(await suggestMapping(header, cell)).toMatchObject({ currency });
    },
  );

  test('reads $ as the display currency when that is a dollar', async () => {
    await changeDisplayCurrency(context, { currency: 'AUD' });

    expect(await suggestMapping('Wise', '$100')).toMatchObject({
      currency: 'AUD',
    });
  });

  test.each([
    'Total',
    'Total assets',
    'Net worth (EUR)',
    'Change',
    'Gesamtvermögen',
    'Summe',
    'Patrimoine net',
    'Year',
    'USD rate',
  ])('skips %j', async header => {
    expect(await suggestMapping(header)).toMatchObject({ isSkipped: true });
  });

  test('does not skip a column of malformed numbers', async () => {
    expect(await suggestMapping('Checking', '3.09363E+03')).toMatchObject({
      isSkipped: false,
    });
  });
});
