import { getComparisonPeriod, getPeriod, shiftPeriod } from './period';

test.each([
  ['day', '2027-08-01', '2027-08-01'],
  ['week', '2027-07-26', '2027-08-01'],
  ['month', '2027-08-01', '2027-08-31'],
  ['quarter', '2027-07-01', '2027-09-30'],
  ['half', '2027-07-01', '2027-12-31'],
  ['year', '2027-01-01', '2027-12-31'],
])(
  'the %s of Sunday 1 August 2027 runs from %s to %s',
  (periodType, startDate, endDate) => {
    expect(getPeriod(periodType, '2027-08-01')).toEqual({
      periodType,
      startDate,
      endDate,
    });
  },
);

test('shifts a quarter into the previous year', () => {
  expect(shiftPeriod(getPeriod('quarter', '2027-03-31'), -1)).toMatchObject({
    startDate: '2026-10-01',
    endDate: '2026-12-31',
  });
});

test.each([
  ['2027-03-10', '2027-02-10'],
  ['2027-03-30', '2027-02-28'],
  ['2027-04-02', '2027-02-28'],
])('on %s, March is compared with February through %s', (today, endDate) => {
  expect(
    getComparisonPeriod(getPeriod('month', '2027-03-01'), today),
  ).toMatchObject({ startDate: '2027-02-01', endDate });
});
