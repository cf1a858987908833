import {
  getYear,
  listDates,
  type CalendarDate,
  type DateRange,
} from './calendarDate';

export interface DateTick {
  date: CalendarDate;
  /** What the label names. */
  unit: 'day' | 'month' | 'year';
}

/** The width that one label needs, in points. */
export const DATE_LABEL_WIDTHS = { day: 46, month: 32, year: 40 };

const DAY_STEPS = [1, 2, 3, 7, 10, 14];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 36, 60, 120, 240];
const MAX_MONTH_STEP = 600;
const DAYS_PER_MONTH = 30;

function getMonthIndex(date: CalendarDate): number {
  return getYear(date) * 12 + Number(date.slice(5, 7)) - 1;
}

/**
 * The densest regular ticks whose labels fit in `width`. Days count back from `endDate`, so that it has a label.
 * Months fall on their first day, and January names its year.
 */
export function listDateTicks(
  { startDate, endDate }: DateRange,
  width: number,
): DateTick[] {
  const dates = listDates(startDate, endDate);
  const dayWidth = width / dates.length;

  const dayStep = DAY_STEPS.find(
    step => step * dayWidth >= DATE_LABEL_WIDTHS.day,
  );
  if (dayStep) {
    return dates
      .filter((_, index) => (dates.length - 1 - index) % dayStep === 0)
      .map(date => ({ date, unit: 'day' }));
  }

  const monthStep =
    MONTH_STEPS.find(
      step =>
        step * DAYS_PER_MONTH * dayWidth >=
        DATE_LABEL_WIDTHS[step === 1 ? 'month' : 'year'],
    ) ?? MAX_MONTH_STEP;
  return dates
    .filter(
      date => date.endsWith('-01') && getMonthIndex(date) % monthStep === 0,
    )
    .map(date => ({ date, unit: date.endsWith('-01-01') ? 'year' : 'month' }));
}
