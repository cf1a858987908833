import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../domain/calendarDate';
import {
  extendRange,
  selectRangePoints,
  type ChartRange,
} from '../../domain/chartRange';
import {
  markIncompletePoints,
  type ChartPoint,
} from '../../domain/chartSampling';
import type { TrajectoryPoint } from '../../domain/netWorth';
import type { ValueAxis } from '../../domain/valueAxis';
import { IconButton } from '../IconButton';
import { useDatePicker } from '../pickers/useDatePicker';
import type { ChartPointerHandle } from './ChartPointer';
import { LineChartCard, type RangeProps } from './LineChartCard';
import { buildTrajectoryLayout } from './plotLayout';
import { TrajectoryLine } from './TrajectoryLine';

export interface TrajectoryChartProps extends RangeProps {
  /** The whole history from `buildTrajectory`: one point a day, and at least one. */
  points: TrajectoryPoint[];
  /** The dates of the snapshots that leave out a line. */
  incompleteDates?: CalendarDate[];
}

/** The chart of the daily net worth, with the look-up of one day. */
export function TrajectoryChart({
  points,
  incompleteDates,
  range,
  onChangeRange,
}: TrajectoryChartProps): ReactElement {
  const { t } = useTranslation();
  const pickDate = useDatePicker();
  const pointerRef = useRef<ChartPointerHandle>(null);
  const [lookupDate, setLookupDate] = useState<CalendarDate>();

  const rangePoints = useMemo(
    () =>
      selectRangePoints(markIncompletePoints(points, incompleteDates), range),
    [points, incompleteDates, range],
  );
  const buildLayout = useCallback(
    (dailyPoints: ChartPoint[], axis: ValueAxis, width: number) =>
      buildTrajectoryLayout(dailyPoints, axis, width, lookupDate),
    [lookupDate],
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
    <LineChartCard
      title={t('dashboard.chart.title')}
      points={rangePoints}
      range={range}
      onChangeRange={showRange}
      buildLayout={buildLayout}
      LineComponent={TrajectoryLine}
      pointerRef={pointerRef}
      action={
        <IconButton
          icon={CalendarSearch}
          label={t('dashboard.chart.lookUp')}
          onPress={lookUpDate}
        />
      }
    />
  );
}
