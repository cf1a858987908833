import { compareLines, listRemovedLines } from './snapshotChange';

describe('a holding that moved from assets to liabilities', () => {
  const asset = { holdingId: 'account', kind: 'asset', convertedMinor: 100 };
  const overdraft = {
    holdingId: 'account',
    kind: 'liability',
    convertedMinor: 100,
  };

  test('is not compared with its amount as an asset', () => {
    expect(compareLines([overdraft], [asset])).toMatchObject([
      { previousLine: null, changeMinor: null },
    ]);
  });

  test('is listed as a removed asset', () => {
    expect(listRemovedLines([overdraft], [asset])).toEqual([asset]);
  });
});
