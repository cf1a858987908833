import Database from 'lucide-react-native/icons/database';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Power from 'lucide-react-native/icons/power';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { SystemLayout } from './SystemLayout';

export interface DatabaseFailureScreenProps {
  /** Unmounts this screen when the database opens. */
  onRetry(): Promise<void>;
}

const SUGGESTIONS = [
  { key: 'storage', icon: HardDrive },
  { key: 'restart', icon: Power },
  { key: 'reinstall', icon: TriangleAlert },
] as const;

export function DatabaseFailureScreen({
  onRetry,
}: DatabaseFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const [failureMessage, setFailureMessage] = useState<string>();

  async function retryLaunch(): Promise<void> {
    setFailureMessage(undefined);
    await onRetry();
    setFailureMessage(t('system.database.retryFailure'));
  }

  return (
    <SystemLayout
      icon={Database}
      title={t('system.database.title')}
      message={t('system.database.message')}
      failureMessage={failureMessage}
      actions={<Button label={t('common.retry')} onPress={retryLaunch} />}
    >
      <RowGroup>
        {SUGGESTIONS.map(({ key, icon }) => (
          <SettingsRow
            key={key}
            icon={icon}
            label={t(`system.database.${key}.title`)}
            description={t(`system.database.${key}.message`)}
          />
        ))}
      </RowGroup>
    </SystemLayout>
  );
}
