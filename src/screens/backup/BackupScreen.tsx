import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '../../components/NavigationBar';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { isLedgerEmpty } from '../../domain/backup/backupContents';
import { useServices } from '../../hooks/useServices';
import { shareBackup, useGetTableCountsQuery } from '../../store/backupApi';
import { useAppDispatch } from '../../store/hooks';
import { BackupCard } from './BackupCard';
import { BackupContents } from './BackupContents';
import { BackupSkeleton } from './BackupSkeleton';
import { useBackupTask } from './useBackupTask';
import { useRestore } from './useRestore';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const countsQuery = useGetTableCountsQuery();
  const { runningTask, runTask } = useBackupTask();
  const restoreFromFile = useRestore(runTask);

  async function backUpRecords(): Promise<void> {
    const isShared = await runTask('backingUp', onProgress =>
      dispatch(shareBackup({ onProgress })).unwrap(),
    );
    if (isShared) {
      haptics.trigger('success');
      showSnackbar({ message: t('backup.shared'), bottomOffset: 0 });
    }
  }

  return (
    <Screen>
      <NavigationBar title={t('backup.title')} />
      <ScreenScrollView>
        <QueryBoundary query={countsQuery} skeleton={<BackupSkeleton />}>
          {counts => (
            <>
              <BackupCard
                isEmpty={isLedgerEmpty(counts)}
                runningTask={runningTask}
                onBackUp={backUpRecords}
                onRestore={restoreFromFile}
              />
              {!isLedgerEmpty(counts) && <BackupContents counts={counts} />}
            </>
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </Screen>
  );
}
