import MicOff from 'lucide-react-native/icons/mic-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FailureBanner } from '../../components/FailureBanner';
import { FieldError } from '../../components/FieldError';
import {
  MAX_ENTRY_TEXT_LENGTH,
  validateEntryText,
} from '../../domain/smartEntry';
import type { RecordingError } from '../../domain/voice';
import { useAnnouncement } from '../../hooks/useAnnouncer';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useScreenReader } from '../../hooks/useScreenReader';
import { useServices } from '../../hooks/useServices';
import { isRetryable } from '../../store/operationError';
import { UnverifiedBanner } from '../premium/UnverifiedBanner';
import type { SmartEntryState } from './useSmartEntry';

export interface SmartEntryNoticesProps {
  entry: SmartEntryState;
}

interface RecordingErrorBannerProps {
  error: RecordingError;
  isScreenReaderEnabled: boolean;
}

function RecordingErrorBanner({
  error,
  isScreenReaderEnabled,
}: RecordingErrorBannerProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const key =
    error === 'tooShort' && isScreenReaderEnabled ? 'tooShortTap' : error;
  const message = t(`smartEntry.voice.errors.${key}`);
  const settingsAction = {
    label: t('smartEntry.voice.openSettings'),
    onPress: permissions.openSystemSettings,
  };

  useAnnouncement(message);

  return (
    <Banner
      icon={MicOff}
      message={message}
      action={error === 'denied' ? settingsAction : undefined}
    />
  );
}

export function SmartEntryNotices({
  entry,
}: SmartEntryNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const isScreenReaderEnabled = useScreenReader();
  const getErrorMessage = useErrorMessage();
  const { status, text } = entry;
  const retryAction = { label: t('common.retry'), onPress: entry.retryRequest };
  if (entry.isBusy) {
    return null;
  }
  return (
    <>
      {status.type === 'emptyText' && (
        <FieldError message={t('smartEntry.text.empty')} />
      )}
      {validateEntryText(text) === 'tooLong' && (
        <FieldError
          message={t('smartEntry.text.tooLong', {
            characterCount: MAX_ENTRY_TEXT_LENGTH,
          })}
        />
      )}
      <UnverifiedBanner />
      {status.type === 'requestFailed' && (
        <FailureBanner
          message={getErrorMessage(status.error)}
          action={isRetryable(status.error) ? retryAction : undefined}
        />
      )}
      {status.type === 'recordingFailed' && (
        <RecordingErrorBanner
          error={status.error}
          isScreenReaderEnabled={isScreenReaderEnabled}
        />
      )}
      {entry.hasNoEntries && text === entry.parsedText && (
        <Banner icon={SearchX} message={t('smartEntry.noEntries')} />
      )}
      {entry.rejectedItems.map(({ note, invalidField }, index) => (
        <Banner
          key={index}
          message={t(`smartEntry.rejected.${note ? 'named' : 'unnamed'}`, {
            note,
            field: t(`smartEntry.rejected.fields.${invalidField}`),
          })}
        />
      ))}
    </>
  );
}
