import { addMonths } from '../../domain/calendarDate';
import { buildTrajectory } from '../../domain/netWorth';
import {
  buildSnapshotLayout,
  buildTrajectoryLayout,
  findNearestPoint,
} from './plotLayout';

/** A plot 270 wide, with a snapshot on the first of each of the last `snapshotCount` months. */
function buildLayout(snapshotCount) {
  const snapshots = Array.from({ length: snapshotCount }, (_, index) => ({
    date: addMonths('2026-12-01', index + 1 - snapshotCount),
    netWorthMinor: 50,
  }));
  return buildTrajectoryLayout(
    buildTrajectory(snapshots, [], '2026-12-01'),
    { minMinor: 0, maxMinor: 100 },
    270,
  );
}

test('a single point is centred', () => {
  expect(buildLayout(1).points).toMatchObject([{ x: 135, y: 75 }]);
});

test('the line leaves room for a marker at each end', () => {
  const { points } = buildLayout(6);

  expect([points[0].x, points.at(-1).x]).toEqual([7, 263]);
});

test.each([
  [6, 4],
  [121, 0.8],
])('%i snapshots have dots of radius %d', (snapshotCount, expected) => {
  expect(buildLayout(snapshotCount).dotRadius).toBeCloseTo(expected, 1);
});

describe('buildSnapshotLayout', () => {
  function listOffsets(dates) {
    return buildSnapshotLayout(
      dates.map(date => ({ date, netWorthMinor: 50, pointType: 'snapshot' })),
      { minMinor: 0, maxMinor: 100 },
      214,
    ).points.map(point => point.x);
  }

  test('spaces snapshots by the days between them', () => {
    expect(listOffsets(['2026-12-01', '2026-12-06', '2026-12-21'])).toEqual([
      7, 57, 207,
    ]);
  });

  test('centres a single snapshot', () => {
    expect(listOffsets(['2026-12-01'])).toEqual([107]);
  });
});

describe('findNearestPoint', () => {
  const points = [
    { x: 10, pointType: 'snapshot' },
    { x: 18, pointType: 'estimate' },
  ];

  test('selects by distance', () => {
    expect(findNearestPoint(points, 16).x).toBe(18);
  });

  test('prefers a snapshot within the bias', () => {
    expect(findNearestPoint(points, 16, 8).x).toBe(10);
  });
});
