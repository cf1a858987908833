import { sumDraftLines } from './snapshotDraftTotals';

function sumLines(lines, rates = {}) {
  return sumDraftLines(
    {
      numberFormat: '1,234.56',
      lines: lines.map(line => ({ kind: 'asset', currency: 'EUR', ...line })),
    },
    'EUR',
    rates,
  );
}

test('net worth is assets minus liabilities', () => {
  expect(
    sumLines([
      { amountText: '10,000' },
      { amountText: '2,000', kind: 'liability' },
    ]).netWorthMinor,
  ).toBe(800_000);
});

test('each foreign line is rounded before it is summed', () => {
  const line = { amountText: '0.05', currency: 'USD' };

  expect(sumLines([line, line], { USD: { rateUsed: '0.9' } }).assetsMinor).toBe(
    10,
  );
});

test('a line without a rate is left out, and its currency is named', () => {
  expect(
    sumLines([{ amountText: '20' }, { amountText: '45,000', currency: 'KRW' }]),
  ).toMatchObject({
    assetsMinor: 2000,
    excludedCount: 1,
    currenciesWithoutRate: ['KRW'],
  });
});

test('an invalid amount is counted as left out', () => {
  expect(sumLines([{ amountText: '20' }, { amountText: '−5' }])).toMatchObject({
    assetsMinor: 2000,
    excludedCount: 1,
  });
});

test('an empty amount does not make the totals incomplete', () => {
  expect(sumLines([{ amountText: '' }]).isIncomplete).toBe(false);
});

test('a removed line does not count', () => {
  expect(sumLines([{ amountText: '20', isRemoved: true }]).assetsMinor).toBe(0);
});
