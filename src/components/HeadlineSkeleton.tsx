import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../styles/tokens';
import { Skeleton } from './Skeleton';

/** The shape of a label, a `HeroAmount` and a `Pill` on the header's gradient. */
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

const styles = StyleSheet.create({
  headline: { gap: spacing.sm, marginTop: spacing.xs },
});
