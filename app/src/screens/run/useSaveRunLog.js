import { useState } from 'react';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useServices, useStores } from '../../stores/AppContext.js';

/**
 * Returns `saveRunLog(values)`, which logs `run`, or a new unplanned run if `run` is undefined.
 * It resolves to the run log, or to null if saving failed.
 */
export function useSaveRunLog(run) {
  const { clock, device } = useServices();
  const { recordStore } = useStores();
  const dispatchOperation = useDispatchOperation();
  // One id for the life of the form, so that saving twice cannot log two runs.
  const [id] = useState(() => run?.id ?? device.createId());

  return async function saveRunLog({ focus, date, effort, actualKm, actualSec }) {
    const result = { id, date, focus, distanceKm: actualKm, durationSec: actualSec, effort };
    const session = run?.runTarget ? run : undefined;
    const loggedAt = clock.getNow().toISOString();
    const isSaved = await dispatchOperation('saveRunLog', { ...result, session, loggedAt });
    return isSaved ? recordStore.getState().records.runLog[id] : null;
  };
}
