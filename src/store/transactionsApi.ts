import type { CashFlowTotals } from '../domain/cashFlow';
import type { TransactionRecords } from '../domain/series';
import type {
  Transaction,
  TransactionCursor,
  TransactionFilter,
  TransactionInput,
  TransactionPage,
} from '../domain/transaction';
import type { OperationContext } from '../operations/context';
import { stopSeries } from '../operations/series';
import {
  getTransactionPage,
  getTransactionTotals,
  listUpcomingTransactions,
} from '../operations/transactionQueries';
import {
  addTransaction,
  addTransactions,
  deleteSeries,
  deleteTransaction,
  restoreTransactions,
  updateTransaction,
  type NewTransaction,
  type TransactionUpdate,
} from '../operations/transactions';
import { baseApi, createQueryFn } from './baseApi';

export const transactionsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listTransactions: build.infiniteQuery<
      TransactionPage,
      TransactionFilter,
      TransactionCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: ({ queryArg, pageParam }, api) =>
        createQueryFn(getTransactionPage)(
          { filter: queryArg, cursor: pageParam },
          api,
        ),
      providesTags: [{ type: 'Transaction', id: 'pages' }],
      // RTK Query ignores the invalidation of a query in flight, and a write can commit between two pages.
      async onQueryStarted(_filter, { dispatch, extra, queryFulfilled }) {
        const { database } = extra as OperationContext;
        const commitCount = database.getCommitCount();
        await Promise.allSettled([queryFulfilled]);
        if (database.getCommitCount() !== commitCount) {
          dispatch(
            baseApi.util.invalidateTags([{ type: 'Transaction', id: 'pages' }]),
          );
        }
      },
    }),
    listUpcomingTransactions: build.query<Transaction[], TransactionFilter>({
      queryFn: createQueryFn(listUpcomingTransactions),
      providesTags: ['Transaction'],
    }),
    getTransactionTotals: build.query<CashFlowTotals, TransactionFilter>({
      queryFn: createQueryFn(getTransactionTotals),
      providesTags: ['Transaction'],
    }),
    addTransaction: build.mutation<Transaction, NewTransaction>({
      queryFn: createQueryFn(addTransaction),
      invalidatesTags: ['Transaction'],
    }),
    addTransactions: build.mutation<null, TransactionInput[]>({
      queryFn: createQueryFn(addTransactions),
      invalidatesTags: ['Transaction'],
    }),
    updateTransaction: build.mutation<Transaction, TransactionUpdate>({
      queryFn: createQueryFn(updateTransaction),
      invalidatesTags: ['Transaction'],
    }),
    deleteTransaction: build.mutation<TransactionRecords, string>({
      queryFn: createQueryFn(deleteTransaction),
      invalidatesTags: ['Transaction'],
    }),
    deleteSeries: build.mutation<TransactionRecords, string>({
      queryFn: createQueryFn(deleteSeries),
      invalidatesTags: ['Transaction'],
    }),
    restoreTransactions: build.mutation<null, TransactionRecords>({
      queryFn: createQueryFn(restoreTransactions),
      invalidatesTags: ['Transaction'],
    }),
    stopSeries: build.mutation<null, string>({
      queryFn: createQueryFn(stopSeries),
      invalidatesTags: ['Transaction'],
    }),
  }),
});

export const {
  useListTransactionsInfiniteQuery,
  useListUpcomingTransactionsQuery,
  useGetTransactionTotalsQuery,
  useAddTransactionMutation,
  useAddTransactionsMutation,
  useUpdateTransactionMutation,
  useDeleteTransactionMutation,
  useDeleteSeriesMutation,
  useRestoreTransactionsMutation,
  useStopSeriesMutation,
} = transactionsApi;
