import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../styles/tokens';

const LINE_WIDTHS = ['100%', '94%', '98%', '56%'] as const;

export function SummaryTextSkeleton(): ReactElement {
  return (
    <View style={styles.lines}>
      {LINE_WIDTHS.map(width => (
        <Skeleton key={width} width={width} height={13} />
      ))}
    </View>
  );
}

export function SummaryCardSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.card}
    >
      <View style={styles.header}>
        <Skeleton width={44} height={44} radius={radii.round} />
        <Skeleton width="45%" height={16} />
      </View>
      <Skeleton height={60} radius={radii.control} />
      <SummaryTextSkeleton />
      <Skeleton height={sizes.button} radius={radii.control} />
    </Card>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 10, paddingVertical: spacing.xxs },
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
