import type { ExportCounts } from '../database/csvRepository';
import {
  exportCsv,
  getExportCounts,
  type ExportRequest,
} from '../operations/csv/exportCsv';
import { baseApi, createQueryFn } from './baseApi';
import { createAppThunk } from './createAppThunk';

const csvExportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getExportCounts: build.query<ExportCounts, void>({
      queryFn: createQueryFn(getExportCounts),
      providesTags: ['Snapshot', 'Transaction'],
    }),
  }),
});

export const { useGetExportCountsQuery } = csvExportApi;

export const shareCsvExport = createAppThunk<
  'shared' | 'cancelled',
  ExportRequest
>('csvExport/share', (request, { extra }) => exportCsv(extra, request));
