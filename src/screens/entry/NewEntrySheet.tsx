import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Sheet } from '../../components/overlays/Sheet';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import type { EntryInput } from '../../domain/entryForm';
import { useServices } from '../../hooks/useServices';
import { createId } from '../../operations/createId';
import { useAddTransactionMutation } from '../../store/transactionsApi';
import { SmartEntryView } from '../smartEntry/SmartEntryView';
import { useSmartEntry } from '../smartEntry/useSmartEntry';
import { EntryForm } from './EntryForm';
import { ModeSwitch, type EntryMode } from './ModeSwitch';
import { useEntryForm } from './useEntryForm';

export interface NewEntrySheetProps {
  onClose(): void;
}

export function NewEntrySheet({ onClose }: NewEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  const [addTransaction] = useAddTransactionMutation();
  const [id, setId] = useState(createId);
  const [mode, setMode] = useState<EntryMode>('manual');
  const form = useEntryForm();
  const smartEntry = useSmartEntry();

  const changeMode = useCallback((newMode: EntryMode) => {
    Keyboard.dismiss();
    setMode(newMode);
  }, []);

  /** The sheet stays open, in `unsavedMode`, when that side still has input. */
  function completeSave(message: string, unsavedMode: EntryMode | null): void {
    haptics.trigger('success');
    if (unsavedMode === 'smart') {
      form.updateValues(form.initialValues);
      setId(createId());
    } else if (unsavedMode === 'manual') {
      smartEntry.clearEntry();
    }
    if (unsavedMode) {
      changeMode(unsavedMode);
    } else {
      onClose();
    }
    showSnackbar({ message });
  }

  async function saveEntry(input: EntryInput): Promise<void> {
    await addTransaction({ ...input, id }).unwrap();
    completeSave(
      t(`entry.saved.${input.type}`),
      smartEntry.isDirty ? 'smart' : null,
    );
  }

  function handleDraftsSaved(count: number): void {
    completeSave(
      t('smartEntry.save.done', { count }),
      form.isDirty ? 'manual' : null,
    );
  }

  return (
    <Sheet
      title={t('common.tabs.newEntry')}
      header={<ModeSwitch mode={mode} onChange={changeMode} />}
      isDirty={form.isDirty || smartEntry.isDirty}
    >
      {mode === 'manual' ? (
        <EntryForm
          form={form}
          submitLabel={t(`entry.save.${form.values.type}`)}
          onSubmit={saveEntry}
        />
      ) : (
        <SmartEntryView entry={smartEntry} onSaved={handleDraftsSaved} />
      )}
    </Sheet>
  );
}
