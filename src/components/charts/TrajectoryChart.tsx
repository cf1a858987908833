import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  CHART_RANGES,
  extendRange,
  selectRangePoints,
  type ChartRange,
} from '../../domain/chartRange';
import { markIncompletePoints } from '../../domain/chartSampling';
import type { TrajectoryPoint } from '../../domain/netWorth';
import { buildLineAxis } from '../../domain/valueAxis';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconButton } from '../IconButton';
import { useDatePicker } from '../pickers/useDatePicker';
import { SegmentedControl } from '../SegmentedControl';
import { ChartFrame } from './ChartFrame';
import { buildTrajectoryLayout, PLOT_HEIGHT } from './trajectoryLayout';
import { TrajectoryLegend, type PointTypeLabels } from './TrajectoryLegend';
import { TrajectoryPlot } from './TrajectoryPlot';
import {
  TrajectoryPointer,
  type TrajectoryPointerHandle,
} from './TrajectoryPointer';

export interface TrajectoryChartProps {
  title: string;
  pointTypeLabels: PointTypeLabels;
  /** The whole history from `buildTrajectory`: one point a day, and at least one. */
  points: TrajectoryPoint[];
  /** The dates of the snapshots that leave out a line. */
  incompleteDates?: CalendarDate[];
  range: ChartRange;
  onChangeRange(range: ChartRange): void;
}

/** A card with the chart of a daily value, its range tabs and the look-up of one day. */
export function TrajectoryChart({
  title,
  pointTypeLabels,
  points,
  incompleteDates,
  range,
  onChangeRange,
}: TrajectoryChartProps): ReactElement {
  const { t } = useTranslation();
  const pickDate = useDatePicker();
  const { width, onLayout } = useLayoutSize();
  const pointerRef = useRef<TrajectoryPointerHandle>(null);
  const [lookupDate, setLookupDate] = useState<CalendarDate>();

  const rangePoints = useMemo(
    () =>
      selectRangePoints(markIncompletePoints(points, incompleteDates), range),
    [points, incompleteDates, range],
  );
  // The axis fits every day, not only the samples: those depend on the width that its labels leave.
  const axis = useMemo(
    () => buildLineAxis(rangePoints.map(point => point.netWorthMinor)),
    [rangePoints],
  );
  const layout = useMemo(
    () =>
      width > 0 && buildTrajectoryLayout(rangePoints, axis, width, lookupDate),
    [rangePoints, axis, width, lookupDate],
  );

  function showRange(newRange: ChartRange, selectedDate?: CalendarDate): void {
    onChangeRange(newRange);
    setLookupDate(selectedDate);
    pointerRef.current?.selectDate(selectedDate ?? null);
  }

  async function lookUpDate(): Promise<void> {
    const endDate = points[points.length - 1].date;
    const date = await pickDate({
      title: t('dashboard.chart.lookUp'),
      date: lookupDate ?? endDate,
      minimumDate: points[0].date,
      maximumDate: endDate,
    });
    if (date) {
      showRange(extendRange(range, date, endDate), date);
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="emphasis">
          {title}
        </AppText>
        <TrajectoryLegend
          pointTypeLabels={pointTypeLabels}
          hasIncompleteSnapshot={rangePoints.some(
            point => point.isIncomplete && point.pointType === 'snapshot',
          )}
        />
      </View>
      <ChartFrame axis={axis} plotHeight={PLOT_HEIGHT} onPlotLayout={onLayout}>
        <View style={styles.plot}>
          {layout && (
            <>
              <TrajectoryPlot layout={layout} />
              <TrajectoryPointer
                ref={pointerRef}
                label={title}
                layout={layout}
                pointTypeLabels={pointTypeLabels}
              />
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
              onChange={showRange}
            />
          </View>
          <IconButton
            icon={CalendarSearch}
            label={t('dashboard.chart.lookUp')}
            onPress={lookUpDate}
          />
        </View>
      )}
    </Card>
  );
}

const DATE_AXIS_HEIGHT = 22;

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  plot: { height: PLOT_HEIGHT + DATE_AXIS_HEIGHT },
  controls: { flexDirection: 'row', gap: spacing.xs },
  rangeTabs: { flex: 1 },
});
