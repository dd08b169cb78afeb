import {
  createActivityLog,
  createRunLog,
  createSession,
  createSetLog,
  createUpsert,
  getWeekStart,
} from '@kilomile/domain';

/** Returns the changes of a planned workout of three sets, with a log for each of `sets`. */
export function buildWorkoutChanges({
  date,
  exerciseId = 'back-squat',
  sets = [],
  state = 'done',
  weekId = getWeekStart(date),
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
    weekId,
    date,
    focus: 'full',
    exerciseSlots: [slot],
  });
  const setLogs = sets.map((set, setIndex) => {
    const key = { sessionId: session.id, slotId: slot.id, setIndex };
    return createSetLog({ ...key, exerciseId, date, loggedAt: `${date}T08:00:00.000Z`, ...set });
  });
  return [
    createUpsert('session', { ...session, state }),
    ...setLogs.map((setLog) => createUpsert('setLog', setLog)),
  ];
}

/** Returns the changes of an unplanned run. */
export function buildRunChanges({ date, ...result }) {
  const fields = { id: `run-${date}`, date, focus: 'easy', loggedAt: `${date}T08:00:00.000Z` };
  return [createUpsert('runLog', createRunLog({ ...fields, ...result }))];
}

export function buildActivityChanges({ date }) {
  const fields = { id: `swim-${date}`, date, loggedAt: `${date}T08:00:00.000Z` };
  return [
    createUpsert(
      'activityLog',
      createActivityLog({ ...fields, type: 'swim', durationMin: 40, effort: 5 }),
    ),
  ];
}
