import { createSession, createUpsert, getSetLogId, getWeekStart } from '@kilomile/domain';

/** Returns the changes of a planned workout of three sets, with a log for each of `sets`. */
export function buildWorkoutChanges({
  date,
  exerciseId = 'back-squat',
  sets = [],
  state = 'done',
}) {
  const slot = {
    id: 'slot',
    exerciseId,
    role: 'main',
    origin: 'plan',
    sets: 3,
    reps: 6,
    loadKg: 80,
    restSec: 90,
  };
  const session = createSession({
    id: `lift-${date}`,
    weekId: getWeekStart(date),
    date,
    focus: 'full',
    exerciseSlots: [slot],
  });
  const setLogs = sets.map((set, setIndex) => {
    const key = { sessionId: session.id, slotId: slot.id, setIndex };
    return {
      id: getSetLogId(key),
      ...key,
      exerciseId,
      date,
      loggedAt: `${date}T08:00:00.000Z`,
      ...set,
    };
  });
  return [
    createUpsert('session', { ...session, state }),
    ...setLogs.map((setLog) => createUpsert('setLog', setLog)),
  ];
}

/** Returns the changes of a run that was logged by hand. */
export function buildRunChanges({ date, actualKm, actualSec }) {
  const steps = [{ kind: 'run', zone: 2, durationSec: 1800 }];
  const runTarget = { zone: 2, distanceKm: 5, durationMin: 30, steps, actualKm, actualSec };
  const session = createSession({ id: `run-${date}`, date, focus: 'easy', runTarget });
  return [createUpsert('session', { ...session, state: 'done' })];
}
