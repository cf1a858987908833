import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { LineChartSkeleton } from '../../components/charts/LineChartCard';
import { HeadlineSkeleton } from '../../components/HeadlineSkeleton';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import type { ChartRange } from '../../domain/chartRange';
import { useGetDashboardOverviewQuery } from '../../store/overviewsApi';
import { DashboardContent } from './DashboardContent';
import { DashboardHeader } from './DashboardHeader';
import { Headline } from './Headline';

export function DashboardScreen(): ReactElement {
  const query = useGetDashboardOverviewQuery();
  const [range, setRange] = useState<ChartRange>('half');
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);

  const headline = query.data ? (
    <Headline overview={query.data} range={range} />
  ) : (
    <HeadlineSkeleton />
  );
  return (
    <Screen>
      <ScreenScrollView
        ref={scrollViewRef}
        header={<DashboardHeader>{!query.isError && headline}</DashboardHeader>}
      >
        <QueryBoundary
          query={query}
          skeleton={
            <>
              <LineChartSkeleton />
              <ListSkeleton rowCount={3} />
            </>
          }
        >
          {overview => (
            <DashboardContent
              overview={overview}
              range={range}
              onChangeRange={setRange}
            />
          )}
        </QueryBoundary>
      </ScreenScrollView>
    </Screen>
  );
}
