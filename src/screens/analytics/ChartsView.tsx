import ChartPie from 'lucide-react-native/icons/chart-pie';
import House from 'lucide-react-native/icons/house';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import TramFront from 'lucide-react-native/icons/tram-front';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DONUT_RADIUS } from '../../components/charts/DonutChart';
import { EmptyState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ExclusionBanner } from '../../components/rates/ExclusionBanner';
import { Skeleton } from '../../components/Skeleton';
import type { Period } from '../../domain/period';
import type { PeriodOverview } from '../../operations/overviews';
import { useGetPeriodOverviewQuery } from '../../store/overviewsApi';
import { useEntrySheet } from '../entry/useEntrySheet';
import { CashFlowCard } from './CashFlowCard';
import { SpendingCard } from './SpendingCard';

export interface ChartsViewProps {
  period: Period;
}

function ChartsSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.donutSkeleton}>
        <Skeleton
          width={2 * DONUT_RADIUS}
          height={2 * DONUT_RADIUS}
          radius={DONUT_RADIUS}
        />
      </Card>
      <ListSkeleton rowCount={4} />
    </>
  );
}

function EmptyPeriod(): ReactElement {
  const { t } = useTranslation();
  const { openNewEntry } = useEntrySheet();
  return (
    <Card>
      <EmptyState
        icon={ChartPie}
        ringIcons={[House, TramFront, ShoppingBasket, Utensils]}
        title={t('analytics.empty.title')}
        message={t('analytics.empty.message')}
      >
        <Button label={t('common.addTransaction')} onPress={openNewEntry} />
      </EmptyState>
    </Card>
  );
}

function Charts({ overview }: { overview: PeriodOverview }): ReactElement {
  const { period, totals, cashFlows } = overview;
  const chartedRange = {
    startDate: cashFlows[0].period.startDate,
    endDate: period.endDate,
  };
  return (
    <>
      <ExclusionBanner scope={{ transactions: chartedRange }} />
      {totals.transactionCount === 0 ? (
        <EmptyPeriod />
      ) : (
        <SpendingCard overview={overview} />
      )}
      {cashFlows.some(cashFlow => cashFlow.transactionCount > 0) && (
        <CashFlowCard
          key={period.periodType + period.startDate}
          cashFlows={cashFlows}
        />
      )}
    </>
  );
}

export function ChartsView({ period }: ChartsViewProps): ReactElement {
  const query = useGetPeriodOverviewQuery(period);
  return (
    <QueryBoundary query={query} skeleton={<ChartsSkeleton />}>
      {overview => <Charts overview={overview} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ donutSkeleton: { alignItems: 'center' } });
