import { format } from 'date-fns/format';
import { isSameMonth } from 'date-fns/isSameMonth';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import type { TFunction } from 'i18next';
import {
  addDays,
  getYear,
  toLocalDate,
  type CalendarDate,
  type DateRange,
} from '../domain/calendarDate';
import type { Language } from '../domain/language';
import type { Period } from '../domain/period';
import type { DateFormat } from '../domain/settings';

interface DatePatterns {
  /** `25/12/2026` */
  numeric: string;
  /** `25 Dec`, in any year. */
  dayMonth: string;
  /** `25 Dec 2026` */
  medium: string;
  /** `25 December 2026` */
  long: string;
}

/** These read the same in every date format. */
const FIXED_PATTERNS = {
  day: 'd',
  month: 'LLLL',
  shortMonth: 'LLL',
  monthYear: 'LLLL yyyy',
  shortMonthYear: 'LLL yyyy',
  year: 'yyyy',
};

/** `short` is `25 Dec` and `weekday` is `Fri 25 Dec`; both add the year outside the current one. */
export type DateStyle =
  'short' | 'weekday' | keyof DatePatterns | keyof typeof FIXED_PATTERNS;

export interface DateFormatter {
  formatDate(date: CalendarDate, style?: DateStyle): string;
  /** `Today`, `Yesterday` or `Tomorrow`, and otherwise the date in `style`. */
  formatRelativeDate(date: CalendarDate, style?: DateStyle): string;
  formatDateRange(range: DateRange): string;
  /** A title, such as `December 2026` or `Q4 2026`. */
  formatPeriod(period: Period): string;
  /** An axis label, such as `Dec` or `Q4`. */
  formatShortPeriod(period: Period): string;
}

const LOCALES = { en: enUS, de, es, fr };

function getDatePatterns(
  dateFormat: DateFormat,
  language: Language,
): DatePatterns {
  switch (dateFormat) {
    case 'YMD':
      return {
        numeric: 'yyyy-MM-dd',
        dayMonth: 'MMM d',
        medium: 'yyyy MMM d',
        long: 'yyyy MMMM d',
      };
    case 'MDY':
      return {
        numeric: 'MM/dd/yyyy',
        dayMonth: 'MMM d',
        medium: 'MMM d, yyyy',
        long: 'MMMM d, yyyy',
      };
    case 'DMY':
      if (language === 'de') {
        return {
          numeric: 'dd.MM.yyyy',
          dayMonth: 'd. MMM',
          medium: 'd. MMM yyyy',
          long: 'd. MMMM yyyy',
        };
      }
      return {
        numeric: 'dd/MM/yyyy',
        dayMonth: 'd MMM',
        medium: 'd MMM yyyy',
        long: language === 'es' ? "d 'de' MMMM 'de' yyyy" : 'd MMMM yyyy',
      };
  }
}

/** Spanish and French write month and weekday names in lower case, except at the start of a title. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The last day of the year of `today`, whose day cannot be mistaken for a month. */
export function formatExampleDate(
  today: CalendarDate,
  dateFormat: DateFormat,
  language: Language,
): string {
  return format(
    toLocalDate(`${getYear(today)}-12-31`),
    getDatePatterns(dateFormat, language).numeric,
  );
}

export function createDateFormatter(
  dateFormat: DateFormat,
  language: Language,
  today: CalendarDate,
  t: TFunction,
): DateFormatter {
  const patterns = {
    ...FIXED_PATTERNS,
    ...getDatePatterns(dateFormat, language),
  };
  const relativeNames = new Map<CalendarDate, string>([
    [addDays(today, -1), t('common.dates.yesterday')],
    [today, t('common.dates.today')],
    [addDays(today, 1), t('common.dates.tomorrow')],
  ]);

  function formatDate(date: CalendarDate, style: DateStyle = 'short'): string {
    const short =
      getYear(date) === getYear(today) ? patterns.dayMonth : patterns.medium;
    const pattern = { ...patterns, short, weekday: `EEE ${short}` }[style];
    return format(toLocalDate(date), pattern, { locale: LOCALES[language] });
  }

  function formatDateRange({ startDate, endDate }: DateRange): string {
    if (startDate === endDate) {
      return formatDate(startDate);
    }
    if (
      dateFormat === 'DMY' &&
      isSameMonth(toLocalDate(startDate), toLocalDate(endDate))
    ) {
      const daySuffix = language === 'de' ? '.' : '';
      return `${formatDate(startDate, 'day')}${daySuffix} – ${formatDate(endDate)}`;
    }
    return getYear(startDate) === getYear(endDate)
      ? `${formatDate(startDate, 'dayMonth')} – ${formatDate(endDate)}`
      : `${formatDate(startDate, 'medium')} – ${formatDate(endDate, 'medium')}`;
  }

  function formatShortPeriod({ periodType, startDate }: Period): string {
    const monthIndex = toLocalDate(startDate).getMonth();
    switch (periodType) {
      case 'day':
      case 'week':
        return formatDate(startDate, 'dayMonth');
      case 'month':
        return formatDate(startDate, 'shortMonth');
      case 'quarter':
        return t('common.dates.quarter', { number: monthIndex / 3 + 1 });
      case 'half':
        return t('common.dates.half', { number: monthIndex / 6 + 1 });
      case 'year':
        return formatDate(startDate, 'year');
    }
  }

  function formatPeriod(period: Period): string {
    switch (period.periodType) {
      case 'day':
        return capitalizeText(formatDate(period.startDate, 'weekday'));
      case 'week':
        return formatDateRange(period);
      case 'month':
        return capitalizeText(formatDate(period.startDate, 'monthYear'));
      case 'quarter':
      case 'half':
        return `${formatShortPeriod(period)} ${getYear(period.startDate)}`;
      case 'year':
        return formatShortPeriod(period);
    }
  }

  return {
    formatDate,
    formatRelativeDate: (date, style) =>
      relativeNames.get(date) ?? capitalizeText(formatDate(date, style)),
    formatDateRange,
    formatPeriod,
    formatShortPeriod,
  };
}
