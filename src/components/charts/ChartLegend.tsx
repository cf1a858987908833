import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { ChartPoint } from '../../domain/chartSampling';
import { spacing } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../AppText';
import { MAX_DOT_RADIUS } from './plotLayout';
import { PointMarker } from './PointMarker';

export interface ChartLegendProps {
  points: ChartPoint[];
}

interface LegendItemProps {
  label: string;
  symbolWidth?: number;
  children: ReactNode;
}

const SYMBOL_SIZE = 10;
const LINE_WIDTH = 20;
const DOT = {
  x: SYMBOL_SIZE / 2,
  y: SYMBOL_SIZE / 2,
  pointType: 'snapshot',
  isIncomplete: false,
} as const;

function LegendItem({
  label,
  symbolWidth = SYMBOL_SIZE,
  children,
}: LegendItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <Svg width={symbolWidth} height={SYMBOL_SIZE}>
        {children}
      </Svg>
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

export function ChartLegend({ points }: ChartLegendProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={t('dashboard.chart.snapshot')}>
        <PointMarker point={DOT} radius={MAX_DOT_RADIUS} />
      </LegendItem>
      {points.some(
        point => point.isIncomplete && point.pointType === 'snapshot',
      ) && (
        <LegendItem label={t('common.incomplete')}>
          <PointMarker
            point={{ ...DOT, isIncomplete: true }}
            radius={MAX_DOT_RADIUS}
          />
        </LegendItem>
      )}
      {points.some(point => point.pointType === 'estimate') && (
        <LegendItem
          label={t('dashboard.chart.estimate')}
          symbolWidth={LINE_WIDTH}
        >
          <Line
            x2={LINE_WIDTH}
            y1={DOT.y}
            y2={DOT.y}
            stroke={colors.chartLine}
            strokeWidth={2}
            strokeDasharray={[4, 4]}
          />
        </LegendItem>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { fontSize: 12 },
});
