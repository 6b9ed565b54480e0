import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/webApp.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/globalSetup.js',
  outputDir: '.local/test-results',
  reporter: 'list',
  forbidOnly: true,
  // The Firestore emulator slows down with every document and listener, so each test has it alone.
  workers: 1,
  timeout: 120000,
  expect: { timeout: 45000 },
  use: { actionTimeout: 45000, screenshot: 'only-on-failure', launchOptions: getChromiumLaunchOptions() },
});
