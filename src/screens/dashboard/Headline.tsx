import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HeroAmount } from '../../components/HeroAmount';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { ChartRange } from '../../domain/chartRange';
import type { DashboardOverview } from '../../operations/overviews';
import { spacing } from '../../styles/tokens';
import { RangeChange } from './RangeChange';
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
        netWorth={netWorth}
        points={trajectory.points}
        range={range}
      />
    </>
  );
}

const styles = StyleSheet.create({
  invitation: { maxWidth: 290, marginVertical: spacing.xs },
  netWorth: { marginTop: 6, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
