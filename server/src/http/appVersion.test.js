import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const api = await createTestApi();
const { credentials } = await api.createAthlete();

function sendAsVersion(version, url) {
  const headers = { authorization: `Bearer ${credentials.token}`, 'x-app-version': version };
  return api.server.inject({ url, headers });
}

test('answers upgrade_required to an app below the minimum version', async () => {
  const response = await sendAsVersion('1.10.0', '/profile');

  assert.deepEqual([response.statusCode, response.json().error.code], [426, 'upgrade_required']);
});

for (const version of ['2.0.0', '2.0.1', '10.0.0']) {
  test(`serves version ${version} of the app`, async () => {
    assert.equal((await sendAsVersion(version, '/profile')).statusCode, 200);
  });
}

test('lets an outdated app export the account', async () => {
  assert.equal((await sendAsVersion('1.10.0', '/account/export')).statusCode, 200);
});
