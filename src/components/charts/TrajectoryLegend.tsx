import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import type { TrajectoryPoint } from '../../domain/netWorth';
import { spacing } from '../../styles/tokens';
import { useTheme } from '../../styles/useTheme';
import { AppText } from '../AppText';
import { PointMarker } from './PointMarker';
import { MAX_DOT_RADIUS } from './trajectoryLayout';

export type PointTypeLabels = Record<TrajectoryPoint['pointType'], string>;

export interface TrajectoryLegendProps {
  pointTypeLabels: PointTypeLabels;
  hasIncompleteSnapshot: boolean;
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

export function TrajectoryLegend({
  pointTypeLabels,
  hasIncompleteSnapshot,
}: TrajectoryLegendProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      <LegendItem label={pointTypeLabels.snapshot}>
        <PointMarker point={DOT} radius={MAX_DOT_RADIUS} />
      </LegendItem>
      {hasIncompleteSnapshot && (
        <LegendItem label={t('common.incomplete')}>
          <PointMarker
            point={{ ...DOT, isIncomplete: true }}
            radius={MAX_DOT_RADIUS}
          />
        </LegendItem>
      )}
      <LegendItem label={pointTypeLabels.estimate} symbolWidth={LINE_WIDTH}>
        <Line
          x2={LINE_WIDTH}
          y1={DOT.y}
          y2={DOT.y}
          stroke={colors.chartLine}
          strokeWidth={2}
          strokeDasharray={[4, 4]}
        />
      </LegendItem>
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
