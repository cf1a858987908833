import type { ManualRateInput, RateKey } from '../domain/exchangeRate';
import type { Exclusions } from '../domain/exclusions';
import {
  listCurrenciesInUse,
  previewDisplayCurrency,
  type DisplayCurrencyPreview,
} from '../operations/displayCurrency';
import type { RateUpdate } from '../operations/rateRequests';
import {
  deleteManualRate,
  getCachedRates,
  refreshRates,
  resolvePendingRates,
  saveManualRate,
  type RatesByCurrency,
  type RatesQuery,
} from '../operations/rates';
import {
  getExclusions,
  type ExclusionScope,
} from '../operations/transactionQueries';
import { baseApi, CONVERSION_TAGS, createQueryFn } from './baseApi';

export const ratesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getCachedRates: build.query<RatesByCurrency, RatesQuery>({
      queryFn: createQueryFn(getCachedRates),
      providesTags: ['Rate'],
    }),
    refreshRates: build.query<RateUpdate, RatesQuery>({
      // Not in `onQueryStarted`: closing the form aborts the query, but its rates still arrive and reconvert entries.
      async queryFn(query, api) {
        const result = await createQueryFn(refreshRates)(query, api);
        if ('data' in result && result.data.hasChanges) {
          api.dispatch(baseApi.util.invalidateTags([...CONVERSION_TAGS]));
        }
        return result;
      },
      providesTags: ['RateRequest'],
      keepUnusedDataFor: 0,
    }),
    getExclusions: build.query<Exclusions, ExclusionScope>({
      queryFn: createQueryFn(getExclusions),
      providesTags: ['Snapshot', 'Transaction'],
    }),
    listCurrenciesInUse: build.query<string[], void>({
      queryFn: createQueryFn(listCurrenciesInUse),
      providesTags: ['Snapshot', 'Transaction'],
    }),
    resolvePendingRates: build.mutation<RateUpdate, void>({
      queryFn: createQueryFn(resolvePendingRates),
      invalidatesTags: result => (result?.hasChanges ? CONVERSION_TAGS : []),
    }),
    saveManualRate: build.mutation<null, ManualRateInput>({
      queryFn: createQueryFn(saveManualRate),
      invalidatesTags: CONVERSION_TAGS,
    }),
    deleteManualRate: build.mutation<null, RateKey>({
      queryFn: createQueryFn(deleteManualRate),
      invalidatesTags: CONVERSION_TAGS,
    }),
    previewDisplayCurrency: build.mutation<DisplayCurrencyPreview, string>({
      queryFn: createQueryFn(previewDisplayCurrency),
    }),
  }),
});

export const {
  useGetCachedRatesQuery,
  useRefreshRatesQuery,
  useGetExclusionsQuery,
  useListCurrenciesInUseQuery,
  useResolvePendingRatesMutation,
  useSaveManualRateMutation,
  useDeleteManualRateMutation,
  usePreviewDisplayCurrencyMutation,
} = ratesApi;
