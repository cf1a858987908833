import { skipToken } from '@reduxjs/toolkit/query';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { RangeChange } from '../../components/charts/RangeChange';
import { HeroAmount } from '../../components/HeroAmount';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { selectRangePoints, type ChartRange } from '../../domain/chartRange';
import type { DashboardOverview } from '../../operations/overviews';
import { useGetNetWorthOnDateQuery } from '../../store/netWorthApi';
import { spacing } from '../../styles/tokens';
import { useNetWorthSheet } from './useNetWorthSheet';

export interface HeadlineProps {
  overview: DashboardOverview;
  range: ChartRange;
}

/** The current net worth and its change over `range`, or an invitation while there is no snapshot. */
export function Headline({
  overview: { netWorth, trajectory, recentTransactions },
  range,
}: HeadlineProps): ReactElement {
  const { t } = useTranslation();
  const showNetWorth = useNetWorthSheet();
  const rangePoints = netWorth
    ? selectRangePoints(trajectory.points, range)
    : [];
  const isWholeHistory = rangePoints.length === trajectory.points.length;
  const { data: rangeStart } = useGetNetWorthOnDateQuery(
    rangePoints.at(0)?.date ?? skipToken,
  );

  if (!netWorth) {
    return (
      <AppText variant="title" color="onHeader" style={styles.invitation}>
        {t(
          recentTransactions.length === 0
            ? 'dashboard.empty.heading'
            : 'dashboard.noSnapshot.heading',
        )}
      </AppText>
    );
  }
  return (
    <>
      <Touchable
        accessibilityHint={t('dashboard.netWorth.hint')}
        onPress={() => showNetWorth(netWorth)}
        style={styles.netWorth}
      >
        <View style={styles.label}>
          <AppText weight="medium" color="onHeaderSecondary" shrinkToFit>
            {t(`dashboard.netWorth.${netWorth.pointType}`)}
          </AppText>
          <Icon icon={Info} size={15} color="onHeaderSecondary" />
        </View>
        <HeroAmount amountMinor={netWorth.netWorthMinor} />
      </Touchable>
      <RangeChange
        points={rangePoints}
        rangeName={
          isWholeHistory ? undefined : t(`dashboard.ranges.${range}.name`)
        }
        isIncomplete={
          netWorth.excludedCount + (rangeStart?.excludedCount ?? 0) > 0
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  invitation: { maxWidth: 270, marginVertical: spacing.xs },
  netWorth: { marginTop: 6, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
