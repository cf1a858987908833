import type { Period } from '../domain/period';
import {
  getDashboardOverview,
  getPeriodOverview,
  type DashboardOverview,
  type PeriodOverview,
} from '../operations/overviews';
import { baseApi, createQueryFn } from './baseApi';

const overviewsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getDashboardOverview: build.query<DashboardOverview, void>({
      queryFn: createQueryFn(getDashboardOverview),
      providesTags: ['Snapshot', 'Transaction'],
    }),
    getPeriodOverview: build.query<PeriodOverview, Period>({
      queryFn: createQueryFn(getPeriodOverview),
      providesTags: ['Transaction'],
    }),
  }),
});

export const { useGetDashboardOverviewQuery, useGetPeriodOverviewQuery } =
  overviewsApi;
