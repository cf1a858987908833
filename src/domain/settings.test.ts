import { getDefaultSettings } from './settings';

const US_LOCALE = {
  languageCodes: ['en'],
  countryCode: 'US',
  currencies: ['USD'],
  decimalSeparator: '.',
  groupingSeparator: ',',
};

test.each([
  [
    {},
    {
      displayCurrency: 'USD',
      numberFormat: '1,234.56',
      dateFormat: 'MDY',
      language: 'en',
    },
  ],
  [{ countryCode: 'JP' }, { dateFormat: 'YMD' }],
  [{ countryCode: 'DE' }, { dateFormat: 'DMY' }],
  [
    { decimalSeparator: ',', groupingSeparator: '.' },
    { numberFormat: '1.234,56' },
  ],
  [
    { decimalSeparator: ',', groupingSeparator: '\u202f' },
    { numberFormat: '1 234,56' },
  ],
  [{ languageCodes: ['ca', 'es'] }, { language: 'es' }],
  [{ currencies: ['HRK', 'EUR'] }, { displayCurrency: 'EUR' }],
])('a locale with %j defaults to %j', (locale, expected) => {
  expect(getDefaultSettings({ ...US_LOCALE, ...locale })).toMatchObject(
    expected,
  );
});
