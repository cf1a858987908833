import { useMemo, type ReactElement } from 'react';
import type { RangeProps } from '../../components/charts/LineChartCard';
import { TrajectoryChart } from '../../components/charts/TrajectoryChart';
import { ExclusionBanner } from '../../components/rates/ExclusionBanner';
import { getEarlierDate } from '../../domain/calendarDate';
import type { DashboardOverview } from '../../operations/overviews';
import { AllocationSection } from './AllocationSection';
import { EmptyDashboard } from './EmptyDashboard';
import { InsightsTeaser } from './InsightsTeaser';
import { MonthSection } from './MonthSection';
import { RecentSection } from './RecentSection';
import { SnapshotPrompt } from './SnapshotPrompt';

export interface DashboardContentProps extends RangeProps {
  overview: DashboardOverview;
}

export function DashboardContent({
  overview,
  range,
  onChangeRange,
}: DashboardContentProps): ReactElement {
  const { netWorth, allocation, month, recentTransactions } = overview;
  const { snapshots, points } = overview.trajectory;
  const incompleteDates = useMemo(
    () =>
      snapshots
        .filter(snapshot => snapshot.isIncomplete)
        .map(snapshot => snapshot.date),
    [snapshots],
  );

  if (!netWorth && recentTransactions.length === 0) {
    return <EmptyDashboard />;
  }
  // No total on this screen includes an earlier transaction.
  const startDate = getEarlierDate(
    month.startDate,
    snapshots.at(0)?.date ?? month.startDate,
  );
  return (
    <>
      {netWorth && (
        <TrajectoryChart
          points={points}
          incompleteDates={incompleteDates}
          range={range}
          onChangeRange={onChangeRange}
        />
      )}
      <SnapshotPrompt netWorth={netWorth} />
      <ExclusionBanner scope={{ snapshots: {}, transactions: { startDate } }} />
      <MonthSection month={month} totals={overview.monthTotals} />
      {allocation && <AllocationSection allocation={allocation} />}
      <InsightsTeaser month={month} />
      <RecentSection transactions={recentTransactions} />
    </>
  );
}
