import type { FileProblem } from '../domain/csv/importProblems';
import {
  importCsv,
  type ImportRequest,
  type ImportResult,
} from '../operations/csv/importCsv';
import {
  previewCsvImport,
  type ImportPreview,
  type PreviewRequest,
} from '../operations/csv/previewCsvImport';
import {
  readCsvFile,
  type CsvSource,
  type ReadRequest,
} from '../operations/csv/readCsvFile';
import { baseApi, createQueryFn } from './baseApi';
import { createAppThunk } from './createAppThunk';

const csvImportApi = baseApi.injectEndpoints({
  endpoints: build => ({
    importCsv: build.mutation<ImportResult, ImportRequest>({
      queryFn: createQueryFn(importCsv),
      invalidatesTags: ['Category', 'Snapshot', 'Transaction'],
    }),
  }),
});

export const { useImportCsvMutation } = csvImportApi;

// These two are thunks because a query would keep every row of the file in the store.
export const loadCsvSource = createAppThunk<
  CsvSource | FileProblem,
  ReadRequest
>('csvImport/loadSource', (request, { extra }) => readCsvFile(extra, request));

export const loadImportPreview = createAppThunk<ImportPreview, PreviewRequest>(
  'csvImport/loadPreview',
  (request, { extra }) => previewCsvImport(extra, request),
);
