import { createServer, type IncomingMessage, type Server } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { z } from 'zod';
import { parseEntries } from './parseEntries';
import { writeSummary } from './writeSummary';

const CANNED_TRANSCRIPT = 'Coffee 3.50, gym 49 a month, salary 4000';

const chatRequestSchema = z.object({
  messages: z.tuple([
    z.object({ role: z.literal('system') }),
    z.object({ role: z.literal('user'), content: z.string() }),
  ]),
  response_format: z.object({
    json_schema: z.object({ name: z.enum(['transactions', 'summary']) }),
  }),
});

async function completeChat(request: IncomingMessage): Promise<object> {
  const body = chatRequestSchema.parse(await json(request));
  const input = JSON.parse(body.messages[1].content);
  const output =
    body.response_format.json_schema.name === 'transactions'
      ? { items: parseEntries(input) }
      : { text: writeSummary(input) };
  const message = { role: 'assistant', content: JSON.stringify(output) };
  return { choices: [{ index: 0, finish_reason: 'stop', message }] };
}

async function transcribeAudio(request: IncomingMessage): Promise<object> {
  await buffer(request);
  return { text: CANNED_TRANSCRIPT };
}

const handlers = new Map([
  ['POST /v1/chat/completions', completeChat],
  ['POST /v1/audio/transcriptions', transcribeAudio],
  ['GET /health', async () => ({ status: 'ok' })],
]);

/** Speaks the provider protocol that the API server uses. It answers by rule and has no model. */
export function createModelProviderServer(): Server {
  return createServer(async (request, response) => {
    function sendJson(status: number, body: object): void {
      response.writeHead(status, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(body));
    }

    const route = `${request.method} ${request.url}`;
    const handleRequest = handlers.get(route);
    if (!handleRequest) {
      sendJson(404, { error: { message: `No handler for ${route}` } });
      return;
    }
    try {
      sendJson(200, await handleRequest(request));
    } catch (error) {
      sendJson(400, { error: { message: String(error) } });
    }
  });
}
