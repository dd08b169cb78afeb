import { findMaxBy } from '../collections/collections.js';
import { formatCount } from '../numbers/numberText.js';
import { PROFILE_ID } from '../profile/profileOptions.js';
import { getExercise } from '../sessions/exercises.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { listSlotLogs } from '../workout/loggedSlots.js';
import { findRaisedLoadKg } from '../workout/setFeedback.js';
import { findNextRow, listSetRows } from '../workout/setRows.js';
import { formatSetWithUnit } from '../workout/setText.js';
import { findCurrentSlot, getWorkoutCompletion } from '../workout/workoutProgress.js';
import {
  MAX_WORKOUT_DURATION_MS,
  isWorkoutAbandoned,
  readWorkout,
} from '../workout/workoutSelection.js';

/** Returns the workout in progress that began last, unless it was left open hours ago. */
export function findLiveWorkout(records, now) {
  const workouts = Object.values(records.session).filter(
    (session) =>
      session.kind === 'lift' &&
      session.state === 'inProgress' &&
      !isWorkoutAbandoned(session, now),
  );
  return findMaxBy(workouts, ({ startedAt }) => Date.parse(startedAt));
}

function describeNextSet({ session, setLogs }, records) {
  if (session.exerciseSlots.length === 0)
    return { title: 'No exercises yet', detail: 'Tap to add the first' };
  const slot = findCurrentSlot(session, setLogs);
  if (!slot) return { title: 'All sets done', detail: 'Tap to finish your workout' };

  const profile = records.profile[PROFILE_ID];
  const exercise = getExercise(slot.exerciseId, records.customExercise);
  const slotLogs = listSlotLogs(slot, setLogs);
  const raisedLoadKg = findRaisedLoadKg(slot, { slotLogs, records });
  const row = findNextRow(
    listSetRows({ slot, exercise, profile, slotLogs, drafts: {}, raisedLoadKg }),
  );
  const setText = formatSetWithUnit(row, { exercise, weightUnit: profile.weightUnit });
  return { title: exercise.name, detail: `${row.name} of ${slot.sets} · ${setText}` };
}

function describeRest(session, { restTimer, now }) {
  if (restTimer?.sessionId !== session.id) return null;
  const endMs = Date.parse(restTimer.endsAt);
  if (endMs <= now.getTime()) return null;
  return {
    figure: { label: 'rest', startMs: Date.parse(restTimer.startedAt), endMs },
    staleAtMs: endMs,
    staleFigure: { label: 'rest is over', value: 'Go' },
  };
}

export function describeWorkoutActivity({ records, restTimer, now }) {
  const storedSession = findLiveWorkout(records, now);
  if (!storedSession) return null;

  const workout = readWorkout(records, storedSession);
  const { session, setLogs } = workout;
  const { loggedCount, setCount, fraction } = getWorkoutCompletion(session, setLogs);
  const startMs = Date.parse(session.startedAt);
  return {
    tone: 'lift',
    icon: 'lift',
    needsBackgroundExecution: false,
    heading: getSessionTitle(session),
    progressText: setCount > 0 ? `${loggedCount} of ${formatCount(setCount, 'set')}` : null,
    progress: fraction,
    ...describeNextSet(workout, records),
    stats: [],
    figure: { label: 'elapsed', startMs },
    expiresAtMs: startMs + MAX_WORKOUT_DURATION_MS,
    ...describeRest(session, { restTimer, now }),
  };
}
