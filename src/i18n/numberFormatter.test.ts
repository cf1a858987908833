import { createI18n } from './createI18n';
import { createNumberFormatter } from './numberFormatter';

function createFormatter(language, numberFormat, areAmountsHidden = false) {
  return createNumberFormatter(
    { displayCurrency: 'EUR', numberFormat, areAmountsHidden },
    createI18n(language, numberFormat).t,
  );
}

test.each([
  [50_000, 'en', '1,234.56', '€500'],
  [18_250_000, 'en', '1,234.56', '€182.5k'],
  [-250_000_000_000, 'en', '1,234.56', '−€2.5B'],
  [250_000_000_000, 'de', '1.234,56', '2,5 Mrd. €'],
  [250_000_000_000, 'es', '1.234,56', '2,5 mil M €'],
  [250_000_000_000, 'fr', '1 234,56', '2,5 Md €'],
  [100_000_000_000_000, 'de', '1.234,56', '1 Bio. €'],
])(
  'abbreviates %i in %s and format %s as %s',
  (amountMinor, language, numberFormat, expected) => {
    const { formatCompactAmount } = createFormatter(language, numberFormat);

    expect(formatCompactAmount(amountMinor)).toBe(
      expected.replaceAll(' ', '\u00a0'),
    );
  },
);

test('an abbreviated amount is hidden like any other', () => {
  expect(
    createFormatter('en', '1,234.56', true).formatCompactAmount(18_250_000),
  ).toBe('••••');
});

test.each([
  [0, '0%'],
  [0.0004, '<0.1%'],
  [0.004, '0.4%'],
  [0.474, '47%'],
  [0.996, '99.6%'],
  [0.9996, '>99.9%'],
  [1, '100%'],
])('formats a share of %d as %s', (share, expected) => {
  expect(createFormatter('en', '1,234.56').formatShare(share)).toBe(expected);
});
