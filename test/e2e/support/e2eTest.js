// A new page spends longer on starting a renderer and compiling the app than most tests take. The
// tests of a worker therefore share one page and one origin, whose storage is cleared before each.
import { once } from 'node:events';
import { createServer } from 'node:net';
import { chromium } from '@playwright/test';
import { expect, test as baseTest } from './fixtures.js';
import { openBlankPage } from './phone.js';

export { expect };

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function resetPage(page, api) {
  page.removeAllListeners('console').removeAllListeners('pageerror');
  await openBlankPage(page, api);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.clearDataForOrigin', {
    origin: api.url,
    storageTypes: 'local_storage,file_systems',
  });
  await devTools.detach();
  await page.emulateMedia({ reducedMotion: 'reduce' });
}

/* eslint-disable no-empty-pattern -- Playwright requires a destructured argument. */
export const test = baseTest.extend({
  apiPort: [
    async ({}, provideFixture) => provideFixture(await findFreePort()),
    { scope: 'worker' },
  ],

  contextsByRegion: [
    async ({}, provideFixture) => {
      const contextsByRegion = new Map();
      await provideFixture(contextsByRegion);
      for (const context of contextsByRegion.values()) await context.close();
    },
    { scope: 'worker' },
  ],

  async page({ api, contextsByRegion, locale, timezoneId }, provideFixture) {
    const region = `${locale} ${timezoneId}`;
    // Only a persistent context keeps compiled code. Playwright gives it this test's options.
    if (!contextsByRegion.has(region))
      contextsByRegion.set(region, await chromium.launchPersistentContext(''));

    const [page] = contextsByRegion.get(region).pages();
    await resetPage(page, api);
    await provideFixture(page);
  },
});
