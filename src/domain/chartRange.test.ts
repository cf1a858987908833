import { listDates } from './calendarDate';
import {
  extendRange,
  selectRangePoints,
  selectSpanningPoints,
} from './chartRange';

const points = listDates('2024-05-10', '2027-03-31').map(date => ({ date }));

test.each([
  ['month', '2027-02-28'],
  ['half', '2026-09-30'],
  ['year', '2026-03-31'],
  ['all', '2024-05-10'],
])('the %s range that ends on 2027-03-31 starts on %s', (range, expected) => {
  expect(selectRangePoints(points, range)[0].date).toBe(expected);
});

test('a range that includes the date is kept', () => {
  expect(extendRange('year', '2027-03-20', '2027-03-31')).toBe('year');
});

test.each([
  ['2027-02-27', 'half'],
  ['2026-03-31', 'year'],
  ['2026-03-30', 'all'],
])('the month range extends for %s to %s', (date, expected) => {
  expect(extendRange('month', date, '2027-03-31')).toBe(expected);
});

describe('selectSpanningPoints', () => {
  const sparsePoints = [
    '2025-01-10',
    '2026-03-15',
    '2026-11-01',
    '2026-12-01',
  ].map(date => ({ date }));

  test.each([
    ['on the first day of the range', 'month', '2026-11-01'],
    ['before the first day of the range', 'half', '2026-03-15'],
    ['that begins the history', 'all', '2025-01-10'],
  ])('starts at the point %s', (_, range, expected) => {
    expect(selectSpanningPoints(sparsePoints, range)[0].date).toBe(expected);
  });
});
