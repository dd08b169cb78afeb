import { useEffect } from 'react';
import { useRecord } from '../../../hooks/useRecords.js';
import { useRestTimer } from '../useRestTimer.js';
import { RestCountdown } from './RestCountdown.jsx';

/** Shows the running rest above the tabs, and ends it with its workout, wherever that ends. */
export function RestTimerBar() {
  const [restTimer, saveRestTimer] = useRestTimer();
  const session = useRecord('session', restTimer?.sessionId);
  const isStale = restTimer !== null && session?.state !== 'inProgress';

  useEffect(() => {
    if (isStale) saveRestTimer(null);
  }, [isStale, saveRestTimer]);

  if (!restTimer || isStale) return null;
  return (
    <RestCountdown key={restTimer.startedAt} storedTimer={restTimer} onChange={saveRestTimer} />
  );
}
