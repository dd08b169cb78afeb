import { createSessionForRunLog } from '@kilomile/domain';
import { useState } from 'react';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useRunZones } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useServices, useStores } from '../../stores/AppContext.js';

/**
 * Returns `saveRunLog(values)`, which logs `run`, or a new unplanned run if `run` is undefined.
 * It resolves to the logged session, or to null if saving failed.
 */
export function useSaveRunLog(run) {
  const { clock, device } = useServices();
  const { recordStore } = useStores();
  const dispatchOperation = useDispatchOperation();
  const { thresholdPaceSecPerKm } = useRunZones(useToday());
  // One id for the life of the form, so that saving twice cannot log two runs.
  const [newSessionId] = useState(() => device.createId());

  return async function saveRunLog(values) {
    const { focus, ...result } = values;
    const session =
      run ?? createSessionForRunLog({ ...values, id: newSessionId, thresholdPaceSecPerKm });
    const finishedAt = clock.getNow().toISOString();
    const isSaved = await dispatchOperation('logRun', { ...result, session, finishedAt });
    return isSaved ? recordStore.getState().records.session[session.id] : null;
  };
}
