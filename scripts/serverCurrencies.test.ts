import { readFileSync } from 'node:fs';
import { CURRENCY_CODES, getCurrencyExponent } from '../src/domain/currency';

test('the server has the same currencies and exponents as the app', () => {
  const serverTable = readFileSync('server/data/currencies.csv', 'utf8');

  expect(serverTable.trim().split(/\r?\n/).slice(1)).toEqual(
    CURRENCY_CODES.map(code => `${code},${getCurrencyExponent(code)}`),
  );
});
