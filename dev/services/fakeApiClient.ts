import {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { version } from '../../package.json';
import {
  listDates,
  MIN_DATE,
  type CalendarDate,
} from '../../src/domain/calendarDate';
import {
  createApiClient,
  type ApiClient,
  type ApiSchemas,
} from '../../src/services/api/apiClient';
import type { ApiErrorCode } from '../../src/services/api/apiError';

export interface FakeRequest {
  path: string;
  query: Record<string, string>;
  body: unknown;
}

export interface FakeResponse {
  status: number;
  body: unknown;
}

export interface FakeRate {
  base: string;
  quote: string;
  rate: number;
  /** The first day on which the rate applies; every day by default. */
  startDate?: CalendarDate;
  isProvisional?: boolean;
}

/** The real client on an in-memory transport. */
export interface FakeApiClient extends ApiClient {
  /** Every request so far, failed ones included. */
  requests: FakeRequest[];
  /** Outranks the rates that were set before it. */
  setRate(rate: FakeRate): void;
  setResponse(path: string, response: FakeResponse): void;
  /** Makes every call fail with `failure`, until it is set to `null`. */
  setFailure(failure: ApiErrorCode | null): void;
  /** Holds back every response until the returned function is called. */
  pauseResponses(): () => void;
}

const FAILURE_RESPONSES = {
  server: {
    status: 500,
    body: { code: 'internal_error', message: 'Internal error.' },
  },
  refused: {
    status: 400,
    body: { code: 'invalid_request', message: 'The request is invalid.' },
  },
  unsupportedClient: {
    status: 426,
    body: { code: 'unsupported_client', message: 'Unsupported client.' },
  },
};

export function createFakeApiClient(): FakeApiClient {
  const requests: FakeRequest[] = [];
  const rates: FakeRate[] = [];
  const responses = new Map<string, FakeResponse>();
  let currentFailure: ApiErrorCode | null = null;
  let pause = Promise.resolve();

  function findRate(
    base: string,
    quote: string,
    date: CalendarDate,
  ): FakeRate | undefined {
    return rates.find(
      rate =>
        rate.base === base &&
        rate.quote === quote &&
        (rate.startDate ?? MIN_DATE) <= date,
    );
  }

  function getRates({
    base,
    date,
  }: FakeRequest['query']): ApiSchemas['RatesResponse'] {
    const dayRates = rates.filter(
      rate => rate === findRate(base, rate.quote, date),
    );
    return {
      base,
      date,
      rates: Object.fromEntries(
        dayRates.map(({ quote, rate }) => [quote, rate]),
      ),
      rateDates: {},
      provisionalCurrencies: dayRates
        .filter(rate => rate.isProvisional)
        .map(rate => rate.quote),
    };
  }

  function getRateHistory({
    base,
    quote,
    startDate,
    endDate,
  }: FakeRequest['query']): ApiSchemas['RateHistoryResponse'] {
    const entries = listDates(startDate, endDate).flatMap(date => {
      const found = findRate(base, quote, date);
      return found
        ? {
            date,
            rate: found.rate,
            rateDate: date,
            isProvisional: found.isProvisional ?? false,
          }
        : [];
    });
    return { base, quote, rates: entries };
  }

  function getResponse({ path, query }: FakeRequest): FakeResponse {
    if (currentFailure === 'network') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
    if (currentFailure === 'timeout') {
      throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT);
    }
    const response = currentFailure
      ? FAILURE_RESPONSES[currentFailure]
      : responses.get(path);
    if (response) {
      return response;
    }
    switch (path) {
      case '/fx':
        return { status: 200, body: getRates(query) };
      case '/fx/history':
        return { status: 200, body: getRateHistory(query) };
      default:
        throw new Error(`No response is set for path "${path}"`);
    }
  }

  async function handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const request = {
      path: config.url ?? '',
      query: config.params ?? {},
      body:
        typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    requests.push(request);
    await pause;
    const { status, body } = getResponse(request);
    return { status, statusText: '', data: body, headers: {}, config };
  }

  return {
    ...createApiClient({
      baseUrl: '',
      appVersion: version,
      adapter: handleRequest,
    }),
    requests,
    setRate(rate) {
      rates.unshift(rate);
    },
    setResponse(path, response) {
      responses.set(path, response);
    },
    setFailure(failure) {
      currentFailure = failure;
    },
    pauseResponses() {
      let resumeResponses: () => void;
      pause = new Promise(resolve => {
        resumeResponses = resolve;
      });
      return () => resumeResponses();
    },
  };
}
