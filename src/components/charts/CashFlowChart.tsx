import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import type { PeriodCashFlow } from '../../domain/cashFlow';
import type { Period } from '../../domain/period';
import {
  buildBarAxis,
  getValueOffset,
  type ValueAxis,
} from '../../domain/valueAxis';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { DateFormatter } from '../../i18n/dateFormatter';
import { spacing } from '../../styles/tokens';
import { createThemedStyles, useTheme } from '../../styles/useTheme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { ChartFrame, FRAMED_CHART_PROPS } from './ChartFrame';
import { useSpokenAmount } from './useSpokenAmount';

export interface CashFlowChartProps {
  /** Oldest first. */
  cashFlows: PeriodCashFlow[];
  selectedIndex: number;
  onSelect(index: number): void;
}

interface BarsProps {
  cashFlows: PeriodCashFlow[];
  axis: ValueAxis;
  width: number;
}

const PLOT_HEIGHT = 120;
const BAR_WIDTH_PER_COLUMN = 0.29;
const BAR_GAP = 3;
const MIN_BAR_HEIGHT = 2;

function formatLabelLines(
  period: Period,
  { formatDate, formatShortPeriod }: DateFormatter,
): string[] {
  const { periodType, startDate } = period;
  switch (periodType) {
    case 'day':
    case 'week':
      return [
        formatDate(startDate, 'day'),
        formatDate(startDate, 'shortMonth'),
      ];
    case 'quarter':
    case 'half':
      return [formatShortPeriod(period), formatDate(startDate, 'year')];
    default:
      return [formatShortPeriod(period)];
  }
}

function Bars({ cashFlows, axis, width }: BarsProps): ReactElement {
  const { categoryColors } = useTheme();
  const columnWidth = width / cashFlows.length;
  const barWidth = columnWidth * BAR_WIDTH_PER_COLUMN;
  const pairGap = columnWidth - 2 * barWidth - BAR_GAP;

  function getBarHeight(valueMinor: number): number {
    const height = PLOT_HEIGHT - getValueOffset(axis, valueMinor, PLOT_HEIGHT);
    return valueMinor === 0 ? 0 : Math.max(height, MIN_BAR_HEIGHT);
  }

  // The margin stands in for `initialSpacing`, which BarChart applies twice under CSS layout rules.
  return (
    <View style={{ marginLeft: pairGap / 2 }}>
      <BarChart
        {...FRAMED_CHART_PROPS}
        data={cashFlows.flatMap(({ incomeMinor, expenseMinor }) => [
          {
            value: getBarHeight(incomeMinor),
            frontColor: categoryColors.green.fill,
            spacing: BAR_GAP,
          },
          {
            value: getBarHeight(expenseMinor),
            frontColor: categoryColors.coral.fill,
            spacing: pairGap,
          },
        ])}
        maxValue={PLOT_HEIGHT}
        height={PLOT_HEIGHT}
        width={width}
        yAxisExtraHeight={0}
        initialSpacing={0}
        barWidth={barWidth}
        barBorderRadius={4}
        disablePress
      />
    </View>
  );
}

/** A pair of bars for each period, income first. Tapping a pair selects it. */
export function CashFlowChart({
  cashFlows,
  selectedIndex,
  onSelect,
}: CashFlowChartProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatSpokenAmount = useSpokenAmount();
  const { width, onLayout } = useLayoutSize();
  const axis = buildBarAxis(
    cashFlows.flatMap(cashFlow => [
      cashFlow.incomeMinor,
      cashFlow.expenseMinor,
    ]),
  );

  function renderColumn(
    { period, incomeMinor, expenseMinor }: PeriodCashFlow,
    index: number,
  ): ReactElement {
    const isSelected = index === selectedIndex;
    return (
      <Touchable
        key={period.startDate}
        role="radio"
        aria-checked={isSelected}
        aria-label={t('analytics.cashFlow.description', {
          period: formatter.formatPeriod(period),
          income: formatSpokenAmount(incomeMinor),
          expenses: formatSpokenAmount(expenseMinor),
        })}
        onPress={() => onSelect(index)}
        style={[styles.column, isSelected && styles.selectedColumn]}
      >
        {formatLabelLines(period, formatter).map(line => (
          <AppText
            key={line}
            variant="label"
            weight={isSelected ? 'semiBold' : 'regular'}
            color={isSelected ? 'textPrimary' : 'textSecondary'}
            shrinkToFit
          >
            {line}
          </AppText>
        ))}
      </Touchable>
    );
  }

  return (
    <View style={styles.chart}>
      <ChartFrame axis={axis} plotHeight={PLOT_HEIGHT} onPlotLayout={onLayout}>
        <View
          role="radiogroup"
          aria-label={t('analytics.cashFlow.title')}
          style={styles.columns}
        >
          {cashFlows.map(renderColumn)}
        </View>
        <View aria-hidden style={styles.bars}>
          {width > 0 && (
            <Bars cashFlows={cashFlows} axis={axis} width={width} />
          )}
        </View>
      </ChartFrame>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The columns start above the plot, so that the selection has room around the tallest bar.
  chart: { paddingTop: spacing.xs },
  columns: { flexDirection: 'row', marginTop: -spacing.xs },
  column: {
    flex: 1,
    alignItems: 'center',
    paddingTop: PLOT_HEIGHT + 2 * spacing.xs,
    paddingBottom: 6,
    paddingHorizontal: 2,
    borderRadius: 10,
  },
  selectedColumn: { backgroundColor: colors.surfaceMuted },
  bars: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
