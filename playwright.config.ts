import { defineConfig } from '@playwright/test';

import { launchOptions } from './tests/support/chromium';

export default defineConfig({
  testDir: 'tests/journeys',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'zh-CN',
    actionTimeout: 30_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
