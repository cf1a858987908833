import { parseDateText } from './dateText';

const DAY_FIRST = { dateOrder: 'DMY', monthDay: 'first' };

test.each([
  '2024-03-05',
  '2024/3/5',
  '2024.03.05',
  '20240305',
  '2024-03-05 00:00:00',
  '2024-03-05T23:30:00.000-05:00',
  '05/03/2024',
  '5.3.2024',
  '5. 3. 2024',
  '05.03.24',
  '5/3/2024 12:00:00 AM',
  '5 Mar 2024',
  '05-Mar-24',
  'March 5th, 2024',
  'Tuesday, March 5, 2024',
  '2024 Mar 5',
  '5. März 2024',
  '05. Mrz 24',
  'martes, 5 de marzo de 2024',
  '5 mars 2024',
])('%j is 5 March 2024', text => {
  expect(parseDateText(text, DAY_FIRST)).toBe('2024-03-05');
});

test.each([
  '',
  '2023-02-29',
  '31/04/2024',
  '45356',
  '2024',
  '2024.03',
  '05/03',
  '15-Mar',
  'Total Mar 2024',
  '5 jui 2024',
  '5/3/202',
])('%j is not a date', text => {
  expect(parseDateText(text, DAY_FIRST)).toBeNull();
});

test.each([
  ['DMY', '2003-02-01'],
  ['MDY', '2003-01-02'],
  ['YMD', '2001-02-03'],
])('01/02/03 in the order %s is %s', (dateOrder, expected) => {
  expect(parseDateText('01/02/03', { ...DAY_FIRST, dateOrder })).toBe(expected);
});

test.each(['Feb 2024', 'Feb-24', 'févr. 2024', '2024-02', '02/2024'])(
  'the month %j can stand for its last day',
  text => {
    expect(parseDateText(text, { ...DAY_FIRST, monthDay: 'last' })).toBe(
      '2024-02-29',
    );
  },
);

test('the weekday "mar." is not read as March', () => {
  expect(parseDateText('mar. 2 janv. 2024', DAY_FIRST)).toBe('2024-01-02');
});
