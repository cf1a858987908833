import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import type { Allocation } from '../../domain/allocation';
import { useFormatter } from '../../hooks/useFormatter';
import { useUpdateBalances } from '../../hooks/useUpdateBalances';
import { AllocationCard } from './AllocationCard';

export interface AllocationSectionProps {
  allocation: Allocation;
}

const KINDS = ['assets', 'liabilities'] as const;

export function AllocationSection({
  allocation,
}: AllocationSectionProps): ReactElement {
  const { t } = useTranslation();
  const date = useFormatter().formatDate(allocation.date);
  const updateBalances = useUpdateBalances();
  return (
    <Section
      title={t('dashboard.allocation.title')}
      accessory={
        <Pill
          label={t('common.update')}
          onPress={() =>
            updateBalances({ id: allocation.snapshotId, date: allocation.date })
          }
        />
      }
    >
      {KINDS.filter(kind => allocation[kind].categories.length > 0).map(
        kind => (
          <AllocationCard
            key={kind}
            title={t(`dashboard.allocation.${kind}`, { date })}
            allocation={allocation[kind]}
            isLiability={kind === 'liabilities'}
          />
        ),
      )}
    </Section>
  );
}
