import { defineConfig } from '@playwright/test';
import {
  API_PORT,
  API_URL,
  findChromium,
  PREVIEW_PORT,
  PREVIEW_URL,
} from './e2e/support/environment';

const apiServer = {
  command: 'node --import tsx dev/test-server.ts',
  cwd: 'server',
  env: { PORT: String(API_PORT) },
  url: `${API_URL}/health`,
  timeout: 120_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
} as const;

const previewServer = {
  command: `npm run build:preview && serve --single --no-request-logging --no-clipboard --listen tcp://127.0.0.1:${PREVIEW_PORT} dev/dist`,
  env: { NO_UPDATE_CHECK: '1' },
  url: PREVIEW_URL,
  timeout: 900_000,
};

// On a busy machine, a tap aimed at a sheet that is sliding in can land on the next row.
const withoutMotion = { contextOptions: { reducedMotion: 'reduce' } } as const;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `e2e/results/${API_PORT}`,
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance', use: withoutMotion },
    // Synthesized gestures depend on frame timing, which a shared CI machine does not guarantee.
    {
      name: 'features',
      testDir: 'e2e/features',
      use: withoutMotion,
      retries: process.env.CI ? 2 : 0,
    },
    { name: 'sync', testDir: 'e2e/sync' },
    { name: 'screenshots', testDir: 'e2e/screens' },
  ],
  // E2E_PREVIEW_URL names a preview that is already running, such as the one of `npm run dev`.
  webServer: process.env.E2E_PREVIEW_URL ? [apiServer] : [apiServer, previewServer],
});
