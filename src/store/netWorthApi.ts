import type { CalendarDate } from '../domain/calendarDate';
import type { NetWorth } from '../domain/netWorth';
import { getNetWorthOnDate } from '../operations/netWorth';
import { baseApi, createQueryFn } from './baseApi';

const netWorthApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getNetWorthOnDate: build.query<NetWorth | null, CalendarDate>({
      queryFn: createQueryFn(getNetWorthOnDate),
      providesTags: ['Snapshot', 'Transaction'],
    }),
  }),
});

export const { useGetNetWorthOnDateQuery } = netWorthApi;
