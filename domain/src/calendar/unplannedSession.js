import { createTimedRunTarget } from '../running/runSteps.js';
import { isLiftFocus } from '../sessions/sessionTypes.js';
import { createSession } from '../sessions/sessions.js';
import { getDefaultWorkoutType } from '../sessions/workoutTypes.js';

/** Creates a session outside the plan. A lift starts without exercises and needs only its `focus`. */
export function createUnplannedSession({ id, date, focus, durationMin, thresholdPaceSecPerKm }) {
  if (isLiftFocus(focus)) return createSession({ id, date, focus });
  const runTarget = createTimedRunTarget(getDefaultWorkoutType(focus), {
    durationMin,
    runner: { thresholdPaceSecPerKm },
  });
  return createSession({ id, date, focus, runTarget });
}
