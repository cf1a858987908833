import { listOccurrenceDates } from './recurrence';

test('a monthly series on the 31st falls on the last day of shorter months', () => {
  expect(listOccurrenceDates('2027-01-31', 'monthly', '2027-04-30')).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('a yearly series on a leap day returns to it', () => {
  expect(listOccurrenceDates('2028-02-29', 'yearly', '2032-03-01')).toEqual([
    '2028-02-29',
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test('a series has no dates before it starts', () => {
  expect(listOccurrenceDates('2027-03-21', 'weekly', '2027-03-20')).toEqual([]);
});
