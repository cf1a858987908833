import fc from 'fast-check';
import {
  addDays,
  countDaysBetween,
  getToday,
  isCalendarDate,
  listDates,
} from './calendarDate';

test.each([
  ['Asia/Tokyo', '2027-04-01'],
  ['America/Denver', '2027-03-31'],
])('15:20 UTC on 31 March in %s is %s', (timeZone, expected) => {
  expect(getToday(new Date('2027-03-31T15:20:00Z'), timeZone)).toBe(expected);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-3-5', false],
  ['0027-03-05', false],
  ['', false],
])('isCalendarDate(%j) is %s', (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});

test('lists the days across a leap day', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), dayCount => {
      expect(
        countDaysBetween('2027-03-28', addDays('2027-03-28', dayCount)),
      ).toBe(dayCount);
    }),
  );
});
