import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FailureBanner } from '../../components/FailureBanner';
import { Pill } from '../../components/Pill';
import { Skeleton } from '../../components/Skeleton';
import type { TransactionFilter } from '../../domain/transaction';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetTransactionTotalsQuery } from '../../store/transactionsApi';
import { spacing, typography } from '../../styles/tokens';

export interface MatchSummaryProps {
  filter: TransactionFilter;
  onClearFilters(): void;
}

/** The count and total of everything that `filter` matches through today, on any page. */
export function MatchSummary({
  filter,
  onClearFilters,
}: MatchSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const { data: totals, error, refetch } = useGetTransactionTotalsQuery(filter);

  if (error) {
    return (
      <FailureBanner
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  return (
    <Card
      role="group"
      aria-label={t('transactions.matchTotal')}
      aria-live="polite"
      style={styles.card}
    >
      <View style={styles.titleRow}>
        <AppText weight="medium" color="textSecondary" shrinkToFit>
          {totals &&
            t('transactions.matchCount', { count: totals.transactionCount })}
        </AppText>
        <Pill
          icon={X}
          label={t('transactions.filters.clear')}
          onPress={onClearFilters}
        />
      </View>
      {totals ? (
        <AmountText
          amountMinor={totals.netMinor}
          sign="always"
          variant="title"
          color={totals.netMinor > 0 ? 'positive' : 'textPrimary'}
        />
      ) : (
        <Skeleton width="50%" height={typography.title.lineHeight} />
      )}
      {totals && totals.incomeMinor > 0 && totals.expenseMinor > 0 && (
        <View style={styles.breakdown}>
          <AppText variant="caption" color="textSecondary" shrinkToFit>
            {t('common.income')} {formatAmount(totals.incomeMinor)}
          </AppText>
          <AppText variant="caption" color="textSecondary" shrinkToFit>
            {t('common.expenses')} {formatAmount(totals.expenseMinor)}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  breakdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    marginTop: spacing.xxs,
  },
});
