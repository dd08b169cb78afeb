import { useCallback, useEffect, useState } from 'react';
import { useErrorStore } from './AppContext.js';

/**
 * Calls the async `loadResult`, and again whenever it or `reloadKey` changes. Returns
 * `{ result, error, retryQuery }`. `result` is null at first, and stays during a reload.
 */
export function useQueryOutcome(loadResult, reloadKey) {
  const [result, setResult] = useState(null);
  const [error, setError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);
  const retryQuery = useCallback(() => setRetryCount((count) => count + 1), []);

  // The local store runs queries in order, so a later result never arrives before an earlier one.
  useEffect(() => {
    function setOutcome(nextResult, nextError) {
      setResult(nextResult);
      setError(nextError);
    }

    loadResult().then(
      (nextResult) => setOutcome(nextResult, null),
      (nextError) => setOutcome(null, nextError),
    );
  }, [loadResult, reloadKey, retryCount]);

  return { result, error, retryQuery };
}

/** For a component without an error state: returns the `result`, and reports the `error` in the Error sheet. */
export function useReportedResult({ result, error, retryQuery }) {
  const showError = useErrorStore((state) => state.showError);

  useEffect(() => {
    if (error) showError(error, { onRetry: retryQuery });
  }, [error, retryQuery, showError]);

  return result;
}
