import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { getPeriod, type Period } from '../../domain/period';
import { useFormatter } from '../../hooks/useFormatter';

export interface SpendingComparisonProps {
  /** The change in expenses as a fraction of those in `comparisonPeriod`. */
  ratio: number;
  comparisonPeriod: Period;
}

const TRENDS = {
  less: { icon: TrendingDown, color: 'positive' },
  same: { icon: MoveRight, color: 'textSecondary' },
  more: { icon: TrendingUp, color: 'negative' },
} as const;

/** A smaller change would be shown as 0%. */
const MIN_RATIO = 0.005;

function getTrend(ratio: number): keyof typeof TRENDS {
  if (Math.abs(ratio) < MIN_RATIO) {
    return 'same';
  }
  return ratio < 0 ? 'less' : 'more';
}

export function SpendingComparison({
  ratio,
  comparisonPeriod,
}: SpendingComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange, formatPercent, formatPeriod } = useFormatter();
  const trend = getTrend(ratio);
  const { icon, color } = TRENDS[trend];
  const { periodType, endDate } = comparisonPeriod;
  const isWholePeriod = endDate === getPeriod(periodType, endDate).endDate;
  return (
    <View style={styles.row}>
      <Icon icon={icon} size={16} color={color} />
      <AppText
        variant="caption"
        weight="medium"
        color={color}
        style={styles.text}
      >
        {t(`analytics.spending.${trend}`, {
          percent: formatPercent(Math.abs(ratio), { fractionDigits: 0 }),
          period: isWholePeriod
            ? formatPeriod(comparisonPeriod)
            : formatDateRange(comparisonPeriod),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  text: { flexShrink: 1 },
});
