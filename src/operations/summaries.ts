import { selectCategories } from '../database/categoryRepository';
import { selectDisplayCurrency } from '../database/ledgerRepository';
import {
  selectSummaries,
  selectTopTransactions,
  upsertSummaries,
} from '../database/summaryRepository';
import { selectCategoryCashFlows } from '../database/transactionTotalsRepository';
import { getEarlierDate, type DateRange } from '../domain/calendarDate';
import { buildPeriodTotals, type CashFlowTotals } from '../domain/cashFlow';
import { getComparisonPeriod, shiftPeriod } from '../domain/period';
import {
  isSummaryOfPeriod,
  listLatestSummaries,
  type Summary,
} from '../domain/summary';
import { requireAiAccess } from './aiAccess';
import {
  getCurrentDate,
  getCurrentTimestamp,
  type OperationContext,
} from './context';
import { createId } from './createId';
import {
  buildSummaryRequest,
  hashSummaryInput,
  type SummaryInput,
} from './summaryRequest';

export type SummaryQuery = Pick<
  SummaryInput,
  'period' | 'language' | 'numberFormat'
>;

export interface PeriodInsights {
  totals: CashFlowTotals;
  /** False when no transaction of the period has a converted amount. */
  canSummarize: boolean;
  /** The summary of the current input, or else the period's newest. */
  summary: Summary | null;
  isOutdated: boolean;
  /** Covers every transaction that the totals or their comparison leave out. */
  exclusionRange: DateRange;
  /** The newest summary of every other period. */
  otherSummaries: Summary[];
}

function loadSummaryInput(
  context: OperationContext,
  query: SummaryQuery,
): Promise<SummaryInput> {
  const { period } = query;
  const today = getCurrentDate(context);
  const range = { ...period, endDate: getEarlierDate(period.endDate, today) };
  const previousRange = getComparisonPeriod(period, today);
  return context.database.read(async connection => ({
    ...query,
    today,
    displayCurrency: await selectDisplayCurrency(connection),
    categories: await selectCategories(connection),
    totals: buildPeriodTotals(await selectCategoryCashFlows(connection, range)),
    previousTotals: buildPeriodTotals(
      await selectCategoryCashFlows(connection, previousRange),
    ),
    topTransactions: await selectTopTransactions(connection, range),
  }));
}

/** Needs neither Premium nor consent, so stored summaries stay readable. */
export async function getPeriodInsights(
  context: OperationContext,
  query: SummaryQuery,
): Promise<PeriodInsights> {
  const { period } = query;
  // Both reads are queued at once, so no write can commit between them.
  const [input, summaries] = await Promise.all([
    loadSummaryInput(context, query),
    context.database.read(selectSummaries),
  ]);
  const inputHash = hashSummaryInput(input);
  const summary =
    summaries.find(stored => stored.inputHash === inputHash) ??
    summaries.find(stored => isSummaryOfPeriod(stored, period)) ??
    null;
  const { startDate } =
    input.previousTotals.excludedCount > 0 ? shiftPeriod(period, -1) : period;
  return {
    totals: input.totals,
    canSummarize: input.topTransactions.length > 0,
    summary,
    isOutdated: summary !== null && summary.inputHash !== inputHash,
    exclusionRange: { startDate, endDate: period.endDate },
    otherSummaries: listLatestSummaries(
      summaries.filter(stored => !isSummaryOfPeriod(stored, period)),
    ),
  };
}

/** Makes no request for a period without figures, which gives `null`, or for an input that has a stored summary. */
export async function generateSummary(
  context: OperationContext,
  query: SummaryQuery,
): Promise<Summary | null> {
  await requireAiAccess(context);
  const input = await loadSummaryInput(context, query);
  if (input.topTransactions.length === 0) {
    return null;
  }
  const inputHash = hashSummaryInput(input);
  const summaries = await context.database.read(selectSummaries);
  const existing = summaries.find(stored => stored.inputHash === inputHash);
  if (existing) {
    return existing;
  }
  const { text } = await context.services.api.generateSummary(
    buildSummaryRequest(input),
  );
  const summary = {
    id: createId(),
    periodType: query.period.periodType,
    periodStart: query.period.startDate,
    periodEnd: query.period.endDate,
    language: query.language,
    text,
    inputHash,
    createdAt: getCurrentTimestamp(context),
  };
  await context.database.write(connection =>
    upsertSummaries(connection, [summary]),
  );
  return summary;
}
