import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { viewport: { width: 390, height: 844 }, launchOptions: getLaunchOptions() },
});
