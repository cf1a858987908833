import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { CashFlowTotals } from '../../domain/cashFlow';
import { getSavingsRate } from '../../domain/summary';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';

export interface SummaryFiguresProps {
  totals: CashFlowTotals;
}

interface FigureProps {
  label: string;
  children: ReactNode;
}

function Figure({ label, children }: FigureProps): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {children}
    </View>
  );
}

export function SummaryFigures({ totals }: SummaryFiguresProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const savingsRate = getSavingsRate(totals);
  return (
    <Card variant="inset" style={styles.figures}>
      <Figure label={t('common.income')}>
        <AmountText amountMinor={totals.incomeMinor} />
      </Figure>
      <Figure label={t('common.expenses')}>
        <AmountText amountMinor={totals.expenseMinor} />
      </Figure>
      {savingsRate === null ? (
        <Figure label={t('common.net')}>
          <AmountText
            amountMinor={totals.netMinor}
            color={totals.netMinor < 0 ? 'negative' : 'textPrimary'}
          />
        </Figure>
      ) : (
        <Figure label={t('insights.savingsRate')}>
          <AppText variant="emphasis" color="positive">
            {formatPercent(savingsRate)}
          </AppText>
        </Figure>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
  },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
