import Flag from 'lucide-react-native/icons/flag';
import MoveRight from 'lucide-react-native/icons/move-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getChangeRatio } from '../../domain/money';
import type { TrajectoryPoint } from '../../domain/netWorth';
import { useFormatter } from '../../hooks/useFormatter';
import { HIDDEN_AMOUNT } from '../../i18n/numberFormatter';
import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { getChangePrecision } from '../ChangeText';
import { IncompleteTag } from '../IncompleteTag';
import { Pill, type PillProps } from '../Pill';

export interface RangeChangeProps {
  /** The points in the range, and at least one. */
  points: TrajectoryPoint[];
  /** Shown after the change, instead of the date of the first point. */
  rangeName?: string;
  /** Whether the first or the last point leaves out an amount. */
  isIncomplete: boolean;
}

export function RangeChange({
  points,
  rangeName,
  isIncomplete,
}: RangeChangeProps): ReactElement {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatPercent } = useFormatter();
  const [start] = points;
  const end = points[points.length - 1];

  function describeChange(): Pick<PillProps, 'icon' | 'label'> {
    if (points.length === 1) {
      return { icon: Flag, label: t('dashboard.netWorth.firstSnapshot') };
    }
    const changeMinor = end.netWorthMinor - start.netWorthMinor;
    if (changeMinor === 0) {
      return { icon: MoveRight, label: t('common.noChange') };
    }
    const amount = formatAmount(changeMinor, {
      sign: 'always',
      precision: getChangePrecision(changeMinor),
    });
    const ratio = getChangeRatio(start.netWorthMinor, end.netWorthMinor);
    const icon = changeMinor > 0 ? TrendingUp : TrendingDown;
    if (ratio === null) {
      return { icon, label: amount };
    }
    return {
      icon,
      label:
        amount === HIDDEN_AMOUNT
          ? formatPercent(ratio, { sign: 'always' })
          : `${amount} · ${formatPercent(Math.abs(ratio))}`,
    };
  }

  return (
    <View testID="range-change" accessible style={styles.row}>
      {isIncomplete ? (
        <IncompleteTag />
      ) : (
        <Pill variant="header" {...describeChange()} />
      )}
      {points.length > 1 && !isIncomplete && (
        <AppText variant="caption" color="onHeaderSecondary">
          {rangeName ??
            t('dashboard.netWorth.since', { date: formatDate(start.date) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
  },
});
