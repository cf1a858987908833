import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailureBanner } from '../../components/FailureBanner';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { useAnnouncer } from '../../hooks/useAnnouncer';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useServices } from '../../hooks/useServices';
import type { PeriodInsights, SummaryQuery } from '../../operations/summaries';
import { isRetryable } from '../../store/operationError';
import { useGenerateSummaryMutation } from '../../store/summariesApi';
import { spacing } from '../../styles/tokens';
import { useAiGuard } from '../premium/useAiGuard';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import { SummaryFigures } from './SummaryFigures';
import { SummaryHeader } from './SummaryHeader';
import { SummaryTextSkeleton } from './SummarySkeleton';
import { SummaryText } from './SummaryText';

export interface SummaryCardProps {
  query: SummaryQuery;
  insights: PeriodInsights;
}

export function SummaryCard({
  query,
  insights: { totals, summary, isOutdated, canSummarize },
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const announceMessage = useAnnouncer();
  const getErrorMessage = useErrorMessage();
  const { haptics } = useServices();
  const { requestAiAccess } = useAiGuard();
  const showSnackbar = useSnackbar();
  const [generateSummary, { isLoading, error }] = useGenerateSummaryMutation();
  const [wasEmptyOnRequest, setWasEmptyOnRequest] = useState(false);

  async function requestSummary(): Promise<void> {
    setWasEmptyOnRequest(!canSummarize);
    // An empty period sends nothing, so it needs no consent.
    if (!canSummarize || !(await requestAiAccess())) {
      return;
    }
    const { data: result } = await generateSummary(query);
    if (result && result.id === summary?.id) {
      showSnackbar({ message: t('insights.unchanged') });
    } else if (result) {
      haptics.trigger('success');
      announceMessage(t('insights.ready'));
    }
  }

  function getOutdatedMessage(): string {
    return canSummarize && summary?.language !== query.language
      ? t('insights.outdated.language')
      : t('insights.outdated.figures');
  }

  function getActionLabel(): string {
    if (isLoading) {
      return t('insights.writing');
    }
    if (error && isRetryable(error)) {
      return t('common.retry');
    }
    return t(summary ? 'insights.regenerate' : 'insights.generate');
  }

  if (wasEmptyOnRequest && !canSummarize) {
    return <EmptyPeriodCard hasExclusions={totals.excludedCount > 0} />;
  }
  return (
    <Card style={styles.card}>
      <SummaryHeader period={query.period} summary={summary} />
      <SummaryFigures totals={totals} />
      {isLoading ? (
        <SummaryTextSkeleton />
      ) : (
        <>
          {isOutdated && (
            <Banner icon={RefreshCw} message={getOutdatedMessage()} />
          )}
          {summary ? (
            <SummaryText summary={summary} />
          ) : (
            <AppText color="textSecondary">{t('insights.prompt')}</AppText>
          )}
          {error && <FailureBanner message={getErrorMessage(error)} />}
        </>
      )}
      <Button
        label={getActionLabel()}
        variant={summary && !isOutdated ? 'secondary' : 'primary'}
        isBusy={isLoading}
        onPress={requestSummary}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
