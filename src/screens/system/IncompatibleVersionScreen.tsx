import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/Button';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../store/hooks';
import { toOperationError } from '../../store/operationError';
import { recheckClientSupport } from '../../store/sessionSlice';
import { RecordsCard } from './RecordsCard';
import { SystemLayout } from './SystemLayout';

export interface IncompatibleVersionScreenProps {
  reason: 'newerSchema' | 'unsupportedClient';
}

export function IncompatibleVersionScreen({
  reason,
}: IncompatibleVersionScreenProps): ReactElement {
  const { t } = useTranslation();
  const { deviceInfo } = useServices();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [failureMessage, setFailureMessage] = useState<string>();

  async function openStore(): Promise<void> {
    setFailureMessage(undefined);
    try {
      await Linking.openURL(deviceInfo.getStoreUrl());
    } catch {
      setFailureMessage(t('system.incompatible.storeFailure'));
    }
  }

  async function recheckSupport(): Promise<void> {
    setFailureMessage(undefined);
    try {
      await dispatch(recheckClientSupport()).unwrap();
    } catch (error) {
      setFailureMessage(
        toOperationError(error).code === 'unsupportedClient'
          ? t('system.incompatible.stillUnsupported')
          : getErrorMessage(error),
      );
    }
  }

  return (
    <SystemLayout
      icon={ArrowDownToLine}
      title={t(`system.incompatible.${reason}.title`)}
      message={t(`system.incompatible.${reason}.message`)}
      failureMessage={failureMessage}
      actions={
        <>
          <Button label={t('system.incompatible.update')} onPress={openStore} />
          {reason === 'unsupportedClient' && (
            <Button
              label={t('system.incompatible.recheck')}
              variant="text"
              onPress={recheckSupport}
            />
          )}
        </>
      }
    >
      <RecordsCard />
    </SystemLayout>
  );
}
