import type { CalendarDate } from '../domain/calendarDate';
import { removeDuplicates } from '../domain/collections';
import type { RatesByCurrency } from '../operations/rates';
import { useGetCachedRatesQuery, useRefreshRatesQuery } from './ratesApi';

const NO_RATES: RatesByCurrency = {};

export interface LiveRates {
  /** Pass an entry to `applyRate` to convert an amount. Empty until the cache has been read. */
  rates: RatesByCurrency;
  /** While true, a pending or missing rate may still be replaced by the server's. */
  isRefreshing: boolean;
}

/** The rates into the display currency for a form: from the cache at once, then from the server. */
export function useRates(currencies: string[], date: CalendarDate): LiveRates {
  const query = { currencies: removeDuplicates(currencies).sort(), date };
  const cached = useGetCachedRatesQuery(query);
  const refresh = useRefreshRatesQuery(query);
  return {
    rates: cached.currentData ?? NO_RATES,
    isRefreshing: cached.isFetching || refresh.isFetching,
  };
}
