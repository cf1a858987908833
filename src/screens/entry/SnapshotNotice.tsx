import Layers from 'lucide-react-native/icons/layers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import type { CalendarDate } from '../../domain/calendarDate';
import { useKeyboardVisibility } from '../../hooks/useKeyboardVisibility';
import { useGetSnapshotIdByDateQuery } from '../../store/snapshotsApi';

export interface SnapshotNoticeProps {
  date: CalendarDate;
}

/** Says that an entry on a snapshot's day does not move net worth. Above the keyboard there is room for only one line. */
export function SnapshotNotice({ date }: SnapshotNoticeProps): ReactNode {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardVisibility();
  const { currentData: snapshotId } = useGetSnapshotIdByDateQuery(date);
  if (!snapshotId) {
    return null;
  }
  return isKeyboardVisible ? (
    <AppText variant="caption" color="textSecondary" align="center" shrinkToFit>
      {t('entry.notices.snapshotShort')}
    </AppText>
  ) : (
    <Banner
      tone="neutral"
      icon={Layers}
      message={t('entry.notices.snapshot')}
    />
  );
}
