import { createTestContext } from '../../../dev/testing/createTestContext';
import {
  planLines,
  previewLines,
  SNAPSHOT_HEADER,
  TRANSACTION_HEADER,
} from '../../../dev/testing/csvFiles';

let context;

beforeAll(async () => {
  context = await createTestContext();
});

async function listEntries(lines, answers) {
  const { entries } = await planLines(context, lines, answers);
  return entries.map(
    entry => `${entry.date} ${entry.category.id} ${entry.amountMinor}`,
  );
}

describe('the order of day and month', () => {
  test('is asked when every date fits both', async () => {
    expect(
      await previewLines(context, [
        'Date,Cash',
        '01/01/2024,1',
        '01/02/2024,2',
      ]),
    ).toMatchObject({
      plan: null,
      questions: [
        {
          name: 'dateOrder',
          lineNumber: 3,
          options: [
            { value: 'DMY', reading: '2024-02-01' },
            { value: 'MDY', reading: '2024-01-02' },
          ],
        },
      ],
    });
  });

  test('follows the answer', async () => {
    expect(
      await listEntries(['Date,Cash', '01/02/2024,1'], { dateOrder: 'MDY' }),
    ).toEqual(['2024-01-02 asset-cash 100']);
  });

  test('is decided by one unambiguous date', async () => {
    expect(
      await listEntries(['Date,Cash', '01/02/2024,1', '01/13/2024,2']),
    ).toEqual(['2024-01-02 asset-cash 100', '2024-01-13 asset-cash 200']);
  });

  test('is asked when the unambiguous dates contradict each other', async () => {
    expect(
      await previewLines(context, [
        'Date,Cash',
        '13/01/2024,1',
        '01/14/2024,2',
        '02/03/2024,3',
      ]),
    ).toMatchObject({
      plan: null,
      questions: [{ name: 'dateOrder' }],
    });
  });

  test('is not changed by a typo that is a real date only with the year first', async () => {
    expect(
      await listEntries(['Date,Cash', '30/01/24,1', '31/02/24,2']),
    ).toEqual(['2024-01-30 asset-cash 100']);
  });
});

test('the day that a month stands for is asked', async () => {
  expect(
    await previewLines(context, ['Month,Cash', 'Jan 2024,1']),
  ).toMatchObject({
    plan: null,
    questions: [
      {
        name: 'monthDay',
        options: [{ reading: '2024-01-01' }, { reading: '2024-01-31' }],
      },
    ],
  });
});

describe('the decimal separator', () => {
  test('is asked when no cell decides it', async () => {
    expect(
      await previewLines(context, ['Date;Cash', '2024-01-31;12.000']),
    ).toMatchObject({
      plan: null,
      questions: [{ name: 'decimalSeparator', exampleText: '12.000' }],
    });
  });

  test('is decided by one unambiguous cell', async () => {
    expect(
      await listEntries(['Date;Cash', '2024-01-31;12.000', '2024-02-29;8,40']),
    ).toEqual(['2024-01-31 asset-cash 1200000', '2024-02-29 asset-cash 840']);
  });

  test('is asked when the unambiguous cells contradict each other', async () => {
    expect(
      await previewLines(context, [
        'Date;A;B;C',
        '2024-01-31;8,40;8.40;12.000',
      ]),
    ).toMatchObject({
      plan: null,
      questions: [{ name: 'decimalSeparator' }],
    });
  });

  test('is asked in an export whose amounts were edited', async () => {
    expect(
      await previewLines(context, [
        TRANSACTION_HEADER,
        '2024-01-31,expense,"7,125",KWD,Travel,',
      ]),
    ).toMatchObject({
      plan: null,
      questions: [{ name: 'decimalSeparator' }],
    });
  });
});

describe('a blank balance', () => {
  const NEWEST_FIRST = [
    'Date,Cash,Pension',
    '2024-03-31,3,',
    '2024-02-29,2,50',
    '2024-01-31,1,',
  ];

  test('is asked about', async () => {
    expect(await previewLines(context, NEWEST_FIRST)).toMatchObject({
      plan: null,
      questions: [{ name: 'blankBalance', exampleText: 'Pension' }],
    });
  });

  test.each([
    ['unchanged', '2024-03-31 asset-pension 5000'],
    ['zero', '2024-03-31 asset-pension 0'],
  ])(
    'that means %s is filled only after the first balance by date',
    async (blankBalance, expected) => {
      const entries = await listEntries(NEWEST_FIRST, { blankBalance });

      expect(entries.filter(entry => entry.includes('pension'))).toEqual([
        '2024-02-29 asset-pension 5000',
        expected,
      ]);
    },
  );

  test('in every column makes no snapshot', async () => {
    expect(
      await listEntries(['Date,Cash,Total', '2024-01-31,1,1', '2024-02-29,,0']),
    ).toEqual(['2024-01-31 asset-cash 100']);
  });

  test('is not what the accounting format writes for zero', async () => {
    expect(await listEntries(['Date,Cash', '2024-01-31, € -  '])).toEqual([
      '2024-01-31 asset-cash 0',
    ]);
  });
});

describe('signs', () => {
  const MIXED_SIGNS = ['Date,Visa', '2024-01-31,-5', '2024-02-29,7'];

  test('debts that are all negative are debts, and that reading can be changed', async () => {
    expect(
      await previewLines(context, ['Date,Visa', '2024-01-31,-5']),
    ).toMatchObject({
      questions: [{ name: 'debitSign', needsAnswer: false }],
      plan: {
        entries: [{ category: { kind: 'liability' }, amountMinor: 500 }],
      },
    });
  });

  test('debts of both signs are asked about', async () => {
    expect(await previewLines(context, MIXED_SIGNS)).toMatchObject({
      plan: null,
      questions: [{ name: 'debitSign' }],
    });
  });

  test.each([
    [
      'negative',
      ['2024-01-31 liability-credit-cards 500', '2024-02-29 asset-cash 700'],
    ],
    [
      'positive',
      ['2024-01-31 asset-cash 500', '2024-02-29 liability-credit-cards 700'],
    ],
    [
      'either',
      [
        '2024-01-31 liability-credit-cards 500',
        '2024-02-29 liability-credit-cards 700',
      ],
    ],
  ])(
    'the answer %j decides which balance of a card is in credit',
    async (debitSign, expected) => {
      expect(await listEntries(MIXED_SIGNS, { debitSign })).toEqual(expected);
    },
  );

  test('an overdrawn account is a liability, and is listed as reversed', async () => {
    const plan = await planLines(context, [
      SNAPSHOT_HEADER,
      '2024-01-31,asset,Cash,Everyday,-120.40,EUR',
    ]);

    expect(plan.reversedEntries).toMatchObject([
      {
        label: 'Everyday',
        category: { id: 'liability-loans' },
        amountMinor: 12040,
        reversedAmountText: '-120.40',
      },
    ]);
  });

  test('a negative expense among positive ones can be a refund', async () => {
    const lines = [
      TRANSACTION_HEADER,
      '2024-01-30,expense,9,EUR,Travel,',
      '2024-01-31,expense,-4,EUR,Travel,',
    ];

    expect(await listEntries(lines, { debitSign: 'positive' })).toEqual([
      '2024-01-30 expense-travel 900',
      '2024-01-31 income-refunds 400',
    ]);
  });
});
