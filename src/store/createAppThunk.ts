import {
  createAsyncThunk,
  type AsyncThunk,
  type AsyncThunkPayloadCreator,
} from '@reduxjs/toolkit';
import type { OperationContext } from '../operations/context';
import { toOperationError, type OperationError } from './operationError';

interface ThunkConfig {
  extra: OperationContext;
  serializedErrorType: OperationError;
}

/** A thunk that receives the `OperationContext` as `extra`, and whose `unwrap()` rejects with an `OperationError`. */
export function createAppThunk<Result, Input = void>(
  type: string,
  payloadCreator: AsyncThunkPayloadCreator<Result, Input, ThunkConfig>,
): AsyncThunk<Result, Input, ThunkConfig> {
  return createAsyncThunk<Result, Input, ThunkConfig>(type, payloadCreator, {
    serializeError: toOperationError,
  });
}
