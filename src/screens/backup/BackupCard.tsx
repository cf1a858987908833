import FolderOpen from 'lucide-react-native/icons/folder-open';
import History from 'lucide-react-native/icons/history';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { sizes, spacing } from '../../styles/tokens';
import { LISTED_TABLES } from './listedTables';
import type { RunningTask } from './useBackupTask';
import { useLastBackupText } from './useLastBackupText';

export interface BackupCardProps {
  /** An empty ledger has nothing to back up, so the card offers only Restore. */
  isEmpty: boolean;
  runningTask: RunningTask | null;
  onBackUp(): Promise<void>;
  onRestore(): Promise<void>;
}

const RING_ICONS = LISTED_TABLES.slice(0, 4).map(({ icon }) => icon);

export function BackupCard({
  isEmpty,
  runningTask,
  onBackUp,
  onRestore,
}: BackupCardProps): ReactElement {
  const { t } = useTranslation();
  const lastBackupText = useLastBackupText();
  return (
    <Card>
      <EmptyState
        icon={History}
        ringIcons={RING_ICONS}
        title={isEmpty ? t('backup.empty.title') : lastBackupText}
        message={isEmpty ? t('backup.empty.message') : t('backup.message')}
      >
        {runningTask ? (
          <View style={[styles.progress, !isEmpty && styles.tallProgress]}>
            <ProgressBar
              label={t(`backup.progress.${runningTask.name}`)}
              fraction={runningTask.progress}
            />
          </View>
        ) : (
          <>
            {!isEmpty && (
              <Button
                label={t('backup.backUp')}
                icon={Share}
                onPress={onBackUp}
              />
            )}
            <Button
              label={t('backup.restore')}
              icon={FolderOpen}
              variant={isEmpty ? 'primary' : 'secondary'}
              onPress={onRestore}
            />
          </>
        )}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The progress bar takes the height of the buttons that it replaces.
  progress: { minHeight: sizes.button, justifyContent: 'center' },
  tallProgress: { minHeight: 2 * sizes.button + spacing.sm },
});
