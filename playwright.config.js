import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/webApp.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/globalSetup.js',
  outputDir: '.local/test-results',
  reporter: 'list',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 120000,
  expect: { timeout: 20000 },
  use: { actionTimeout: 20000, screenshot: 'only-on-failure', launchOptions: getChromiumLaunchOptions() },
});
