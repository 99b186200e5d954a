import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  use: { launchOptions: getChromiumLaunchOptions(), actionTimeout: 30_000 },
});
