import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/overlays/useDialogs';
import { useDatePicker } from '../../components/pickers/useDatePicker';
import type { SnapshotInput } from '../../domain/snapshot';
import { validateDraft } from '../../domain/snapshotDraft';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import {
  useDeleteSnapshotMutation,
  useLazyGetDraftSourceQuery,
  useSaveSnapshotMutation,
} from '../../store/snapshotsApi';
import { draftActions, useDraftStore } from './draftStore';
import type { FieldFocus } from './fieldFocus';
import { useEditorNavigation } from './useEditorNavigation';

interface EditorActions {
  changeDate(): Promise<void>;
  saveSnapshot(): Promise<void>;
  deleteSnapshot(): Promise<void>;
  openSnapshot(snapshotId: string): void;
  /** True once Save has found an error, after which missing input is reported too. */
  isValidated: boolean;
  /** Why the last request failed. */
  failureMessage: string | null;
}

export function useEditorActions(fieldFocus: FieldFocus): EditorActions {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { haptics } = useServices();
  const { askChoice, confirmAction } = useDialogs();
  const { openSnapshot, leaveAfterSave, leaveAfterDelete } =
    useEditorNavigation();
  const pickDate = useDatePicker();
  const getErrorMessage = useErrorMessage();
  const store = useDraftStore();
  const today = useAppSelector(selectToday);
  const [requestSource] = useLazyGetDraftSourceQuery();
  const [requestSave] = useSaveSnapshotMutation();
  const [requestDelete] = useDeleteSnapshotMutation();
  const [isValidated, setIsValidated] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function runRequest<Result>(
    request: { unwrap(): Promise<Result> },
    onSuccess: (result: Result) => void,
  ): Promise<void> {
    setFailureMessage(null);
    await request.unwrap().then(onSuccess, error => {
      haptics.trigger('warning');
      setFailureMessage(getErrorMessage(error));
    });
  }

  async function changeDate(): Promise<void> {
    const draft = store.getState();
    const date = await pickDate({
      title: t('common.date'),
      date: draft.date,
      maximumDate: today,
    });
    if (date && date !== draft.date) {
      await runRequest(
        requestSource({ snapshotId: draft.savedSnapshot?.id, date }),
        source => store.dispatch(draftActions.changeDate(source)),
      );
    }
  }

  /** Replacing is offered so that balances typed for a date that is taken need not be typed again. */
  async function resolveDateConflict(
    input: SnapshotInput,
    conflictingId: string,
  ): Promise<void> {
    const choice = await askChoice({
      title: t('snapshots.conflict.title', { date: formatDate(input.date) }),
      message: t('snapshots.conflict.message'),
      choices: [
        { value: 'open', label: t('snapshots.conflict.openSnapshot') },
        {
          value: 'replace',
          label: t('snapshots.conflict.replace'),
          variant: 'secondary',
        },
      ],
    });
    if (choice === 'open') {
      openSnapshot(conflictingId);
    } else if (choice === 'replace') {
      await runRequest(
        requestSave({ ...input, id: conflictingId }),
        leaveAfterSave,
      );
    }
  }

  async function saveSnapshot(): Promise<void> {
    const draft = store.getState();
    const validation = validateDraft(draft);
    if ('error' in validation) {
      haptics.trigger('warning');
      setIsValidated(true);
      if (validation.error === 'invalidAmount') {
        fieldFocus.focusAmount(validation.holdingId);
      } else {
        fieldFocus.scrollToTop();
      }
    } else if (draft.conflictingSnapshotId && !draft.savedSnapshot) {
      await resolveDateConflict(validation.input, draft.conflictingSnapshotId);
    } else {
      await runRequest(requestSave(validation.input), leaveAfterSave);
    }
  }

  async function deleteSnapshot(): Promise<void> {
    const { savedSnapshot } = store.getState();
    const isConfirmed =
      savedSnapshot &&
      (await confirmAction({
        title: t('snapshots.delete.title'),
        message: t('snapshots.delete.message', {
          date: formatDate(savedSnapshot.date, 'long'),
        }),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await runRequest(requestDelete(savedSnapshot.id), leaveAfterDelete);
    }
  }

  return {
    changeDate,
    saveSnapshot,
    deleteSnapshot,
    openSnapshot,
    isValidated,
    failureMessage,
  };
}
