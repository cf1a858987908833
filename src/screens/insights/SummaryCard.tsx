import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { useSnackbar } from '../../components/overlays/SnackbarHost';
import { getToday } from '../../domain/calendarDate';
import { useAnnouncer } from '../../hooks/useAnnouncer';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import type { PeriodInsights, SummaryQuery } from '../../operations/summaries';
import { useGenerateSummaryMutation } from '../../store/summariesApi';
import { spacing } from '../../styles/tokens';
import { AiFailureBanner } from '../premium/AiFailureBanner';
import { useAiGuard } from '../premium/useAiGuard';
import { SummaryFigures } from './SummaryFigures';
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
  const { formatPeriod, formatRelativeDate } = useFormatter();
  const { clock, haptics } = useServices();
  const { requestAiAccess } = useAiGuard();
  const showSnackbar = useSnackbar();
  const [generateSummary, { isLoading, error }] = useGenerateSummaryMutation();

  async function requestSummary(): Promise<void> {
    if (!(await requestAiAccess())) {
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

  const actionLabel = t(summary ? 'insights.regenerate' : 'insights.generate');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconBadge icon={Sparkles} color="accent" size={44} />
        <View style={styles.titles}>
          <AppText role="heading" variant="emphasis">
            {formatPeriod(query.period)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {summary
              ? t('insights.byline', {
                  date: formatRelativeDate(
                    getToday(new Date(summary.createdAt), clock.getTimeZone()),
                  ),
                })
              : t('insights.noSummary')}
          </AppText>
        </View>
      </View>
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
          {error && <AiFailureBanner error={error} onRetry={requestSummary} />}
        </>
      )}
      {canSummarize && (
        <Button
          label={isLoading ? t('insights.writing') : actionLabel}
          variant={summary && !isOutdated ? 'secondary' : 'primary'}
          isBusy={isLoading}
          onPress={requestSummary}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
