import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { Operation, OperationContext } from '../operations/context';
import { toOperationError, type OperationError } from './operationError';

/** The tags of everything that a new or changed rate can affect. */
export const CONVERSION_TAGS = ['Rate', 'Snapshot', 'Transaction'] as const;

/** Each resource's module adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<OperationError>(),
  tagTypes: [
    'Category',
    'Rate',
    'RateRequest',
    'Snapshot',
    'Summary',
    'Transaction',
  ],
  // By default a saved entry would not appear until every network request in flight had settled.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});

/** RTK Query does not accept `undefined` as data, so an operation without a result gives `null`. */
type QueryData<Result> = Result extends void ? null : Result;

type QueryFn<Input, Result> = (
  input: Input,
  api: { extra: unknown },
) => Promise<{ data: QueryData<Result> } | { error: OperationError }>;

export function createQueryFn<Result, Input = void>(
  operation: Operation<Input, Result>,
): QueryFn<Input, Result> {
  return async (input, { extra }) => {
    try {
      const result = await operation(extra as OperationContext, input);
      return { data: (result ?? null) as QueryData<Result> };
    } catch (error) {
      return { error: toOperationError(error) };
    }
  };
}
