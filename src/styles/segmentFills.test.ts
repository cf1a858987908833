import fc from 'fast-check';
import { listSegmentFills } from './segmentFills';
import { lightTheme } from './theme';

test('only a repeated color is shaded', () => {
  expect(listSegmentFills(['violet', 'green', 'violet'], lightTheme)).toEqual([
    '#9D97E9',
    '#2FCB8F',
    '#9D97E98C',
  ]);
});

test('no two neighbours in a ring have the same fill', () => {
  const colorLists = fc.array(fc.constantFrom('violet', 'green'), {
    minLength: 2,
  });
  fc.assert(
    fc.property(colorLists, colors => {
      const fills = listSegmentFills(colors, lightTheme);
      expect(
        fills.filter((fill, index) => fill === fills.at(index - 1)),
      ).toEqual([]);
    }),
  );
});
