import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../styles/tokens';

export function HeadlineSkeleton(): ReactElement {
  return (
    <View style={styles.headline}>
      <Skeleton color="headerControl" width={150} height={14} />
      <Skeleton color="headerControl" width={220} height={40} />
      <Skeleton
        color="headerControl"
        width={140}
        height={32}
        radius={radii.round}
      />
    </View>
  );
}

export function DashboardSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.chart}>
        <Skeleton width={90} height={22} />
        <Skeleton height={172} radius={radii.control} />
        <Skeleton height={sizes.touchTarget} radius={radii.control} />
      </Card>
      <ListSkeleton rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.sm, marginTop: spacing.xs },
  chart: { gap: spacing.sm },
});
