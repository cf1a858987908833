import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { spacing } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';

export interface DonutChartProps {
  segments: { share: number; fill: string }[];
  /** Shown in the centre. */
  children: ReactNode;
}

export const DONUT_RADIUS = 92;
const RING_WIDTH = 25;
const SLICE_GAP = 3;

/** Screen readers skip the ring, so list its segments as text too. */
export function DonutChart({
  segments,
  children,
}: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const slices = segments
    .filter(({ share }) => share > 0)
    .map(({ share, fill }) => ({ value: share, color: fill }));
  return (
    <View style={styles.chart}>
      <View aria-hidden testID="donut" style={styles.ring}>
        <PieChart
          donut
          data={
            slices.length > 0
              ? slices
              : [{ value: 1, color: colors.surfaceMuted }]
          }
          radius={DONUT_RADIUS}
          innerRadius={DONUT_RADIUS - RING_WIDTH}
          innerCircleColor={colors.surface}
          strokeWidth={SLICE_GAP}
          strokeColor={colors.surface}
        />
      </View>
      <View accessible style={styles.center}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  ring: { pointerEvents: 'none' },
  center: {
    position: 'absolute',
    inset: RING_WIDTH + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
