import { test as baseTest, expect } from '@playwright/test';
import { NOW } from '../../factories/athletes.js';
import { createTestDatabase } from '../../server/testDatabase.js';
import { emulateFontScale } from './emulateFontScale.js';
import { createPhone } from './phone.js';
import { startPreviewServer } from './previewServer.js';

export { expect };

/** Each test has its own server and clock. `test.use({ now })` sets the starting time. */
export const test = baseTest.extend({
  now: [NOW, { option: true }],
  apiOverrides: [{}, { option: true }],
  fontScale: [null, { option: true }],
  apiPort: [0, { scope: 'worker' }],

  pool: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured argument.
    async ({}, provideFixture) => {
      const { pool, dropTestDatabase } = await createTestDatabase();
      await provideFixture(pool);
      await dropTestDatabase();
    },
    { scope: 'worker' },
  ],

  async api({ pool, now, apiPort, apiOverrides }, provideFixture) {
    const api = await startPreviewServer({ pool, now, port: apiPort, ...apiOverrides });
    await provideFixture(api);
    const closing = api.server.close();
    api.server.server.closeAllConnections();
    await closing;
  },

  async phone({ api, page, fontScale }, provideFixture) {
    if (fontScale) await emulateFontScale(page, fontScale);
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    page.on('console', (message) => {
      // Chromium logs every 4xx and 5xx response, which tests provoke on purpose.
      const isAppError =
        message.type() === 'error' && !message.text().startsWith('Failed to load resource');
      if (isAppError) pageErrors.push(message.text());
    });
    await provideFixture(createPhone(page, api));
    expect(pageErrors).toEqual([]);
  },
});
