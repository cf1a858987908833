import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/overlays/useDialogs';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServices } from '../../hooks/useServices';
import type { ProgressListener } from '../../operations/progress';

type TaskName = 'backingUp' | 'checking' | 'restoring';

export interface RunningTask {
  name: TaskName;
  progress: number;
}

/** Runs `task`, and offers Retry when it fails. Resolves with `null` when the user cancels. */
export type RunTask = <Result>(
  name: TaskName,
  task: (onProgress: ProgressListener) => Promise<Result>,
) => Promise<Result | null>;

interface BackupTask {
  /** `null` until a task first reports progress. */
  runningTask: RunningTask | null;
  runTask: RunTask;
}

export function useBackupTask(): BackupTask {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { confirmAction } = useDialogs();
  const getErrorMessage = useErrorMessage();
  const [runningTask, setRunningTask] = useState<RunningTask | null>(null);

  // A task's outcome is shown over this screen, so leaving would hide a failure.
  usePreventRemove(runningTask !== null, () => haptics.trigger('warning'));

  const runTask: RunTask = async (name, task) => {
    try {
      const result = await task(progress => setRunningTask({ name, progress }));
      setRunningTask(null);
      return result;
    } catch (error) {
      setRunningTask(null);
      const shouldRetry = await confirmAction({
        title: t(`backup.failures.${name}`),
        message: getErrorMessage(error),
        confirmLabel: t('common.retry'),
      });
      return shouldRetry ? runTask(name, task) : null;
    }
  };

  return { runningTask, runTask };
}
