import { useShowOverlay } from '../../components/overlays/OverlayHost';
import { useServices } from '../../hooks/useServices';
import type { RestorePreview } from '../../operations/backup/restoreBackup';
import { previewBackupFile, restoreLedger } from '../../store/backupApi';
import { useAppDispatch } from '../../store/hooks';
import { ProblemDialog } from './ProblemDialog';
import { RestoredDialog } from './RestoredDialog';
import { RestoreSheet } from './RestoreSheet';
import type { RunTask } from './useBackupTask';

/** Returns a function that picks a file, checks it, asks for confirmation and restores it. */
export function useRestore(runTask: RunTask): () => Promise<void> {
  const dispatch = useAppDispatch();
  const showOverlay = useShowOverlay();
  const { fileSystem, haptics } = useServices();

  async function confirmAndRestore(preview: RestorePreview): Promise<void> {
    const isConfirmed = await showOverlay<boolean>(close => (
      <RestoreSheet preview={preview} onConfirm={() => close(true)} />
    ));
    if (!isConfirmed) {
      return;
    }
    const { backup } = preview;
    const result = await runTask('restoring', onProgress => {
      onProgress(0);
      return dispatch(restoreLedger({ backup, onProgress })).unwrap();
    });
    if (result) {
      haptics.trigger('success');
      showOverlay(() => <RestoredDialog {...result} />);
    }
  }

  async function restoreFromFile(): Promise<void> {
    const result = await runTask('checking', async onProgress => {
      const file = await fileSystem.pickFile();
      if (!file) {
        return null;
      }
      onProgress(0);
      return dispatch(previewBackupFile({ file, onProgress })).unwrap();
    });
    if (!result) {
      return;
    }
    // Neither is awaited, so that the pressed button does not stay busy behind the overlay.
    if ('cause' in result) {
      showOverlay(() => (
        <ProblemDialog problem={result} onChooseAnother={restoreFromFile} />
      ));
    } else {
      confirmAndRestore(result);
    }
  }

  return restoreFromFile;
}
