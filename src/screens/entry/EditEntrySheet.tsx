import CircleStop from 'lucide-react-native/icons/circle-stop';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/overlays/Sheet';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { useDialogs } from '../../components/overlays/useDialogs';
import { useFailureSnackbar } from '../../components/overlays/useFailureSnackbar';
import type { EntryInput } from '../../domain/entryForm';
import {
  classifySeriesEdit,
  hasSeriesEnded,
  SERIES_EDIT_RULES,
  type EditScope,
} from '../../domain/seriesEdit';
import type { Transaction } from '../../domain/transaction';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import {
  useStopSeriesMutation,
  useUpdateTransactionMutation,
} from '../../store/transactionsApi';
import { spacing } from '../../styles/tokens';
import { EntryForm } from './EntryForm';
import { useDeleteEntry } from './useDeleteEntry';
import { useEntryForm } from './useEntryForm';

export interface EditEntrySheetProps {
  transaction: Transaction;
  onClose(): void;
}

export function EditEntrySheet({
  transaction,
  onClose,
}: EditEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { askChoice, confirmAction, confirmDiscard } = useDialogs();
  const showSnackbar = useSnackbar();
  const awaitRequest = useFailureSnackbar();
  const today = useAppSelector(selectToday);
  const [updateTransaction] = useUpdateTransactionMutation();
  const [stopSeries] = useStopSeriesMutation();
  const deleteEntry = useDeleteEntry();
  const form = useEntryForm(transaction);
  const { id, seriesId } = transaction;

  const deletion = useExclusiveAction(async () => {
    if (await deleteEntry(transaction)) {
      onClose();
    }
  });

  function askScope(input: EntryInput): Promise<EditScope | undefined> {
    const kind = classifySeriesEdit(transaction, input);
    const { scopes, isDestructive } = SERIES_EDIT_RULES[kind];
    const firstVariant = isDestructive ? 'destructive' : 'primary';
    return askChoice({
      title: t('entry.series.editTitle'),
      message: t(`entry.series.editMessages.${kind}`),
      choices: scopes.map((scope, index) => ({
        value: scope,
        label: t(`entry.series.scopes.${scope}`),
        variant: index === 0 ? firstVariant : 'secondary',
      })),
    });
  }

  async function saveChanges(input: EntryInput): Promise<void> {
    const scope = seriesId === null ? 'single' : await askScope(input);
    if (scope) {
      await updateTransaction({ ...input, id, scope }).unwrap();
      haptics.trigger('success');
      onClose();
      showSnackbar({ message: t('entry.saved.changes') });
    }
  }

  // The sheet closes, because saving the end date that the form still holds would restart the series.
  async function stopRepeating(runningSeriesId: string): Promise<void> {
    if (form.isDirty && !(await confirmDiscard())) {
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('entry.series.stopTitle'),
      message: t('entry.series.stopMessage'),
      confirmLabel: t('entry.series.stop'),
    });
    if (isConfirmed && (await awaitRequest(stopSeries(runningSeriesId)))) {
      onClose();
      showSnackbar({ message: t('entry.series.stopped') });
    }
  }

  return (
    <Sheet
      title={t('entry.editTitle')}
      isDirty={form.isDirty}
      header={
        <View style={styles.header}>
          <AppText role="heading" variant="section" shrinkToFit>
            {t('entry.editTitle')}
          </AppText>
          <IconButton
            icon={Trash}
            label={t('entry.deletion.label')}
            onPress={deletion.runAction}
          />
        </View>
      }
    >
      <EntryForm
        form={form}
        submitLabel={t('entry.save.changes')}
        onSubmit={form.isDirty ? saveChanges : () => onClose()}
      >
        {seriesId !== null && !hasSeriesEnded(transaction, today) && (
          <Button
            label={t('entry.series.stop')}
            icon={CircleStop}
            variant="secondary"
            onPress={() => stopRepeating(seriesId)}
          />
        )}
      </EntryForm>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
