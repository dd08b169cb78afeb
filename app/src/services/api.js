import { AppError } from '@kilomile/domain';
import axios from 'axios';
import { APP_VERSION } from '../appVersion.js';

const REQUEST_TIMEOUT_MS = 10_000;
const MAX_ATTEMPT_COUNT = 3;
const MAX_RETRY_DELAY_MS = 10_000;

/** `adapter` replaces axios's transport; it is undefined in production. */
export function createApi({ baseUrl, network, adapter }) {
  const client = axios.create({
    baseURL: baseUrl,
    headers: { 'x-app-version': APP_VERSION },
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

    /** Resolves to the response body, or rejects with an AppError. */
    async sendRequest({ method = 'POST', url, data, token }) {
      const headers = token ? { Authorization: `Bearer ${token}` } : {};
      try {
        const response = await requestWithRetry({ method, url, data, headers });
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
