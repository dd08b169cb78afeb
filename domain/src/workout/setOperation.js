import { isWorkingSet } from '../sessions/logs.js';
import { isSessionStarted } from '../sessions/sessions.js';

/** 0 reps make a working set a failed one, and correcting that 0 reverts it. */
function selectSetType({ setType, reps, setLog }) {
  if (!isWorkingSet({ setType })) return setType;
  if (reps === 0) return 'failed';
  return setLog?.reps === 0 ? 'working' : setType;
}

/** Returns the `setLog` payload of `row`. A correction keeps the slot, time and reserve of its log. */
export function createSetPayload(row, { slot, date, loggedAt }) {
  const { setIndex, reps, loadKg, setLog } = row;
  const setType = selectSetType(row);
  return {
    slotId: setLog?.slotId ?? slot.id,
    exerciseId: slot.exerciseId,
    setIndex,
    setType,
    reps,
    repsInReserve: setType === 'working' ? (setLog?.repsInReserve ?? null) : null,
    loadKg,
    date,
    loggedAt: setLog?.loggedAt ?? loggedAt,
  };
}

/**
 * Returns the `{ op, payload }` that stores `setLog`. Only a workout's first set carries `session`:
 * once it has arrived, no replan or check-in replaces or skips that workout.
 */
export function createSetOperation(setLog, { session, loggedSetCount }) {
  if (!isSessionStarted(session) || loggedSetCount === 0)
    return { op: 'logSet', payload: { session, setLog } };
  return { op: 'saveSetLog', payload: { ...setLog, sessionId: session.id, date: session.date } };
}
