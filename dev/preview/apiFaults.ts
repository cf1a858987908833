import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { Switches } from './switches';
import { waitFor, waitUntil } from './waitFor';

const DELAY_MS = 3000;

function createErrorResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  code: string,
): AxiosResponse {
  const data = { code, message: `Simulated HTTP ${status}` };
  return { status, statusText: '', headers: {}, data, config };
}

/** Sends requests to the real server, unless a switch makes them fail. */
export function createFaultAdapter(switches: Switches): AxiosAdapter {
  const sendRequest = axios.getAdapter('xhr');
  return async config => {
    await waitUntil(() => switches.api !== 'paused');
    if (switches.network === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    switch (switches.api) {
      case '426':
        return createErrorResponse(config, 426, 'unsupported_client');
      case '500':
        return createErrorResponse(config, 500, 'internal_error');
      case 'timeout':
        throw new AxiosError('Simulated timeout', AxiosError.ETIMEDOUT, config);
      case 'delay':
        await waitFor(DELAY_MS);
    }
    return sendRequest(config);
  };
}
