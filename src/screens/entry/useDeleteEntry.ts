import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { useDialogs } from '../../components/overlays/useDialogs';
import type { TransactionRecords } from '../../domain/series';
import type { Transaction } from '../../domain/transaction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServices } from '../../hooks/useServices';
import {
  useDeleteSeriesMutation,
  useDeleteTransactionMutation,
  useRestoreTransactionsMutation,
} from '../../store/transactionsApi';

/** Returns a function that deletes an entry or its series, offers Undo, and resolves with whether it deleted. */
export function useDeleteEntry(): (
  transaction: Transaction,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { askChoice } = useDialogs();
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [deleteTransaction] = useDeleteTransactionMutation();
  const [deleteSeries] = useDeleteSeriesMutation();
  const [restoreTransactions] = useRestoreTransactionsMutation();

  const undoDeletion = useCallback(
    async function restoreRecords(deleted: TransactionRecords): Promise<void> {
      const { error } = await restoreTransactions(deleted);
      if (error) {
        // `deleted` is the only copy of the records, so a failure must offer another attempt.
        showSnackbar({
          message: getErrorMessage(error),
          action: {
            label: t('common.retry'),
            onPress: () => restoreRecords(deleted),
          },
        });
      }
    },
    [getErrorMessage, restoreTransactions, showSnackbar, t],
  );

  /** Resolves with `undefined` when the user cancels. */
  const deleteRecords = useCallback(
    async ({
      id,
      seriesId,
    }: Transaction): Promise<TransactionRecords | undefined> => {
      if (seriesId === null) {
        return deleteTransaction(id).unwrap();
      }
      const scope = await askChoice({
        title: t('entry.deletion.title'),
        message: t('entry.deletion.message'),
        choices: [
          {
            value: 'single',
            label: t('entry.series.scopes.single'),
            variant: 'secondary',
          },
          {
            value: 'series',
            label: t('entry.deletion.wholeSeries'),
            variant: 'destructive',
          },
        ],
      });
      if (scope === undefined) {
        return undefined;
      }
      return scope === 'series'
        ? deleteSeries(seriesId).unwrap()
        : deleteTransaction(id).unwrap();
    },
    [askChoice, deleteSeries, deleteTransaction, t],
  );

  return useCallback(
    async transaction => {
      try {
        const deleted = await deleteRecords(transaction);
        if (deleted) {
          haptics.trigger('warning');
          showSnackbar({
            message: t('entry.deletion.deleted', {
              count: deleted.transactions.length,
            }),
            action: {
              label: t('common.undo'),
              onPress: () => undoDeletion(deleted),
            },
          });
        }
        return deleted !== undefined;
      } catch (error) {
        showSnackbar({ message: getErrorMessage(error) });
        return false;
      }
    },
    [deleteRecords, getErrorMessage, haptics, showSnackbar, t, undoDeletion],
  );
}
