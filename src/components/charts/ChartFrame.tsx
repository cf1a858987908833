import type { ReactElement, ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { getValueOffset, type ValueAxis } from '../../domain/valueAxis';
import { useFormatter } from '../../hooks/useFormatter';
import { HIDDEN_AMOUNT } from '../../i18n/numberFormatter';
import { spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
import { AppText } from '../AppText';

export interface ChartFrameProps {
  axis: ValueAxis;
  /** The height that `axis` spans. `children` may extend below it. */
  plotHeight: number;
  onPlotLayout(event: LayoutChangeEvent): void;
  children: ReactNode;
}

/** Removes a gifted-charts chart's own axes and scrolling, so that it fills the plot. */
export const FRAMED_CHART_PROPS = {
  hideAxesAndRules: true,
  disableScroll: true,
  yAxisLabelWidth: 0,
  yAxisThickness: 0,
  xAxisThickness: 0,
  endSpacing: 0,
};

const LABEL_HEIGHT = 24;

/** Grid lines behind `children`, and the labels of the value axis beside them unless amounts are hidden. */
export function ChartFrame({
  axis,
  plotHeight,
  onPlotLayout,
  children,
}: ChartFrameProps): ReactElement {
  const styles = useStyles();
  const { formatCompactAmount } = useFormatter();
  const ticks = axis.ticksMinor.map(valueMinor => ({
    valueMinor,
    label: formatCompactAmount(valueMinor),
    top: Math.round(getValueOffset(axis, valueMinor, plotHeight)),
  }));
  return (
    <View style={styles.frame}>
      <View aria-hidden>
        {ticks
          .filter(({ label }) => label !== HIDDEN_AMOUNT)
          .map(({ valueMinor, label, top }) => (
            <View key={valueMinor} style={[styles.label, { top }]}>
              <AppText variant="label" weight="regular" color="textSecondary">
                {label}
              </AppText>
            </View>
          ))}
      </View>
      <View testID="plot" onLayout={onPlotLayout} style={styles.plot}>
        {ticks.map(({ valueMinor, top }) => (
          <View
            key={valueMinor}
            style={[
              styles.gridLine,
              valueMinor === 0 && styles.zeroLine,
              { top },
            ]}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The plot is the later child, so that its tooltip is drawn over the labels.
  frame: { flexDirection: 'row-reverse' },
  plot: { flex: 1 },
  gridLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
  zeroLine: { backgroundColor: colors.borderStrong },
  // Each label takes up no height but stays in the flow, so the column is as wide as the longest one.
  label: {
    height: LABEL_HEIGHT,
    marginVertical: -LABEL_HEIGHT / 2,
    paddingLeft: spacing.xs,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
