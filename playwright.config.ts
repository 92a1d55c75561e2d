import { defineConfig } from '@playwright/test';

import { contextOptions, launchOptions } from './e2e/support/browserOptions';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/globalSetup.ts',
  // The API, PostgreSQL and the browser already fill two cores.
  workers: 1,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { ...contextOptions, launchOptions, actionTimeout: 10_000, screenshot: 'only-on-failure' },
});
