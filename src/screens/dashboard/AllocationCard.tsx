import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import { ChangeText } from '../../components/ChangeText';
import { useCategorySegments } from '../../components/charts/useCategorySegments';
import { IncompleteTag } from '../../components/IncompleteTag';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import type { KindAllocation } from '../../domain/allocation';
import { useScaledWidth } from '../../hooks/useScaledWidth';
import { radii, spacing } from '../../styles/tokens';

export interface AllocationCardProps {
  title: string;
  allocation: KindAllocation;
  isLiability: boolean;
}

/** Below this `useScaledWidth`, the name needs the badge's room. */
const MIN_WIDTH_WITH_BADGE = 295;

export function AllocationCard({
  title,
  allocation,
  isLiability,
}: AllocationCardProps): ReactElement {
  const navigation = useNavigation();
  const hasBadge = useScaledWidth() >= MIN_WIDTH_WITH_BADGE;
  const segments = useCategorySegments(allocation.categories);

  const header = (
    <View style={styles.header}>
      <View accessible style={styles.titleRow}>
        <AppText variant="caption" color="textSecondary">
          {title}
        </AppText>
        <AmountText amountMinor={allocation.totalMinor} precision="whole" />
      </View>
      <View style={styles.bar}>
        {segments
          .filter(({ share }) => share > 0)
          .map(({ categoryId, share, fill }) => (
            <View
              key={categoryId}
              style={[
                styles.segment,
                { flexGrow: share, backgroundColor: fill },
              ]}
            />
          ))}
      </View>
    </View>
  );

  return (
    <RowGroup header={header}>
      {segments.map(({ categoryId, category, changeMinor, ...segment }) => (
        <ListRow
          key={categoryId}
          leading={hasBadge && <CategoryBadge category={category} />}
          title={category.displayName}
          subtitle={segment.hasTotal ? segment.shareText : undefined}
          tags={segment.excludedCount > 0 && <IncompleteTag />}
          trailing={
            <>
              {segment.hasTotal && (
                <AmountText
                  amountMinor={segment.totalMinor}
                  precision="whole"
                />
              )}
              {changeMinor !== null && (
                <ChangeText
                  amountMinor={changeMinor}
                  isLiability={isLiability}
                />
              )}
            </>
          }
          onPress={() => navigation.navigate('CategoryDetail', { categoryId })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: 14, paddingBottom: 6 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { width: 4, height: 10, flexShrink: 1, borderRadius: radii.round },
});
