import type { ReactElement } from 'react';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ExclusionBanner } from '../../components/rates/ExclusionBanner';
import type { Period } from '../../domain/period';
import { useAppSelector } from '../../store/hooks';
import { selectPremium } from '../../store/premiumSlice';
import { selectSettings } from '../../store/settingsSlice';
import { useGetPeriodInsightsQuery } from '../../store/summariesApi';
import { UnverifiedBanner } from '../premium/UnverifiedBanner';
import { EarlierSummaries } from './EarlierSummaries';
import { InsightsOfferCard } from './InsightsOfferCard';
import { SummaryCard } from './SummaryCard';
import { SummaryCardSkeleton } from './SummarySkeleton';

export interface InsightsViewProps {
  period: Period;
  onChangePeriod(period: Period): void;
}

export function InsightsView({
  period,
  onChangePeriod,
}: InsightsViewProps): ReactElement {
  const { language, numberFormat } = useAppSelector(selectSettings);
  const { isLoaded, status } = useAppSelector(selectPremium);
  const summaryQuery = { period, language, numberFormat };
  const query = useGetPeriodInsightsQuery(summaryQuery);

  return (
    <QueryBoundary
      query={{ ...query, data: isLoaded ? query.currentData : undefined }}
      skeleton={<SummaryCardSkeleton />}
    >
      {insights => (
        <>
          <UnverifiedBanner />
          <ExclusionBanner scope={{ transactions: insights.exclusionRange }} />
          {status === 'free' && !insights.summary ? (
            <InsightsOfferCard />
          ) : (
            <SummaryCard
              key={period.periodType + period.startDate}
              query={summaryQuery}
              insights={insights}
            />
          )}
          {insights.otherSummaries.length > 0 && (
            <EarlierSummaries
              summaries={insights.otherSummaries}
              onSelect={onChangePeriod}
            />
          )}
        </>
      )}
    </QueryBoundary>
  );
}
