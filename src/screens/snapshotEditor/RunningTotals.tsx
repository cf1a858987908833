import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Skeleton } from '../../components/Skeleton';
import type { SnapshotTotals } from '../../domain/snapshot';
import { spacing, typography } from '../../styles/tokens';

export interface RunningTotalsProps {
  totals: SnapshotTotals;
  isLoading: boolean;
}

interface TotalProps extends RunningTotalsProps {
  name: 'assets' | 'liabilities' | 'netWorth';
  layout: 'start' | 'end' | 'inline';
}

/** Three totals of this size would not be legible side by side. */
const MIN_STACKED_TOTAL_MINOR = 1e10;

export function Total({
  name,
  layout,
  totals,
  isLoading,
}: TotalProps): ReactElement {
  const { t } = useTranslation();
  const variant = name === 'netWorth' ? 'section' : 'emphasis';
  return (
    <View accessible style={[styles.total, styles[layout]]}>
      <AppText variant="caption" color="textSecondary" shrinkToFit>
        {t(`common.${name}`)}
      </AppText>
      {isLoading ? (
        <Skeleton width={80} height={typography[variant].lineHeight} />
      ) : (
        <AmountText amountMinor={totals[`${name}Minor`]} variant={variant} />
      )}
    </View>
  );
}

export function RunningTotals(props: RunningTotalsProps): ReactElement {
  const { assetsMinor, liabilitiesMinor } = props.totals;
  const isStacked =
    Math.max(assetsMinor, liabilitiesMinor) >= MIN_STACKED_TOTAL_MINOR;
  const sideLayout = isStacked ? 'inline' : 'start';
  return (
    <View style={!isStacked && styles.row}>
      <Total {...props} name="assets" layout={sideLayout} />
      <Total {...props} name="liabilities" layout={sideLayout} />
      <Total {...props} name="netWorth" layout={isStacked ? 'inline' : 'end'} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  total: { flexShrink: 1, justifyContent: 'space-between' },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
