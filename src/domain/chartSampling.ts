import type { CalendarDate } from './calendarDate';
import type { TrajectoryPoint } from './netWorth';

export interface ChartPoint extends TrajectoryPoint {
  /** Whether the point is, or is estimated from, a snapshot that leaves out a line. */
  isIncomplete: boolean;
}

/** Enough for one month to show every day. */
const MIN_SAMPLE_COUNT = 32;

export function markIncompletePoints(
  points: TrajectoryPoint[],
  incompleteDates: readonly CalendarDate[] = [],
): ChartPoint[] {
  let isIncomplete = false;
  return points.map(point => {
    if (point.pointType === 'snapshot') {
      isIncomplete = incompleteDates.includes(point.date);
    }
    return { ...point, isIncomplete };
  });
}

function getIntervalIndex(
  dayIndex: number,
  dayCount: number,
  intervalCount: number,
): number {
  return Math.floor((dayIndex * intervalCount) / dayCount);
}

/** The smallest interval count that separates as many of `dayIndexes` as `maxCount` allows. */
function findIntervalCount(
  dayIndexes: number[],
  dayCount: number,
  maxCount: number,
): number {
  let best = { intervalCount: MIN_SAMPLE_COUNT - 2, separatedCount: 0 };
  for (
    let intervalCount = best.intervalCount;
    intervalCount <= maxCount && best.separatedCount < dayIndexes.length;
    intervalCount += 1
  ) {
    const separatedCount = new Set(
      dayIndexes.map(index => getIntervalIndex(index, dayCount, intervalCount)),
    ).size;
    if (separatedCount > best.separatedCount) {
      best = { intervalCount, separatedCount };
    }
  }
  return best.intervalCount;
}

/**
 * Reduces daily `points` to the first, the last, and one for each equal interval between them.
 * An interval is represented by `pinnedDate`, or else by its last snapshot, or else by its last day.
 */
export function samplePoints<Point extends TrajectoryPoint>(
  points: Point[],
  maxSampleCount: number,
  pinnedDate?: CalendarDate,
): Point[] {
  if (points.length <= MIN_SAMPLE_COUNT) {
    return points;
  }

  function getPriority({ date, pointType }: Point): number {
    if (date === pinnedDate) {
      return 2;
    }
    return pointType === 'snapshot' ? 1 : 0;
  }

  const days = points.slice(1, -1);
  const intervalCount = findIntervalCount(
    days.flatMap((point, index) => (getPriority(point) > 0 ? index : [])),
    days.length,
    maxSampleCount - 2,
  );
  const samples: Point[] = [];
  days.forEach((point, dayIndex) => {
    const index = getIntervalIndex(dayIndex, days.length, intervalCount);
    if (!samples[index] || getPriority(point) >= getPriority(samples[index])) {
      samples[index] = point;
    }
  });
  return [points[0], ...samples, points[points.length - 1]];
}
