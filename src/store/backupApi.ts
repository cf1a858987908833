import type { TableCounts } from '../domain/backup/backupFormat';
import type { BackupProblem } from '../domain/backup/backupProblem';
import {
  createBackup,
  getTableCounts,
} from '../operations/backup/createBackup';
import {
  previewRestore,
  restoreBackup,
  type PreviewRequest,
  type RestorePreview,
  type RestoreRequest,
  type RestoreResult,
} from '../operations/backup/restoreBackup';
import type { ProgressListener } from '../operations/progress';
import { baseApi, CONVERSION_TAGS, createQueryFn } from './baseApi';
import { createAppThunk } from './createAppThunk';
import { reloadLedger, updateSettings } from './settingsSlice';

const backupApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTableCounts: build.query<TableCounts, void>({
      queryFn: createQueryFn(getTableCounts),
      providesTags: ['Category', 'Summary', ...CONVERSION_TAGS],
    }),
  }),
});

export const { useGetTableCountsQuery } = backupApi;

/** Resolves with whether the file was shared. Only then does it count as the last backup. */
export const shareBackup = createAppThunk<
  boolean,
  { onProgress?: ProgressListener }
>('backup/share', async ({ onProgress }, { dispatch, extra: context }) => {
  const lastBackupAt = await createBackup(context, onProgress);
  if (lastBackupAt !== null) {
    await dispatch(updateSettings({ lastBackupAt })).unwrap();
  }
  return lastBackupAt !== null;
});

export const previewBackupFile = createAppThunk<
  RestorePreview | BackupProblem,
  PreviewRequest
>('backup/preview', (request, { extra }) => previewRestore(extra, request));

export const restoreLedger = createAppThunk<RestoreResult, RestoreRequest>(
  'backup/restore',
  async (request, { dispatch, extra: context }) => {
    const result = await restoreBackup(context, request);
    await dispatch(reloadLedger());
    return result;
  },
);
