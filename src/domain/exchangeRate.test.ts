import { isRateOutdated, parseRateInput } from './exchangeRate';

test.each([
  ['0,85', '0.85'],
  ['.50', '0.5'],
  ['0', null],
  ['-1', null],
  ['1,234.5', null],
  ['', null],
])('reads the typed rate %j as %j', (text, expected) => {
  expect(parseRateInput(text)).toBe(expected);
});

test.each([
  ['2027-03-03', false],
  ['2027-03-02', true],
])('a rate of %s is outdated on 10 March: %s', (rateDate, expected) => {
  expect(isRateOutdated(rateDate, '2027-03-10')).toBe(expected);
});
