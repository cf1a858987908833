import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RangeChange } from '../../components/charts/RangeChange';
import { HeroAmount } from '../../components/HeroAmount';
import type { Category } from '../../domain/category';
import type { ChartPoint } from '../../domain/chartSampling';
import { useFormatter } from '../../hooks/useFormatter';

export interface CategoryHeadlineProps {
  category: Category;
  /** The balances in the chart's range, and at least one. */
  points: ChartPoint[];
}

/** The category's latest balance, and its change since the first of `points`. */
export function CategoryHeadline({
  category,
  points,
}: CategoryHeadlineProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const latestPoint = points[points.length - 1];
  return (
    <>
      <View>
        <AppText weight="medium" color="onHeaderSecondary">
          {t(
            category.kind === 'liability'
              ? 'categories.detail.balance.liability'
              : 'categories.detail.balance.asset',
            { date: formatDate(latestPoint.date) },
          )}
        </AppText>
        <HeroAmount amountMinor={latestPoint.netWorthMinor} />
      </View>
      <RangeChange
        points={points}
        isIncomplete={points[0].isIncomplete || latestPoint.isIncomplete}
      />
    </>
  );
}
