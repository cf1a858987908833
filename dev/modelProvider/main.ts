import { createModelProviderServer } from './server';

const HOST = '127.0.0.1';
const port = Number(process.env.MODEL_PROVIDER_PORT ?? 8090);

createModelProviderServer().listen(port, HOST, () => {
  console.log(`Stand-in model provider listening on http://${HOST}:${port}/v1`);
});
