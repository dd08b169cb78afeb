import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const DAY_MS = 24 * 3_600_000;

async function signInOnTwoPhones() {
  const api = await createTestApi();
  const phone = await api.createAthlete();
  const otherPhone = await api.createAthlete({ email: phone.credentials.email, profile: null });
  return { api, phone, otherPhone };
}

/** Resolves to the status of a signed-in route, followed by its error code if it fails. */
async function getAccess(phone) {
  const response = await phone.sendRequest('GET', '/profile');
  return [response.statusCode, response.json().error?.code].join(' ').trim();
}

function signOutOthers(phone) {
  return phone.callRoute('/auth/sign-out-others');
}

test('does not store the session token itself', async () => {
  const { api, phone } = await signInOnTwoPhones();

  const { rows } = await api.pool.query('SELECT * FROM auth_tokens');

  assert.equal(JSON.stringify(rows).includes(phone.credentials.token), false);
});

test('revokes the token on sign-out', async () => {
  const { phone } = await signInOnTwoPhones();

  await phone.sendRequest('POST', '/auth/sign-out');

  assert.equal(await getAccess(phone), '401 unauthorized');
});

test('refuses a token that was idle for 90 days', async () => {
  const { api, phone } = await signInOnTwoPhones();

  api.clock.offsetMs += 90 * DAY_MS;

  assert.equal(await getAccess(phone), '401 unauthorized');
});

test('keeps a token that is used every 89 days', async () => {
  const { api, phone } = await signInOnTwoPhones();
  api.clock.offsetMs += 89 * DAY_MS;
  await phone.syncOperations();

  api.clock.offsetMs += 89 * DAY_MS;

  assert.equal(await getAccess(phone), '200');
});

test('signs out the other phone and not the one that asked', async () => {
  const { phone, otherPhone } = await signInOnTwoPhones();

  await signOutOthers(phone);

  assert.deepEqual(
    [await getAccess(phone), await getAccess(otherPhone)],
    ['200', '401 unauthorized'],
  );
});

test('counts only the other phones that were still signed in', async () => {
  const { phone } = await signInOnTwoPhones();

  const results = [await signOutOthers(phone), await signOutOthers(phone)];

  assert.deepEqual(results, [{ signedOutCount: 1 }, { signedOutCount: 0 }]);
});

test('signs out no phone of another account', async () => {
  const { api, phone } = await signInOnTwoPhones();

  await signOutOthers(await api.createAthlete());

  assert.equal(await getAccess(phone), '200');
});

test('tells the other phone that the account was deleted', async () => {
  const { phone, otherPhone } = await signInOnTwoPhones();

  await phone.sendRequest('DELETE', '/account');

  assert.equal(await getAccess(otherPhone), '401 account_deleted');
});

test('reports the deletion to a phone that was signed out from another', async () => {
  const { phone, otherPhone } = await signInOnTwoPhones();
  await signOutOthers(phone);

  await phone.sendRequest('DELETE', '/account');

  assert.equal(await getAccess(otherPhone), '401 account_deleted');
});

test('reports the deletion after the address has signed up again', async () => {
  const { api, phone, otherPhone } = await signInOnTwoPhones();
  await phone.sendRequest('DELETE', '/account');

  await api.createAthlete({ email: phone.credentials.email });

  assert.equal(await getAccess(otherPhone), '401 account_deleted');
});

test('reports a deletion that an operator made in SQL', async () => {
  const { api, phone } = await signInOnTwoPhones();

  await api.pool.query('DELETE FROM users WHERE email = $1', [phone.credentials.email]);

  assert.equal(await getAccess(phone), '401 account_deleted');
});
