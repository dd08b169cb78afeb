import { AppError } from '@kilomile/domain';
import axios from 'axios';
import { APP_VERSION } from '../appVersion.js';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_ATTEMPT_COUNT = 3;
const MAX_RETRY_DELAY_MS = 10_000;
const BYTES_PER_MB = 1024 * 1024;

/** A file gets the usual timeout for each started megabyte, so that a slow connection can send it. */
function createUploadConfig({ bytes, onProgress }, headers) {
  return {
    data: bytes,
    headers: { ...headers, 'Content-Type': 'application/octet-stream' },
    timeout: REQUEST_TIMEOUT_MS * (1 + Math.floor(bytes.byteLength / BYTES_PER_MB)),
    onUploadProgress: ({ loaded }) => onProgress?.(loaded / bytes.byteLength),
  };
}

/**
 * The server writes dates for `regionCode`. `adapter` replaces axios's transport; it is undefined in
 * production.
 */
export function createApi({ baseUrl, network, regionCode, adapter }) {
  const client = axios.create({
    baseURL: baseUrl,
    headers: {
      'accept-language': regionCode ? `en-${regionCode}` : 'en',
      'x-app-version': APP_VERSION,
    },
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    adapter,
  });
  let lastRequestId = null;

  // The server answers 429 before it does anything, so every request is safe to repeat.
  async function requestWithRetry(config) {
    for (let attemptCount = 1; ; attemptCount += 1) {
      try {
        return await client.request(config);
      } catch (error) {
        const delayMs = Number(error.response?.headers['retry-after']) * 1000;
        const canRetry = error.response?.status === 429 && delayMs <= MAX_RETRY_DELAY_MS;
        if (!canRetry || attemptCount === MAX_ATTEMPT_COUNT) throw error;
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    }
  }

  async function describeFailure({ response, code }) {
    if (response?.data?.error?.code) return response.data.error;
    if (response)
      return { code: `http_${response.status}`, message: 'Kilomile isn’t available right now.' };
    if (!(await network.isOnline())) return { code: 'offline', message: 'You’re offline' };
    if (code === 'ETIMEDOUT') return { code: 'timeout', message: 'That took too long.' };
    return { code: 'unreachable', message: 'We couldn’t reach Kilomile.' };
  }

  return {
    getLastRequestId: () => lastRequestId,

    /**
     * Resolves to the response body, or rejects with an AppError. `params` is the query, and
     * `upload` (`{ bytes, onProgress }`) sends an ArrayBuffer in place of `data`.
     */
    async sendRequest({ method = 'POST', url, params, data, upload, token }) {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      const content = upload ? createUploadConfig(upload, headers) : { data, headers };
      try {
        const response = await requestWithRetry({ method, url, params, ...content });
        lastRequestId = response.headers['x-request-id'] ?? lastRequestId;
        return response.data;
      } catch (error) {
        lastRequestId = error.response?.headers['x-request-id'] ?? lastRequestId;
        const { code, message } = await describeFailure(error);
        throw new AppError(code, message, { requestId: lastRequestId, cause: error });
      }
    },
  };
}
