import { searchCurrencies } from './searchCurrencies';

test('an empty query lists more than 150 currencies', () => {
  expect(searchCurrencies('', 'en').length).toBeGreaterThan(150);
});

test('a code match comes before name matches', () => {
  expect(searchCurrencies('ron', 'en')[0]).toBe('RON');
});

test('a name matches in the given language', () => {
  expect(searchCurrencies('schweizer', 'de')).toEqual(['CHF']);
});

test('a name matches without its accents', () => {
  expect(searchCurrencies('dolar estadounidense', 'es')).toEqual(['USD']);
});
