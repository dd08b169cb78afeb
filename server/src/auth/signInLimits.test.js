import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { repeatInParallel } from '@kilomile/test/server/repeatInParallel.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const OWNER_IP = '192.0.2.1';
const STRANGER_IP = '198.51.100.1';
const WRONG_CODE = '000000';

/** Returns the sign-in requests of one new address, each sent from a given IP address. */
async function createSignIn() {
  const api = await createTestApi({ config: { logLevel: 'silent' } });
  const email = `${randomUUID()}@example.com`;
  const postJson = (remoteAddress, url, payload) =>
    api.server.inject({ method: 'POST', url, payload, remoteAddress });
  const requestCode = (ipAddress) => postJson(ipAddress, '/auth/request-code', { email });

  return {
    api,
    requestCode,
    verifyCode: (ipAddress, code) => postJson(ipAddress, '/auth/verify', { email, code }),

    async receiveCode(ipAddress) {
      await requestCode(ipAddress);
      return api.mailer.getLatestCode();
    },
  };
}

async function requestCodesForAnHour({ api, requestCode }, ipAddress) {
  for (let windowIndex = 0; windowIndex < 4; windowIndex += 1) {
    await repeatInParallel(5, () => requestCode(ipAddress));
    await api.pool.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.now() + 15 * 60_000]);
  }
}

function requestCodesFromManyNetworks({ requestCode }) {
  return repeatInParallel(200, (index) => requestCode(`203.0.113.${index}`));
}

async function requestCodesWhileMailFails(context, { api, requestCode }, count) {
  const rejectMail = () => Promise.reject(new Error('connection refused'));
  context.mock.method(api.mailer, 'sendMail', rejectMail, { times: count });
  await repeatInParallel(count, () => requestCode(OWNER_IP));
}

test('sends the owner a code after a stranger has used up their own', async () => {
  const signIn = await createSignIn();
  await requestCodesForAnHour(signIn, STRANGER_IP);

  const response = await signIn.requestCode(OWNER_IP);

  assert.equal(response.statusCode, 200);
});

test('keeps the owner’s code when a stranger requests another', async () => {
  const { receiveCode, requestCode, verifyCode } = await createSignIn();
  const code = await receiveCode(OWNER_IP);

  await requestCode(STRANGER_IP);

  assert.equal((await verifyCode(OWNER_IP, code)).statusCode, 200);
});

test('keeps the owner’s code after a stranger’s 20 guesses', async () => {
  const { receiveCode, verifyCode } = await createSignIn();
  const code = await receiveCode(OWNER_IP);

  await repeatInParallel(20, () => verifyCode(STRANGER_IP, WRONG_CODE));

  assert.equal((await verifyCode(OWNER_IP, code)).statusCode, 200);
});

test('accepts a code after the phone has changed networks', async () => {
  const { receiveCode, verifyCode } = await createSignIn();

  const response = await verifyCode('2001:db8::1', await receiveCode(OWNER_IP));

  assert.equal(response.statusCode, 200);
});

test('allows all other networks together five guesses at a code', async () => {
  const { receiveCode, verifyCode } = await createSignIn();
  const code = await receiveCode(OWNER_IP);

  await repeatInParallel(5, (index) => verifyCode(`203.0.113.${index}`, WRONG_CODE));

  assert.equal((await verifyCode(STRANGER_IP, code)).json().error.code, 'code_expired');
});

test('refuses one network its 21st code of a day for an address', async () => {
  const signIn = await createSignIn();
  await requestCodesForAnHour(signIn, STRANGER_IP);

  const response = await signIn.requestCode(STRANGER_IP);

  assert.equal(response.json().error.message, 'Too many tries. Try again in 24 hours.');
});

test('refuses an address its 201st code of a day', async () => {
  const signIn = await createSignIn();
  await requestCodesFromManyNetworks(signIn);

  const response = await signIn.requestCode(STRANGER_IP);

  assert.equal(response.statusCode, 429);
});

test('sends that 201st code to the network of the last sign-in', async () => {
  const signIn = await createSignIn();
  await signIn.verifyCode(OWNER_IP, await signIn.receiveCode(OWNER_IP));
  await requestCodesFromManyNetworks(signIn);

  const response = await signIn.requestCode(OWNER_IP);

  assert.equal(response.statusCode, 200);
});

const NETWORK_CASES = [
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
];

for (const [firstIp, secondIp, expectedStatus] of NETWORK_CASES) {
  test(`answers ${secondIp} with ${expectedStatus} after five codes for ${firstIp}`, async () => {
    const { requestCode } = await createSignIn();
    await repeatInParallel(5, () => requestCode(firstIp));

    const response = await requestCode(secondIp);

    assert.equal(response.statusCode, expectedStatus);
  });
}

test('keeps the delivered code when the next mail fails', async (context) => {
  const signIn = await createSignIn();
  const code = await signIn.receiveCode(OWNER_IP);

  await requestCodesWhileMailFails(context, signIn, 1);

  assert.equal((await signIn.verifyCode(OWNER_IP, code)).statusCode, 200);
});

test('does not count failed mails against the limit', async (context) => {
  const signIn = await createSignIn();

  await requestCodesWhileMailFails(context, signIn, 5);

  assert.equal((await signIn.requestCode(OWNER_IP)).statusCode, 200);
});
