import { useId, type ReactElement } from 'react';
import { CurveType, LineChart } from 'react-native-gifted-charts';
import { LinearGradient, Stop } from 'react-native-svg';
import { useTheme } from '../../styles/useTheme';
import { FRAMED_CHART_PROPS } from './ChartFrame';
import {
  PLOT_HEIGHT,
  PLOT_INSET,
  type TrajectoryLayout,
} from './trajectoryLayout';

export interface TrajectoryLineProps {
  layout: TrajectoryLayout;
}

/** The dashed line and the area below it. */
export function TrajectoryLine({ layout }: TrajectoryLineProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();

  function renderGradient(): ReactElement {
    return (
      <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
        <Stop offset={0} stopColor={colors.chartArea} stopOpacity={0.4} />
        <Stop offset={1} stopColor={colors.chartArea} stopOpacity={0} />
      </LinearGradient>
    );
  }

  return (
    <LineChart
      {...FRAMED_CHART_PROPS}
      data={layout.points.map(point => ({ value: PLOT_HEIGHT - point.y }))}
      maxValue={PLOT_HEIGHT}
      height={PLOT_HEIGHT}
      width={layout.width}
      // Puts `maxValue` exactly at the top edge, where the markers and grid lines expect it.
      yAxisExtraHeight={1}
      initialSpacing={PLOT_INSET}
      spacing={layout.pointSpacing}
      hideDataPoints
      curved
      // A cubic curve overshoots its points.
      curveType={CurveType.QUADRATIC}
      color={colors.chartLine}
      thickness={2}
      strokeDashArray={[4, 5]}
      strokeLinecap="round"
      areaChart
      areaGradientId={gradientId}
      areaGradientComponent={renderGradient}
    />
  );
}
