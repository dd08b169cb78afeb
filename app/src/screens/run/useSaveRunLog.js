import { createResultOperation } from '@kilomile/domain';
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

  return async function saveRunLog(values) {
    const session = run?.runTarget ? run : null;
    const loggedAt = clock.getNow().toISOString();
    const { op, payload } = createResultOperation(values, { id, session, loggedAt });
    const isSaved = await dispatchOperation(op, payload);
    return isSaved ? recordStore.getState().records.runLog[id] : null;
  };
}
