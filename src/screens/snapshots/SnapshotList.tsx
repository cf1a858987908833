import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChangeText } from '../../components/ChangeText';
import { Divider } from '../../components/Divider';
import { ExclusionBanner } from '../../components/rates/ExclusionBanner';
import { Section } from '../../components/Section';
import type { SnapshotListItem, SnapshotYear } from '../../domain/snapshot';
import { radii, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../styles/useTheme';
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
  const styles = useStyles();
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
    <View
      style={[
        styles.row,
        item.isFirst && styles.firstRow,
        item.isLast && styles.lastRow,
      ]}
    >
      {!item.isFirst && <Divider />}
      <SnapshotRow snapshot={item.snapshot} />
    </View>
  );
}

export function SnapshotList({ years }: SnapshotListProps): ReactElement {
  const styles = useStyles();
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

const useStyles = createThemedStyles(({ colors }) => ({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  banner: { paddingTop: spacing.md },
  hint: { padding: spacing.md },
  year: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  row: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  firstRow: {
    paddingTop: spacing.xxs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.xxs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
