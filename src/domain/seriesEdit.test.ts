import { classifySeriesEdit, hasSeriesEnded } from './seriesEdit';

const SAVED = {
  date: '2027-03-10',
  recurrence: 'monthly',
  recurrenceEnd: '2027-06-30',
};

test.each([
  [{}, 'details'],
  [{ date: '2027-03-12' }, 'details'],
  [{ date: '2027-07-01' }, 'movedPastEnd'],
  [{ recurrence: 'weekly' }, 'recurrenceChanged'],
  [{ recurrence: 'none', recurrenceEnd: null }, 'recurrenceRemoved'],
  [{ recurrenceEnd: '2027-04-30' }, 'shortened'],
  [{ recurrenceEnd: '2027-12-31' }, 'extended'],
  [{ recurrenceEnd: null }, 'extended'],
])('the change %j is classified as %s', (changes, expectedKind) => {
  expect(classifySeriesEdit(SAVED, { ...SAVED, ...changes })).toBe(
    expectedKind,
  );
});

test('a first end date shortens the series', () => {
  expect(classifySeriesEdit({ ...SAVED, recurrenceEnd: null }, SAVED)).toBe(
    'shortened',
  );
});

test.each([
  ['2027-03-10', null, false],
  ['2027-03-10', '2027-03-21', false],
  ['2027-03-10', '2027-03-20', true],
  ['2027-04-01', '2027-04-01', true],
])(
  'on 2027-03-20, hasSeriesEnded for an occurrence on %s with end date %s is %s',
  (date, recurrenceEnd, expected) => {
    expect(hasSeriesEnded({ date, recurrenceEnd }, '2027-03-20')).toBe(
      expected,
    );
  },
);
