import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CashFlowSummary } from '../../components/CashFlowSummary';
import { CashFlowChart } from '../../components/charts/CashFlowChart';
import { Divider } from '../../components/Divider';
import type { PeriodCashFlow } from '../../domain/cashFlow';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';

export interface CashFlowCardProps {
  /** Oldest first. */
  cashFlows: PeriodCashFlow[];
}

/** Income against expenses, with the exact figures of the selected pair of bars. */
export function CashFlowCard({ cashFlows }: CashFlowCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(cashFlows.length - 1);
  const selectedCashFlow = cashFlows[selectedIndex];
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="emphasis">
        {t('analytics.cashFlow.title')}
      </AppText>
      <CashFlowChart
        cashFlows={cashFlows}
        selectedIndex={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <Divider />
      <AppText variant="caption" weight="semiBold">
        {formatPeriod(selectedCashFlow.period)}
      </AppText>
      <CashFlowSummary totals={selectedCashFlow} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
