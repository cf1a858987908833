import { useTranslation } from 'react-i18next';
import { getToday } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

export function useLastBackupText(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatRelativeDate } = useFormatter();
  const { lastBackupAt } = useAppSelector(selectSettings);
  if (lastBackupAt === null) {
    return t('backup.noBackup');
  }
  const date = getToday(new Date(lastBackupAt), clock.getTimeZone());
  return t('backup.lastBackup', { date: formatRelativeDate(date, 'medium') });
}
