import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import type { Allocation } from '../../domain/allocation';
import type { NetWorth } from '../../domain/netWorth';
import { useFormatter } from '../../hooks/useFormatter';
import { AllocationCard } from './AllocationCard';
import { useUpdateBalances } from './useUpdateBalances';

export interface AllocationSectionProps {
  netWorth: NetWorth;
  allocation: Allocation;
}

const KINDS = ['assets', 'liabilities'] as const;

export function AllocationSection({
  netWorth,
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
          label={t('dashboard.allocation.update')}
          onPress={() => updateBalances(netWorth)}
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
