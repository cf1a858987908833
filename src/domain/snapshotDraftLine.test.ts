import {
  changeLineCurrency,
  moveLineToOppositeKind,
} from './snapshotDraftLine';

describe('changeLineCurrency', () => {
  function changeCurrency(amountText, currency, nextCurrency) {
    return changeLineCurrency(
      { amountText, currency },
      nextCurrency,
      '1,234.56',
    ).amountText;
  }

  test('drops zero decimals that the new currency lacks', () => {
    expect(changeCurrency('3,150.00', 'EUR', 'JPY')).toBe('3,150');
  });

  test('never rounds a decimal away', () => {
    expect(changeCurrency('3,150.75', 'EUR', 'JPY')).toBe('3,150.75');
  });

  test('does not turn an invalid amount into a valid one', () => {
    expect(changeCurrency('285.000', 'EUR', 'USD')).toBe('285.000');
  });
});

test('a negative asset becomes a positive liability', () => {
  expect(
    moveLineToOppositeKind(
      { kind: 'asset', amountText: '−250' },
      'liability-loans',
    ),
  ).toEqual({
    kind: 'liability',
    categoryId: 'liability-loans',
    amountText: '250',
  });
});
