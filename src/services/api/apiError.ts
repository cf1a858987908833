import type { AxiosError } from 'axios';
import { z } from 'zod';

export type ApiErrorCode =
  'network' | 'timeout' | 'server' | 'refused' | 'unsupportedClient';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The `code` of the response body, when the server sent one. `message` is then the server's too. */
  readonly serverCode: string | undefined;

  constructor(code: ApiErrorCode, message: string, serverCode?: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.serverCode = serverCode;
  }
}

const UPGRADE_REQUIRED_STATUS = 426;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export function getTransportError(error: AxiosError): ApiError {
  return new ApiError(
    error.code === 'ETIMEDOUT' ? 'timeout' : 'network',
    error.message,
  );
}

/** `null` for a successful JSON response. */
export function getResponseError(
  status: number,
  body: unknown,
): ApiError | null {
  const errorBody = errorBodySchema.safeParse(body).data;
  const message =
    errorBody?.message ?? `Unexpected response with status ${status}`;
  if (
    status === UPGRADE_REQUIRED_STATUS ||
    errorBody?.code === 'unsupported_client'
  ) {
    return new ApiError('unsupportedClient', message, errorBody?.code);
  }
  // A captive portal answers 200 with an HTML page.
  if (status < 300 && typeof body === 'object' && body !== null) {
    return null;
  }
  return new ApiError(
    errorBody && status < 500 ? 'refused' : 'server',
    message,
    errorBody?.code,
  );
}
