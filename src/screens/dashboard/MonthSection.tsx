import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CashFlowSummary } from '../../components/CashFlowSummary';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import type { CashFlowTotals } from '../../domain/cashFlow';
import type { Period } from '../../domain/period';
import { useFormatter } from '../../hooks/useFormatter';
import { capitalizeText } from '../../i18n/dateFormatter';

export interface MonthSectionProps {
  month: Period;
  totals: CashFlowTotals;
}

export function MonthSection({
  month,
  totals,
}: MonthSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();

  function openCharts(): void {
    navigation.navigate('Tabs', {
      screen: 'Analytics',
      params: { segment: 'charts' },
    });
  }

  return (
    <Section
      title={capitalizeText(formatDate(month.startDate, 'month'))}
      accessory={<Pill label={t('analytics.charts')} onPress={openCharts} />}
    >
      <Card>
        <CashFlowSummary totals={totals} />
      </Card>
    </Section>
  );
}
