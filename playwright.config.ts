import { defineConfig } from '@playwright/test';
import which from 'which';
import {
  API_URL,
  MODEL_PROVIDER_PORT,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/addresses';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean);

if (!chromiumPath) {
  throw new Error(
    'Chromium was not found on PATH. Install it, or set CHROMIUM_PATH to its executable.',
  );
}

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

/** One project per combination, named like `screenshots-dark-320-de`. */
const screenshotProjects = (['light', 'dark'] as const).flatMap(colorScheme =>
  VIEWPORTS.flatMap(viewport =>
    ['en-IE', 'de-DE'].map(locale => ({
      name: `screenshots-${colorScheme}-${viewport.width}-${locale.slice(0, 2)}`,
      testMatch: 'screenshots/*.ts',
      use: { colorScheme, viewport, locale, deviceScaleFactor: 2 },
    })),
  ),
);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS[0],
    locale: 'en-IE',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-background-networking', '--disable-gpu'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'bench',
      testDir: 'bench/screens',
      testMatch: 'main.ts',
      timeout: 900_000,
    },
    ...screenshotProjects,
  ],
  webServer: [
    {
      command: 'tsx dev/modelProvider/main.ts',
      env: { MODEL_PROVIDER_PORT: String(MODEL_PROVIDER_PORT) },
      url: `http://127.0.0.1:${MODEL_PROVIDER_PORT}/health`,
    },
    {
      command: 'tsx e2e/support/startServer.ts',
      url: `${API_URL}/health`,
      // The first run compiles the server.
      timeout: 900_000,
      gracefulShutdown: { signal: 'SIGTERM' as const, timeout: 15_000 },
    },
    {
      command: `vite build dev/preview --logLevel error && vite preview dev/preview --port ${PREVIEW_PORT}`,
      env: { VITE_API_URL: API_URL },
      url: PREVIEW_URL,
      timeout: 300_000,
    },
  ].map(server => ({ ...server, reuseExistingServer: !process.env.CI })),
});
