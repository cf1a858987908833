import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createDatabaseIfMissing } from './postgres';

interface ServerOptions {
  databaseUrl: string;
  port: number;
  modelProviderPort: number;
}

/**
 * Compiles and runs the Rust server against the stand-in model provider, and resolves with its exit code.
 * Variables that are already set win, so a real provider can be tried with `AI_BASE_URL`.
 */
export async function runServer({
  databaseUrl,
  port,
  modelProviderPort,
}: ServerOptions): Promise<number> {
  await createDatabaseIfMissing(databaseUrl);
  const providerUrl = `http://127.0.0.1:${modelProviderPort}/v1`;
  const server = spawn(
    'cargo',
    ['run', '--manifest-path', 'server/Cargo.toml'],
    {
      stdio: 'inherit',
      env: {
        HOST: '127.0.0.1',
        CORS_ALLOWED_ORIGINS: '*',
        AI_BASE_URL: providerUrl,
        AI_MODEL: 'stand-in',
        AI_CLIENT_LIMIT_PER_MINUTE: '1000',
        AI_CLIENT_LIMIT_PER_DAY: '10000',
        TRANSCRIPTION_BASE_URL: providerUrl,
        TRANSCRIPTION_MODEL: 'stand-in',
        ...process.env,
        DATABASE_URL: databaseUrl,
        PORT: String(port),
      },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => server.kill(signal));
  }
  const [exitCode] = await once(server, 'exit');
  return exitCode ?? 0;
}
