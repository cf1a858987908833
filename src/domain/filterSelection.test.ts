import {
  EMPTY_SELECTION,
  isFilterActive,
  isWholePeriod,
  resolveDateRange,
  toTransactionFilter,
} from './filterSelection';

test.each([
  ['thisWeek', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-01', '2027-01-31'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-12-31'],
  ['lastYear', '2026-01-01', '2026-12-31'],
])(
  'on Sunday 2027-01-03, %s runs from %s to %s',
  (preset, startDate, endDate) => {
    expect(resolveDateRange(preset, '2027-01-03')).toEqual({
      startDate,
      endDate,
    });
  },
);

test.each([
  [{}, false],
  [{ searchText: '  ' }, false],
  [{ searchText: 'rent' }, true],
  [{ type: 'income' }, true],
  [{ categoryIds: ['expense-travel'] }, true],
  [{ dates: 'thisWeek' }, true],
])('isFilterActive for the selection %j is %s', (changes, expected) => {
  expect(
    isFilterActive(
      toTransactionFilter({ ...EMPTY_SELECTION, ...changes }, '2027-01-03'),
    ),
  ).toBe(expected);
});

test.each([
  ['2027-02-01', '2027-02-28', true],
  ['2028-02-01', '2028-02-28', false],
  ['2027-02-02', '2027-02-28', false],
])(
  'isWholePeriod for %s to %s as a month is %s',
  (startDate, endDate, expected) => {
    expect(isWholePeriod({ startDate, endDate }, 'month')).toBe(expected);
  },
);
