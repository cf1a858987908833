import {
  useEffect,
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import type { CalendarDate } from '../../domain/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { ChartTooltip } from './ChartTooltip';
import { findNearestPoint, type PlotLayout } from './plotLayout';
import { useSpokenAmount } from './useSpokenAmount';

export interface ChartPointerHandle {
  selectDate(date: CalendarDate | null): void;
}

export interface ChartPointerProps {
  /** Read by screen readers. */
  label: string;
  layout: PlotLayout;
  ref?: Ref<ChartPointerHandle>;
}

/** The first axis on which a touch moves this far decides between dragging the pointer and scrolling the screen. */
const DRAG_THRESHOLD = 8;
const LONG_PRESS_DURATION_MS = 300;

/** Makes a dot easier to tap than the estimates beside it. */
const TAP_SNAPSHOT_BIAS = 8;
const TAP_DISMISS_DISTANCE = 12;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The interactive layer of the chart. It owns the selection, so that dragging re-renders nothing else. */
export function ChartPointer({
  label,
  layout: { points, width },
  ref,
}: ChartPointerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const formatSpokenAmount = useSpokenAmount();
  const { haptics } = useServices();
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  useImperativeHandle(ref, () => ({ selectDate: setSelectedDate }), []);

  const selectedPoint = points.find(({ date }) => date === selectedDate);
  const point = selectedPoint ?? points[points.length - 1];
  const pointIndex = points.indexOf(point);
  const caption = [
    formatDate(point.date),
    t(`dashboard.chart.${point.pointType}`),
    ...(point.isIncomplete ? [t('common.incomplete')] : []),
  ].join(' · ');

  const isSnapshotSelected = selectedPoint?.pointType === 'snapshot';
  useEffect(() => {
    if (isSnapshotSelected) {
      haptics.trigger('selection');
    }
  }, [haptics, isSnapshotSelected, selectedDate]);

  function movePointer({ x }: { x: number }): void {
    setSelectedDate(findNearestPoint(points, x).date);
  }

  function hidePointer(): void {
    setSelectedDate(null);
  }

  function togglePointer({ x }: { x: number }): void {
    if (selectedPoint && Math.abs(selectedPoint.x - x) < TAP_DISMISS_DISTANCE) {
      hidePointer();
    } else {
      setSelectedDate(findNearestPoint(points, x, TAP_SNAPSHOT_BIAS).date);
    }
  }

  function stepPointer({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setSelectedDate((points[pointIndex + step] ?? point).date);
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      disableReanimated: true,
      onActivate: movePointer,
      onUpdate: movePointer,
      onDeactivate: hidePointer,
      activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
      failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    }),
    usePanGesture({
      disableReanimated: true,
      onActivate: movePointer,
      onUpdate: movePointer,
      onDeactivate: hidePointer,
      activateAfterLongPress: LONG_PRESS_DURATION_MS,
    }),
    useTapGesture({
      disableReanimated: true,
      maxDistance: DRAG_THRESHOLD,
      onActivate: togglePointer,
    }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepPointer}
        aria-label={label}
        aria-valuetext={`${caption}, ${formatSpokenAmount(point.netWorthMinor)}`}
        collapsable={false}
        style={styles.surface}
      >
        {selectedPoint && (
          <ChartTooltip point={point} caption={caption} plotWidth={width} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1 } });
