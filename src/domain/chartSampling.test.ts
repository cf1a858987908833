import fc from 'fast-check';
import { addDays, addMonths } from './calendarDate';
import { markIncompletePoints, samplePoints } from './chartSampling';
import { buildTrajectory } from './netWorth';

function buildPoints(snapshotDates, endDate) {
  return buildTrajectory(
    snapshotDates.map(date => ({ date, netWorthMinor: 100 })),
    [],
    endDate,
  );
}

function listMonthStarts(startDate, monthCount) {
  return Array.from({ length: monthCount }, (_, index) =>
    addMonths(startDate, index),
  );
}

function getDates(points) {
  return points.map(point => point.date);
}

function getSnapshotDates(points) {
  return getDates(points.filter(point => point.pointType === 'snapshot'));
}

test('one month keeps every day', () => {
  const points = buildPoints(['2026-12-25'], '2027-01-25');

  expect(samplePoints(points, 130)).toEqual(points);
});

test('a year with few snapshots has 32 points', () => {
  const points = buildPoints(['2026-01-01', '2026-06-15'], '2026-12-31');

  expect(samplePoints(points, 130)).toHaveLength(32);
});

test('an interval without a snapshot shows its last day', () => {
  const points = buildPoints(['2026-01-01'], '2026-04-02');

  expect(getDates(samplePoints(points, 130)).slice(0, 3)).toEqual([
    '2026-01-01',
    '2026-01-04',
    '2026-01-07',
  ]);
});

test('an interval shows its snapshot instead of its last day', () => {
  const points = buildPoints(['2026-01-01', '2026-01-02'], '2026-04-02');

  expect(samplePoints(points, 130)[1].date).toBe('2026-01-02');
});

test('ten years of monthly snapshots each get a point', () => {
  const snapshotDates = listMonthStarts('2016-12-01', 121);

  const samples = samplePoints(buildPoints(snapshotDates, '2026-12-25'), 130);

  expect(getSnapshotDates(samples)).toEqual(snapshotDates);
});

test('the pinned date gets a point even when every interval has a snapshot', () => {
  const points = buildPoints(listMonthStarts('2016-12-01', 121), '2026-12-25');

  expect(getDates(samplePoints(points, 60, '2020-03-10'))).toContain(
    '2020-03-10',
  );
});

describe('for any history', () => {
  const END_DATE = '2026-12-25';
  const histories = fc
    .uniqueArray(fc.nat(1500), { minLength: 1, maxLength: 150, size: 'max' })
    .map(ages =>
      buildPoints(ages.map(age => addDays(END_DATE, -age)).sort(), END_DATE),
    );

  test('the samples start on the first day and end on the last', () => {
    fc.assert(
      fc.property(histories, points => {
        const samples = samplePoints(points, 60);
        expect([samples[0], samples.at(-1)]).toEqual([
          points[0],
          points.at(-1),
        ]);
      }),
    );
  });

  test('the sample dates ascend without repeats', () => {
    fc.assert(
      fc.property(histories, points => {
        const dates = getDates(samplePoints(points, 60));
        expect(dates).toEqual([...new Set(dates)].sort());
      }),
    );
  });

  test('the sample count stays within its limit', () => {
    fc.assert(
      fc.property(histories, points => {
        expect(samplePoints(points, 60).length).toBeLessThanOrEqual(60);
      }),
    );
  });
});

test('estimates are incomplete from an incomplete snapshot until the next snapshot', () => {
  const points = buildPoints(
    ['2026-03-01', '2026-03-02', '2026-03-04'],
    '2026-03-05',
  );

  expect(
    markIncompletePoints(points, ['2026-03-02']).map(
      point => point.isIncomplete,
    ),
  ).toEqual([false, true, true, false, false]);
});
