import type { Allocation } from '../domain/allocation';
import type { CalendarDate } from '../domain/calendarDate';
import type { Snapshot, SnapshotInput, SnapshotYear } from '../domain/snapshot';
import type { SnapshotDetail } from '../domain/snapshotChange';
import {
  getAllocation,
  getPreviousSnapshot,
  getSnapshotDetail,
  getSnapshotIdByDate,
  getSnapshotTemplate,
  listSnapshotYears,
} from '../operations/snapshotQueries';
import { deleteSnapshot, saveSnapshot } from '../operations/snapshots';
import { baseApi, createQueryFn } from './baseApi';

export const snapshotsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listSnapshotYears: build.query<SnapshotYear[], void>({
      queryFn: createQueryFn(listSnapshotYears),
      providesTags: ['Snapshot'],
    }),
    getSnapshotDetail: build.query<SnapshotDetail | null, string>({
      queryFn: createQueryFn(getSnapshotDetail),
      providesTags: ['Snapshot', 'Transaction'],
    }),
    getSnapshotIdByDate: build.query<string | null, CalendarDate>({
      queryFn: createQueryFn(getSnapshotIdByDate),
      providesTags: ['Snapshot'],
    }),
    getSnapshotTemplate: build.query<Snapshot | null, CalendarDate>({
      queryFn: createQueryFn(getSnapshotTemplate),
      providesTags: ['Snapshot'],
    }),
    getPreviousSnapshot: build.query<
      Snapshot | null,
      Pick<Snapshot, 'id' | 'date'>
    >({
      queryFn: createQueryFn(getPreviousSnapshot),
      providesTags: ['Snapshot'],
    }),
    getAllocation: build.query<Allocation | null, void>({
      queryFn: createQueryFn(getAllocation),
      providesTags: ['Snapshot'],
    }),
    saveSnapshot: build.mutation<Snapshot, SnapshotInput>({
      queryFn: createQueryFn(saveSnapshot),
      invalidatesTags: ['Snapshot'],
    }),
    deleteSnapshot: build.mutation<null, string>({
      queryFn: createQueryFn(deleteSnapshot),
      invalidatesTags: ['Snapshot'],
    }),
  }),
});

export const {
  useListSnapshotYearsQuery,
  useGetSnapshotDetailQuery,
  useGetSnapshotIdByDateQuery,
  useGetSnapshotTemplateQuery,
  useGetPreviousSnapshotQuery,
  useGetAllocationQuery,
  useSaveSnapshotMutation,
  useDeleteSnapshotMutation,
} = snapshotsApi;
