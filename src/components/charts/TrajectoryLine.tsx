import { useId, type ReactElement } from 'react';
import { CurveType, LineChart } from 'react-native-gifted-charts';
import { useTheme } from '../../styles/useTheme';
import { AreaGradient } from './AreaGradient';
import { FRAMED_CHART_PROPS } from './ChartFrame';
import { PLOT_HEIGHT, type PlotLayout } from './plotLayout';

export interface TrajectoryLineProps {
  layout: PlotLayout;
}

const DASH_LENGTH = 4;
const DASH_GAP = 5;

/** Where no dash fits between any two dots, the two patterns would only interfere. */
function canShowDashes({ points }: PlotLayout): boolean {
  const dots = points.filter(point => point.pointType === 'snapshot');
  const boundaries = [points[0], ...dots, points[points.length - 1]];
  return boundaries
    .slice(1)
    .some(
      (point, index) => point.x - boundaries[index].x > DASH_LENGTH + DASH_GAP,
    );
}

/** A dashed line through evenly spaced points, and the area below it. */
export function TrajectoryLine({ layout }: TrajectoryLineProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();

  const [firstPoint, secondPoint] = layout.points;

  function renderGradient(): ReactElement {
    return <AreaGradient id={gradientId} />;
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
      initialSpacing={firstPoint.x}
      spacing={secondPoint.x - firstPoint.x}
      hideDataPoints
      curved
      // A cubic curve overshoots its points.
      curveType={CurveType.QUADRATIC}
      color={colors.chartLine}
      thickness={2}
      strokeDashArray={
        canShowDashes(layout) ? [DASH_LENGTH, DASH_GAP] : undefined
      }
      strokeLinecap="round"
      areaChart
      areaGradientId={gradientId}
      areaGradientComponent={renderGradient}
    />
  );
}
