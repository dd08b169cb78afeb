import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCompletion, startModelServer } from '@kilomile/test/server/modelServer.js';
import { createModelClient } from './modelClient.js';

const JSON_SCHEMA = {
  type: 'object',
  properties: { text: { type: 'string' } },
  required: ['text'],
};
const CHAT = { messages: [{ role: 'user', content: 'Hello' }], jsonSchema: JSON_SCHEMA };
const AUDIO = { audioBase64: Buffer.from('m4a bytes').toString('base64') };
const GREETING = buildCompletion('{"text":"Hi"}');
const RETRY_AT_ONCE = { 'retry-after': '0' };

async function connectClient(context, responses, options) {
  const modelServer = await startModelServer(context, responses);
  const client = createModelClient({
    url: modelServer.url,
    chatModel: 'chat-model',
    visionModel: 'vision-model',
    transcriptionUrl: `${modelServer.url}/speech/v1`,
    transcriptionModel: 'speech-model',
    ...options,
  });
  return { ...modelServer, client };
}

test('posts a chat in the portable subset of the protocol', async (context) => {
  const { client, requests, url } = await connectClient(context, [GREETING]);

  await client.completeChat(CHAT);

  assert.equal(requests[0].url, `${url}/v1/chat/completions`);
  assert.deepEqual(await requests[0].json(), {
    model: 'chat-model',
    messages: [{ role: 'user', content: 'Hello' }],
    temperature: 0.2,
    max_tokens: 700,
    stream: false,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'reply', strict: true, schema: JSON_SCHEMA },
    },
  });
});

test('sends the configured reasoning effort', async (context) => {
  const { client, requests } = await connectClient(context, [GREETING], {
    reasoningEffort: 'none',
  });

  await client.completeChat(CHAT);

  assert.equal((await requests[0].json()).reasoning_effort, 'none');
});

test('parses the content of the first choice', async (context) => {
  const { client } = await connectClient(context, [GREETING]);

  assert.deepEqual(await client.completeChat(CHAT), { text: 'Hi' });
});

for (const [apiKey, expectedHeader] of [
  ['test-key', 'Bearer test-key'],
  [undefined, null],
]) {
  test(`sends authorization ${expectedHeader} for apiKey ${apiKey}`, async (context) => {
    const { client, requests } = await connectClient(context, [GREETING], { apiKey });

    await client.completeChat(CHAT);

    assert.equal(requests[0].headers.get('authorization'), expectedHeader);
  });
}

test('sends a photo to the vision model as a data URL', async (context) => {
  const { client, requests } = await connectClient(context, [GREETING]);

  await client.analyzeImage({
    prompt: 'List the foods',
    imageBase64: '/9j/AAAA',
    jsonSchema: JSON_SCHEMA,
  });

  const { model, messages } = await requests[0].json();
  assert.equal(model, 'vision-model');
  assert.deepEqual(messages[0].content, [
    { type: 'text', text: 'List the foods' },
    { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,/9j/AAAA' } },
  ]);
});

test('posts a recording to the transcription server as a multipart form', async (context) => {
  const { client, requests, url } = await connectClient(context, [{ body: { text: 'Hello' } }]);

  await client.transcribeAudio(AUDIO);

  const { file, ...fields } = Object.fromEntries(await requests[0].formData());
  assert.equal(requests[0].url, `${url}/speech/v1/audio/transcriptions`);
  assert.deepEqual(fields, { model: 'speech-model', response_format: 'json' });
  assert.deepEqual(
    [file.name, file.type, await file.text()],
    ['recording.m4a', 'audio/mp4', 'm4a bytes'],
  );
});

test('sends the recording again after a 503', async (context) => {
  const { client } = await connectClient(context, [
    { status: 503, headers: RETRY_AT_ONCE },
    { body: { text: 'Hello' } },
  ]);

  assert.equal(await client.transcribeAudio(AUDIO), 'Hello');
});

for (const status of [429, 503]) {
  test(`retries a chat after a ${status}`, async (context) => {
    const { client } = await connectClient(context, [{ status, headers: RETRY_AT_ONCE }, GREETING]);

    assert.deepEqual(await client.completeChat(CHAT), { text: 'Hi' });
  });
}

const HTTP_FAILURES = [
  [
    'a model that keeps loading',
    {
      status: 503,
      headers: RETRY_AT_ONCE,
      body: { error: { code: 503, type: 'unavailable_error' } },
    },
    3,
  ],
  [
    'an exceeded context',
    { status: 400, body: { error: { code: 400, type: 'exceed_context_size_error' } } },
    1,
  ],
  ['a wrong key', { status: 401, body: { error: { code: null } } }, 1],
  ['an error body that is not JSON', { status: 502, body: '<h1>Bad Gateway</h1>' }, 1],
];
for (const [name, response, expectedAttemptCount] of HTTP_FAILURES) {
  test(`reports ${name} as unavailable after attempt ${expectedAttemptCount}`, async (context) => {
    const { client, requests } = await connectClient(context, [response]);

    await assert.rejects(client.completeChat(CHAT), { code: 'model_unavailable' });

    assert.equal(requests.length, expectedAttemptCount);
  });
}

const INVALID_COMPLETIONS = {
  content_truncated: buildCompletion('{"text":"H', 'length'),
  content_not_json: buildCompletion('Sure! Here you go.'),
  no_content: buildCompletion(null),
  body_not_json: { body: 'OK' },
};
for (const [causeCode, response] of Object.entries(INVALID_COMPLETIONS)) {
  test(`reports an invalid reply for ${causeCode}`, async (context) => {
    const { client } = await connectClient(context, [response]);

    await assert.rejects(client.completeChat(CHAT), {
      code: 'model_invalid_reply',
      cause: { code: causeCode },
    });
  });
}

const TRANSCRIPTION_FAILURES = [
  ['undecodable audio', { status: 415 }, 'no_speech'],
  ['empty audio', { status: 400 }, 'no_speech'],
  ['an error under status 200', { body: { error: 'failed to read audio' } }, 'model_invalid_reply'],
  ['a plain-text error', { status: 500, body: 'failed to process audio' }, 'model_unavailable'],
];
for (const [name, response, code] of TRANSCRIPTION_FAILURES) {
  test(`reports ${code} for ${name}`, async (context) => {
    const { client } = await connectClient(context, [response]);

    await assert.rejects(client.transcribeAudio(AUDIO), { code });
  });
}

test('times out when the server never answers', async (context) => {
  const { client } = await connectClient(context, [null], { timeoutMs: 50 });

  await assert.rejects(client.completeChat(CHAT), { code: 'model_timeout' });
});

test('reports a server that has stopped as unavailable', async (context) => {
  const { client, closeServer } = await connectClient(context, [GREETING]);
  await closeServer();

  await assert.rejects(client.completeChat(CHAT), { code: 'model_unavailable' });
});

test('gives the body of a refused transcription as its cause', async (context) => {
  const { client } = await connectClient(context, [{ status: 400, body: 'unsupported format' }]);

  await assert.rejects(client.transcribeAudio(AUDIO), {
    cause: { code: 'http_400: unsupported format' },
  });
});
