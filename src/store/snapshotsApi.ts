import type { CalendarDate } from '../domain/calendarDate';
import type { Snapshot, SnapshotInput, SnapshotYear } from '../domain/snapshot';
import type { SnapshotDetail } from '../domain/snapshotChange';
import type { DraftSource } from '../domain/snapshotDraft';
import {
  getDraftSource,
  type DraftSourceQuery,
} from '../operations/snapshotDraftSource';
import {
  getSnapshotDetail,
  getSnapshotIdByDate,
  listSnapshotYears,
} from '../operations/snapshotQueries';
import { deleteSnapshot, saveSnapshot } from '../operations/snapshots';
import { baseApi, createQueryFn } from './baseApi';

const snapshotsApi = baseApi.injectEndpoints({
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
    // Without tags, so that no refetch can replace or unmount an editor that holds unsaved input.
    getDraftSource: build.query<DraftSource, DraftSourceQuery>({
      queryFn: createQueryFn(getDraftSource),
      keepUnusedDataFor: 0,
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
  useGetDraftSourceQuery,
  useLazyGetDraftSourceQuery,
  useSaveSnapshotMutation,
  useDeleteSnapshotMutation,
} = snapshotsApi;
