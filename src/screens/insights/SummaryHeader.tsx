import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/IconBadge';
import type { Period } from '../../domain/period';
import type { Summary } from '../../domain/summary';
import { useFormatter } from '../../hooks/useFormatter';
import { useLocalDate } from '../../hooks/useLocalDate';
import { spacing } from '../../styles/tokens';

export interface SummaryHeaderProps {
  period: Period;
  summary: Summary | null;
}

export function SummaryHeader({
  period,
  summary,
}: SummaryHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatPeriod, formatRelativeDate } = useFormatter();
  const getLocalDate = useLocalDate();
  return (
    <View style={styles.header}>
      <IconBadge icon={Sparkles} color="accent" size={44} />
      <View style={styles.titles}>
        <AppText role="heading" variant="emphasis">
          {formatPeriod(period)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {summary
            ? t('insights.byline', {
                date: formatRelativeDate(getLocalDate(summary.createdAt)),
              })
            : t('insights.noSummary')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
});
