import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import type { EntryInput } from '../../domain/entryForm';
import { useServices } from '../../hooks/useServices';
import { createId } from '../../operations/createId';
import { useAddTransactionMutation } from '../../store/transactionsApi';
import { EntryForm } from './EntryForm';
import { useEntryForm } from './useEntryForm';

export interface NewEntrySheetProps {
  onClose(): void;
}

export function NewEntrySheet({ onClose }: NewEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  const [addTransaction] = useAddTransactionMutation();
  const [id] = useState(createId);
  const form = useEntryForm();

  async function saveEntry(input: EntryInput): Promise<void> {
    await addTransaction({ ...input, id }).unwrap();
    haptics.trigger('success');
    onClose();
    showSnackbar({ message: t(`entry.saved.${input.type}`) });
  }

  return (
    <Sheet title={t('common.tabs.newEntry')} isDirty={form.isDirty}>
      <EntryForm
        form={form}
        submitLabel={t(`entry.save.${form.values.type}`)}
        onSubmit={saveEntry}
      />
    </Sheet>
  );
}
