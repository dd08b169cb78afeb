import { MIN_RUN_MIN, createTimedRunTarget } from '../../running/runSteps.js';
import { SEC_PER_MIN } from '../../units/durations.js';
import { createSession, isLiftFocus } from '../sessions.js';

/** Creates a session outside the plan. A lift starts without exercises and needs only its `focus`. */
export function createUnplannedSession({ id, date, focus, durationMin, thresholdPaceSecPerKm }) {
  if (isLiftFocus(focus)) return createSession({ id, date, focus });
  const runTarget = createTimedRunTarget({ focus, durationMin, thresholdPaceSecPerKm });
  return createSession({ id, date, focus, runTarget });
}

/** Creates the session under which a run of `actualSec` that had no target is logged. */
export function createSessionForRunLog({ actualSec, ...sessionFields }) {
  const durationMin = Math.max(MIN_RUN_MIN, Math.round(actualSec / SEC_PER_MIN));
  return createUnplannedSession({ ...sessionFields, durationMin });
}
