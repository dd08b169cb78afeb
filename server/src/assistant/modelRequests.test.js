import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { setTimeout as setRealTimeout } from 'node:timers';
import { listChatMessages } from '@kilomile/domain';
import { createTestApi } from '@kilomile/test/server/testApi.js';

const QUESTION = { requestId: 'first', text: 'Hello' };
const NOTICE = '\n\nAdvice only. Nothing has changed.';
const CONFIG = { logLevel: 'silent' };

function postQuestion(athlete) {
  return athlete.sendRequest('POST', '/assistant/coach', QUESTION);
}

function pollRequest(athlete) {
  return athlete.sendRequest('GET', '/model-requests/first');
}

function buildAnswer(text) {
  return { intent: { type: 'answer' }, text };
}

async function listMessageTexts(athlete) {
  await athlete.syncOperations();
  return listChatMessages(athlete.records, 'coach').map(({ text }) => text);
}

/**
 * Posts the question to one server instance, whose model is still working at the response deadline.
 * `api` and `athlete` belong to a second instance, whose model answers at once.
 */
async function startSlowRequest(context) {
  const modelCalls = new EventEmitter();
  const completeChat = () => new Promise((resolve) => modelCalls.emit('call', resolve));
  const slowApi = await createTestApi({ config: CONFIG, modelClient: { completeChat } });
  const slowAthlete = await slowApi.createAthlete({ isPremium: true });
  const api = await createTestApi({
    config: CONFIG,
    modelClient: { completeChat: async () => buildAnswer('Fast') },
  });
  const athlete = await api.createAthlete({ email: slowAthlete.credentials.email, profile: null });

  // Mock timers would also fire pg's timeouts, so only the deadline's callback is run early.
  const setTimeoutSpy = context.mock.method(globalThis, 'setTimeout');
  const pendingResponse = postQuestion(slowAthlete);
  const [resolveModelCall] = await once(modelCalls, 'call');
  const timers = setTimeoutSpy.mock.calls.map((call) => call.arguments);
  const [reachDeadline] = timers.find(([, delayMs]) => delayMs > 5000 && delayMs <= 8000);
  reachDeadline();

  async function finishModelCall(output) {
    resolveModelCall(output);
    await slowApi.server.close();
  }

  function closeSlowServer() {
    setTimeoutSpy.mock.mockImplementation((callback, delayMs) =>
      setRealTimeout(callback, delayMs === 8000 ? 0 : delayMs),
    );
    return slowApi.server.close();
  }
  return { api, athlete, response: await pendingResponse, finishModelCall, closeSlowServer };
}

test('answers 202 when the model has no reply after 8 s', async (context) => {
  const { response } = await startSlowRequest(context);

  assert.deepEqual([response.statusCode, response.json()], [202, { status: 'pending' }]);
});

test('holds no database connection while the model works', async (context) => {
  const { api } = await startSlowRequest(context);

  assert.equal(api.pool.idleCount, api.pool.totalCount);
});

test('answers a poll with 202 while the model works', async (context) => {
  const { athlete } = await startSlowRequest(context);

  assert.equal((await pollRequest(athlete)).statusCode, 202);
});

test('answers a poll with the late reply', async (context) => {
  const { athlete, finishModelCall } = await startSlowRequest(context);

  await finishModelCall(buildAnswer('Slow'));

  assert.equal((await pollRequest(athlete)).json().text, `Slow${NOTICE}`);
});

test('answers a poll with the late failure', async (context) => {
  const { athlete, finishModelCall } = await startSlowRequest(context);

  await finishModelCall('not a reply');

  assert.equal((await pollRequest(athlete)).json().error.code, 'model_invalid_reply');
});

test('does not start a second attempt while the first is running', async (context) => {
  const { athlete } = await startSlowRequest(context);

  assert.equal((await postQuestion(athlete)).statusCode, 202);
});

test('returns the stored reply for a repeated request id', async (context) => {
  const { athlete, finishModelCall } = await startSlowRequest(context);
  await finishModelCall(buildAnswer('Slow'));

  assert.equal((await postQuestion(athlete)).json().text, `Slow${NOTICE}`);
});

test('reclaims a failed request on Retry', async (context) => {
  const { athlete, finishModelCall } = await startSlowRequest(context);
  await finishModelCall('not a reply');

  await postQuestion(athlete);

  assert.deepEqual(await listMessageTexts(athlete), ['Hello', `Fast${NOTICE}`]);
});

test('answers a poll with a failure once the working instance has shut down', async (context) => {
  const { athlete, closeSlowServer } = await startSlowRequest(context);

  await closeSlowServer();

  assert.equal((await pollRequest(athlete)).json().error.code, 'model_unavailable');
});

test('answers a poll with a timeout once the claim has expired', async (context) => {
  const { api, athlete } = await startSlowRequest(context);

  api.clock.offsetMs += 120_000;

  assert.equal((await pollRequest(athlete)).json().error.code, 'model_timeout');
});

test('discards the reply of an attempt that expired and was reclaimed', async (context) => {
  const { api, athlete, finishModelCall } = await startSlowRequest(context);
  api.clock.offsetMs += 120_000;
  await postQuestion(athlete);

  await finishModelCall(buildAnswer('Slow'));

  assert.equal((await pollRequest(athlete)).json().text, `Fast${NOTICE}`);
  assert.deepEqual(await listMessageTexts(athlete), ['Hello', `Fast${NOTICE}`]);
});

test('hides a request from other accounts', async (context) => {
  const { api } = await startSlowRequest(context);

  assert.equal((await pollRequest(await api.createAthlete())).statusCode, 404);
});

test('deletes an outcome with the first request after a day', async () => {
  const api = await createTestApi();
  const athlete = await api.createAthlete({ isPremium: true });
  await postQuestion(athlete);
  api.clock.offsetMs += 25 * 3_600_000;

  await athlete.callRoute('/assistant/coach', { ...QUESTION, requestId: 'second' });

  assert.equal((await pollRequest(athlete)).statusCode, 404);
});
