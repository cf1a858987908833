import type { CalendarDate, DateRange } from './calendarDate';
import { getPeriod, shiftPeriod, type PeriodType } from './period';
import type { TransactionFilter, TransactionType } from './transaction';

export const DATE_PRESETS = [
  'thisWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'lastYear',
] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** The filters as the user chose them. A preset is kept by name, so that it follows today. */
export interface FilterSelection {
  type?: TransactionType;
  categoryIds: string[];
  dates?: DatePreset | DateRange;
  searchText: string;
}

export const EMPTY_SELECTION: FilterSelection = {
  categoryIds: [],
  searchText: '',
};

const PRESET_PERIODS: Record<
  DatePreset,
  { periodType: PeriodType; offset: number }
> = {
  thisWeek: { periodType: 'week', offset: 0 },
  thisMonth: { periodType: 'month', offset: 0 },
  lastMonth: { periodType: 'month', offset: -1 },
  thisYear: { periodType: 'year', offset: 0 },
  lastYear: { periodType: 'year', offset: -1 },
};

export function resolveDateRange(
  dates: DatePreset | DateRange,
  today: CalendarDate,
): DateRange {
  if (typeof dates !== 'string') {
    return dates;
  }
  const { periodType, offset } = PRESET_PERIODS[dates];
  const { startDate, endDate } = shiftPeriod(
    getPeriod(periodType, today),
    offset,
  );
  return { startDate, endDate };
}

export function isWholePeriod(
  { startDate, endDate }: DateRange,
  periodType: PeriodType,
): boolean {
  const period = getPeriod(periodType, startDate);
  return period.startDate === startDate && period.endDate === endDate;
}

export function toTransactionFilter(
  { type, categoryIds, dates, searchText }: FilterSelection,
  today: CalendarDate,
): TransactionFilter {
  return {
    type,
    categoryIds,
    searchText: searchText.trim(),
    ...(dates && resolveDateRange(dates, today)),
  };
}

export function isFilterActive({
  type,
  categoryIds,
  startDate,
  endDate,
  searchText,
}: TransactionFilter): boolean {
  return Boolean(
    type || categoryIds?.length || startDate || endDate || searchText,
  );
}
