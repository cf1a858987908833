import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../../components/Banner';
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
  const message = getErrorMessage(error);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Banner
      tone="error"
      message={message}
      action={
        isRetryable(error)
          ? { label: t('common.retry'), onPress: onRetry }
          : undefined
      }
    />
  );
}
