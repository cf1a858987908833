import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DonutChart } from '../../components/charts/DonutChart';
import { useCategorySegments } from '../../components/charts/useCategorySegments';
import { getShare } from '../../domain/money';
import type { PeriodOverview } from '../../operations/overviews';
import { spacing } from '../../styles/tokens';
import { CategoryBar } from './CategoryBar';
import { SpendingComparison } from './SpendingComparison';

export interface SpendingCardProps {
  overview: PeriodOverview;
}

export function SpendingCard({
  overview: { period, totals, comparisonPeriod, expenseChangeRatio },
}: SpendingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const segments = useCategorySegments(totals.expenseCategories);

  function openTransactions(categoryId: string): void {
    const { startDate, endDate } = period;
    navigation.navigate('Tabs', {
      screen: 'Transactions',
      params: { categoryIds: [categoryId], dateRange: { startDate, endDate } },
    });
  }

  return (
    <Card style={styles.card}>
      <DonutChart segments={segments}>
        <AppText variant="caption" color="textSecondary" shrinkToFit>
          {t('analytics.spending.spent')}
        </AppText>
        <AmountText amountMinor={totals.expenseMinor} variant="section" />
      </DonutChart>
      {expenseChangeRatio !== null && (
        <SpendingComparison
          ratio={expenseChangeRatio}
          comparisonPeriod={comparisonPeriod}
        />
      )}
      {segments.length === 0 ? (
        <AppText color="textSecondary" align="center">
          {t('analytics.spending.none')}
        </AppText>
      ) : (
        <View style={styles.bars}>
          {segments.map(segment => (
            <CategoryBar
              key={segment.categoryId}
              segment={segment}
              fraction={getShare(segment.totalMinor, segments[0].totalMinor)}
              onPress={() => openTransactions(segment.categoryId)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  bars: { marginTop: -spacing.xxs, marginBottom: -spacing.xs },
});
