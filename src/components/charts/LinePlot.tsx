import { memo, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { DATE_LABEL_WIDTHS } from '../../domain/dateAxis';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../AppText';
import { MAX_DOT_RADIUS, PLOT_HEIGHT, type PlotLayout } from './plotLayout';
import { PointMarker } from './PointMarker';

export interface LinePlotProps {
  layout: PlotLayout;
  /** Draws the line through two or more points. */
  LineComponent: ComponentType<{ layout: PlotLayout }>;
}

const DATE_STYLES = {
  day: 'dayMonth',
  month: 'shortMonth',
  year: 'year',
} as const;

const SINGLE_POINT_HALO_RADII = [26, 14];

/** A full-size dot interrupts the line by this much on each side. */
const DOT_OUTLINE_WIDTH = 2;

/** How far the first date label may extend into the card's padding. */
const MAX_LABEL_OVERFLOW = 10;

/** The static part of the chart: the line, its markers and the date labels. */
export const LinePlot = memo(function LinePlotView({
  layout,
  LineComponent,
}: LinePlotProps): ReactElement {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const { points, dotRadius, dateTicks } = layout;
  const lastPoint = points[points.length - 1];
  const dots = points
    .slice(0, -1)
    .filter(point => point.pointType === 'snapshot');
  return (
    <View aria-hidden style={styles.layer}>
      {points.length > 1 && <LineComponent layout={layout} />}
      <View testID="markers" style={styles.layer}>
        <Svg width="100%" height="100%">
          {points.length === 1 &&
            SINGLE_POINT_HALO_RADII.map(radius => (
              <Circle
                key={radius}
                cx={lastPoint.x}
                cy={lastPoint.y}
                r={radius}
                fill={colors.chartArea}
                opacity={0.25}
              />
            ))}
          {dotRadius === MAX_DOT_RADIUS &&
            dots.map(({ date, x, y }) => (
              <Circle
                key={date}
                cx={x}
                cy={y}
                r={dotRadius + DOT_OUTLINE_WIDTH}
                fill={colors.surface}
              />
            ))}
          {dots.map(point => (
            <PointMarker key={point.date} point={point} radius={dotRadius} />
          ))}
          <PointMarker point={lastPoint} radius={MAX_DOT_RADIUS} />
        </Svg>
      </View>
      {dateTicks.map(({ date, unit, x }) => {
        const width = DATE_LABEL_WIDTHS[unit];
        const left = Math.max(x - width / 2, -MAX_LABEL_OVERFLOW);
        return (
          <View
            key={date}
            testID="date-label"
            style={[styles.dateLabel, { width, left }]}
          >
            <AppText
              variant="label"
              weight={unit === 'year' ? 'semiBold' : 'regular'}
              color="textSecondary"
              shrinkToFit
            >
              {formatDate(date, DATE_STYLES[unit])}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dateLabel: {
    position: 'absolute',
    top: PLOT_HEIGHT + spacing.xs,
    alignItems: 'center',
  },
});
