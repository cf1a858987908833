import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '../../components/FailureBanner';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { toOperationError } from '../../store/operationError';

export interface AiFailureBannerProps {
  error: unknown;
  onRetry(): unknown;
}

/** A refused request would be refused again, unless it only exceeded the limit per minute. */
export function isRetryable(error: unknown): boolean {
  const { code, serverCode } = toOperationError(error);
  return code !== 'refused' || serverCode === 'minute_limit_reached';
}

export function AiFailureBanner({
  error,
  onRetry,
}: AiFailureBannerProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  return (
    <FailureBanner
      message={getErrorMessage(error)}
      action={
        isRetryable(error)
          ? { label: t('common.retry'), onPress: onRetry }
          : undefined
      }
    />
  );
}
