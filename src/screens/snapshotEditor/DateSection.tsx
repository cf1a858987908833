import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { useDraftSelector } from './draftStore';

export interface DateSectionProps {
  onChangeDate(): void;
  onOpenSnapshot(snapshotId: string): void;
}

export function DateSection({
  onChangeDate,
  onOpenSnapshot,
}: DateSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const date = useDraftSelector(draft => draft.date);
  const conflictingId = useDraftSelector(draft => draft.conflictingSnapshotId);
  return (
    <>
      <RowGroup>
        <SettingsRow
          icon={Calendar}
          label={t('common.date')}
          value={
            date === today
              ? `${t('common.dates.today')}, ${formatDate(date)}`
              : formatDate(date, 'medium')
          }
          onPress={onChangeDate}
        />
      </RowGroup>
      {conflictingId !== null && (
        <Banner
          message={t('snapshots.conflict.banner', { date: formatDate(date) })}
          action={{
            label: t('snapshots.conflict.open'),
            onPress: () => onOpenSnapshot(conflictingId),
          }}
        />
      )}
    </>
  );
}
