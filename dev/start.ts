import concurrently from 'concurrently';

const {
  PORT = '8080',
  MODEL_PROVIDER_PORT = '8090',
  RCT_METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;
const env = {
  PORT,
  MODEL_PROVIDER_PORT,
  VITE_API_URL: `http://127.0.0.1:${PORT}`,
};

console.log(`
Preview                  http://127.0.0.1:${PREVIEW_PORT}
Preview with demo data   http://127.0.0.1:${PREVIEW_PORT}/?scenario=demo
Server                   ${env.VITE_API_URL}
Stand-in model provider  http://127.0.0.1:${MODEL_PROVIDER_PORT}
Metro                    http://localhost:${RCT_METRO_PORT}

Ctrl-C stops them all.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'tsx dev/server/main.ts', env },
    { name: 'provider', command: 'tsx dev/modelProvider/main.ts', env },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${RCT_METRO_PORT}`,
    },
    {
      name: 'preview',
      command: `vite dev/preview --port ${PREVIEW_PORT} --clearScreen false`,
      env,
    },
  ],
  { prefixColors: ['auto'], padPrefix: true },
);

result.catch(() => {
  process.exitCode = 1;
});
