import Calendar from 'lucide-react-native/icons/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncer';
import { useEntrySheet } from '../entry/useEntrySheet';

export interface EmptyPeriodCardProps {
  /** The period has transactions, but the totals leave out all of them. */
  hasExclusions: boolean;
}

/** The result of Generate for a period without totals. */
export function EmptyPeriodCard({
  hasExclusions,
}: EmptyPeriodCardProps): ReactElement {
  const { t } = useTranslation();
  const { openNewEntry } = useEntrySheet();
  const state = hasExclusions ? 'excluded' : 'empty';
  const title = t(`insights.${state}.title`);
  useAnnouncement(title);
  return (
    <Card>
      <EmptyState
        icon={hasExclusions ? CloudOff : Calendar}
        title={title}
        message={t(`insights.${state}.message`)}
      >
        {!hasExclusions && (
          <Button label={t('common.addTransaction')} onPress={openNewEntry} />
        )}
      </EmptyState>
    </Card>
  );
}
