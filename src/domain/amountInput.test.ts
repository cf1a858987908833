import fc from 'fast-check';
import {
  applyAmountEdit,
  formatAmountInput,
  parseAmountInput,
  parsePositiveAmountInput,
} from './amountInput';
import { NUMBER_FORMATS } from './numberFormat';

function typeKeys(keys, currency, numberFormat) {
  return [...keys].reduce(
    (text, key) => applyAmountEdit(text, text + key, currency, numberFormat),
    '',
  );
}

test.each([
  ['4.35', 'EUR', '1,234.56', { amountMinor: 435 }],
  ['4.35', 'EUR', '1.234,56', { amountMinor: 435 }],
  ['7,125', 'KWD', '1,234.56', { amountMinor: 7125 }],
  ['7125', 'KWD', '1.234,56', { amountMinor: 7125000 }],
  ['1234.', 'EUR', '1,234.56', { amountMinor: 123400 }],
  ['285,000', 'EUR', '1,234.56', { error: 'tooManyDecimals' }],
  ['2,400', 'JPY', '1,234.56', { error: 'tooManyDecimals' }],
  ['1,000,000', 'KWD', '1,234.56', { error: 'tooManyDecimals' }],
  ['-50', 'EUR', '1,234.56', { error: 'negative' }],
])(
  'typing %s in %s under format %s gives %j',
  (keys, currency, numberFormat, expected) => {
    expect(
      parseAmountInput(
        typeKeys(keys, currency, numberFormat),
        currency,
        numberFormat,
      ),
    ).toEqual(expected);
  },
);

test.each([
  ['1234567,5', '1,234.56', '1,234,567.5'],
  ['1234.5', '1.234,56', '1.234,5'],
  ['1234.5', '1 234,56', '1\u00a0234,5'],
  [',5', '1,234.56', '0.5'],
  ['05', '1,234.56', '5'],
  ['1x2', '1,234.56', '12'],
])('typing %s under format %s shows %s', (keys, numberFormat, expected) => {
  expect(typeKeys(keys, 'EUR', numberFormat)).toBe(expected);
});

test.each([
  ['8,40', '8,40'],
  ['8.40', '8,40'],
  ['2.150,75', '2.150,75'],
  ['12.000', '12.000'],
  ['$1,234.5000', '1.234,50'],
])('pasting %s under format 1.234,56 shows %s', (text, expected) => {
  expect(applyAmountEdit('', text, 'EUR', '1.234,56')).toBe(expected);
});

test.each([
  ['a digit typed over the whole text', '1,234.56', '1', '1'],
  ['a comma typed over the whole text', '1,234.56', ',', '0.'],
  ['a point typed over text that ends in a point', '12.', '.', '0.'],
  ['pasted text that starts as the selection did', '1,234.56', '1,50', '1.50'],
  [
    'pasted text that encloses part of the selection',
    '500.00',
    '5,500.00',
    '5,500.00',
  ],
  [
    'a pasted whole number that encloses part of the selection',
    '500',
    '5,500',
    '5,500',
  ],
  ['a digit typed over the last two', '12,345', '12,39', '1,239'],
  ['deleting two digits in the middle', '1,234', '1,4', '14'],
  ['deleting the last two digits', '12,345', '12,3', '123'],
  ['a deletion before the field was regrouped', '100', '1,0', '10'],
  ['a digit and a separator that arrive as one edit', '', '4,', '4.'],
  [
    'digits around a separator that arrive as one edit',
    '1,234',
    '1,2345,6',
    '12,345.6',
  ],
  ['pasted text that ends as the selection did', '15,000.00', '2.000', '2.00'],
  ['a digit typed over one group', '1,234.56', '1,9.56', '19.56'],
  ['deleting the last digit', '1,234', '1,23', '123'],
  ['deleting the first digit', '1,000.00', ',000.00', '000.00'],
  ['typing a new first digit', '000.00', '2000.00', '2,000.00'],
  ['deleting the decimal separator', '1,234.56', '1,23456', '123,456'],
  ['deleting everything', '1,234.56', '', ''],
  ['two digits that arrive as one edit', '1,234', '1,23456', '123,456'],
  [
    'a separator and a digit that arrive as one edit',
    '1,234',
    '1,234,5',
    '1,234.5',
  ],
  ['a comma and zeros that arrive as one edit', '285', '285,000', '285.000'],
  [
    'a digit typed before the field was regrouped',
    '12,345',
    '1,23456',
    '123,456',
  ],
  ['pasting unreadable text', '', '12 apples', '12 apples'],
  ['correcting unreadable text', '8,40x', '8,40', '8.40'],
])('handles %s', (_name, previousText, nextText, expected) => {
  expect(applyAmountEdit(previousText, nextText, 'EUR', '1,234.56')).toBe(
    expected,
  );
});

test('typing gives the same text however late the field shows its formatting', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[1-9]\d{0,8}([.,]\d{0,3})?$/),
      fc.infiniteStream(fc.boolean()),
      fc.constantFrom(...NUMBER_FORMATS),
      (keys, delays, numberFormat) => {
        let text = '';
        let shownText = '';
        for (const key of keys) {
          text = applyAmountEdit(text, shownText + key, 'KWD', numberFormat);
          shownText = delays.next().value ? shownText + key : text;
        }
        expect(text).toBe(typeKeys(keys, 'KWD', numberFormat));
      },
    ),
    { numRuns: 500 },
  );
});

test('a stored amount survives being shown in a field', () => {
  fc.assert(
    fc.property(
      fc.nat(),
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      fc.constantFrom(...NUMBER_FORMATS),
      (amountMinor, currency, numberFormat) => {
        const text = formatAmountInput(amountMinor, currency, numberFormat);
        expect(parseAmountInput(text, currency, numberFormat)).toEqual({
          amountMinor,
        });
      },
    ),
  );
});

test('a transaction amount may not be zero', () => {
  expect(parsePositiveAmountInput('0.00', 'EUR', '1,234.56')).toEqual({
    error: 'zero',
  });
});
