import MicOff from 'lucide-react-native/icons/mic-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { FieldError } from '../../components/FieldError';
import {
  MAX_ENTRY_TEXT_LENGTH,
  validateEntryText,
} from '../../domain/smartEntry';
import type { RecordingError } from '../../domain/voice';
import { useAnnouncer } from '../../hooks/useAnnouncer';
import { useScreenReader } from '../../hooks/useScreenReader';
import { useServices } from '../../hooks/useServices';
import { AiFailureBanner } from '../premium/AiFailureBanner';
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
  const announceMessage = useAnnouncer();
  const { permissions } = useServices();
  const key =
    error === 'tooShort' && isScreenReaderEnabled ? 'tooShortTap' : error;
  const message = t(`smartEntry.voice.errors.${key}`);
  const settingsAction = {
    label: t('smartEntry.voice.openSettings'),
    onPress: permissions.openSystemSettings,
  };

  useEffect(() => {
    announceMessage(message);
  }, [announceMessage, message]);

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
  const { status, text } = entry;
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
        <AiFailureBanner error={status.error} onRetry={entry.retryRequest} />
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
