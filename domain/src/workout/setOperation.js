import { isSessionStarted } from '../sessions/sessions.js';

/** Returns the `setLog` payload of `row`. A correction keeps the slot, time and reserve of its log. */
export function createSetPayload(row, { slot, date, loggedAt }) {
  const { setIndex, reps, loadKg, setLog } = row;
  const setType = reps === 0 && row.setType === 'working' ? 'failed' : row.setType;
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
