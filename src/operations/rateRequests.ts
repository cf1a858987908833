import Big from 'big.js';
import { upsertRates } from '../database/fxRateRepository';
import { addDays, type CalendarDate } from '../domain/calendarDate';
import { groupBy, removeDuplicates } from '../domain/collections';
import { shouldRequestRate, type RateKey } from '../domain/exchangeRate';
import {
  MAX_HISTORY_DAY_COUNT,
  type ApiClient,
  type ApiSchemas,
} from '../services/api/apiClient';
import { ApiError, type ApiErrorCode } from '../services/api/apiError';
import { getCurrentTimestamp, type OperationContext } from './context';
import { loadRateResolver, reconvertUnresolvedAmounts } from './conversion';

export interface RateUpdate {
  /** Whether any rate arrived. */
  hasChanges: boolean;
  /** Why a request failed; `null` when the server answered them all, even if it lacks some rates. */
  failure: ApiErrorCode | null;
}

interface RateRequest {
  base: string;
  quote: string;
  /** Sorted, and not empty. */
  dates: CalendarDate[];
}

/** Compares strings, since a `Date` for each of thousands of `sortedDates` is slow. */
function splitIntoHistoryRanges(sortedDates: CalendarDate[]): CalendarDate[][] {
  const endDate = addDays(sortedDates[0], MAX_HISTORY_DAY_COUNT - 1);
  const splitIndex = sortedDates.findIndex(date => date > endDate);
  return splitIndex === -1
    ? [sortedDates]
    : [
        sortedDates.slice(0, splitIndex),
        ...splitIntoHistoryRanges(sortedDates.slice(splitIndex)),
      ];
}

/** One request per currency, unless its dates span more than the server accepts. */
function planRequests(quote: string, keys: RateKey[]): RateRequest[] {
  return [...groupBy(keys, key => key.currency)].flatMap(
    ([base, currencyKeys]) => {
      const allDates = removeDuplicates(
        currencyKeys.map(key => key.date),
      ).sort();
      return splitIntoHistoryRanges(allDates).map(dates => ({
        base,
        quote,
        dates,
      }));
    },
  );
}

async function fetchRates(
  api: ApiClient,
  { base, quote, dates }: RateRequest,
): Promise<ApiSchemas['RateHistoryEntry'][]> {
  if (dates.length > 1) {
    const history = await api.getRateHistory({
      base,
      quote,
      startDate: dates[0],
      endDate: dates[dates.length - 1],
    });
    const requestedDates = new Set(dates);
    return history.rates.filter(entry => requestedDates.has(entry.date));
  }
  const [date] = dates;
  const { rates, rateDates, provisionalCurrencies } = await api.getRates({
    base,
    date,
  });
  if (!(quote in rates)) {
    return [];
  }
  return [
    {
      date,
      rate: rates[quote],
      rateDate: rateDates[quote] ?? date,
      isProvisional: provisionalCurrencies.includes(quote),
    },
  ];
}

async function runRequest(
  context: OperationContext,
  request: RateRequest,
): Promise<RateUpdate> {
  const { base, quote } = request;
  try {
    const entries = await fetchRates(context.services.api, request);
    const fetchedAt = getCurrentTimestamp(context);
    const rates = entries.map(entry => ({
      ...entry,
      base,
      quote,
      rate: new Big(entry.rate).toFixed(),
      isManual: false,
      fetchedAt,
    }));
    if (rates.length > 0) {
      await context.database.write(async connection => {
        await upsertRates(connection, rates);
        await reconvertUnresolvedAmounts(connection, base);
      });
    }
    return { hasChanges: rates.length > 0, failure: null };
  } catch (error) {
    if (error instanceof ApiError) {
      return { hasChanges: false, failure: error.code };
    }
    throw error;
  }
}

/** Requests the rates into `quote` that the cache lacks or has expired, and reconverts what depends on them. */
export async function requestRates(
  context: OperationContext,
  quote: string,
  keys: RateKey[],
): Promise<RateUpdate> {
  const resolver = await context.database.read(connection =>
    loadRateResolver(connection, quote, keys),
  );
  const now = context.services.clock.getNow();
  const requiredKeys = keys.filter(
    key =>
      key.currency !== quote &&
      shouldRequestRate(key.date, resolver.getNearestRate(key), now),
  );
  const updates = await Promise.all(
    planRequests(quote, requiredKeys).map(request =>
      runRequest(context, request),
    ),
  );
  return {
    hasChanges: updates.some(update => update.hasChanges),
    failure: updates.find(update => update.failure)?.failure ?? null,
  };
}
