import { useEffect, useState } from 'react';
import { useReadFullStreak, useStreak } from '../../stores/useStreak.js';

/** Returns `{ streak, error, retryQuery }`. `streak` covers all history, and is null at first. */
export function useStreakHistory() {
  const readFullStreak = useReadFullStreak();
  const recentStreak = useStreak();
  const [outcome, setOutcome] = useState({ streak: null, error: null });
  const [retryCount, setRetryCount] = useState(0);

  // `recentStreak` changes whenever a sync changes a day.
  useEffect(() => {
    readFullStreak().then(
      (streak) => setOutcome({ streak, error: null }),
      (error) => setOutcome({ streak: null, error }),
    );
  }, [readFullStreak, recentStreak, retryCount]);

  return { ...outcome, retryQuery: () => setRetryCount(retryCount + 1) };
}
