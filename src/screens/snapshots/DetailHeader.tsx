import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { GradientHeader } from '../../components/GradientHeader';
import { HeadlineSkeleton } from '../../components/HeadlineSkeleton';
import { HeroAmount } from '../../components/HeroAmount';
import { IconButton } from '../../components/IconButton';
import { IncompleteTag } from '../../components/IncompleteTag';
import { NavigationBar } from '../../components/NavigationBar';
import { Pill } from '../../components/Pill';
import type { SnapshotSummary } from '../../domain/snapshot';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles/tokens';

export interface DetailHeaderProps {
  /** `undefined` while loading, and `null` when there is nothing to show. */
  snapshot: SnapshotSummary | null | undefined;
}

function Totals({ snapshot }: { snapshot: SnapshotSummary }): ReactElement {
  const { t } = useTranslation();
  const sides = [
    { label: t('common.assets'), amountMinor: snapshot.assetsMinor },
    { label: t('common.liabilities'), amountMinor: snapshot.liabilitiesMinor },
  ];
  return (
    <>
      <View>
        <View style={styles.row}>
          <AppText weight="medium" color="onHeaderSecondary">
            {t('common.netWorth')}
          </AppText>
          {snapshot.isIncomplete && <IncompleteTag />}
        </View>
        <HeroAmount amountMinor={snapshot.netWorthMinor} />
      </View>
      <View style={styles.row}>
        {sides.map(({ label, amountMinor }) => (
          <Pill key={label} label={label} variant="header">
            <AmountText
              amountMinor={amountMinor}
              precision="whole"
              variant="caption"
              weight="bold"
              color="onHeader"
            />
          </Pill>
        ))}
      </View>
    </>
  );
}

export function DetailHeader({ snapshot }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  return (
    <GradientHeader>
      <NavigationBar
        variant="header"
        title={
          snapshot
            ? formatDate(snapshot.date, 'long')
            : t('snapshots.detail.title')
        }
        action={
          snapshot && (
            <IconButton
              icon={Pencil}
              label={t('snapshots.edit')}
              variant="header"
              onPress={() =>
                navigation.navigate('SnapshotEditor', {
                  snapshotId: snapshot.id,
                })
              }
            />
          )
        }
      />
      {snapshot && <Totals snapshot={snapshot} />}
      {snapshot === undefined && <HeadlineSkeleton />}
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
