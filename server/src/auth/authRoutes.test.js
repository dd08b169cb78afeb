import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeatInParallel } from '@kilomile/test/server/repeatInParallel.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const EMAIL = 'name@example.com';

async function requestCode(api, email = EMAIL) {
  await api.postJson('/auth/request-code', { email });
  return api.mailer.getLatestCode();
}

function verifyCode(api, code, email = EMAIL) {
  return api.postJson('/auth/verify', { email, code });
}

function changeLastDigit(code) {
  return `${code.slice(0, 5)}${(Number(code[5]) + 1) % 10}`;
}

test('signs in with the mailed code', async () => {
  const api = await createTestApi();

  const response = await verifyCode(api, await requestCode(api));

  assert.match(response.json().token, /^[\w-]{43}$/);
});

test('treats an address with spaces and capitals as the same account', async () => {
  const api = await createTestApi();
  const typedEmail = ' Name@Example.com ';
  const firstResponse = await verifyCode(api, await requestCode(api));

  const secondResponse = await verifyCode(api, await requestCode(api, typedEmail), typedEmail);

  assert.equal(secondResponse.json().userId, firstResponse.json().userId);
});

test('accepts a code pasted with a space', async () => {
  const api = await createTestApi();
  const code = await requestCode(api);

  const response = await verifyCode(api, `${code.slice(0, 3)} ${code.slice(3)}`);

  assert.equal(response.statusCode, 200);
});

test('accepts a code only once', async () => {
  const api = await createTestApi();
  const code = await requestCode(api);
  await verifyCode(api, code);

  const response = await verifyCode(api, code);

  assert.equal(response.json().error.code, 'code_expired');
});

test('refuses a code after 10 minutes', async () => {
  const api = await createTestApi({ now: '2027-01-04T09:00:00Z' });
  const code = await requestCode(api);
  api.clock.setNow('2027-01-04T09:10:30Z');

  const response = await verifyCode(api, code);

  assert.equal(response.json().error.code, 'code_expired');
});

for (const [wrongCount, expectedStatus] of [
  [4, 200],
  [5, 400],
]) {
  test(`answers ${expectedStatus} for the right code after ${wrongCount} wrong ones`, async () => {
    const api = await createTestApi();
    const code = await requestCode(api);
    await repeatInParallel(wrongCount, () => verifyCode(api, changeLastDigit(code)));

    const response = await verifyCode(api, code);

    assert.equal(response.statusCode, expectedStatus);
  });
}

test('gives known and unknown addresses the same answer', async () => {
  const api = await createTestApi();
  await api.createAthlete({ email: 'known@example.com' });

  const known = await api.postJson('/auth/request-code', { email: 'known@example.com' });
  const unknown = await api.postJson('/auth/request-code', { email: 'unknown@example.com' });

  assert.deepEqual([known.statusCode, known.body], [unknown.statusCode, unknown.body]);
});

test('refuses a sixth code for one address', async () => {
  const api = await createTestApi();
  await repeatInParallel(5, () => requestCode(api));

  const response = await api.postJson('/auth/request-code', { email: EMAIL });

  assert.equal(response.json().error.message, 'Too many tries. Try again in 15 minutes.');
});

test('refuses a 31st code for one IP address', async () => {
  const api = await createTestApi();
  await repeatInParallel(30, (index) => requestCode(api, `athlete${index}@example.com`));

  const response = await api.postJson('/auth/request-code', { email: EMAIL });

  assert.equal(response.statusCode, 429);
});

test('stores a code as a hash that depends on the server secret', async () => {
  const api = await createTestApi();
  const otherApi = await createTestApi({ config: { authSecret: 'another-secret' } });

  const response = await verifyCode(otherApi, await requestCode(api));

  assert.equal(response.statusCode, 400);
});
