import fc from 'fast-check';
import { formatAmount } from './amountFormat';
import { CURRENCY_CODES } from './currency';
import {
  convertAmount,
  getChangeRatio,
  parseAmount,
  parseSignedAmount,
  sumAmounts,
} from './money';
import { NUMBER_FORMATS } from './numberFormat';

describe('parseAmount', () => {
  test.each([
    ['8,40', 840],
    ['8.40', 840],
    ['2.150,75', 215075],
    ['12.000', 1200000],
    ['2,150.75', 215075],
  ])('reads %s under format 1.234,56 as %i', (text, amountMinor) => {
    expect(parseAmount(text, 'EUR', '1.234,56')).toEqual({ amountMinor });
  });

  test.each([
    ['4.35', 435],
    ['.5', 50],
    ['0', 0],
    ['€1,234.56', 123456],
    ['1\u202f234,56\u00a0€', 123456],
    ["CHF 1'234.50", 123450],
    ['Fr.20', 2000],
    ['US$ 12', 1200],
    ['12 zł', 1200],
    ['₹1,23,456.78', 12345678],
    ['12,-', 1200],
  ])('reads %s under format 1,234.56 as %i', (text, amountMinor) => {
    expect(parseAmount(text, 'EUR', '1,234.56')).toEqual({ amountMinor });
  });

  test.each([
    ['1,234.56', 1234000],
    ['1.234,56', 1234],
    ['1 234,56', 1234],
  ])(
    'format %s decides the ambiguous KWD 1,234',
    (numberFormat, amountMinor) => {
      expect(parseAmount('1,234', 'KWD', numberFormat)).toEqual({
        amountMinor,
      });
    },
  );

  test('a separator after a lone zero is never grouping', () => {
    expect(parseAmount('0,125', 'KWD', '1,234.56')).toEqual({
      amountMinor: 125,
    });
  });

  test.each([
    ['9,999,999,999.99', 999999999999],
    ['999,999,999,999', 99999999999900],
    ['000999999999999.00', 99999999999900],
  ])('accepts %s as 12 digits', (text, amountMinor) => {
    expect(parseAmount(text, 'EUR', '1,234.56')).toEqual({ amountMinor });
  });

  test.each([
    [' ', 'empty'],
    ['abc', 'invalid'],
    ['5k', 'invalid'],
    ['1e5', 'invalid'],
    ['1.2.3', 'invalid'],
    ['12 34', 'invalid'],
    ['5%', 'invalid'],
    ['2026-03-01', 'invalid'],
    ['--5', 'invalid'],
    ['-5', 'negative'],
    ['\u2212€5', 'negative'],
    ['5.00-', 'negative'],
    ['($5.00)', 'negative'],
    ['4.355', 'tooManyDecimals'],
    ['99,999,999,999.99', 'tooManyDigits'],
  ])('refuses %j as %s', (text, error) => {
    expect(parseAmount(text, 'EUR', '1,234.56')).toEqual({ error });
  });

  test('pasted zeros beyond the exponent are not decimals', () => {
    expect(parseAmount('2400.00', 'JPY', '1,234.56')).toEqual({
      amountMinor: 2400,
    });
  });

  test('every formatted amount parses back to itself', () => {
    fc.assert(
      fc.property(
        fc.integer(),
        fc.constantFrom(...CURRENCY_CODES),
        fc.constantFrom(...NUMBER_FORMATS),
        (amountMinor, currency, numberFormat) => {
          const text = formatAmount(amountMinor, currency, numberFormat);
          expect(parseSignedAmount(text, currency, numberFormat)).toEqual({
            amountMinor,
          });
        },
      ),
    );
  });
});

describe('convertAmount', () => {
  test.each([
    [2400, 'JPY', '0.0062', 1488],
    [7125, 'KWD', '2.96', 2109],
    [2_000_000_000, 'IRR', '6.4e-7', 1280],
  ])(
    'converts %i minor units of %s at %s to %i cents',
    (amountMinor, currency, rate, expected) => {
      expect(convertAmount(amountMinor, currency, 'EUR', rate)).toBe(expected);
    },
  );

  test.each([
    [100, 101],
    [-100, -101],
  ])('rounds %i at 1.005 away from zero', (amountMinor, expected) => {
    expect(convertAmount(amountMinor, 'USD', 'EUR', '1.005')).toBe(expected);
  });

  test('refuses a result beyond a safe integer', () => {
    expect(() =>
      convertAmount(99999999999900, 'EUR', 'IRR', '1500000'),
    ).toThrow(RangeError);
  });
});

test('a sum beyond a safe integer throws', () => {
  expect(() => sumAmounts([Number.MAX_SAFE_INTEGER, 2])).toThrow(
    'not a safe integer',
  );
});

test('a change from -8,000 to -6,000 is +25%', () => {
  expect(getChangeRatio(-800_000, -600_000)).toBe(0.25);
});

test('a change from zero has no percentage', () => {
  expect(getChangeRatio(0, 50_000)).toBeNull();
});
