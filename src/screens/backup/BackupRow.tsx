import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../components/SettingsRow';
import { useLastBackupText } from './useLastBackupText';

export function BackupRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  return (
    <SettingsRow
      icon={History}
      label={t('backup.title')}
      description={lastBackupText}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
