import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toOperationError } from '../store/operationError';

/** Returns a function that words the failure of a store query, mutation or thunk for the user. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback(
    error => {
      const { code, message } = toOperationError(error);
      return code === 'refused' ? message : t(`common.errors.${code}`);
    },
    [t],
  );
}
