import { getPeriod } from '../domain/period';
import { createI18n } from './createI18n';
import { createDateFormatter } from './dateFormatter';

function createFormatter(dateFormat, language) {
  return createDateFormatter(
    dateFormat,
    language,
    '2026-12-25',
    createI18n(language, '1,234.56').t,
  );
}

test.each([
  ['YMD', '2026-03-04'],
  ['DMY', '04/03/2026'],
  ['MDY', '03/04/2026'],
])('the date format %s orders a numeric date as %s', (dateFormat, expected) => {
  expect(
    createFormatter(dateFormat, 'fr').formatDate('2026-03-04', 'numeric'),
  ).toBe(expected);
});

test.each([
  ['en', '4 March 2026'],
  ['de', '4. März 2026'],
  ['es', '4 de marzo de 2026'],
  ['fr', '4 mars 2026'],
])('a long date in %s is %s', (language, expected) => {
  expect(
    createFormatter('DMY', language).formatDate('2026-03-04', 'long'),
  ).toBe(expected);
});

test.each([
  ['2026-12-25', 'Today'],
  ['2026-12-24', 'Yesterday'],
  ['2026-12-26', 'Tomorrow'],
  ['2026-12-01', '1 Dec'],
  ['2025-12-01', '1 Dec 2025'],
])('the relative date of %s is %s', (date, expected) => {
  expect(createFormatter('DMY', 'en').formatRelativeDate(date)).toBe(expected);
});

test.each([
  ['day', 'Thu 31 Dec'],
  ['week', '28 Dec 2026 – 3 Jan 2027'],
  ['month', 'December 2026'],
  ['quarter', 'Q4 2026'],
  ['half', 'H2 2026'],
  ['year', '2026'],
])('the title of a %s period is %s', (periodType, expected) => {
  expect(
    createFormatter('DMY', 'en').formatPeriod(
      getPeriod(periodType, '2026-12-31'),
    ),
  ).toBe(expected);
});

test.each([
  ['DMY', 'en', '2 – 25 Dec'],
  ['DMY', 'de', '2. – 25. Dez.'],
  ['MDY', 'en', 'Dec 2 – Dec 25'],
])(
  'a range within one month in format %s and language %s is %s',
  (dateFormat, language, expected) => {
    expect(
      createFormatter(dateFormat, language).formatDateRange({
        startDate: '2026-12-02',
        endDate: '2026-12-25',
      }),
    ).toBe(expected);
  },
);
