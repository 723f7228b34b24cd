import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/browser';

const port = process.env.E2E_PORT ?? '3999';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: !!process.env.CI,
  // A test that passes only the second time is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 1180, height: 820 },
    locale: 'en-AU',
    // Not the venue's zone, so that a time shown in the device's own would be caught.
    timezoneId: 'Australia/Perth',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  // The built demo, on a folder that Playwright empties before each run.
  webServer: {
    command: 'npm run demo',
    url: `http://127.0.0.1:${port}/api/health`,
    env: { PORT: port, DATA_DIR: 'test-results/data' },
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
