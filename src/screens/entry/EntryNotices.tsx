import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { countDueOccurrences } from '../../domain/entryForm';
import type { Schedule } from '../../domain/seriesEdit';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';

export interface EntryNoticesProps extends Schedule {
  isOccurrence: boolean;
}

/** What the entry's date and recurrence mean for the totals. */
export const EntryNotices = memo(function EntryNoticesView({
  isOccurrence,
  ...schedule
}: EntryNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const { date } = schedule;
  const dueCount = isOccurrence ? 0 : countDueOccurrences(schedule, today);
  return (
    <>
      {date > today && (
        <Banner
          tone="neutral"
          icon={CalendarClock}
          message={t('entry.notices.upcoming', { date: formatDate(date) })}
        />
      )}
      {dueCount > 0 && (
        <Banner
          tone="neutral"
          icon={Repeat}
          message={t('entry.notices.dueOccurrences', { count: dueCount })}
        />
      )}
    </>
  );
});

export const TransferHint = memo(function TransferHintView(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      {t('entry.notices.transfer')}
    </AppText>
  );
});
