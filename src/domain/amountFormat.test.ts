import {
  formatAmount,
  formatAmountParts,
  formatPercent,
  formatRate,
} from './amountFormat';
import { CURRENCY_CODES, getCurrencySymbol } from './currency';

test.each([
  [123456, 'EUR', '1,234.56', '€1,234.56'],
  [-123456, 'EUR', '1.234,56', '\u22121.234,56\u00a0€'],
  [123456, 'CAD', '1 234,56', '1\u00a0234,56\u00a0CA$'],
  [2400, 'JPY', '1,234.56', '¥2,400'],
  [7125, 'KWD', '1,234.56', 'KWD\u00a07.125'],
  [Number.MAX_SAFE_INTEGER, 'EUR', '1,234.56', '€90,071,992,547,409.91'],
])(
  'formats %i of %s under format %s as %s',
  (amountMinor, currency, numberFormat, expected) => {
    expect(formatAmount(amountMinor, currency, numberFormat)).toBe(expected);
  },
);

test.each([
  [141950, { precision: 'whole', sign: 'always' }, '+€1,420'],
  [0, { sign: 'always' }, '€0.00'],
  [-40, { precision: 'whole' }, '€0'],
])('formats %i with options %j as %s', (amountMinor, options, expected) => {
  expect(formatAmount(amountMinor, 'EUR', '1,234.56', options)).toBe(expected);
});

test('splits an amount around its decimals', () => {
  expect(formatAmountParts(18426950, 'EUR', '1.234,56')).toEqual({
    major: '184.269',
    fraction: ',50',
    suffix: '\u00a0€',
  });
});

test.each([
  [0.0864, '1,234.56', '8.6%'],
  [-0.25, '1.234,56', '\u221225\u00a0%'],
])(
  'formats ratio %d under format %s as %s',
  (ratio, numberFormat, expected) => {
    expect(formatPercent(ratio, numberFormat)).toBe(expected);
  },
);

test('formats a small rate without an exponent', () => {
  expect(formatRate('6.4e-7', '1.234,56')).toBe('0,00000064');
});

test('no two currencies share a symbol', () => {
  expect(new Set(CURRENCY_CODES.map(getCurrencySymbol)).size).toBe(155);
});
