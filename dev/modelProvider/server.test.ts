import { once } from 'node:events';
import { createModelProviderServer } from './server';

const server = createModelProviderServer();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => once(server.close(), 'close'));

function sendRequest(path, body) {
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  return fetch(url, { method: body ? 'POST' : 'GET', body });
}

test('answers the health check', async () => {
  expect((await sendRequest('/health')).status).toBe(200);
});

test('returns parsed items as the content of a chat completion', async () => {
  const input = { text: 'Taxi 12', categories: [], today: '2025-03-05' };
  const response = await sendRequest(
    '/v1/chat/completions',
    JSON.stringify({
      messages: [
        { role: 'system', content: 'Instructions' },
        { role: 'user', content: JSON.stringify(input) },
      ],
      response_format: { json_schema: { name: 'transactions' } },
    }),
  );

  const { choices } = await response.json();
  expect(JSON.parse(choices[0].message.content)).toMatchObject({
    items: [{ note: 'Taxi', amount: '12' }],
  });
});

test('returns the canned transcript for any audio', async () => {
  const response = await sendRequest('/v1/audio/transcriptions', 'audio');
  expect(await response.json()).toEqual({
    text: 'Coffee 3.50, gym 49 a month, salary 4000',
  });
});

test('answers 400 to a malformed chat request', async () => {
  expect((await sendRequest('/v1/chat/completions', '{')).status).toBe(400);
});
