import { isSessionStarted } from '../sessions/sessions.js';

/**
 * Returns the `{ op, payload }` that stores `setLog`. Only a workout's first set carries `session`:
 * once it has arrived, no replan or check-in replaces or skips that workout.
 */
export function createSetOperation(setLog, { session, loggedSetCount }) {
  if (!isSessionStarted(session) || loggedSetCount === 0)
    return { op: 'logSet', payload: { session, setLog } };
  return { op: 'saveSetLog', payload: { ...setLog, sessionId: session.id, date: session.date } };
}
