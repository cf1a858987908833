import { AxiosError } from 'axios';
import { createApiClient } from './apiClient';

const QUERY = { base: 'USD', date: '2026-03-05' };

function createClient(adapter) {
  return createApiClient({ baseUrl: '/api', appVersion: '1.2.3', adapter });
}

test('sends the app version, with a 20 second timeout', async () => {
  const adapter = jest.fn().mockResolvedValue({ status: 200, data: {} });

  await createClient(adapter).getRates(QUERY);

  expect(adapter.mock.calls[0][0]).toMatchObject({
    url: '/fx',
    params: QUERY,
    timeout: 20_000,
    headers: { 'X-App-Version': '1.2.3' },
  });
});

test.each([
  [
    400,
    { code: 'invalid_request', message: 'Bad date.' },
    { code: 'refused', message: 'Bad date.' },
  ],
  [
    503,
    { code: 'ai_not_configured', message: 'No provider.' },
    { code: 'server', serverCode: 'ai_not_configured' },
  ],
  [404, '<html>Not found</html>', { code: 'server' }],
  [200, '<html>Sign in to Wi-Fi</html>', { code: 'server' }],
  [426, '', { code: 'unsupportedClient' }],
  [
    403,
    { code: 'unsupported_client', message: 'Update.' },
    { code: 'unsupportedClient' },
  ],
])('status %i with body %j rejects with %j', async (status, data, expected) => {
  const client = createClient(async () => ({ status, data }));

  await expect(client.getRates(QUERY)).rejects.toMatchObject(expected);
});

test.each([
  ['ETIMEDOUT', 'timeout'],
  ['ERR_NETWORK', 'network'],
])('transport error %s rejects with %s', async (axiosCode, code) => {
  const client = createClient(() =>
    Promise.reject(new AxiosError('Failed', axiosCode)),
  );

  await expect(client.getRates(QUERY)).rejects.toMatchObject({ code });
});
