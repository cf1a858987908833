import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import { RangeChange } from '../../components/charts/RangeChange';
import { HeroAmount } from '../../components/HeroAmount';
import type { BalancePoint } from '../../domain/allocation';
import type { Category } from '../../domain/category';
import { selectRangePoints, type ChartRange } from '../../domain/chartRange';
import type { TrajectoryPoint } from '../../domain/netWorth';
import { useFormatter } from '../../hooks/useFormatter';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';

export interface CategoryHeadlineProps {
  category: Category;
  balances: BalancePoint[];
  points: TrajectoryPoint[];
  range: ChartRange;
}

/** The category's latest balance and its change over `range`; nothing while it has no history. */
export function CategoryHeadline({
  category,
  balances,
  points,
  range,
}: CategoryHeadlineProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const latestBalance = balances.at(-1);
  if (!latestBalance) {
    return null;
  }
  const startDate = selectRangePoints(points, range)[0].date;
  const startBalance =
    balances.filter(balance => balance.date <= startDate).at(-1) ?? balances[0];
  return (
    <>
      <View style={styles.row}>
        <View style={styles.balance}>
          <AppText weight="medium" color="onHeaderSecondary">
            {t(
              category.kind === 'liability'
                ? 'categories.detail.balance.liability'
                : 'categories.detail.balance.asset',
              { date: formatDate(latestBalance.date) },
            )}
          </AppText>
          <HeroAmount amountMinor={latestBalance.totalMinor} />
        </View>
        <View style={styles.badge}>
          <CategoryBadge category={category} size={52} />
        </View>
      </View>
      <RangeChange
        points={points}
        range={range}
        isIncomplete={
          startBalance.excludedCount + latestBalance.excludedCount > 0
        }
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  balance: { flex: 1, gap: 2 },
  badge: { borderRadius: radii.round, backgroundColor: colors.surface },
}));
