import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardSegment } from '../../components/CardSegment';
import { ChangeText } from '../../components/ChangeText';
import { ExclusionBanner } from '../../components/rates/ExclusionBanner';
import { Section } from '../../components/Section';
import type { SnapshotListItem, SnapshotYear } from '../../domain/snapshot';
import { spacing } from '../../styles/tokens';
import { SnapshotRow } from './SnapshotRow';

export interface SnapshotListProps {
  years: SnapshotYear[];
}

type ListItem =
  | { type: 'year'; year: SnapshotYear }
  | {
      type: 'snapshot';
      snapshot: SnapshotListItem;
      isFirst: boolean;
      isLast: boolean;
    };

function flattenYears(years: SnapshotYear[]): ListItem[] {
  return years.flatMap<ListItem>(year => [
    { type: 'year', year },
    ...year.snapshots.map<ListItem>((snapshot, index) => ({
      type: 'snapshot',
      snapshot,
      isFirst: index === 0,
      isLast: index === year.snapshots.length - 1,
    })),
  ]);
}

function ListCell({ item }: { item: ListItem }): ReactElement {
  if (item.type === 'year') {
    const { year, changeMinor } = item.year;
    return (
      <View style={styles.year}>
        <Section
          title={String(year)}
          accessory={
            changeMinor !== null && (
              <ChangeText
                amountMinor={changeMinor}
                variant="body"
                weight="medium"
              />
            )
          }
        />
      </View>
    );
  }
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <View style={styles.row}>
        <SnapshotRow snapshot={item.snapshot} />
      </View>
    </CardSegment>
  );
}

export function SnapshotList({ years }: SnapshotListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => flattenYears(years), [years]);
  const snapshots = years.flatMap(year => year.snapshots);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item =>
        item.type === 'year' ? String(item.year.year) : item.snapshot.id
      }
      getItemType={item => item.type}
      renderItem={({ item }) => <ListCell item={item} />}
      // Otherwise a snapshot that was just saved is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        snapshots.some(snapshot => snapshot.isIncomplete) ? (
          <View style={styles.banner}>
            <ExclusionBanner scope={{ snapshots: {} }} />
          </View>
        ) : null
      }
      ListFooterComponent={
        snapshots.length === 1 ? (
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.hint}
          >
            {t('snapshots.list.secondSnapshotHint')}
          </AppText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingTop: spacing.md },
  banner: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  hint: { paddingHorizontal: spacing.xxl },
  year: { paddingHorizontal: spacing.gutter },
  row: { paddingHorizontal: spacing.md },
});
