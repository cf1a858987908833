import { LedgerError, type LedgerErrorCode } from '../domain/ledgerError';
import { ApiError, type ApiErrorCode } from '../services/api/apiError';

type OperationErrorCode = LedgerErrorCode | ApiErrorCode | 'unexpected';

/** The serializable form of whatever an operation throws. */
export interface OperationError {
  name: 'OperationError';
  code: OperationErrorCode;
  /** Technical, except for `refused`, where it is the server's message for the user. */
  message: string;
  serverCode?: string;
}

function isOperationError(error: unknown): error is OperationError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'name' in error &&
    error.name === 'OperationError'
  );
}

/** Also gives its type back to the `error` of a hook, or to the rejection of `unwrap()`. */
export function toOperationError(error: unknown): OperationError {
  const name = 'OperationError';
  if (isOperationError(error)) {
    return error;
  }
  if (error instanceof ApiError) {
    return {
      name,
      code: error.code,
      message: error.message,
      serverCode: error.serverCode,
    };
  }
  if (error instanceof LedgerError) {
    return { name, code: error.code, message: error.message };
  }
  return { name, code: 'unexpected', message: String(error) };
}

/** A refused request would be refused again, unless it only exceeded the limit per minute. */
export function isRetryable(error: unknown): boolean {
  const { code, serverCode } = toOperationError(error);
  return code !== 'refused' || serverCode === 'minute_limit_reached';
}
