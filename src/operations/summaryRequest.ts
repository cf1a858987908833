import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { formatAmount, formatPercent } from '../domain/amountFormat';
import type { CalendarDate } from '../domain/calendarDate';
import type { CategoryTotal, PeriodTotals } from '../domain/cashFlow';
import type { Category } from '../domain/category';
import { requireRecord } from '../domain/ledgerError';
import { getChangeRatio } from '../domain/money';
import {
  getComparisonPeriod,
  isPeriodInProgress,
  type Period,
} from '../domain/period';
import type { Settings } from '../domain/settings';
import {
  getSavingsRate,
  truncateNote,
  type TopTransaction,
} from '../domain/summary';
import { getCategoryName } from '../i18n/names';
import type { ApiSchemas } from '../services/api/apiClient';

export interface SummaryInput extends Pick<
  Settings,
  'language' | 'numberFormat' | 'displayCurrency'
> {
  period: Period;
  today: CalendarDate;
  totals: PeriodTotals;
  /** The totals of `getComparisonPeriod`. */
  previousTotals: PeriodTotals;
  topTransactions: TopTransaction[];
  categories: Category[];
}

function formatFigure(input: SummaryInput, amountMinor: number): string {
  return formatAmount(amountMinor, input.displayCurrency, input.numberFormat);
}

function findCategoryName(input: SummaryInput, categoryId: string): string {
  const category = input.categories.find(({ id }) => id === categoryId);
  return getCategoryName(requireRecord(category, categoryId), input.language);
}

function getDirection(differenceMinor: number): ApiSchemas['ChangeDirection'] {
  if (differenceMinor === 0) {
    return 'unchanged';
  }
  return differenceMinor > 0 ? 'increase' : 'decrease';
}

function buildTotal(
  input: SummaryInput,
  totalMinor: number,
  previousMinor: number,
): ApiSchemas['PeriodTotal'] {
  const total = formatFigure(input, totalMinor);
  if (input.previousTotals.transactionCount === 0) {
    return { total };
  }
  const differenceMinor = totalMinor - previousMinor;
  const changeRatio = getChangeRatio(previousMinor, totalMinor);
  return {
    total,
    comparison: {
      previousTotal: formatFigure(input, previousMinor),
      direction: getDirection(differenceMinor),
      difference: formatFigure(input, Math.abs(differenceMinor)),
      percentChange:
        changeRatio === null
          ? undefined
          : formatPercent(Math.abs(changeRatio), input.numberFormat),
    },
  };
}

function buildCategoryTotals(
  input: SummaryInput,
  categories: CategoryTotal[],
  previousCategories: CategoryTotal[],
): ApiSchemas['CategoryTotal'][] {
  return categories
    .filter(category => category.excludedCount < category.transactionCount)
    .map(({ categoryId, totalMinor, share }) => {
      const previous = previousCategories.find(
        category => category.categoryId === categoryId,
      );
      return {
        name: findCategoryName(input, categoryId),
        share: formatPercent(share, input.numberFormat),
        ...buildTotal(input, totalMinor, previous?.totalMinor ?? 0),
      };
    });
}

/** Every figure is computed and formatted here, so that the model only words it. */
export function buildSummaryRequest(
  input: SummaryInput,
): ApiSchemas['SummaryRequest'] {
  const { period, today, totals, previousTotals: previous } = input;
  const previousPeriod = getComparisonPeriod(period, today);
  const savingsRate = getSavingsRate(totals);
  return {
    periodType: period.periodType,
    start: period.startDate,
    end: period.endDate,
    language: input.language,
    aggregates: {
      isInProgress: isPeriodInProgress(period, today),
      previousPeriod:
        previous.transactionCount === 0
          ? undefined
          : { start: previousPeriod.startDate, end: previousPeriod.endDate },
      income: buildTotal(input, totals.incomeMinor, previous.incomeMinor),
      expenses: buildTotal(input, totals.expenseMinor, previous.expenseMinor),
      net: buildTotal(input, totals.netMinor, previous.netMinor),
      savingsRate:
        savingsRate === null
          ? undefined
          : formatPercent(savingsRate, input.numberFormat),
      incomeCategories: buildCategoryTotals(
        input,
        totals.incomeCategories,
        previous.incomeCategories,
      ),
      expenseCategories: buildCategoryTotals(
        input,
        totals.expenseCategories,
        previous.expenseCategories,
      ),
      topTransactions: input.topTransactions.map(transaction => ({
        type: transaction.type,
        amount: formatFigure(input, transaction.convertedMinor),
        category: findCategoryName(input, transaction.categoryId),
        date: transaction.date,
        note: truncateNote(transaction.note),
      })),
    },
  };
}

/**
 * Covers the period, the language, the display currency and the figures.
 * It ignores the number format, and the comparison's dates, which advance daily in a period in progress.
 */
export function hashSummaryInput(input: SummaryInput): string {
  const request = buildSummaryRequest({ ...input, numberFormat: '1,234.56' });
  const aggregates = { ...request.aggregates, previousPeriod: undefined };
  const text = JSON.stringify([
    input.displayCurrency,
    { ...request, aggregates },
  ]);
  return bytesToHex(sha256(utf8ToBytes(text)));
}
