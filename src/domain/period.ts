import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import {
  addDays,
  addMonths,
  countDaysBetween,
  fromLocalDate,
  getEarlierDate,
  getMonthStart,
  isDateInRange,
  toLocalDate,
  type CalendarDate,
  type DateRange,
} from './calendarDate';

export const PERIOD_TYPES = [
  'day',
  'week',
  'month',
  'quarter',
  'half',
  'year',
] as const;

export type PeriodType = (typeof PERIOD_TYPES)[number];

export interface Period extends DateRange {
  periodType: PeriodType;
}

const MONTH_COUNTS = { month: 1, quarter: 3, half: 6, year: 12 };

function getPeriodStart(
  periodType: PeriodType,
  date: CalendarDate,
): CalendarDate {
  switch (periodType) {
    case 'day':
      return date;
    case 'week':
      return fromLocalDate(startOfISOWeek(toLocalDate(date)));
    default: {
      const monthOffset =
        toLocalDate(date).getMonth() % MONTH_COUNTS[periodType];
      return addMonths(getMonthStart(date), -monthOffset);
    }
  }
}

export function addPeriods(
  date: CalendarDate,
  periodType: PeriodType,
  periodCount: number,
): CalendarDate {
  switch (periodType) {
    case 'day':
      return addDays(date, periodCount);
    case 'week':
      return addDays(date, periodCount * 7);
    default:
      return addMonths(date, periodCount * MONTH_COUNTS[periodType]);
  }
}

/** The calendar period that contains `anchorDate`. Weeks start on Monday. */
export function getPeriod(
  periodType: PeriodType,
  anchorDate: CalendarDate,
): Period {
  const startDate = getPeriodStart(periodType, anchorDate);
  const endDate = addDays(addPeriods(startDate, periodType, 1), -1);
  return { periodType, startDate, endDate };
}

export function shiftPeriod(
  { periodType, startDate }: Period,
  periodCount: number,
): Period {
  return getPeriod(periodType, addPeriods(startDate, periodType, periodCount));
}

/** `periodCount` consecutive periods, oldest first, that end with `lastPeriod`. */
export function listPeriods(lastPeriod: Period, periodCount: number): Period[] {
  return Array.from({ length: periodCount }, (_, index) =>
    shiftPeriod(lastPeriod, index + 1 - periodCount),
  );
}

export function isPeriodInProgress(
  period: Period,
  today: CalendarDate,
): boolean {
  return isDateInRange(today, period);
}

/** The previous period; for a `period` in progress, only as many of its days as have elapsed. */
export function getComparisonPeriod(
  period: Period,
  today: CalendarDate,
): Period {
  const previousPeriod = shiftPeriod(period, -1);
  if (!isPeriodInProgress(period, today)) {
    return previousPeriod;
  }
  const matchingDate = addDays(
    previousPeriod.startDate,
    countDaysBetween(period.startDate, today),
  );
  return {
    ...previousPeriod,
    endDate: getEarlierDate(matchingDate, previousPeriod.endDate),
  };
}
