import { defineConfig } from '@playwright/test';
import browserTestConfig from '../playwright.config';

export default defineConfig({
  ...browserTestConfig,
  testMatch: '*.screens.ts',
  globalSetup: '../support/globalSetup.ts',
  outputDir: '../../test-results',
  metadata: { hasDemoData: true },
  fullyParallel: true,
});
