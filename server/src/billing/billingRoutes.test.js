import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOW } from '@kilomile/test/factories/athletes.js';
import { buildPlayStoreSubscription } from '@kilomile/test/factories/subscriptions.js';
import { createBillingApi } from '@kilomile/test/server/billingApi.js';

for (const store of ['appStore', 'playStore']) {
  test(`${store}: grants premium until the store's expiry`, async () => {
    const api = await createBillingApi({ store });

    const response = await api.sendPurchase();

    assert.deepEqual(response.json(), { isPremium: true, expiresAt: '2027-02-04T09:00:00.000Z' });
  });

  test(`${store}: rejects a purchase id that the store does not know`, async () => {
    const api = await createBillingApi({ store });
    api.storeServer.subscriptionsById.clear();

    const response = await api.sendPurchase();

    assert.equal(response.json().error.code, 'purchase_invalid');
  });

  test(`${store}: rejects a purchase made for another account`, async () => {
    const api = await createBillingApi({ store });

    const response = await api.sendPurchase(await api.createAthlete({ profile: null }));

    assert.equal(response.json().error.code, 'purchase_other_account');
  });

  test(`${store}: reports a store outage`, async () => {
    const api = await createBillingApi({ store });
    api.startOutage();

    const response = await api.sendPurchase();

    assert.equal(response.json().error.code, 'store_unavailable');
  });
}

for (const store of ['appStore', 'playStore']) {
  for (const body of ['', '{}', 'null', '<html>', '{"data":[{}],"lineItems":[]}']) {
    test(`${store}: reports a store outage for a 200 with the body "${body}"`, async () => {
      const api = await createBillingApi({ store });
      await api.sendPurchase();
      api.storeServer.onRequest = (request, reply) => reply.send(body);

      const response = await api.sendPurchase();

      assert.equal(response.json().error.code, 'store_unavailable');
    });
  }
}

test('playStore: asks for an access token again after an empty grant', async () => {
  const api = await createBillingApi({ store: 'playStore' });
  api.storeServer.onRequest = (request, reply) => reply.send({});
  await api.sendPurchase();
  api.storeServer.onRequest = null;

  const response = await api.sendPurchase();

  assert.equal(response.json().isPremium, true);
});

const STATE_CASES = [
  ['appStore', 'a sandbox purchase', { transaction: { environment: 'Sandbox' } }, true],
  ['appStore', 'an expired subscription', { status: 2 }, false],
  ['appStore', 'a billing retry', { status: 3 }, false],
  ['appStore', 'a revoked subscription', { status: 5 }, false],
  ['playStore', 'a grace period', { state: 'IN_GRACE_PERIOD' }, true],
  ['playStore', 'a cancellation before its expiry', { state: 'CANCELED' }, true],
  ['playStore', 'a cancellation after its expiry', { state: 'CANCELED', expiresAt: NOW }, false],
  ['playStore', 'an account hold', { state: 'ON_HOLD' }, false],
  ['playStore', 'a paused subscription', { state: 'PAUSED' }, false],
  ['playStore', 'an expired subscription', { state: 'EXPIRED' }, false],
];

for (const [store, title, subscription, expectedIsPremium] of STATE_CASES) {
  test(`${store}: isPremium is ${expectedIsPremium} for ${title}`, async () => {
    const api = await createBillingApi({ store, subscription });

    const response = await api.sendPurchase();

    assert.equal(response.json().isPremium, expectedIsPremium);
  });
}

const REFUSAL_CASES = [
  ['appStore', 'another app', { transaction: { bundleId: 'com.other' } }, 'purchase_invalid'],
  ['appStore', 'another product', { transaction: { productId: 'other' } }, 'purchase_invalid'],
  [
    'appStore',
    'an unaccepted test purchase',
    { transaction: { environment: 'Sandbox' } },
    'purchase_invalid',
  ],
  ['playStore', 'an unaccepted test purchase', { testPurchase: {} }, 'purchase_invalid'],
  ['playStore', 'another product', { productId: 'other' }, 'purchase_invalid'],
  ['playStore', 'a malformed account id', { accountId: 'not-a-uuid' }, 'purchase_invalid'],
  ['playStore', 'a pending payment', { state: 'PENDING' }, 'purchase_pending'],
];

