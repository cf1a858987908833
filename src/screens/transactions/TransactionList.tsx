import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/CardSegment';
import { ListSkeleton } from '../../components/ListSkeleton';
import { QueryBoundary } from '../../components/QueryBoundary';
import { ExclusionBanner } from '../../components/rates/ExclusionBanner';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { isFilterActive } from '../../domain/filterSelection';
import {
  groupPagesByDay,
  type TransactionFilter,
} from '../../domain/transaction';
import {
  useListTransactionsInfiniteQuery,
  useListUpcomingTransactionsQuery,
} from '../../store/transactionsApi';
import { spacing } from '../../styles/tokens';
import { useDeleteEntry } from '../entry/useDeleteEntry';
import { useEntrySheet } from '../entry/useEntrySheet';
import { DayHeader, DaySkeleton, UpcomingHeader } from './GroupHeaders';
import { NoMatches, NoTransactions } from './ListEmptyStates';
import {
  buildListItems,
  COLLAPSED_UPCOMING_COUNT,
  type ListItem,
} from './listItems';
import { MatchSummary } from './MatchSummary';
import { SwipeToDeleteRow } from './SwipeToDeleteRow';

export interface TransactionListProps {
  filter: TransactionFilter;
  onClearFilters(): void;
}

export const TransactionList = memo(function TransactionListView({
  filter,
  onClearFilters,
}: TransactionListProps): ReactElement {
  const { openEntry } = useEntrySheet();
  const deleteEntry = useDeleteEntry();
  const pagesQuery = useListTransactionsInfiniteQuery(filter);
  const upcomingQuery = useListUpcomingTransactionsQuery(filter);
  const [isUpcomingExpanded, setIsUpcomingExpanded] = useState(false);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const pages = pagesQuery.data?.pages;
  const upcoming = upcomingQuery.data;
  const isFiltered = isFilterActive(filter);
  const isError = pagesQuery.isError || upcomingQuery.isError;

  const items = useMemo(
    () =>
      pages &&
      upcoming &&
      buildListItems(
        isUpcomingExpanded
          ? upcoming
          : upcoming.slice(0, COLLAPSED_UPCOMING_COUNT),
        groupPagesByDay(pages),
      ),
    [pages, upcoming, isUpcomingExpanded],
  );

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);

  function refetchItems(): Promise<unknown> {
    return Promise.all([pagesQuery.refetch(), upcomingQuery.refetch()]);
  }

  function loadNextPage(): void {
    if (pagesQuery.hasNextPage) {
      pagesQuery.fetchNextPage();
    }
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    switch (item.kind) {
      case 'upcomingHeader':
        return (
          <UpcomingHeader
            entryCount={upcoming?.length ?? 0}
            isExpanded={isUpcomingExpanded}
            onToggle={() => setIsUpcomingExpanded(!isUpcomingExpanded)}
          />
        );
      case 'dayHeader':
        return <DayHeader total={item} />;
      case 'entry':
        return (
          <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
            <SwipeToDeleteRow
              transaction={item.transaction}
              showsDate={item.isUpcoming}
              onOpen={openEntry}
              onDelete={deleteEntry}
            />
          </CardSegment>
        );
    }
  }

  if (isError || !items?.length) {
    // The previous filter's result stays until the new one arrives, and does not mean that the ledger is empty.
    const isStale = !pagesQuery.currentData || !upcomingQuery.currentData;
    return (
      <ScreenScrollView>
        <QueryBoundary
          query={{ data: items, isError, refetch: refetchItems }}
          skeleton={[3, 2, 3].map((rowCount, index) => (
            <DaySkeleton key={index} rowCount={rowCount} />
          ))}
        >
          {() =>
            isFiltered || isStale ? (
              <NoMatches onClearFilters={onClearFilters} />
            ) : (
              <NoTransactions />
            )
          }
        </QueryBoundary>
      </ScreenScrollView>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      // By default an entry added at the top would be inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* The gap after this view is the top margin, and exists only while something follows it. */}
          <View />
          {isFiltered && (
            <MatchSummary filter={filter} onClearFilters={onClearFilters} />
          )}
          <ExclusionBanner scope={{ transactions: filter }} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {pagesQuery.hasNextPage && <ListSkeleton rowCount={2} />}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  footer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
