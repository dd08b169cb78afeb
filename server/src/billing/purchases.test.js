import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createBillingApi } from '@kilomile/test/server/billingApi.js';
import { repeatInParallel } from '@kilomile/test/server/repeatInParallel.js';

const SAME_DAY = '2027-01-04T23:00:00Z';
const NEXT_DAY = '2027-01-05T10:00:00Z';
const AFTER_EXPIRY = '2027-02-04T09:01:00Z';

async function createSubscribedApi(options) {
  const api = await createBillingApi(options);
  await api.sendPurchase();
  return api;
}

for (const store of ['appStore', 'playStore']) {
  test(`${store}: brings in a renewal on the first request after the expiry`, async () => {
    const api = await createSubscribedApi({ store });
    api.setSubscription({ expiresAt: '2027-03-04T09:00:00Z' });

    const account = await api.syncAccountAt(AFTER_EXPIRY);

    assert.equal(account.premiumExpiresAt, '2027-03-04T09:00:00.000Z');
  });
}

test('ends premium at the time of a refund, on the next daily verification', async () => {
  const api = await createSubscribedApi();
  api.setSubscription({ status: 5, transaction: { revocationDate: Date.parse(SAME_DAY) } });

  const { isPremium, premiumExpiresAt } = await api.syncAccountAt(NEXT_DAY);

  assert.deepEqual([isPremium, premiumExpiresAt], [false, '2027-01-04T23:00:00.000Z']);
});

test('keeps premium without a renewal after a cancellation', async () => {
  const api = await createSubscribedApi();
  api.setSubscription({ renewal: { autoRenewStatus: 0 } });

  const { isPremium, premiumWillRenew } = await api.syncAccountAt(NEXT_DAY);

  assert.deepEqual({ isPremium, premiumWillRenew }, { isPremium: true, premiumWillRenew: false });
});

test('restores premium when the store recovers a failed payment', async () => {
  const api = await createSubscribedApi({ subscription: { status: 3 } });
  api.setSubscription({ status: 1 });

  const account = await api.syncAccountAt(NEXT_DAY);

  assert.equal(account.isPremium, true);
});

test('does not restore premium from a subscription that now names another account', async () => {
  const api = await createSubscribedApi({ subscription: { status: 2 } });
  const otherAthlete = await api.createAthlete({ profile: null });
  api.setSubscription({ accountId: otherAthlete.credentials.userId });

  const account = await api.syncAccountAt(NEXT_DAY);

  assert.equal(account.isPremium, false);
});

test('does not ask the store again within a day', async () => {
  const api = await createSubscribedApi();
  api.storeServer.onRequest = mock.fn();

  await api.syncAccountAt(SAME_DAY);

  assert.equal(api.storeServer.onRequest.mock.callCount(), 0);
});

test('asks the store once for simultaneous requests', async () => {
  const api = await createSubscribedApi();
  api.clock.setNow(NEXT_DAY);
  api.storeServer.onRequest = mock.fn();

  await repeatInParallel(10, () => api.athlete.sendRequest('GET', '/profile'));

  assert.equal(api.storeServer.onRequest.mock.callCount(), 1);
});

test('keeps premium for a request that arrives while the store confirms a renewal', async () => {
  const api = await createSubscribedApi();
  const accounts = [];
  api.storeServer.onRequest = async () => accounts.push(await api.syncAccountAt(AFTER_EXPIRY));

  await api.syncAccountAt(AFTER_EXPIRY);

  assert.deepEqual(
    accounts.map((account) => account.isPremium),
    [true],
  );
});

const GRACE_SUBSCRIPTIONS = {
  appStore: { status: 4, renewal: { gracePeriodExpiresDate: Date.parse(AFTER_EXPIRY) } },
  playStore: { state: 'IN_GRACE_PERIOD' },
};

for (const [store, subscription] of Object.entries(GRACE_SUBSCRIPTIONS)) {
  test(`${store}: tells the phone of a grace period`, async () => {
    const api = await createSubscribedApi({ store, subscription });

    const account = await api.syncAccountAt(SAME_DAY);

    assert.equal(account.premiumIsInGrace, true);
  });
}

test('holds no database connection while the store answers', async () => {
  const { pool, storeServer, syncAccountAt } = await createSubscribedApi();
  const busyConnectionCounts = [];
  storeServer.onRequest = () => busyConnectionCounts.push(pool.totalCount - pool.idleCount);

  await syncAccountAt(NEXT_DAY);

  assert.deepEqual(busyConnectionCounts, [0]);
});

const OUTAGE_CASES = [
  ['during the paid period', NEXT_DAY, true],
  ['just after a renewal was due', AFTER_EXPIRY, true],
  ['three days after a renewal was due', '2027-02-07T09:01:00Z', false],
];

for (const [title, time, expectedIsPremium] of OUTAGE_CASES) {
  test(`isPremium is ${expectedIsPremium} in a store outage ${title}`, async () => {
    const api = await createSubscribedApi();
    api.startOutage();

    const account = await api.syncAccountAt(time);

    assert.equal(account.isPremium, expectedIsPremium);
  });
}

test('does not ask a failing store again on the next request', async () => {
  const api = await createSubscribedApi();
  api.startOutage();
  await api.syncAccountAt(NEXT_DAY);
  api.storeServer.onRequest = mock.fn();

  await api.syncAccountAt('2027-01-05T10:14:00Z');

  assert.equal(api.storeServer.onRequest.mock.callCount(), 0);
});
