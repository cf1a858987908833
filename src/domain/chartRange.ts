import { MIN_DATE, type CalendarDate } from './calendarDate';
import { addPeriods } from './period';

/** Shortest first. */
export const CHART_RANGES = ['month', 'half', 'year', 'all'] as const;

export type ChartRange = (typeof CHART_RANGES)[number];

function getRangeStart(range: ChartRange, endDate: CalendarDate): CalendarDate {
  return range === 'all' ? MIN_DATE : addPeriods(endDate, range, -1);
}

/** The part of `points` that `range` covers, counted back from the last point. */
export function selectRangePoints<Point extends { date: CalendarDate }>(
  points: Point[],
  range: ChartRange,
): Point[] {
  const startDate = getRangeStart(range, points[points.length - 1].date);
  return points.filter(point => point.date >= startDate);
}

/** Like `selectRangePoints` for `points` with gaps: it starts at the last point on or before the first day of `range`. */
export function selectSpanningPoints<Point extends { date: CalendarDate }>(
  points: Point[],
  range: ChartRange,
): Point[] {
  const startDate = getRangeStart(range, points[points.length - 1].date);
  const firstLaterIndex = points.findIndex(point => point.date > startDate);
  return points.slice(Math.max(firstLaterIndex - 1, 0));
}

/** `range` if it includes `date`, or else the shortest range that does. */
export function extendRange(
  range: ChartRange,
  date: CalendarDate,
  endDate: CalendarDate,
): ChartRange {
  return (
    CHART_RANGES.slice(CHART_RANGES.indexOf(range)).find(
      candidate => getRangeStart(candidate, endDate) <= date,
    ) ?? 'all'
  );
}
