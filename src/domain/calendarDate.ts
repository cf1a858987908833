import { addDays as addLocalDays } from 'date-fns/addDays';
import { addMonths as addLocalMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { formatInTimeZone } from 'date-fns-tz';
import { z } from 'zod';

/** A day in `YYYY-MM-DD` form. It has no time zone, and string order is date order. */
export type CalendarDate = string;

/** Both dates are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export const MIN_DATE: CalendarDate = '1900-01-01';
export const MAX_DATE: CalendarDate = '2999-12-31';

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** Noon of `date` in the runtime's time zone: daylight saving time skips midnight in some zones. */
export function toLocalDate(date: CalendarDate): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function fromLocalDate(localDate: Date): CalendarDate {
  const year = padNumber(localDate.getFullYear(), 4);
  const month = padNumber(localDate.getMonth() + 1, 2);
  return `${year}-${month}-${padNumber(localDate.getDate(), 2)}`;
}

export const calendarDateSchema = z.iso
  .date()
  .refine(date => date >= MIN_DATE && date <= MAX_DATE);

export function isCalendarDate(text: string): boolean {
  return calendarDateSchema.safeParse(text).success;
}

export function getToday(now: Date, timeZone: string): CalendarDate {
  return formatInTimeZone(now, timeZone, 'yyyy-MM-dd');
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromLocalDate(addLocalDays(toLocalDate(date), dayCount));
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonths(
  date: CalendarDate,
  monthCount: number,
): CalendarDate {
  return fromLocalDate(addLocalMonths(toLocalDate(date), monthCount));
}

/** 0 for the same day, and negative when `endDate` is the earlier one. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 8)}01`;
}

export function getEarlierDate(
  first: CalendarDate,
  second: CalendarDate,
): CalendarDate {
  return first < second ? first : second;
}

export function getLaterDate(
  first: CalendarDate,
  second: CalendarDate,
): CalendarDate {
  return first > second ? first : second;
}

export function isDateInRange(date: CalendarDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

/** Every day from `startDate` through `endDate`. It steps by month, since a `Date` per day is slow on Hermes. */
export function listDates(
  startDate: CalendarDate,
  endDate: CalendarDate,
): CalendarDate[] {
  const dates: CalendarDate[] = [];
  for (
    let monthStart = getMonthStart(startDate);
    monthStart <= endDate;
    monthStart = addMonths(monthStart, 1)
  ) {
    const monthPrefix = monthStart.slice(0, 8);
    const dayCount = getDaysInMonth(toLocalDate(monthStart));
    for (let day = 1; day <= dayCount; day += 1) {
      const date = monthPrefix + padNumber(day, 2);
      if (date >= startDate && date <= endDate) {
        dates.push(date);
      }
    }
  }
  return dates;
}
