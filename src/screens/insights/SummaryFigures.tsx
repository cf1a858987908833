import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { CashFlowTotals } from '../../domain/cashFlow';
import { getSavingsRate } from '../../domain/summary';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../styles/tokens';

export interface SummaryFiguresProps {
  totals: CashFlowTotals;
}

interface FigureProps {
  label: string;
  children: ReactNode;
}

const MIN_REGULAR_WIDTH = 280;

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
  const { width, onLayout } = useLayoutSize();
  const valueStyle =
    width > 0 && width < MIN_REGULAR_WIDTH && styles.compactValue;
  const savingsRate = getSavingsRate(totals);
  return (
    <Card variant="inset" onLayout={onLayout} style={styles.figures}>
      <Figure label={t('common.income')}>
        <AmountText style={valueStyle} amountMinor={totals.incomeMinor} />
      </Figure>
      <Figure label={t('common.expenses')}>
        <AmountText style={valueStyle} amountMinor={totals.expenseMinor} />
      </Figure>
      {savingsRate === null ? (
        <Figure label={t('common.net')}>
          <AmountText
            style={valueStyle}
            amountMinor={totals.netMinor}
            color={totals.netMinor < 0 ? 'negative' : 'textPrimary'}
          />
        </Figure>
      ) : (
        <Figure label={t('insights.savingsRate')}>
          <AppText
            variant="emphasis"
            color="positive"
            shrinkToFit
            style={valueStyle}
          >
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
  compactValue: { fontSize: 14 },
  figure: { flexGrow: 1, maxWidth: '100%' },
});
