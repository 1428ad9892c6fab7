import { defineConfig } from '@playwright/test';

import { launchOptions } from './tests/support/chromium';

/**
 * Chromium 156 can freeze any page that scrolls to a tile while a best-effort worker is painting
 * it ahead of time: if that worker then yields, nothing wakes the frame that waits for the tile.
 * With this switch, tiles are painted only when they are needed.
 */
const NO_PAINTING_AHEAD = '--disable-best-effort-tasks';

export default defineConfig({
  testDir: 'tests/journeys',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: { ...launchOptions, args: [...launchOptions.args, NO_PAINTING_AHEAD] },
    viewport: { width: 390, height: 844 },
    locale: 'zh-CN',
    actionTimeout: 30_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
