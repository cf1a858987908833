import fc from 'fast-check';
import { formatCompactAmount } from './amountFormat';
import { buildBarAxis, buildLineAxis, getValueOffset } from './valueAxis';

const UNITS = { thousand: 'k', million: 'M', billion: 'B', trillion: 'T' };

function formatTicks({ ticksMinor }) {
  return ticksMinor.map(tick =>
    formatCompactAmount(tick, 'EUR', '1,234.56', UNITS),
  );
}

test.each([
  [
    'fits the values',
    [17_000_000, 18_426_950],
    ['€170k', '€175k', '€180k', '€185k'],
  ],
  [
    'surrounds a flat line',
    [800_000, 800_000],
    ['€7k', '€7.5k', '€8k', '€8.5k'],
  ],
  ['starts at a flat zero', [0], ['€0', '€5', '€10', '€15']],
  ['crosses zero', [-800_000, 400_000], ['−€10k', '−€5k', '€0', '€5k']],
  [
    'stays above zero with its values',
    [0, 90_000],
    ['€0', '€200', '€400', '€600', '€800'],
  ],
  [
    'keeps labels short for a small change in 12 digits',
    [99_999_999_999_800, 99_999_999_999_900],
    ['€998B', '€1T', '€1.002T'],
  ],
])('the line axis %s', (_, valuesMinor, expected) => {
  expect(formatTicks(buildLineAxis(valuesMinor))).toEqual(expected);
});

describe('for any values', () => {
  const valueLists = fc
    .tuple(
      fc.integer({ min: -1e14, max: 1e14 }),
      fc.nat(14),
      fc.array(fc.nat(999), { minLength: 1 }),
      fc.nat(11),
    )
    .map(([base, baseShift, offsets, offsetShift]) =>
      offsets.map(
        offset =>
          Math.round(base / 10 ** baseShift) + offset * 10 ** offsetShift,
      ),
    );

  test('the line axis includes them all', () => {
    fc.assert(
      fc.property(valueLists, values => {
        const { minMinor, maxMinor } = buildLineAxis(values);
        expect(
          values.filter(value => value < minMinor || value > maxMinor),
        ).toEqual([]);
      }),
    );
  });

  test('the line axis has at least three ticks', () => {
    fc.assert(
      fc.property(valueLists, values => {
        expect(buildLineAxis(values).ticksMinor.length).toBeGreaterThanOrEqual(
          3,
        );
      }),
    );
  });

  test('the labels are distinct', () => {
    fc.assert(
      fc.property(valueLists, values => {
        const labels = formatTicks(buildLineAxis(values));
        expect(labels).toEqual([...new Set(labels)]);
      }),
    );
  });
});

test('the bar axis starts at zero', () => {
  expect(formatTicks(buildBarAxis([258_100, 460_000]))).toEqual([
    '€0',
    '€2k',
    '€4k',
  ]);
});

test('an offset is measured from the top of the plot', () => {
  expect(getValueOffset({ minMinor: -100, maxMinor: 300 }, 0, 200)).toBe(150);
});
