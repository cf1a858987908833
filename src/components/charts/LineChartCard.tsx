import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CHART_RANGES, type ChartRange } from '../../domain/chartRange';
import type { ChartPoint } from '../../domain/chartSampling';
import { buildLineAxis, type ValueAxis } from '../../domain/valueAxis';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { SegmentedControl } from '../SegmentedControl';
import { Skeleton } from '../Skeleton';
import { ChartFrame } from './ChartFrame';
import { ChartLegend } from './ChartLegend';
import { ChartPointer, type ChartPointerHandle } from './ChartPointer';
import { LinePlot, type LinePlotProps } from './LinePlot';
import { PLOT_HEIGHT, type PlotLayout } from './plotLayout';

export interface RangeProps {
  range: ChartRange;
  onChangeRange(range: ChartRange): void;
}

export interface LineChartCardProps
  extends RangeProps, Pick<LinePlotProps, 'LineComponent'> {
  title: string;
  /** The points in `range`, and at least one. */
  points: ChartPoint[];
  buildLayout(points: ChartPoint[], axis: ValueAxis, width: number): PlotLayout;
  pointerRef?: Ref<ChartPointerHandle>;
  /** Shown after the range tabs. */
  action?: ReactNode;
}

const DATE_AXIS_HEIGHT = 24;

export function LineChartCard({
  title,
  points,
  range,
  onChangeRange,
  buildLayout,
  LineComponent,
  pointerRef,
  action,
}: LineChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { width, onLayout } = useLayoutSize();
  // The axis fits all of `points`, not only those of the layout, which depends on the width that its labels leave.
  const axis = useMemo(
    () => buildLineAxis(points.map(point => point.netWorthMinor)),
    [points],
  );
  const layout = useMemo(
    () => width > 0 && buildLayout(points, axis, width),
    [buildLayout, points, axis, width],
  );

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="emphasis">
          {title}
        </AppText>
        <ChartLegend points={points} />
      </View>
      <ChartFrame axis={axis} plotHeight={PLOT_HEIGHT} onPlotLayout={onLayout}>
        <View style={styles.plot}>
          {layout && (
            <>
              <LinePlot layout={layout} LineComponent={LineComponent} />
              <ChartPointer ref={pointerRef} label={title} layout={layout} />
            </>
          )}
        </View>
      </ChartFrame>
      {points.length === 1 ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('dashboard.chart.singlePoint')}
        </AppText>
      ) : (
        <View style={styles.controls}>
          <View style={styles.rangeTabs}>
            <SegmentedControl
              label={t('dashboard.chart.range')}
              segments={CHART_RANGES.map(value => ({
                value,
                label: t(`dashboard.ranges.${value}.label`),
                accessibilityLabel: t(`dashboard.ranges.${value}.name`),
              }))}
              value={range}
              onChange={onChangeRange}
            />
          </View>
          {action}
        </View>
      )}
    </Card>
  );
}

export function LineChartSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Skeleton width={90} height={22} />
      </View>
      <Skeleton
        height={PLOT_HEIGHT + DATE_AXIS_HEIGHT}
        radius={radii.control}
      />
      <Skeleton height={sizes.touchTarget} radius={radii.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    // The highest axis label can extend above the plot.
    marginBottom: spacing.xxs,
  },
  plot: { height: PLOT_HEIGHT + DATE_AXIS_HEIGHT },
  controls: { flexDirection: 'row', gap: spacing.xs },
  rangeTabs: { flex: 1 },
});
