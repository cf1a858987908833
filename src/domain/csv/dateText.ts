import type { Day, Month } from 'date-fns';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import {
  addDays,
  addMonths,
  isCalendarDate,
  type CalendarDate,
} from '../calendarDate';
import type { DateFormat } from '../settings';
import { normalizeWords } from './vocabulary';

export interface DateConventions {
  /** Decides only numeric dates that do not start with a four-digit year. */
  dateOrder: DateFormat;
  /** The day meant by a date such as `Jan 2024`. */
  monthDay: 'first' | 'last';
}

/** Digits as written. */
interface DateParts {
  year: string;
  month: string;
  day?: string;
}

const LOCALES = [enUS, de, es, fr];
const MONTH_NAMES = Array.from({ length: 12 }, (_, index) =>
  LOCALES.map(({ localize }) => normalizeWords(localize.month(index as Month))),
);
const WEEKDAY_NAMES = Array.from({ length: 7 }, (_, index) =>
  LOCALES.map(({ localize }) => normalizeWords(localize.day(index as Day))),
).flat();
const FILLER_WORD = /^(st|nd|rd|th|er|of|de|del)$/;
const TIME_SUFFIX =
  /[T,\s]+\d\d?:\d\d(:\d\d(\.\d+)?)?\s*([ap]m)?\s*(Z|UTC|[+-]\d\d(:?\d\d)?)?$/i;

/** As in POSIX, two-digit years up to 68 are in this century. */
const LAST_SHORT_YEAR = 68;

/** From 1; `null` unless `word` is the name or abbreviation of exactly one month. */
function findMonth(word: string): number | null {
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some(name => name.startsWith(word)) ? [index + 1] : [],
  );
  return word.length >= 3 && months.length === 1 ? months[0] : null;
}

function splitNamedDate(text: string): DateParts | null {
  // Excel abbreviates the German März as Mrz.
  const words =
    normalizeWords(text)
      .replace('mrz', 'marz')
      .match(/[^\d '’]+/g) ?? [];
  const [first, second, ...extraNumbers] = text.match(/\d+/g) ?? [];
  const isPadding = (word: string): boolean =>
    FILLER_WORD.test(word) || WEEKDAY_NAMES.some(name => name.startsWith(word));
  // The last one, because the Spanish and French weekday "mar." also abbreviates March.
  const monthWord = words.filter(findMonth).at(-1);
  if (
    !monthWord ||
    !first ||
    extraNumbers.length > 0 ||
    words.some(word => word !== monthWord && !isPadding(word))
  ) {
    return null;
  }
  const month = String(findMonth(monthWord));
  if (first.length === 4) {
    return { year: first, month, day: second };
  }
  if (second !== undefined) {
    return { year: second, month, day: first };
  }
  // `Jan-24` is Excel's month and year, whereas `24-Jan` lacks its year.
  return text.endsWith(first) ? { year: first, month } : null;
}

function splitNumericDate(
  text: string,
  dateOrder: DateFormat,
): DateParts | null {
  const numbers = /^\d{8}$/.test(text)
    ? [text.slice(0, 4), text.slice(4, 6), text.slice(6)]
    : text.split(/[-/.] ?/);
  const [first, second, third] = numbers;
  const isDecimal = /^\d{4}\.\d+$/.test(text);
  if (isDecimal || numbers.length < 2 || numbers.length > 3) {
    return null;
  }
  if (first.length === 4) {
    return { year: first, month: second, day: third };
  }
  if (third === undefined) {
    return second.length === 4 ? { year: second, month: first } : null;
  }
  switch (dateOrder) {
    case 'DMY':
      return { year: third, month: second, day: first };
    case 'MDY':
      return { year: third, month: first, day: second };
    case 'YMD':
      return { year: first, month: second, day: third };
  }
}

function expandYear(year: string): string {
  if (year.length !== 2) {
    return year;
  }
  return (Number(year) <= LAST_SHORT_YEAR ? '20' : '19') + year;
}

/** Reads a date as spreadsheets write it, ignoring a time of day; `null` when it is not a real date. */
export function parseDateText(
  text: string,
  { dateOrder, monthDay }: DateConventions,
): CalendarDate | null {
  const dateText = text.replace(TIME_SUFFIX, '');
  const parts = /[a-z]/i.test(dateText)
    ? splitNamedDate(dateText)
    : splitNumericDate(dateText, dateOrder);
  if (!parts) {
    return null;
  }
  const { year, month, day = '1' } = parts;
  const date = `${expandYear(year)}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (!isCalendarDate(date)) {
    return null;
  }
  return parts.day === undefined && monthDay === 'last'
    ? addDays(addMonths(date, 1), -1)
    : date;
}

export function isDateText(text: string): boolean {
  return (['DMY', 'MDY'] as const).some(dateOrder =>
    parseDateText(text, { dateOrder, monthDay: 'first' }),
  );
}
