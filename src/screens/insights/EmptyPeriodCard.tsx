import Calendar from 'lucide-react-native/icons/calendar';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useEntrySheet } from '../entry/useEntrySheet';

export interface EmptyPeriodCardProps {
  /** The period has transactions, but the totals leave out all of them. */
  hasExclusions: boolean;
}

export function EmptyPeriodCard({
  hasExclusions,
}: EmptyPeriodCardProps): ReactElement {
  const { t } = useTranslation();
  const { openNewEntry } = useEntrySheet();
  const state = hasExclusions ? 'excluded' : 'empty';
  return (
    <Card>
      <EmptyState
        icon={hasExclusions ? CloudOff : Calendar}
        title={t(`insights.${state}.title`)}
        message={t(`insights.${state}.message`)}
      >
        {!hasExclusions && (
          <Button label={t('common.addTransaction')} onPress={openNewEntry} />
        )}
      </EmptyState>
    </Card>
  );
}
