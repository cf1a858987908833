import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Info from 'lucide-react-native/icons/info';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ChangeText } from '../../components/ChangeText';
import { Pill } from '../../components/Pill';
import { useRateSheet } from '../../components/rates/useRateSheet';
import { addDays } from '../../domain/calendarDate';
import type { Exclusions } from '../../domain/exclusions';
import { NO_BREAK_SPACE } from '../../domain/numberFormat';
import type { SnapshotDetail } from '../../domain/snapshotChange';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';
import { ChangeRow } from './ChangeRow';
import { Waterfall } from './Waterfall';

export interface ChangeCardProps {
  snapshot: SnapshotDetail;
}

function FirstSnapshotCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader
        icon={Flag}
        color="accent"
        title={t('snapshots.change.firstTitle')}
        message={t('snapshots.change.firstMessage')}
      />
    </Card>
  );
}

function MissingBreakdown({
  missingRates,
}: Pick<Exclusions, 'missingRates'>): ReactElement {
  const { t } = useTranslation();
  const showRate = useRateSheet();
  if (missingRates.length === 0) {
    return (
      <AppText color="textSecondary">
        {t('common.errors.totalOutOfRange')}
      </AppText>
    );
  }
  return (
    <>
      <AppText color="textSecondary">
        {t('snapshots.change.missingRates', { count: missingRates.length })}
      </AppText>
      <View style={styles.actions}>
        {missingRates.map(rateKey => (
          <Pill
            key={rateKey.currency}
            label={t('snapshots.change.enterRate', {
              currency: rateKey.currency,
            })}
            onPress={() => showRate(rateKey)}
          />
        ))}
      </View>
    </>
  );
}

export function ChangeCard({
  snapshot: { date, previousDate, changeMinor, breakdown, breakdownExclusions },
}: ChangeCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const [isExplained, setIsExplained] = useState(false);
  if (previousDate === null) {
    return <FirstSnapshotCard />;
  }
  const dateRange = { startDate: addDays(previousDate, 1), endDate: date };
  return (
    <Card style={styles.card}>
      <ChangeRow
        role="heading"
        weight="semiBold"
        label={t('snapshots.change.title', {
          date: formatDate(previousDate).replaceAll(' ', NO_BREAK_SPACE),
        })}
      >
        {changeMinor !== null && (
          <ChangeText
            amountMinor={changeMinor}
            precision="exact"
            variant="body"
            weight="bold"
          />
        )}
      </ChangeRow>
      {breakdown ? (
        <>
          <Waterfall breakdown={breakdown} isExplained={isExplained} />
          <View style={styles.actions}>
            <Pill
              icon={Info}
              label={t(
                isExplained
                  ? 'snapshots.change.hideExplanation'
                  : 'snapshots.change.explain',
              )}
              onPress={() => setIsExplained(!isExplained)}
            />
            <Pill
              icon={ReceiptText}
              label={t('common.tabs.Transactions')}
              onPress={() =>
                navigation.navigate(
                  'Tabs',
                  { screen: 'Transactions', params: { dateRange } },
                  { pop: true },
                )
              }
            />
          </View>
        </>
      ) : (
        <MissingBreakdown missingRates={breakdownExclusions.missingRates} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
  },
});
