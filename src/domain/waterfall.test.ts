import fc from 'fast-check';
import { buildWaterfall } from './waterfall';

test('each bar starts where the previous one ends', () => {
  expect(buildWaterfall([100, 300, -100])).toEqual([
    { offset: 0, length: 0.25 },
    { offset: 0.25, length: 0.75 },
    { offset: 0.75, length: 0.25 },
  ]);
});

test('a running total below zero moves the origin to the right', () => {
  expect(buildWaterfall([100, -400])).toEqual([
    { offset: 0.75, length: 0.25 },
    { offset: 0, length: 1 },
  ]);
});

test('parts that are all zero have no length', () => {
  expect(buildWaterfall([0])).toEqual([{ offset: 0, length: 0 }]);
});

test('every bar lies within the track', () => {
  fc.assert(
    fc.property(fc.array(fc.integer()), parts =>
      buildWaterfall(parts).every(
        ({ offset, length }) =>
          offset >= 0 && offset + length <= 1 + Number.EPSILON,
      ),
    ),
  );
});
