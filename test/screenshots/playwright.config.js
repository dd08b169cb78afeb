import { defineConfig } from '@playwright/test';
import e2eConfig from '../e2e/playwright.config.js';

export default defineConfig(e2eConfig, {
  globalSetup: '../e2e/support/globalSetup.js',
  timeout: 300_000,
  use: { deviceScaleFactor: 2 },
  projects: [
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'small', use: { colorScheme: 'light', viewport: { width: 360, height: 640 } } },
    { name: 'large', use: { colorScheme: 'dark', fontScale: 2 } },
  ],
});
