import { countDaysBetween, type CalendarDate } from '../../domain/calendarDate';
import { samplePoints, type ChartPoint } from '../../domain/chartSampling';
import { listDateTicks, type DateTick } from '../../domain/dateAxis';
import { getValueOffset, type ValueAxis } from '../../domain/valueAxis';

export interface PlotPoint extends ChartPoint {
  x: number;
  y: number;
}

export interface PlotLayout {
  width: number;
  points: PlotPoint[];
  dotRadius: number;
  dateTicks: (DateTick & { x: number })[];
}

export const PLOT_HEIGHT = 150;

/** Room for the first and the last marker. */
export const PLOT_INSET = 7;

export const MAX_DOT_RADIUS = 4;

/** Below this gap between dots, their area shrinks in proportion to it. */
const FULL_SIZE_DOT_GAP = 28;

/** Keeps neighbouring dots from merging into a solid line. */
const MAX_DOT_RADIUS_PER_GAP = 0.36;

const MIN_POINT_SPACING = 2;

function getDotRadius(points: PlotPoint[]): number {
  const dots = points.filter(point => point.pointType === 'snapshot');
  const gaps = dots
    .slice(1)
    .map((dot, index) => dot.x - dots[index].x)
    .sort((first, second) => first - second);
  const medianGap = gaps[Math.floor(gaps.length / 2)] ?? Infinity;
  return Math.min(
    MAX_DOT_RADIUS,
    MAX_DOT_RADIUS * Math.sqrt(medianGap / FULL_SIZE_DOT_GAP),
    medianGap * MAX_DOT_RADIUS_PER_GAP,
  );
}

/** The first and the last day have a sample each, and the days between them share the rest evenly. */
function getSamplePosition(
  dayIndex: number,
  dayCount: number,
  sampleCount: number,
): number {
  if (dayIndex === 0) {
    return 0;
  }
  if (dayIndex === dayCount - 1) {
    return sampleCount - 1;
  }
  return 0.5 + ((dayIndex - 0.5) * (sampleCount - 2)) / (dayCount - 2);
}

/** Positions `dailyPoints`, of which there is at least one, in a plot of `width` by `PLOT_HEIGHT`. */
export function buildTrajectoryLayout(
  dailyPoints: ChartPoint[],
  axis: ValueAxis,
  width: number,
  pinnedDate?: CalendarDate,
): PlotLayout {
  const lineWidth = width - 2 * PLOT_INSET;
  const samples = samplePoints(
    dailyPoints,
    Math.floor(width / MIN_POINT_SPACING),
    pinnedDate,
  );
  const firstX = samples.length === 1 ? width / 2 : PLOT_INSET;
  const pointSpacing = lineWidth / Math.max(samples.length - 1, 1);
  const points = samples.map((sample, index) => ({
    ...sample,
    x: firstX + index * pointSpacing,
    y: getValueOffset(axis, sample.netWorthMinor, PLOT_HEIGHT),
  }));
  const startDate = points[0].date;
  const endDate = points[points.length - 1].date;
  const dateTicks = listDateTicks({ startDate, endDate }, width).map(tick => {
    const position = getSamplePosition(
      countDaysBetween(startDate, tick.date),
      dailyPoints.length,
      samples.length,
    );
    return { ...tick, x: firstX + position * pointSpacing };
  });
  return { width, points, dotRadius: getDotRadius(points), dateTicks };
}

/** Positions each of `snapshotPoints`, of which there is at least one, in proportion to its date. */
export function buildSnapshotLayout(
  snapshotPoints: ChartPoint[],
  axis: ValueAxis,
  width: number,
): PlotLayout {
  const startDate = snapshotPoints[0].date;
  const endDate = snapshotPoints[snapshotPoints.length - 1].date;
  const dayCount = countDaysBetween(startDate, endDate);

  function getDateOffset(date: CalendarDate): number {
    const fraction =
      dayCount === 0 ? 0.5 : countDaysBetween(startDate, date) / dayCount;
    return PLOT_INSET + fraction * (width - 2 * PLOT_INSET);
  }

  const points = snapshotPoints.map(point => ({
    ...point,
    x: getDateOffset(point.date),
    y: getValueOffset(axis, point.netWorthMinor, PLOT_HEIGHT),
  }));
  const dateTicks = listDateTicks({ startDate, endDate }, width).map(tick => ({
    ...tick,
    x: getDateOffset(tick.date),
  }));
  return { width, points, dotRadius: getDotRadius(points), dateTicks };
}

/** The point nearest to `x`. A snapshot counts as `snapshotBias` points nearer than it is. */
export function findNearestPoint(
  points: PlotPoint[],
  x: number,
  snapshotBias: number = 0,
): PlotPoint {
  function getDistance(point: PlotPoint): number {
    const bias = point.pointType === 'snapshot' ? snapshotBias : 0;
    return Math.abs(point.x - x) - bias;
  }
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
