import { listDateTicks } from './dateAxis';

function listTicks(startDate, endDate, width = 270) {
  return listDateTicks({ startDate, endDate }, width).map(
    ({ date, unit }) => `${unit} ${date}`,
  );
}

test('a single day has one tick', () => {
  expect(listTicks('2026-12-25', '2026-12-25')).toEqual(['day 2026-12-25']);
});

test('a month has weekly ticks that end on the last day', () => {
  expect(listTicks('2026-11-25', '2026-12-25')).toEqual([
    'day 2026-11-27',
    'day 2026-12-04',
    'day 2026-12-11',
    'day 2026-12-18',
    'day 2026-12-25',
  ]);
});

test('January names its year among the months', () => {
  expect(listTicks('2026-10-15', '2027-02-15')).toEqual([
    'month 2026-11-01',
    'month 2026-12-01',
    'year 2027-01-01',
    'month 2027-02-01',
  ]);
});

test('a narrow chart skips every second month', () => {
  expect(listTicks('2026-06-25', '2026-12-25', 180)).toEqual([
    'month 2026-07-01',
    'month 2026-09-01',
    'month 2026-11-01',
  ]);
});

test('ten years have a tick every second year', () => {
  expect(listTicks('2016-12-01', '2026-12-25')).toEqual([
    'year 2018-01-01',
    'year 2020-01-01',
    'year 2022-01-01',
    'year 2024-01-01',
    'year 2026-01-01',
  ]);
});
