import type { CalendarDate } from '../domain/calendarDate';
import type { NetWorth, Trajectory } from '../domain/netWorth';
import {
  getCurrentNetWorth,
  getNetWorthOnDate,
  getTrajectory,
} from '../operations/netWorth';
import { baseApi, createQueryFn } from './baseApi';

export const netWorthApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTrajectory: build.query<Trajectory, void>({
      queryFn: createQueryFn(getTrajectory),
      providesTags: ['Snapshot', 'Transaction'],
    }),
    getCurrentNetWorth: build.query<NetWorth | null, void>({
      queryFn: createQueryFn(getCurrentNetWorth),
      providesTags: ['Snapshot', 'Transaction'],
    }),
    getNetWorthOnDate: build.query<NetWorth | null, CalendarDate>({
      queryFn: createQueryFn(getNetWorthOnDate),
      providesTags: ['Snapshot', 'Transaction'],
    }),
  }),
});

export const {
  useGetTrajectoryQuery,
  useGetCurrentNetWorthQuery,
  useGetNetWorthOnDateQuery,
} = netWorthApi;
