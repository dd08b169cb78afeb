import { AxiosError } from 'axios';
import { createApi } from './api.js';

const SUCCESS = { status: 200, headers: {}, data: '{"isSaved":true}' };

beforeEach(() => jest.useFakeTimers());

function buildRateLimitError(retryAfterSec) {
  return new AxiosError('Too Many Requests', AxiosError.ERR_BAD_REQUEST, {}, null, {
    status: 429,
    headers: { 'retry-after': String(retryAfterSec) },
    data: { error: { code: 'rate_limited', message: 'Too many tries.' } },
  });
}

/** Returns a mock that receives the request's result or error within `durationMs`. */
async function observeRequest(adapter, durationMs) {
  const onOutcome = jest.fn();
  createApi({ adapter }).sendRequest({ url: '/sync' }).then(onOutcome, onOutcome);
  await jest.advanceTimersByTimeAsync(durationMs);
  return onOutcome;
}

test('repeats a request after the delay that a 429 asks for', async () => {
  const adapter = jest.fn(async () => SUCCESS).mockRejectedValueOnce(buildRateLimitError(2));

  const onOutcome = await observeRequest(adapter, 2000);

  expect(onOutcome).toHaveBeenCalledWith({ isSaved: true });
});

test('does not repeat a request before that delay', async () => {
  const adapter = jest.fn().mockRejectedValue(buildRateLimitError(2));

  await observeRequest(adapter, 1999);

  expect(adapter).toHaveBeenCalledTimes(1);
});

test('gives up after the third 429', async () => {
  const adapter = jest.fn().mockRejectedValue(buildRateLimitError(1));

  await observeRequest(adapter, 60_000);

  expect(adapter).toHaveBeenCalledTimes(3);
});

test('reports a 429 at once when its delay is over 10 seconds', async () => {
  const adapter = jest.fn().mockRejectedValue(buildRateLimitError(11));

  const onOutcome = await observeRequest(adapter, 0);

  expect(onOutcome).toHaveBeenCalledWith(expect.objectContaining({ code: 'rate_limited' }));
});

test("sends the app's version with a request", async () => {
  const adapter = jest.fn(async () => SUCCESS);

  await createApi({ adapter }).sendRequest({ url: '/sync', token: 'token' });

  expect(adapter.mock.calls[0][0].headers['x-app-version']).toMatch(/^\d+\.\d+\.\d+$/);
});

test('allows an upload of 2.5 MB three times the usual timeout', async () => {
  const adapter = jest.fn(async () => SUCCESS);
  const bytes = new ArrayBuffer(2.5 * 1024 * 1024);

  await createApi({ adapter }).sendRequest({ url: '/import', upload: { bytes } });

  expect(adapter.mock.calls[0][0].timeout).toBe(30_000);
});
