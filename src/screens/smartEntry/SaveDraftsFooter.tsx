import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FailureBanner } from '../../components/FailureBanner';
import type { Draft } from '../../domain/smartEntry';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAddTransactionsMutation } from '../../store/transactionsApi';

export interface SaveDraftsFooterProps {
  drafts: Draft[];
  hasTextChanged: boolean;
  onSaved(savedCount: number): void;
}

export function SaveDraftsFooter({
  drafts,
  hasTextChanged,
  onSaved,
}: SaveDraftsFooterProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [addTransactions, { error }] = useAddTransactionsMutation();

  async function saveDrafts(): Promise<void> {
    const result = await addTransactions(drafts);
    if (!result.error) {
      onSaved(drafts.length);
    }
  }

  return (
    <>
      {error ? (
        <FailureBanner message={getErrorMessage(error)} />
      ) : (
        <AppText
          variant="caption"
          color={hasTextChanged ? 'warning' : 'textSecondary'}
          align="center"
        >
          {t(`smartEntry.save.${hasTextChanged ? 'textChanged' : 'note'}`)}
        </AppText>
      )}
      <Button label={t('smartEntry.save.action')} onPress={saveDrafts} />
    </>
  );
}