for (const [store, title, subscription, expectedCode] of REFUSAL_CASES) {
  test(`${store}: answers ${expectedCode} for ${title}`, async () => {
    const verifierOptions = { acceptsTestPurchases: false };
    const api = await createBillingApi({ store, subscription, verifierOptions });

    const response = await api.sendPurchase();

    assert.equal(response.json().error.code, expectedCode);
  });
}

test('appStore: grants premium until the end of a grace period', async () => {
  const renewal = { gracePeriodExpiresDate: Date.parse('2027-01-20T09:00:00Z') };
  const api = await createBillingApi({ subscription: { status: 4, expiresAt: NOW, renewal } });

  const response = await api.sendPurchase();

  assert.deepEqual(response.json(), { isPremium: true, expiresAt: '2027-01-20T09:00:00.000Z' });
});

test('playStore: acknowledges a new purchase', async () => {
  const api = await createBillingApi({ store: 'playStore' });

  await api.sendPurchase();

  const subscription = api.storeServer.subscriptionsById.get(api.purchaseId);
  assert.equal(subscription.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('playStore: grants a purchase that is acknowledged after its lookup', async () => {
  const { storeServer, setSubscription, sendPurchase } = await createBillingApi({
    store: 'playStore',
  });
  storeServer.onRequest = ({ url }) =>
    url.endsWith(':acknowledge') &&
    setSubscription({ acknowledgementState: 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED' });

  const response = await sendPurchase();

  assert.equal(response.json().isPremium, true);
});

test('playStore: does not grant a purchase whose acknowledgement fails', async () => {
  const { storeServer, sendPurchase } = await createBillingApi({ store: 'playStore' });
  storeServer.onRequest = ({ url }, reply) =>
    url.endsWith(':acknowledge') && reply.status(500).send();

  const response = await sendPurchase();

  assert.equal(response.json().error.code, 'store_unavailable');
});

test('playStore: replaces the purchase that a new token supersedes', async () => {
  const api = await createBillingApi({ store: 'playStore' });
  await api.sendPurchase();
  const subscription = buildPlayStoreSubscription({ linkedPurchaseToken: api.purchaseId });
  api.storeServer.subscriptionsById.set('new-token', subscription);

  await api.athlete.callRoute('/billing/verify', { store: 'playStore', purchaseId: 'new-token' });

  const { rowCount } = await api.pool.query('SELECT FROM store_purchases WHERE id = $1', [
    api.purchaseId,
  ]);
  assert.equal(rowCount, 0);
});

test('binds a purchase without an account id to one of two simultaneous senders', async () => {
  const api = await createBillingApi({ subscription: { accountId: undefined } });
  const otherAthlete = await api.createAthlete({ profile: null });

  const responses = await Promise.all([api.sendPurchase(), api.sendPurchase(otherAthlete)]);

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [200, 409]);
});

test('restores the purchase of a deleted account to a new one', async () => {
  const api = await createBillingApi();
  await api.sendPurchase();
  await api.athlete.sendRequest('DELETE', '/account');

  const response = await api.sendPurchase(await api.createAthlete({ profile: null }));

  assert.equal(response.json().isPremium, true);
});

test('moves a subscription that is bought again for another account', async () => {
  const api = await createBillingApi({ subscription: { status: 2 } });
  await api.sendPurchase();
  const otherAthlete = await api.createAthlete({ profile: null });
  api.setSubscription({ accountId: otherAthlete.credentials.userId });

  const response = await api.sendPurchase(otherAthlete);

  assert.equal(response.json().isPremium, true);
});

test('times out on a store that never answers', async () => {
  const api = await createBillingApi({ verifierOptions: { timeoutsMs: { appStore: 20 } } });
  api.storeServer.onRequest = () => new Promise(() => {});

  const response = await api.sendPurchase();

  assert.equal(response.json().error.code, 'store_unavailable');
});

const INVALID_BODIES = {
  'a claim of premium': { store: 'appStore', purchaseId: '1', isPremium: true },
  'an unknown store': { store: 'webStore', purchaseId: '1' },
  'a path as the purchase id': { store: 'appStore', purchaseId: '..' },
};

for (const [title, body] of Object.entries(INVALID_BODIES)) {
  test(`rejects ${title}`, async () => {
    const { athlete } = await createBillingApi();

    const response = await athlete.sendRequest('POST', '/billing/verify', body);

    assert.equal(response.json().error.code, 'invalid_input');
  });
}
