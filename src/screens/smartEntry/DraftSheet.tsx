import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/overlays/Sheet';
import type { Draft } from '../../domain/smartEntry';
import { EntryForm } from '../entry/EntryForm';
import { useEntryForm } from '../entry/useEntryForm';

export interface DraftSheetProps {
  draft: Draft;
  onSubmit(draft: Draft): void;
}

export function DraftSheet({ draft, onSubmit }: DraftSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useEntryForm(draft);
  return (
    <Sheet title={t('smartEntry.drafts.edit')} isDirty={form.isDirty}>
      <EntryForm
        form={form}
        submitLabel={t('smartEntry.drafts.update')}
        onSubmit={input => onSubmit({ ...draft, ...input })}
      />
    </Sheet>
  );
}
