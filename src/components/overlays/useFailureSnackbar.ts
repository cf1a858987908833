import { useCallback } from 'react';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSnackbar } from './SnackbarHost';

/** Returns a function that awaits a mutation or thunk, shows its failure, and resolves with whether it succeeded. */
export function useFailureSnackbar(): (request: {
  unwrap(): Promise<unknown>;
}) => Promise<boolean> {
  const showSnackbar = useSnackbar();
  const getErrorMessage = useErrorMessage();
  return useCallback(
    async request => {
      try {
        await request.unwrap();
        return true;
      } catch (error) {
        showSnackbar({ message: getErrorMessage(error) });
        return false;
      }
    },
    [getErrorMessage, showSnackbar],
  );
}
