import { useEffect, useState } from 'react';

/**
 * Calls the async `loadResult`, and again whenever it or `reloadKey` changes. Returns
 * `{ result, error, retryQuery }`, where `result` is null until the first call ends.
 */
export function useQueryOutcome(loadResult, reloadKey) {
  const [outcome, setOutcome] = useState({ result: null, error: null });
  const [retryCount, setRetryCount] = useState(0);

  // The local store runs queries in order, so a later result never arrives before an earlier one.
  useEffect(() => {
    loadResult().then(
      (result) => setOutcome({ result, error: null }),
      (error) => setOutcome({ result: null, error }),
    );
  }, [loadResult, reloadKey, retryCount]);

  return { ...outcome, retryQuery: () => setRetryCount(retryCount + 1) };
}
