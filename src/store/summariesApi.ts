import type { Summary } from '../domain/summary';
import {
  generateSummary,
  getPeriodInsights,
  type PeriodInsights,
  type SummaryQuery,
} from '../operations/summaries';
import { baseApi, createQueryFn } from './baseApi';

const summariesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getPeriodInsights: build.query<PeriodInsights, SummaryQuery>({
      queryFn: createQueryFn(getPeriodInsights),
      providesTags: ['Category', 'Summary', 'Transaction'],
    }),
    generateSummary: build.mutation<Summary | null, SummaryQuery>({
      queryFn: createQueryFn(generateSummary),
      invalidatesTags: ['Summary'],
    }),
  }),
});

export const { useGetPeriodInsightsQuery, useGenerateSummaryMutation } =
  summariesApi;
