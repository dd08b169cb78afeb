import { setTimeout as waitFor } from 'node:timers/promises';
import {
  createInvalidReplyError,
  createModelTimeoutError,
  createModelUnavailableError,
  createNoSpeechError,
} from '../assistant/modelErrors.js';

// Covers every attempt of one call, and ends before the app stops polling.
const MODEL_TIMEOUT_MS = 55_000;

const MAX_ATTEMPT_COUNT = 3;
const DEFAULT_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 5000;
const RETRYABLE_STATUSES = [429, 503];
const UNDECODABLE_AUDIO_STATUSES = [400, 415];
const MAX_LOGGED_BODY_LENGTH = 200;
const MAX_REPLY_TOKENS = 700;
const TEMPERATURE = 0.2;

function getRetryDelayMs(response) {
  const retryAfterSec = Number.parseInt(response.headers.get('retry-after'), 10);
  if (Number.isNaN(retryAfterSec)) return DEFAULT_RETRY_DELAY_MS;
  return Math.min(retryAfterSec * 1000, MAX_RETRY_DELAY_MS);
}

/** Resolves to `{ status, text }` of the last attempt. */
async function postWithRetry(url, { headers, body, timeoutMs }) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    for (let attemptCount = 1; ; attemptCount += 1) {
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      const text = await response.text();
      if (!RETRYABLE_STATUSES.includes(response.status) || attemptCount === MAX_ATTEMPT_COUNT) {
        return { status: response.status, text };
      }
      await waitFor(getRetryDelayMs(response), undefined, { signal });
    }
  } catch (error) {
    if (signal.aborted) throw createModelTimeoutError();
    throw createModelUnavailableError(error.cause?.code ?? error.name);
  }
}

function parseJson(text, causeCode) {
  try {
    return JSON.parse(text);
  } catch {
    throw createInvalidReplyError(causeCode);
  }
}

function parseResponseBody({ status, text }) {
  if (status !== 200) throw createModelUnavailableError(`http_${status}`);
  return parseJson(text, 'body_not_json');
}

function parseCompletion(response) {
  const choice = parseResponseBody(response)?.choices?.[0];
  if (choice?.finish_reason === 'length') throw createInvalidReplyError('content_truncated');
  if (typeof choice?.message?.content !== 'string') throw createInvalidReplyError('no_content');
  return parseJson(choice.message.content, 'content_not_json');
}

function buildEndpointUrl(baseUrl, path) {
  return `${baseUrl.replace(/\/v1$/, '')}/v1/${path}`;
}

/**
 * A client for the chat-completions and transcription routes that self-hosted model servers
 * share. `url` and `transcriptionUrl` are base URLs, with or without `/v1`. The two completion
 * methods resolve to parsed JSON, which the caller must validate: not every server enforces
 * `jsonSchema`.
 */
export function createModelClient({
  url,
  apiKey,
  chatModel,
  visionModel,
  reasoningEffort,
  transcriptionUrl,
  transcriptionModel,
  timeoutMs = MODEL_TIMEOUT_MS,
}) {
  const authHeaders = apiKey ? { authorization: `Bearer ${apiKey}` } : {};

  async function requestCompletion({ model, messages, jsonSchema }) {
    const response = await postWithRetry(buildEndpointUrl(url, 'chat/completions'), {
      headers: { ...authHeaders, 'content-type': 'application/json' },
      body: JSON.stringify({
        model,
        messages,
        temperature: TEMPERATURE,
        max_tokens: MAX_REPLY_TOKENS,
        reasoning_effort: reasoningEffort,
        stream: false,
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', strict: true, schema: jsonSchema },
        },
      }),
      timeoutMs,
    });
    return parseCompletion(response);
  }

  return {
    completeChat({ messages, jsonSchema }) {
      return requestCompletion({ model: chatModel, messages, jsonSchema });
    },

    analyzeImage({ prompt, imageBase64, jsonSchema }) {
      const content = [
        { type: 'text', text: prompt },
        { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${imageBase64}` } },
      ];
      const messages = [{ role: 'user', content }];
      return requestCompletion({ model: visionModel, messages, jsonSchema });
    },

    /** `audioBase64` is AAC in an m4a container. Resolves to the spoken text. */
    async transcribeAudio({ audioBase64 }) {
      const file = new Blob([Buffer.from(audioBase64, 'base64')], { type: 'audio/mp4' });
      const body = new FormData();
      body.set('file', file, 'recording.m4a');
      body.set('model', transcriptionModel);
      body.set('response_format', 'json');

      const endpointUrl = buildEndpointUrl(transcriptionUrl, 'audio/transcriptions');
      const response = await postWithRetry(endpointUrl, { headers: authHeaders, body, timeoutMs });
      if (UNDECODABLE_AUDIO_STATUSES.includes(response.status)) {
        // The body tells empty audio from an unsupported format or model. No prompt is sent to quote.
        const reason = response.text.slice(0, MAX_LOGGED_BODY_LENGTH);
        throw createNoSpeechError(`http_${response.status}: ${reason}`);
      }

      const text = parseResponseBody(response)?.text;
      if (typeof text !== 'string') throw createInvalidReplyError('no_transcript');
      return text;
    },
  };
}
