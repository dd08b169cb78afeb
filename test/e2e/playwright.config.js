import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.js';

export default defineConfig({
  testDir: '.',
  outputDir: '../../test-results',
  globalSetup: './support/globalSetup.js',
  // Node runs these as they are, without Playwright's Babel step.
  build: { external: ['**/domain/src/**', '**/server/**'] },
  fullyParallel: true,
  workers: 3,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    // Chromium paints in software here, and no test reads pixels.
    deviceScaleFactor: 0.5,
    locale: 'en-IE',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getLaunchOptions(),
  },
});
