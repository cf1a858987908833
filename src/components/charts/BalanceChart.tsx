import { useId, type ReactElement } from 'react';
import Svg, { Defs, Polygon, Polyline } from 'react-native-svg';
import type { ChartPoint } from '../../domain/chartSampling';
import { useTheme } from '../../styles/useTheme';
import { AreaGradient } from './AreaGradient';
import { LineChartCard, type RangeProps } from './LineChartCard';
import {
  buildSnapshotLayout,
  PLOT_HEIGHT,
  type PlotLayout,
} from './plotLayout';

export interface BalanceChartProps extends RangeProps {
  title: string;
  /** One for each snapshot in `range`, and at least one. */
  points: ChartPoint[];
}

/** Drawn directly, because gifted-charts fills the area only below evenly spaced points. */
function BalanceLine({
  layout: { points },
}: {
  layout: PlotLayout;
}): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const baseline = `${points[points.length - 1].x},${PLOT_HEIGHT} ${points[0].x},${PLOT_HEIGHT}`;
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <AreaGradient id={gradientId} />
      </Defs>
      <Polygon points={`${line} ${baseline}`} fill={`url(#${gradientId})`} />
      <Polyline
        points={line}
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** A balance that is known only on the days of its snapshots. Nothing is estimated, so the line is solid. */
export function BalanceChart(props: BalanceChartProps): ReactElement {
  return (
    <LineChartCard
      {...props}
      buildLayout={buildSnapshotLayout}
      LineComponent={BalanceLine}
    />
  );
}
