import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Equal from 'lucide-react-native/icons/equal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CashFlowTotals } from '../domain/cashFlow';
import type { CategoryColor } from '../domain/category';
import { useFormatter } from '../hooks/useFormatter';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { spacing } from '../styles/tokens';
import { AmountText, type AmountTextProps } from './AmountText';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';

export interface CashFlowSummaryProps {
  totals: CashFlowTotals;
}

interface FigureProps extends AmountTextProps {
  label: string;
  icon: LucideIcon;
  iconColor: CategoryColor;
  isRow: boolean;
}

/** Three columns fit in this width, with amounts up to this length. */
const MIN_COLUMNS_WIDTH = 280;
const MAX_COLUMN_AMOUNT_LENGTH = 12;

function Figure({
  label,
  icon,
  iconColor,
  isRow,
  ...amountProps
}: FigureProps): ReactElement {
  return (
    <View accessible role="group" style={isRow ? styles.row : styles.column}>
      <View style={styles.label}>
        <IconBadge icon={icon} color={iconColor} size={24} />
        <AppText variant="caption" color="textSecondary" shrinkToFit>
          {label}
        </AppText>
      </View>
      <AmountText weight="bold" {...amountProps} />
    </View>
  );
}

/** Income, expenses and net: side by side, or one per row where they would not fit. */
export function CashFlowSummary({
  totals: { incomeMinor, expenseMinor, netMinor },
}: CashFlowSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const { width, onLayout } = useLayoutSize();
  const { fontScale } = useWindowDimensions();
  const isStacked =
    (width > 0 && width < MIN_COLUMNS_WIDTH * fontScale) ||
    formatAmount(Math.max(incomeMinor, expenseMinor)).length >
      MAX_COLUMN_AMOUNT_LENGTH;
  return (
    <View onLayout={onLayout} style={isStacked ? styles.rows : styles.columns}>
      <Figure
        label={t('common.income')}
        icon={ArrowUp}
        iconColor="green"
        isRow={isStacked}
        amountMinor={incomeMinor}
      />
      <Figure
        label={t('common.expenses')}
        icon={ArrowDown}
        iconColor="coral"
        isRow={isStacked}
        amountMinor={expenseMinor}
      />
      <Figure
        label={t('common.net')}
        icon={Equal}
        iconColor="violet"
        isRow={isStacked}
        amountMinor={netMinor}
        sign="always"
        color={netMinor > 0 ? 'positive' : 'textPrimary'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1, gap: 6 },
  rows: { gap: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
