import { AppError } from '@kilomile/domain';
import { useAuthStore } from '../../../stores/AppContext.js';

const POLL_INTERVAL_MS = 1500;
const POLL_TIMEOUT_MS = 60_000;

function waitForDuration(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Returns `sendModelRequest(url, data)`, which polls while the server answers 202. A retry must
 * repeat `data.requestId`, so that the server does the work only once.
 */
export function useModelRequest() {
  const sendRequest = useAuthStore((state) => state.sendRequest);

  return async function sendModelRequest(url, data) {
    let response = await sendRequest({ url, data });
    const deadlineMs = Date.now() + POLL_TIMEOUT_MS;
    while (response.status === 'pending') {
      if (Date.now() >= deadlineMs)
        throw new AppError('model_timeout', 'The assistant took too long to answer.');
      await waitForDuration(POLL_INTERVAL_MS);
      response = await sendRequest({ method: 'GET', url: `/model-requests/${data.requestId}` });
    }
    return response;
  };
}
