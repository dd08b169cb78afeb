import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OPERATION_NAMES } from '@kilomile/domain';
import { createTestApi } from '../server/testApi.js';
import { listMalformedTexts } from './malformedValues.js';
import { buildOperationPayloads, buildRouteBodies } from './validRequests.js';

async function createTextClient() {
  const api = await createTestApi();
  const athlete = await api.createAthlete({ hasPlan: true });
  const headers = {
    authorization: `Bearer ${athlete.credentials.token}`,
    'content-type': 'application/json',
  };

  async function sendText(route, payload) {
    const [method, url] = route.split(' ');
    return api.server.inject({ method, url, headers, payload });
  }

  /** Returns the start of each of `texts` that gets a 5xx or a 4xx without a code, or fails the planner. */
  async function listMishandledTexts(route, texts) {
    const mishandledTexts = [];
    for (const text of texts) {
      const response = await sendText(route, text);
      if (response.statusCode === 429) await api.pool.query('DELETE FROM rate_limits');
      const isHandled =
        response.statusCode < 400
          ? !response.body.includes('"isPlanDue":true')
          : response.statusCode < 500 && response.json().error.code;
      if (!isHandled) mishandledTexts.push(text.slice(0, 600));
    }
    return mishandledTexts;
  }
  return { athlete, sendText, listMishandledTexts };
}

// With `hasMore`, the plan is refreshed once after the last payload, not after each.
function wrapOperation({ cursor, op, payloadText, index }) {
  return `{"cursor":${cursor},"hasMore":true,"operations":[{"id":"${index}","op":"${op}","payload":${payloadText}}]}`;
}

for (const [route, body] of Object.entries(buildRouteBodies())) {
  test(`${route} never fails on a malformed field`, async () => {
    const { listMishandledTexts } = await createTextClient();

    assert.deepEqual(await listMishandledTexts(route, listMalformedTexts(body)), []);
  });
}

for (const op of OPERATION_NAMES) {
  test(`${op} never fails a sync on a malformed field`, async () => {
    const { athlete, listMishandledTexts } = await createTextClient();
    const payloadTexts = listMalformedTexts(buildOperationPayloads(athlete.records)[op]);

    const texts = payloadTexts.map((payloadText, index) =>
      wrapOperation({ cursor: athlete.getCursor(), op, payloadText, index }),
    );

    assert.deepEqual(
      await listMishandledTexts('POST /sync', [...texts, '{"cursor":0,"operations":[]}']),
      [],
    );
  });
}

test('has a sample payload for every operation', async () => {
  const { athlete } = await createTextClient();

  assert.deepEqual(
    new Set(Object.keys(buildOperationPayloads(athlete.records))),
    new Set(OPERATION_NAMES),
  );
});

for (const [description, route, text, expectedFailure] of [
  ['truncated JSON', 'POST /sync', '{"cursor":', [400, 'bad_request']],
  ['an empty body', 'POST /sync', '', [400, 'bad_request']],
  ['a __proto__ key', 'PUT /profile', '{"__proto__":{"sex":"male"}}', [400, 'bad_request']],
  ['a NUL character', 'PUT /profile', '{"displayName":"a\\u0000b"}', [400, 'invalid_input']],
  ['an impossible date', 'POST /menu/day', '{"date":"2027-02-30"}', [400, 'invalid_input']],
  ['a number as text', 'PUT /profile', '{"weightKg":"7a"}', [400, 'invalid_input']],
  ['a weight of 1e9', 'PUT /profile', '{"weightKg":1e9}', [400, 'invalid_input']],
  ['a 5 MB batch', 'POST /sync', JSON.stringify('x'.repeat(5_000_000)), [413, 'too_large']],
  ['a malformed address', 'POST /%E0%A4%A', '{}', [400, 'bad_request']],
  ['a development route', 'POST /dev/premium', '{}', [404, 'not_found']],
]) {
  test(`answers ${expectedFailure.join(' ')} for ${description}`, async () => {
    const { sendText } = await createTextClient();

    const response = await sendText(route, text);

    assert.deepEqual([response.statusCode, response.json().error.code], expectedFailure);
  });
}

test('repeats the x-request-id header in the body of a failure', async () => {
  const { sendText } = await createTextClient();

  const response = await sendText('POST /sync', '{}');

  assert.equal(response.json().requestId, response.headers['x-request-id']);
});
