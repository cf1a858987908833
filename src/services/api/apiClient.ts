import axios, { type AxiosAdapter, type AxiosRequestConfig } from 'axios';
import type { Unsubscribe } from '../device';
import type { Recording } from '../recorder';
import { getResponseError, getTransportError } from './apiError';
import type { components, operations } from './generated';

export type ApiSchemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 20_000;

/** The longest range that `getRateHistory` accepts, both ends included. */
export const MAX_HISTORY_DAY_COUNT = 11_000;

/** Every call rejects with an `ApiError`. */
export interface ApiClient {
  getRates(
    query: operations['get_rates']['parameters']['query'],
  ): Promise<ApiSchemas['RatesResponse']>;
  getRateHistory(
    query: operations['get_rate_history']['parameters']['query'],
  ): Promise<ApiSchemas['RateHistoryResponse']>;
  parseTransactions(
    body: ApiSchemas['ParseRequest'],
  ): Promise<ApiSchemas['ParseResponse']>;
  generateSummary(
    body: ApiSchemas['SummaryRequest'],
  ): Promise<ApiSchemas['SummaryResponse']>;
  transcribeAudio(
    audio: Recording['file'],
  ): Promise<ApiSchemas['TranscribeResponse']>;
  /** `listener` runs whenever the server rejects this app version, before the call rejects. */
  subscribeToUnsupportedClient(listener: () => void): Unsubscribe;
}

export interface ApiClientOptions {
  baseUrl: string;
  appVersion: string;
  adapter?: AxiosAdapter;
}

export function createApiClient({
  baseUrl,
  appVersion,
  adapter,
}: ApiClientOptions): ApiClient {
  const unsupportedClientListeners = new Set<() => void>();
  const http = axios.create({
    adapter,
    baseURL: baseUrl,
    headers: { 'X-App-Version': appVersion },
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
  });

  async function sendRequest<Body>(config: AxiosRequestConfig): Promise<Body> {
    const response = await http
      .request<Body>(config)
      .catch((error: unknown) => {
        throw axios.isAxiosError(error) ? getTransportError(error) : error;
      });
    const error = getResponseError(response.status, response.data);
    if (error?.code === 'unsupportedClient') {
      unsupportedClientListeners.forEach(listener => listener());
    }
    if (error) {
      throw error;
    }
    return response.data;
  }

  return {
    getRates: params => sendRequest({ url: '/fx', params }),
    getRateHistory: params => sendRequest({ url: '/fx/history', params }),
    parseTransactions: data =>
      sendRequest({ method: 'POST', url: '/ai/parse', data }),
    generateSummary: data =>
      sendRequest({ method: 'POST', url: '/ai/summary', data }),
    transcribeAudio(audio) {
      const data = new FormData();
      // React Native also accepts `{uri, name, type}`, which the standard FormData type does not declare.
      data.append('audio', audio as Blob);
      return sendRequest({
        method: 'POST',
        url: '/ai/transcribe',
        headers: { 'Content-Type': 'multipart/form-data' },
        data,
      });
    },
    subscribeToUnsupportedClient(listener) {
      unsupportedClientListeners.add(listener);
      return () => {
        unsupportedClientListeners.delete(listener);
      };
    },
  };
}
