import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocalDate } from '../../hooks/useLocalDate';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const getLocalDate = useLocalDate();
  const { formatRelativeDate } = useFormatter();
  const { lastBackupAt } = useAppSelector(selectSettings);
  if (lastBackupAt === null) {
    return t('backup.noBackup');
  }
  const date = getLocalDate(lastBackupAt);
  return t('backup.lastBackup', { date: formatRelativeDate(date, 'medium') });
}
