import type {
  DayTotal,
  Transaction,
  TransactionDay,
} from '../../domain/transaction';

export interface EntryItem {
  kind: 'entry';
  key: string;
  transaction: Transaction;
  isFirst: boolean;
  isLast: boolean;
  isUpcoming: boolean;
}

export type ListItem =
  | EntryItem
  | { kind: 'upcomingHeader'; key: string }
  | ({ kind: 'dayHeader'; key: string } & DayTotal);

export const COLLAPSED_UPCOMING_COUNT = 2;

function buildEntryItems(
  transactions: Transaction[],
  isUpcoming: boolean,
): EntryItem[] {
  return transactions.map((transaction, index) => ({
    kind: 'entry',
    key: transaction.id,
    transaction,
    isFirst: index === 0,
    isLast: index === transactions.length - 1,
    isUpcoming,
  }));
}

/** One item per header and per transaction, so that a day of any length is still virtualized. */
export function buildListItems(
  upcoming: Transaction[],
  days: TransactionDay[],
): ListItem[] {
  const upcomingItems: ListItem[] =
    upcoming.length > 0
      ? [
          { kind: 'upcomingHeader', key: 'upcoming' },
          ...buildEntryItems(upcoming, true),
        ]
      : [];
  const dayItems = days.flatMap<ListItem>(({ transactions, ...total }) => [
    { kind: 'dayHeader', key: total.date, ...total },
    ...buildEntryItems(transactions, false),
  ]);
  return [...upcomingItems, ...dayItems];
}
