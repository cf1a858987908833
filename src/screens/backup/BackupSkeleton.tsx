import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListSkeleton } from '../../components/ListSkeleton';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../styles/tokens';

export function BackupSkeleton(): ReactElement {
  return (
    <>
      <Card style={styles.card}>
        <Skeleton width={152} height={152} radius={radii.round} />
        <Skeleton width="60%" height={26} />
        <Skeleton width="90%" height={76} />
        <Skeleton height={sizes.button} radius={radii.control} />
        <Skeleton height={sizes.button} radius={radii.control} />
      </Card>
      <ListSkeleton rowCount={4} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xxl },
});
