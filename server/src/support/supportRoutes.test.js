import assert from 'node:assert/strict';
import { test } from 'node:test';
import { repeatInParallel } from '@kilomile/test/server/repeatInParallel.js';
import { createTestApi } from '@kilomile/test/server/testApi.js';

function buildRequest(overrides) {
  return { email: 'sam@example.com', message: 'No code arrives.', ...overrides };
}

function sendRequests(api, count, buildBody) {
  return repeatInParallel(count, (index) => api.postJson('/support', buildBody(index)));
}

test('mails the operator the context and the message of a signed-out athlete', async () => {
  const api = await createTestApi();

  await api.postJson(
    '/support',
    buildRequest({ screenName: 'SignIn', errorCode: 'timeout', requestId: 'r-1' }),
  );

  assert.deepEqual(api.mailer.messages, [
    {
      to: 'support@kilomile.example',
      replyTo: 'sam@example.com',
      subject: 'Kilomile support: timeout',
      text: [
        'Account: signed out, so the reply address is unverified',
        'Screen: SignIn',
        'Error code: timeout',
        'Request ID: r-1',
        '',
        'No code arrives.',
      ].join('\n'),
    },
  ]);
});

test('uses the address of a signed-in account as Reply-To', async () => {
  const api = await createTestApi();
  const athlete = await api.createAthlete({ email: 'alex@example.com', profile: null });

  await athlete.sendRequest('POST', '/support', buildRequest());

  assert.equal(api.mailer.messages[0].replyTo, 'alex@example.com');
});

test('accepts an error code without a message', async () => {
  const api = await createTestApi();

  const response = await api.postJson(
    '/support',
    buildRequest({ message: '', errorCode: 'timeout' }),
  );

  assert.equal(response.statusCode, 200);
});

const INVALID_FIELDS = {
  'a blank message': { message: ' \n' },
  'a message over 8,000 characters': { message: 'a'.repeat(8001) },
  'a line break in the address': { email: 'sam@example.com\r\nBcc: eve@example.com' },
  'a line break in the error code': { errorCode: 'timeout\r\nBcc: eve@example.com' },
};

for (const [title, overrides] of Object.entries(INVALID_FIELDS)) {
  test(`rejects ${title}`, async () => {
    const api = await createTestApi();

    const response = await api.postJson('/support', buildRequest(overrides));

    assert.equal(response.json().error.code, 'invalid_input');
  });
}

test('limits one sender to 5 requests', async () => {
  const api = await createTestApi();
  await sendRequests(api, 5, () => buildRequest());

  const response = await api.postJson('/support', buildRequest());

  assert.equal(response.statusCode, 429);
});

test('does not count failed mails against the limit', async (context) => {
  const api = await createTestApi({ config: { logLevel: 'silent' } });
  const rejectMail = () => Promise.reject(new Error('connection refused'));
  context.mock.method(api.mailer, 'sendMail', rejectMail, { times: 5 });
  await sendRequests(api, 5, () => buildRequest());

  const response = await api.postJson('/support', buildRequest());

  assert.equal(response.statusCode, 200);
});

test('accepts a request after a stranger elsewhere has sent 5 with the same address', async () => {
  const api = await createTestApi();
  await sendRequests(api, 5, () => buildRequest());

  const response = await api.server.inject({
    method: 'POST',
    url: '/support',
    remoteAddress: '192.0.2.1',
    payload: buildRequest(),
  });

  assert.equal(response.statusCode, 200);
});

const PROXY_CASES = [
  ['ignores X-Forwarded-For without a trusted proxy', undefined, 429],
  ['counts each client behind a trusted proxy separately', 'loopback', 200],
];

for (const [title, trustProxy, expectedStatus] of PROXY_CASES) {
  test(`the limit of 20 requests for an IP address ${title}`, async () => {
    const api = await createTestApi({ config: { trustProxy } });
    await sendRequests(api, 20, (index) => buildRequest({ email: `sam${index}@example.com` }));

    const response = await api.server.inject({
      method: 'POST',
      url: '/support',
      headers: { 'x-forwarded-for': '203.0.113.7' },
      payload: buildRequest(),
    });

    assert.equal(response.statusCode, expectedStatus);
  });
}
