import { createStoreVerifier } from '@kilomile/server/src/adapters/storeVerifier.js';
import { readConfig } from '@kilomile/server/src/config.js';
import { buildEnvironment } from '../factories/environments.js';
import { buildAppStoreSubscription } from '../factories/subscriptions.js';
import { startStoreServer } from '../server/storeServer.js';
import { test as baseTest, expect } from './support/e2eTest.js';
import { openProfileRow } from './support/profileRows.js';

const STATUS_BILLING_RETRY = 3;

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured argument.
  async storeServer({}, provideFixture) {
    const storeServer = await startStoreServer();
    await provideFixture(storeServer);
    await storeServer.closeServer();
  },

  async apiOverrides({ storeServer }, provideFixture) {
    const { stores } = readConfig(buildEnvironment({ serviceUrl: storeServer.url }));
    await provideFixture({ storeVerifier: createStoreVerifier(stores) });
  },
});

/** The phone makes up its transaction id, so the store answers for whichever id is looked up. */
function setSubscription(storeServer, overrides) {
  storeServer.onRequest = ({ params }) =>
    storeServer.subscriptionsById.set(params.id, buildAppStoreSubscription(overrides));
}

test('follows a subscription through purchase, renewal, lapse and restore', async ({
  phone,
  storeServer,
}) => {
  await phone.openDemoAccount('free');
  await openProfileRow(phone, 'Subscription');

  await test.step('purchase', async () => {
    setSubscription(storeServer, { expiresAt: '2027-02-04T09:00:00Z' });
    await phone.pressControl('See Premium');
    await phone.pressControl('Subscribe');
    await phone.pressControl('Start training');
    await openProfileRow(phone, 'Subscription');
    await expect(phone.getText('Renews on 4 February 2027')).toBeVisible();
  });

  await test.step('renewal', async () => {
    setSubscription(storeServer, { expiresAt: '2027-03-04T09:00:00Z' });
    await phone.advanceDays(32);
    await phone.restartApp();
    await openProfileRow(phone, 'Subscription');
    await expect(phone.getText('Renews on 4 March 2027')).toBeVisible();
  });

  await test.step('lapse', async () => {
    setSubscription(storeServer, {
      expiresAt: '2027-03-04T09:00:00Z',
      status: STATUS_BILLING_RETRY,
    });
    const verification = phone.page.waitForResponse('**/billing/verify');
    await phone.advanceDays(28);
    expect(await (await verification).json()).toMatchObject({ isPremium: false });
    await expect(phone.getText('Premium ended on 4 March 2027')).toBeVisible();
  });

  await test.step('restore', async () => {
    setSubscription(storeServer, { expiresAt: '2027-04-05T09:00:00Z' });
    await phone.pressControl('Restore purchase');
    await expect(phone.getText('Renews on 5 April 2027')).toBeVisible();
  });
});
