import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { AmountText } from '../AmountText';
import { AppText } from '../AppText';
import { PLOT_HEIGHT, PLOT_INSET, type PlotPoint } from './plotLayout';
import { PointMarker } from './PointMarker';

export interface ChartTooltipProps {
  point: PlotPoint;
  caption: string;
  plotWidth: number;
}

const MARKER_RADIUS = 5.5;

/** Sits at the top of the plot, and moves above it rather than cover `point`. */
export function ChartTooltip({
  point,
  caption,
  plotWidth,
}: ChartTooltipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { width, height, onLayout } = useLayoutSize();
  const { x, y } = point;
  const left = Math.max(
    0,
    Math.min(x - width / 2, plotWidth - width + spacing.xxs),
  );
  const top = Math.min(0, y - height - spacing.sm);
  return (
    <View style={[styles.layer, width === 0 && styles.unmeasured]}>
      <Svg width="100%" height="100%">
        <Line
          x1={x}
          x2={x}
          y1={0}
          y2={PLOT_HEIGHT}
          stroke={colors.textSecondary}
        />
        <Circle cx={x} cy={y} r={PLOT_INSET} fill={colors.surface} />
        <PointMarker point={point} radius={MARKER_RADIUS} />
      </Svg>
      <View
        onLayout={onLayout}
        // A transform, unlike `left`, does not narrow the space in which the text is measured.
        style={[
          styles.tooltip,
          { transform: [{ translateX: left }, { translateY: top }] },
        ]}
      >
        <AmountText
          amountMinor={point.netWorthMinor}
          variant="body"
          weight="bold"
          color="onSurfaceInverse"
        />
        <AppText variant="label" color="onSurfaceInverse" shrinkToFit>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  unmeasured: { opacity: 0 },
  tooltip: {
    position: 'absolute',
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceInverse,
  },
}));
